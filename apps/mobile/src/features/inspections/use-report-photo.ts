import type { ApiInputs, ApiOutputs } from '@rental/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline, useRuntime } from '../../data/use-runtime';

/** Keeps the photo in memory only. A failed request repeats when the connection returns. */
export function useReportPhoto(
  input: ApiInputs['inspections']['getPhoto'],
): UseQueryResult<ApiOutputs['inspections']['getPhoto']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['report-photo', input],
    queryFn: () => api.inspections.getPhoto(input),
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
}
