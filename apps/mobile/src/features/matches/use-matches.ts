import { getPhotoPath } from '@rental/contract';
import type { ListingSummary } from '@rental/domain/listings';
import type { MatchPage, SearchPreference } from '@rental/domain/matches';
import { MINUTE_MS } from '@rental/domain/values';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useIsInForeground } from '../../data/foreground';
import type { Runtime } from '../../data/runtime';
import { readStoredValue } from '../../data/stored-values';
import { useIsOnline, useRuntime } from '../../data/use-runtime';
import { updateStoredValue, useStoredValue } from '../../data/use-stored-value';
import { prefetchListings } from '../listings/use-listing';

export const MATCHES_QUERY_KEY = ['matches'];
const CACHE_KEY = 'matches';
const LONG_LIST_STALE_TIME_MS = 5 * MINUTE_MS;

interface CachedMatches {
  preferenceKey: string;
  listings: ListingSummary[];
}

interface Matches {
  /** Undefined until the cache or the server has a result. */
  listings: ListingSummary[] | undefined;
  /** The server has sent the last page. */
  isComplete: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

/** Stores what the listings need in order to open offline. A failure only means that they load later. */
function prefetchDetails(runtime: Runtime, listings: ListingSummary[]): Promise<unknown> {
  const photoUrls = listings.flatMap(({ coverPhotoId }) =>
    coverPhotoId ? [runtime.services.apiUrl + getPhotoPath(coverPhotoId, 'card')] : [],
  );
  const ids = listings.map(({ id }) => id);
  return Promise.allSettled([prefetchListings(runtime, ids), ...photoUrls.map((url) => Image.prefetch(url, 'disk'))]);
}

async function fetchPage(runtime: Runtime, preferenceKey: string, cursor: string | undefined): Promise<MatchPage> {
  const cache = cursor ? await readStoredValue<CachedMatches>(runtime.localDatabase, CACHE_KEY) : null;
  const page = await runtime.api.matches.list({ cursor });
  const listings = [...(cache?.listings ?? []), ...page.listings];
  await updateStoredValue(runtime, CACHE_KEY, { preferenceKey, listings } satisfies CachedMatches);
  if (page.listings.length > 0) {
    void prefetchDetails(runtime, page.listings);
  }
  return page;
}

/** Shows the cached matches at once. Fetches them when the tab gains focus and when the connection returns. */
export function useMatches(preference: SearchPreference): Matches {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const preferenceKey = JSON.stringify(preference);
  const cache = useStoredValue<CachedMatches>(CACHE_KEY);
  const query = useInfiniteQuery({
    queryKey: [...MATCHES_QUERY_KEY, preferenceKey, isOnline],
    queryFn: ({ pageParam }) => fetchPage(runtime, preferenceKey, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled: isFocused && isInForeground,
    // A refetch reloads every page, which is too much for each return from a listing far down the list.
    staleTime: ({ state }) => (state.data && state.data.pages.length > 1 ? LONG_LIST_STALE_TIME_MS : 0),
  });

  const cachedListings = cache?.preferenceKey === preferenceKey ? cache.listings : undefined;
  const listings = query.data?.pages.flatMap((page) => page.listings) ?? cachedListings;
  return {
    // A listing whose rent rises between two requests can be on both pages.
    listings: listings && [...new Map(listings.map((listing) => [listing.id, listing])).values()],
    isComplete: query.isSuccess && !query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    error: cache === undefined ? null : query.error,
    loadMore() {
      if (query.hasNextPage) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    refetch: query.refetch,
  };
}
