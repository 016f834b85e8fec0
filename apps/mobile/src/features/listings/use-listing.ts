import { getErrorCode, type ApiClient } from '@rental/contract';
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

/** The result is an object, because the cache cannot tell a stored null from no value. */
async function fetchListing(api: ApiClient, id: string): Promise<{ listing: Listing | null }> {
  try {
    return { listing: await api.listings.get({ id }) };
  } catch (error) {
    if (getErrorCode(error) === 'NOT_FOUND') {
      return { listing: null };
    }
    throw error;
  }
}

/** Stores the details of listings ahead of time, so that they open at once and offline. */
export async function prefetchListings(runtime: Runtime, ids: string[]): Promise<void> {
  for (const listing of await runtime.api.listings.getMany({ ids })) {
    await updateStoredValue(runtime, getCacheKey(listing.id), { listing });
  }
  await trimStoredValues(runtime.localDatabase, getCacheKey(''), MAX_CACHED_LISTING_COUNT);
}

/** Reads any listing: the synced record if the user has one, and otherwise the cached response. */
export function useListing(id: string): ListingQuery {
  const { api } = useRuntime();
  const syncedListing = useRecord('listings', id);
  const { data, error, refetch } = useCachedQuery(getCacheKey(id), () => fetchListing(api, id));
  return { listing: syncedListing ?? data?.listing, error, refetch };
}
