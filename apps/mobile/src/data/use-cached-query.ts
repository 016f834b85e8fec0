import { useQuery } from '@tanstack/react-query';
import { useRuntime, useIsOnline } from './use-runtime';
import { updateStoredValue, useStoredValue } from './use-stored-value';

interface CachedQuery<Value> {
  /** Undefined until the cache or the server has a value. */
  data: Value | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Shows the response cached under `key` at once, and replaces it when the server responds. */
export function useCachedQuery<Value>(key: string, fetchValue: () => Promise<Value>): CachedQuery<Value> {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const cachedValue = useStoredValue<Value>(key);
  const { error, refetch } = useQuery({
    // `isOnline` is in the key so that the request repeats when the connection returns.
    queryKey: ['request', key, isOnline],
    async queryFn() {
      await updateStoredValue(runtime, key, await fetchValue());
      return null;
    },
  });
  return { data: cachedValue ?? undefined, error: cachedValue === undefined ? null : error, refetch };
}
