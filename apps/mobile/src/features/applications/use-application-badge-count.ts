import { useRecordCount } from '../../data/use-records';
import { useUser } from '../../data/use-user';

/** Counts what waits for the user: leases to sign and, for a professional, applications not yet opened. */
export function useApplicationBadgeCount(): number {
  const isRenter = useUser().role === 'renter';
  const leaseCount = useRecordCount('leases', { status: isRenter ? 'sent' : 'signed_by_renter' }) ?? 0;
  const unviewedCount = useRecordCount('applications', { status: 'submitted', viewedAt: null }) ?? 0;
  return isRenter ? leaseCount : leaseCount + unviewedCount;
}
