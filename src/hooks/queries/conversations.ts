import { useMutation, useQueryClient } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import { invalidateChangedQueries } from '@/api/invalidation';
import {
  createConversation,
  getConversation,
  listConversations,
  listRecipients,
} from '@/api/services/conversations';
import type {
  Conversation,
  ConversationPage,
  CreateConversationRequest,
  Recipient,
} from '@/api/types';

import { showErrorToast } from '../toast';
import { useDetailQuery } from './detail';
import { initializeMessages, redactRemovedMessages } from './messages';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';

const LIST_KEY = ['conversations', 'list'];
const DETAIL_KEY = ['conversations', 'detail'];

function getListKey(searchText: string): QueryKey {
  return [...LIST_KEY, searchText];
}

function getDetailKey(id: string): QueryKey {
  return [...DETAIL_KEY, id];
}

export function useConversations(searchText = ''): PagedQuery<Conversation> {
  const queryClient = useQueryClient();
  return usePagedQuery({
    queryKey: getListKey(searchText),
    async fetchPage(cursor) {
      const page = await listConversations({ q: searchText || undefined, cursor });
      page.items.forEach((conversation) => redactRemovedMessages(queryClient, conversation));
      return page;
    },
    offlinePriority: searchText ? undefined : 'high',
  });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useDetailQuery<Conversation>({
    queryKey: getDetailKey(id),
    async queryFn({ client }) {
      const conversation = await getConversation(id);
      redactRemovedMessages(client, conversation);
      return conversation;
    },
    findCachedItem: (queryClient) => findListItem<Conversation>(queryClient, LIST_KEY, id),
    meta: { offlinePriority: 'normal' },
  });
}

export function useRecipients(searchText: string): PagedQuery<Recipient> {
  return usePagedQuery({
    queryKey: ['buildings', 'recipients', searchText],
    fetchPage: (cursor) => listRecipients({ q: searchText || undefined, cursor }),
    offlinePriority: searchText ? undefined : 'low',
  });
}

function findCachedConversation(
  queryClient: QueryClient,
  peerId: string,
): Conversation | undefined {
  return queryClient
    .getQueryData<InfiniteData<ConversationPage>>(getListKey(''))
    ?.pages.flatMap((page) => page.items)
    .find(({ peer }) => peer.id === peerId);
}

/**
 * Gets or creates the conversation with a member. A cached one needs a request only to attach a
 * listing, and is used as it is when that request does not reach the server.
 */
export function useStartConversation(): UseMutationResult<
  Conversation,
  unknown,
  CreateConversationRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(request) {
      const cached = findCachedConversation(queryClient, request.recipientId);
      if (cached && !request.listingId) {
        return cached;
      }
      return createConversation(request).catch((error: unknown) => {
        if (!cached || isRefusal(error)) {
          throw error;
        }
        return cached;
      });
    },
    onSuccess(conversation) {
      queryClient.setQueryData(getDetailKey(conversation.id), conversation);
      if (!conversation.lastMessage) {
        initializeMessages(queryClient, conversation.id);
      }
    },
    onError: showErrorToast,
  });
}

export function refetchConversationList(queryClient: QueryClient): void {
  void invalidateChangedQueries(queryClient, LIST_KEY);
}

export function refetchConversationDetails(queryClient: QueryClient): void {
  void invalidateChangedQueries(queryClient, DETAIL_KEY);
}

export function clearUnreadCount(queryClient: QueryClient, id: string): void {
  updateListItem<Conversation>(queryClient, LIST_KEY, id, { unreadCount: 0 });
}

/** Applies a receipt of the peer. Receipts can arrive out of order, so a marker only advances. */
export function advancePeerMarker(
  queryClient: QueryClient,
  id: string,
  marker: 'peerDeliveredSequence' | 'peerReadSequence',
  sequence: number,
): void {
  const listItem = findListItem<Conversation>(queryClient, LIST_KEY, id);
  if (listItem && listItem[marker] < sequence) {
    updateListItem<Conversation>(queryClient, LIST_KEY, id, { [marker]: sequence });
  }
  queryClient.setQueryData<Conversation>(getDetailKey(id), (detail) =>
    detail && detail[marker] < sequence ? { ...detail, [marker]: sequence } : undefined,
  );
  // A running fetch may predate the receipt, and a write marks an outdated query as fresh.
  for (const queryKey of [LIST_KEY, getDetailKey(id)]) {
    void queryClient.invalidateQueries({
      queryKey,
      predicate: (query) => query.state.fetchStatus === 'fetching' || !query.isActive(),
    });
  }
}

/** Removes the cached details and messages of closed chats whose id is not in `retainedIds`. */
export function evictConversations(queryClient: QueryClient, retainedIds: string[]): void {
  for (const scope of ['detail', 'messages']) {
    queryClient.removeQueries({
      queryKey: ['conversations', scope],
      type: 'inactive',
      predicate: ({ queryKey }) => !retainedIds.includes(String(queryKey.at(-1))),
    });
  }
}
