import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { RowGroup } from '../../ui/card';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { MessageRow } from '../conversations/message-row';
import { RecordPaymentButton, RecordRefundButton } from './ledger/record-buttons';
import { MoveOutRow } from './move-out/move-out-row';
import { RelistRow } from './move-out/relist-row';
import { TenancyOverview } from './tenancy-overview';
import { useCurrentTime } from './use-current-time';
import { usePayments } from './use-payments';

export function TenancyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const isOwner = useUser().role === 'professional';
  const tenancy = useRecord('tenancies', id);
  const payments = usePayments(id);
  const now = useCurrentTime();

  if (!tenancy || !payments) {
    return <FallbackScreen isMissing={tenancy === null} />;
  }
  const oldestUnpaidPayment = payments.find(({ balance }) => balance > 0);
  const ownerAction = oldestUnpaidPayment ? (
    <RecordPaymentButton tenancy={tenancy} payment={oldestUnpaidPayment} />
  ) : (
    tenancy.balance < 0 && <RecordRefundButton tenancy={tenancy} />
  );
  return (
    <Screen
      title={isOwner ? tenancy.renterName : t('tenancies.title')}
      footer={isOwner && ownerAction}
      onRefresh={sync.pull}
    >
      <TenancyOverview tenancy={tenancy} now={now} />
      <Section title={t('tenancies.details')}>
        <RowGroup>
          <MessageRow thread={tenancy} recipientName={tenancy.renterName} />
          <MoveOutRow tenancy={tenancy} />
          {isOwner && <RelistRow tenancy={tenancy} />}
        </RowGroup>
      </Section>
    </Screen>
  );
}
