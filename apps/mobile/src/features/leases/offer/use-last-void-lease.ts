import type { Lease } from '@rental/domain/leases';
import { useRecords } from '../../../data/use-records';

/** Returns null if no void lease matches. */
export function useLastVoidLease(
  where: Partial<Pick<Lease, 'applicationId' | 'previousLeaseId'>>,
): Lease | null | undefined {
  const leases = useRecords('leases', {
    where: { ...where, status: 'void' },
    orderBy: 'sentAt',
    direction: 'desc',
    limit: 1,
  });
  return leases && (leases[0] ?? null);
}
