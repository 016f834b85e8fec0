import { canRespondToDeductions, canSettleDeposit } from '@rental/domain/tenancies';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { MessageRow } from '../../conversations/message-row';
import { useIsOwner } from '../../leases/use-party';
import { DeductionsSection } from './deductions-section';
import type { DepositProps } from './deposit-props';
import { DepositSummaryCard } from './deposit-summary-card';
import { RecordDepositSheet } from './record-deposit-sheet';
import { ResponseButtons } from './response-buttons';
import { ReturnDepositSheet } from './return-deposit-sheet';

function RenterDeposit(props: DepositProps): ReactNode {
  const { deposit, tenancy } = props;
  const { t } = useTranslation();
  return (
    <Screen
      title={t('tenancies.deposit.title')}
      footer={canRespondToDeductions(deposit) && <ResponseButtons {...props} />}
    >
      <DepositSummaryCard {...props} />
      <DeductionsSection {...props} />
      <RowGroup>
        <MessageRow thread={tenancy} recipientName={tenancy.ownerName} />
      </RowGroup>
    </Screen>
  );
}

function OwnerDeposit(props: DepositProps): ReactNode {
  const { deposit, tenancy } = props;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'record' | 'return'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isSettling = canSettleDeposit(deposit, tenancy);
  const isIncomplete = deposit.status !== 'returned' && deposit.heldAmount < deposit.amount;
  const footer = isSettling ? (
    <Button label={t('tenancies.deposit.return.title')} onPress={() => setOpenSheet('return')} />
  ) : (
    isIncomplete && <Button label={t('tenancies.deposit.record.title')} onPress={() => setOpenSheet('record')} />
  );
  return (
    <Screen title={t('tenancies.deposit.title')} footer={footer}>
      <DepositSummaryCard {...props} />
      <DeductionsSection {...props} />
      <RowGroup>
        {isSettling && (
          <ListRow
            icon="remove-circle-outline"
            title={t(deposit.response ? 'tenancies.deductions.change' : 'tenancies.deductions.start')}
            onPress={() => router.navigate(`/deductions/${deposit.id}`)}
          />
        )}
        {deposit.status === 'held' && (
          <ListRow
            icon="create-outline"
            title={t('tenancies.deposit.record.correct')}
            onPress={() => setOpenSheet('record')}
          />
        )}
        <MessageRow thread={tenancy} recipientName={tenancy.renterName} />
      </RowGroup>
      {openSheet === 'record' && <RecordDepositSheet {...props} onClose={closeSheet} />}
      {openSheet === 'return' && <ReturnDepositSheet {...props} onClose={closeSheet} />}
    </Screen>
  );
}

export function DepositScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwner = useIsOwner();
  const tenancy = useRecord('tenancies', id);
  const deposit = useRecord('deposits', id);

  if (!tenancy || !deposit) {
    return <FallbackScreen isMissing={deposit === null} />;
  }
  return isOwner ? (
    <OwnerDeposit deposit={deposit} tenancy={tenancy} />
  ) : (
    <RenterDeposit deposit={deposit} tenancy={tenancy} />
  );
}
