import type { Lease } from '@rental/domain/leases';
import { useFirstRecord } from '../../../data/use-records';

/** Returns null if no void lease matches. */
export function useLastVoidLease(
  where: Partial<Pick<Lease, 'applicationId' | 'previousLeaseId'>>,
): Lease | null | undefined {
  return useFirstRecord('leases', { where: { ...where, status: 'void' }, orderBy: 'sentAt', direction: 'desc' });
}
