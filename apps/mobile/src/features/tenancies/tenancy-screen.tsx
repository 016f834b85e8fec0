import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Screen } from '../../ui/screen';
import { useCurrentTime } from '../../ui/use-current-time';
import { ReportIssueButton } from '../conversations/report-issue-button';
import { useIsOwner } from '../leases/use-party';
import { RecordPaymentButton, RecordRefundButton } from './ledger/record-buttons';
import { TenancyOverview } from './tenancy-overview';
import { usePayments } from './use-payments';

export function TenancyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const isOwner = useIsOwner();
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
  const renterAction = tenancy.status === 'active' && <ReportIssueButton listingId={tenancy.listingId} />;
  return (
    <Screen
      title={isOwner ? tenancy.renterName : t('tenancies.title')}
      footer={isOwner ? ownerAction : renterAction}
      onRefresh={sync.pull}
    >
      <TenancyOverview tenancy={tenancy} now={now} />
    </Screen>
  );
}
