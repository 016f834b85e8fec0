import { canRespondToDeductions, canSettleDeposit, isTenancyEnding } from '@rental/domain/tenancies';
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
import { ConditionReportsSection } from '../../inspections/condition-reports-section';
import { useCounterpartName, useIsOwner } from '../../leases/use-party';
import { DeductionsCard } from './deductions-card';
import type { DepositProps } from './deposit-props';
import { DepositSummaryCard } from './deposit-summary-card';
import { RecordDepositSheet } from './record-deposit-sheet';
import { ResponseButtons } from './response-buttons';
import { ReturnDepositSheet } from './return-deposit-sheet';

function DepositDetails(props: DepositProps): ReactNode {
  const { deposit, tenancy } = props;
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const counterpartName = useCounterpartName(tenancy);
  const [openSheet, setOpenSheet] = useState<'record' | 'return' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canSettle = isOwner && canSettleDeposit(deposit, tenancy);

  function renderAction(): ReactNode {
    if (!isOwner) {
      return canRespondToDeductions(deposit) && <ResponseButtons {...props} />;
    }
    if (canSettle) {
      return <Button label={t('tenancies.deposit.return.title')} onPress={() => setOpenSheet('return')} />;
    }
    const isIncomplete = deposit.status !== 'returned' && deposit.heldAmount < deposit.amount;
    return (
      isIncomplete && <Button label={t('tenancies.deposit.record.title')} onPress={() => setOpenSheet('record')} />
    );
  }

  return (
    <Screen title={t('tenancies.deposit.title')} footer={renderAction()}>
      <DeductionsCard {...props} />
      <DepositSummaryCard {...props} />
      <RowGroup>
        {canSettle && (
          <ListRow
            icon="remove-circle-outline"
            title={t(deposit.response ? 'tenancies.deductions.change' : 'tenancies.deductions.start')}
            onPress={() => router.navigate(`/deductions/${deposit.id}`)}
          />
        )}
        {isOwner && deposit.status === 'held' && (
          <ListRow
            icon="create-outline"
            title={t('tenancies.deposit.record.correct')}
            onPress={() => setOpenSheet('record')}
          />
        )}
        <MessageRow thread={tenancy} recipientName={counterpartName} />
      </RowGroup>
      {isTenancyEnding(tenancy) && <ConditionReportsSection tenancy={tenancy} />}
      {openSheet === 'record' && <RecordDepositSheet {...props} onClose={closeSheet} />}
      {openSheet === 'return' && <ReturnDepositSheet {...props} onClose={closeSheet} />}
    </Screen>
  );
}

export function DepositScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tenancy = useRecord('tenancies', id);
  const deposit = useRecord('deposits', id);

  if (!tenancy || !deposit) {
    return <FallbackScreen isMissing={deposit === null} />;
  }
  return <DepositDetails deposit={deposit} tenancy={tenancy} />;
}
