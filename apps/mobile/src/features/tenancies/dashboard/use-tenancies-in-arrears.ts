import { getPaymentStatus, type Tenancy } from '@rental/domain/tenancies';
import { usePagedRecords } from '../../../data/use-records';

/** Returns active and ended tenancies, the oldest overdue date first. Reads one page at a time, or `limit` rows. */
export function useTenanciesInArrears(now: Date, limit?: number): { tenancies?: Tenancy[]; loadMore(): void } {
  const { records, loadMore } = usePagedRecords('tenancies', {
    where: { hasUnpaidPayments: true },
    orderBy: 'nextDueDate',
    limit,
  });
  const tenancies = records?.filter(
    (tenancy) => getPaymentStatus({ ...tenancy, dueDate: tenancy.nextDueDate, now }) === 'overdue',
  );
  return { tenancies, loadMore };
}
