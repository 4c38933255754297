import { useEffect } from 'react';

import { useRuntime } from '@/context/runtime';
import {
  advancePeerMarker,
  evictConversations,
  refetchConversationDetails,
  refetchConversationList,
  useConversations,
} from '@/hooks/queries/conversations';
import { prefetchMessages, storeMessages } from '@/hooks/queries/messages';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSocketEvent } from '@/hooks/useSocketEvent';

import { useDeliveryReceipts } from './receipts';

const OFFLINE_CONVERSATION_COUNT = 10;

/** Applies chat events to the cache on every screen, and stores recent chats for offline use. */
export function useChatSync(): void {
  const { queryClient, outboxWorker } = useRuntime();
  const currentUserId = useCurrentUser().id;
  const { data: conversations, dataUpdatedAt } = useConversations();
  useDeliveryReceipts(conversations);

  // dataUpdatedAt retries a failed prefetch after the next fetch of an unchanged list.
  useEffect(() => {
    if (conversations) {
      evictConversations(
        queryClient,
        conversations.map(({ id }) => id),
      );
      for (const conversation of conversations.slice(0, OFFLINE_CONVERSATION_COUNT)) {
        void prefetchMessages(queryClient, conversation);
      }
    }
  }, [queryClient, conversations, dataUpdatedAt]);

  useSocketEvent('ready', () => void outboxWorker.flushOutbox());
  useSocketEvent('changed', ({ resources }) => {
    // A conversation's state and its peer's name and role come from the buildings' members.
    if (resources.includes('buildings')) {
      refetchConversationList(queryClient);
      refetchConversationDetails(queryClient);
    }
  });
  useSocketEvent('message:new', (message) => {
    storeMessages(queryClient, message.conversationId, [message]);
    refetchConversationList(queryClient);
  });
  useSocketEvent('message:delivered', ({ conversationId, sequence }) =>
    advancePeerMarker(queryClient, conversationId, 'peerDeliveredSequence', sequence),
  );
  useSocketEvent('message:read', ({ conversationId, sequence, userId }) => {
    if (userId === currentUserId) {
      refetchConversationList(queryClient);
    } else {
      advancePeerMarker(queryClient, conversationId, 'peerReadSequence', sequence);
    }
  });
}
