import type { Listing } from '@rental/domain/listings';
import { useRecords } from '../../data/use-records';

/** Returns the listing that the owner changed last: undefined while it loads, and null if there is none. */
export function useLatestListing(): Listing | null | undefined {
  const listings = useRecords('listings', { orderBy: 'updatedAt', direction: 'desc', limit: 1 });
  return listings && (listings[0] ?? null);
}
