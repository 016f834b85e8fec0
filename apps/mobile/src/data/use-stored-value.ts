import { useQuery } from '@tanstack/react-query';
import { getStoredValueQueryKey, reloadQueries } from './query-keys';
import type { Runtime } from './runtime';
import { readStoredValue, writeStoredValue } from './stored-values';
import { useRuntime } from './use-runtime';

/** Returns undefined while the value loads, and null if there is none. */
export function useStoredValue<Value>(key: string): Value | null | undefined {
  const { localDatabase } = useRuntime();
  return useQuery({
    queryKey: getStoredValueQueryKey(key),
    queryFn: () => readStoredValue<Value>(localDatabase, key),
    throwOnError: true,
  }).data;
}

/** Writes the value and updates the screens that show it. */
export async function updateStoredValue(runtime: Runtime, key: string, value: unknown): Promise<void> {
  await writeStoredValue(runtime.localDatabase, key, value);
  await reloadQueries(runtime.queryClient, getStoredValueQueryKey(key));
}
