import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The prefix of every query that reads `collection`, or any collection if it is omitted. */
export function getRecordsQueryKey(collection?: string): QueryKey {
  return collection ? ['records', collection] : ['records'];
}

export function getStoredValueQueryKey(key: string): QueryKey {
  return ['stored-value', key];
}

/** Reads the queries again after a write. Invalidation alone would reuse a first read that began before the write. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
