import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { checkInvitation } from '@/api/services/auth';
import type { InvitationPreview } from '@/api/types';

function createPreviewQuery(code: string): {
  queryKey: string[];
  queryFn(): Promise<InvitationPreview>;
} {
  return { queryKey: ['invitationPreview', code], queryFn: () => checkInvitation(code) };
}

export function useInvitationPreview(code: string): UseQueryResult<InvitationPreview> {
  return useQuery(createPreviewQuery(code));
}

/** Returns a function that checks a code and caches the result for useInvitationPreview. */
export function useCheckInvitation(): (code: string) => Promise<InvitationPreview> {
  const queryClient = useQueryClient();
  return (code) => queryClient.fetchQuery({ ...createPreviewQuery(code), staleTime: 0 });
}
