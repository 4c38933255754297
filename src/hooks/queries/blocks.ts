import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { blockUser, listBlockedUsers, unblockUser } from '@/api/services/blocks';
import type { Person } from '@/api/types';

import { showErrorToast, showToast } from '../toast';
import { usePagedQuery, type PagedQuery } from './pagination';

type BlockChange = { person: Person; isBlocked: boolean };

export function useBlockedUsers(): PagedQuery<Person> {
  return usePagedQuery({
    queryKey: ['conversations', 'blocks'],
    fetchPage: (cursor) => listBlockedUsers({ cursor }),
    offlinePriority: 'low',
  });
}

/** Blocks or unblocks a person, and shows the result in a toast. */
export function useSetBlocked(): UseMutationResult<void, unknown, BlockChange> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ person, isBlocked }) =>
      isBlocked ? blockUser(person.id) : unblockUser(person.id),
    async onSuccess(_result, { person, isBlocked }) {
      await queryClient.invalidateQueries({ queryKey: ['conversations'] });
      showToast(
        t(isBlocked ? 'chat.block.blocked' : 'chat.block.unblocked', { name: person.displayName }),
      );
    },
    onError: showErrorToast,
  });
}
