import type { Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { OpenIssuesSection } from '../conversations/open-issues-section';
import { ConditionReportsSection } from '../inspections/condition-reports-section';
import { TenancyLeaseSection } from '../leases/tenancy-lease-section';
import { BalanceCard } from './balance-card';
import { DepositCard } from './deposit/deposit-card';
import { PaymentsSection } from './ledger/payments-section';
import { EndNotice } from './move-out/end-notice';
import { MoveOutRequestCard } from './move-out/move-out-request-card';
import { TenancyHeader } from './tenancy-header';
import { TenancyMenu } from './tenancy-menu';
import { TenancyPrompts } from './tenancy-prompts';
import { usePayments } from './use-payments';

/** The content of Home and of a tenancy's screen. */
export function TenancyOverview({ tenancy, now }: { tenancy: Tenancy; now: Date }): ReactNode {
  const payments = usePayments(tenancy.id);

  if (!payments) {
    return <LoadingState />;
  }
  return (
    <>
      <Column>
        <TenancyHeader tenancy={tenancy} />
        <EndNotice tenancy={tenancy} />
        <BalanceCard tenancy={tenancy} payments={payments} now={now} />
        <TenancyPrompts tenancy={tenancy} />
        <MoveOutRequestCard tenancy={tenancy} />
        <DepositCard tenancy={tenancy} />
      </Column>
      <PaymentsSection tenancy={tenancy} payments={payments} now={now} />
      <OpenIssuesSection listingId={tenancy.listingId} renterId={tenancy.renterId} />
      <TenancyMenu tenancy={tenancy} />
      <TenancyLeaseSection tenancy={tenancy} />
      <ConditionReportsSection tenancy={tenancy} />
    </>
  );
}
