import type { Tenancy } from '@rental/domain/tenancies';
import { useFirstRecord } from '../../data/use-records';

/** Returns undefined while it loads, and null if the listing has never been let. */
export function useLatestTenancy(listingId: string): Tenancy | null | undefined {
  return useFirstRecord('tenancies', { where: { listingId }, orderBy: 'startDate', direction: 'desc' });
}
