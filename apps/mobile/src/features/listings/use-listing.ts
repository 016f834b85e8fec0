import type { Listing } from '@rental/domain/listings';
import type { Runtime } from '../../data/runtime';
import { trimStoredValues } from '../../data/stored-values';
import { useCachedQuery } from '../../data/use-cached-query';
import { useRecord } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { updateStoredValue } from '../../data/use-stored-value';

const MAX_CACHED_LISTING_COUNT = 2000;

interface ListingQuery {
  /** Undefined while it loads, and null if it is gone. */
  listing: Listing | null | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

function getCacheKey(listingId: string): string {
  return `listing:${listingId}`;
}

/** Stores the details of listings ahead of time, so that they open at once and offline. */
export async function prefetchListings(runtime: Runtime, ids: string[]): Promise<void> {
  for (const listing of await runtime.api.listings.getMany({ ids })) {
    await updateStoredValue(runtime, getCacheKey(listing.id), [listing]);
  }
  await trimStoredValues(runtime.localDatabase, getCacheKey(''), MAX_CACHED_LISTING_COUNT);
}

/** Reads any listing: the synced record if the user has one, and otherwise the cached response. */
export function useListing(id: string): ListingQuery {
  const { api } = useRuntime();
  const syncedListing = useRecord('listings', id);
  // An empty list caches that the listing is gone.
  const { data, error, refetch } = useCachedQuery(getCacheKey(id), () => api.listings.getMany({ ids: [id] }));
  return { listing: syncedListing ?? (data && (data[0] ?? null)), error, refetch };
}
