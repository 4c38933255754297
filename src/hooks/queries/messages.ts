import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  QueryClient,
  QueryKey,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { listMessages } from '@/api/services/conversations';
import type { Conversation, Message } from '@/api/types';
import { getCatchUpSequence, mergeBySequence } from '@/utils/sequences';

// The cache holds the latest messages of a conversation, oldest first. A lost socket event leaves a
// gap in their sequence numbers, which the next fetch fills.

const PAGE_SIZE = 40;
const MAX_CATCH_UP_COUNT = 100;
const MAX_RETAINED_COUNT = 100;

function getMessagesKey(conversationId: string): QueryKey {
  return ['conversations', 'messages', conversationId];
}

function getCachedMessages(queryClient: QueryClient, conversationId: string): Message[] {
  return queryClient.getQueryData<Message[]>(getMessagesKey(conversationId)) ?? [];
}

async function fetchMessages(queryClient: QueryClient, conversationId: string): Promise<Message[]> {
  // The cache is read again after each request, because socket events add to it in the meantime.
  const readCache = (): Message[] => getCachedMessages(queryClient, conversationId);

  const afterSequence = getCatchUpSequence(readCache());
  if (afterSequence > 0) {
    const missed = await listMessages(conversationId, { afterSequence, limit: MAX_CATCH_UP_COUNT });
    if (missed.nextCursor === null) {
      return mergeBySequence(readCache(), missed.items);
    }
  }

  // The cache is empty or far behind, so it starts over at the latest page.
  const { items } = await listMessages(conversationId, { limit: PAGE_SIZE });
  const latestSequence = items[0]?.sequence ?? 0;
  return mergeBySequence(
    readCache().filter(({ sequence }) => sequence > latestSequence),
    items,
  );
}

function createMessagesQuery(conversationId: string): UseQueryOptions<Message[]> {
  return queryOptions({
    queryKey: getMessagesKey(conversationId),
    queryFn: ({ client }) => fetchMessages(client, conversationId),
    refetchOnMount: 'always',
    meta: { offlinePriority: 'normal' },
  });
}

/** Lets a conversation without messages render before its first fetch. */
export function initializeMessages(queryClient: QueryClient, conversationId: string): void {
  queryClient.setQueryData<Message[]>(getMessagesKey(conversationId), (messages = []) => messages);
}

/** Adds messages to a conversation that is in the cache, and catches up if that leaves a gap. */
export function storeMessages(
  queryClient: QueryClient,
  conversationId: string,
  incoming: Message[],
): void {
  const queryKey = getMessagesKey(conversationId);
  if (incoming.length === 0 || !queryClient.getQueryState(queryKey)) {
    return;
  }
  const messages = mergeBySequence(getCachedMessages(queryClient, conversationId), incoming);
  queryClient.setQueryData(queryKey, messages);
  if (getCatchUpSequence(messages) !== messages.at(-1)?.sequence) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Deletes the cached content of the messages that a moderator has removed. */
export function redactRemovedMessages(
  queryClient: QueryClient,
  { id, removedSequences }: Conversation,
): void {
  const redactedMessages = getCachedMessages(queryClient, id)
    .filter((message) => !message.removed && removedSequences.includes(message.sequence))
    .map((message) => ({ ...message, removed: true, text: '', photoKeys: [] }));
  storeMessages(queryClient, id, redactedMessages);
}

/** Makes no request when the cache already reaches the conversation's last message. */
export async function prefetchMessages(
  queryClient: QueryClient,
  { id, lastMessage }: Conversation,
): Promise<void> {
  if (
    lastMessage &&
    getCatchUpSequence(getCachedMessages(queryClient, id)) < lastMessage.sequence
  ) {
    await queryClient.prefetchQuery({ ...createMessagesQuery(id), staleTime: 0 });
  }
}

export function useMessages(conversationId: string): UseQueryResult<Message[]> {
  const queryClient = useQueryClient();
  // A long history would displace other data from the offline cache.
  useEffect(
    () => () =>
      void queryClient.setQueryData<Message[]>(getMessagesKey(conversationId), (messages) =>
        messages?.slice(-MAX_RETAINED_COUNT),
      ),
    [queryClient, conversationId],
  );
  return useQuery(createMessagesQuery(conversationId));
}

/** Loads the page before a sequence number that is greater than 1. */
export function useLoadOlderMessages(
  conversationId: string,
): UseMutationResult<Message[], Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(beforeSequence) {
      const limit = Math.min(PAGE_SIZE, beforeSequence - 1);
      const afterSequence = beforeSequence - 1 - limit;
      return (await listMessages(conversationId, { afterSequence, limit })).items;
    },
    onSuccess: (messages) => storeMessages(queryClient, conversationId, messages),
  });
}
