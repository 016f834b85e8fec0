import type { ApiClient } from '@rental/contract';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCommand, type Command } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';

// A verifier's data is about other people, so it stays in memory and never reaches the local database.
const LIST_KEY = 'moderation-list';
const DETAIL_KEY = 'moderation-detail';

const POLL_INTERVAL_MS = 60_000;

interface Page<Item> {
  items: Item[];
  totalCount: number;
  nextCursor: string | null;
}

export interface ModerationPages<Item> {
  items: Item[] | undefined;
  totalCount: number | undefined;
  error: Error | null;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

export function useModerationPages<Item>(
  key: string[],
  fetchPage: (api: ApiClient, position: { cursor?: string }) => Promise<Page<Item>>,
): ModerationPages<Item> {
  const { api } = useRuntime();
  const { data, error, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [LIST_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return {
    items: data?.pages.flatMap((page) => page.items),
    totalCount: data?.pages[0]?.totalCount,
    error,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    refetch,
  };
}

export function useModerationQuery<Value>(
  key: string[],
  fetchValue: (api: ApiClient) => Promise<Value>,
): UseQueryResult<Value> {
  const { api } = useRuntime();
  return useQuery({ queryKey: [DETAIL_KEY, ...key], queryFn: () => fetchValue(api) });
}

/** Reloads the verifier's screens after a failure too, since its usual cause is another verifier's decision. */
export function useDecision<Input = void>(
  send: (api: ApiClient, input: Input) => Promise<unknown>,
  onSuccess?: () => void,
): Command<Input> {
  const { queryClient } = useRuntime();

  function reloadScreens(): Promise<void> {
    // A list reloads its pages one after another, which the next decision must not wait for.
    void queryClient.invalidateQueries({ queryKey: [LIST_KEY] });
    return queryClient.invalidateQueries({ queryKey: [DETAIL_KEY] });
  }

  return useCommand((api, input: Input) => send(api, input).finally(reloadScreens), { onSuccess });
}
