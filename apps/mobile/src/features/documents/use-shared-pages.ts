import type { ApiOutputs } from '@rental/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/use-runtime';

/** Opens a document through a grant. Views that are mounted together share one request, so it counts as one opening. */
export function useSharedPages(documentId: string): UseQueryResult<ApiOutputs['documents']['openShared']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['shared-pages', documentId],
    queryFn: () => api.documents.openShared({ id: documentId }),
    staleTime: Infinity,
  });
}
