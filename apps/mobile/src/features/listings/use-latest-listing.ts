import type { Listing } from '@rental/domain/listings';
import { useFirstRecord } from '../../data/use-records';

/** Returns the listing that the owner changed last: undefined while it loads, and null if there is none. */
export function useLatestListing(): Listing | null | undefined {
  return useFirstRecord('listings', { orderBy: 'updatedAt', direction: 'desc' });
}
