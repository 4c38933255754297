import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { listDeletionRequests, processDeletionRequest } from '@/api/services/privacy';
import type { DeletionRequest } from '@/api/types';

import { usePagedQuery, type PagedQuery } from './pagination';

/** The list holds e-mail addresses, so it is not stored for offline use. */
export function useDeletionRequests(): PagedQuery<DeletionRequest> {
  return usePagedQuery({
    queryKey: ['deletionRequests', 'list'],
    fetchPage: (cursor) => listDeletionRequests({ cursor }),
  });
}

export function useProcessDeletionRequest(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: processDeletionRequest,
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: ['deletionRequests'] }),
        queryClient.invalidateQueries({ queryKey: ['counts'] }),
      ]),
  });
}
