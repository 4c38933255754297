import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import type { Conversation, Message } from '@/api/types';
import { useRuntime } from '@/context/runtime';
import { clearUnreadCount } from '@/hooks/queries/conversations';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { takeContiguous } from '@/utils/sequences';

// The server does not acknowledge receipts and ignores repeated ones, so each "ready" event sends
// them again.

/** Reports the last message of each unread conversation as delivered. */
export function useDeliveryReceipts(conversations: Conversation[] | undefined): void {
  const { socket } = useRuntime();
  const reportedSequencesRef = useRef(new Map<string, number>());

  const sendReceipts = useCallback(() => {
    for (const { id: conversationId, lastMessage, unreadCount } of conversations ?? []) {
      const sequence = lastMessage?.sequence ?? 0;
      const isDue =
        unreadCount > 0 && reportedSequencesRef.current.get(conversationId) !== sequence;
      if (isDue && socket.sendEvent('message:delivered', { conversationId, sequence })) {
        reportedSequencesRef.current.set(conversationId, sequence);
      }
    }
  }, [socket, conversations]);

  useEffect(sendReceipts, [sendReceipts]);
  useSocketEvent('ready', () => {
    reportedSequencesRef.current.clear();
    sendReceipts();
  });
}

/** Reports the peer's loaded messages as read while the chat is the focused screen. */
export function useReadReceipts(conversationId: string, messages: Message[]): void {
  const { socket, queryClient } = useRuntime();
  const userId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const sequence = takeContiguous(messages)
    .filter(({ senderId }) => senderId !== userId)
    .at(-1)?.sequence;

  const sendReceipt = useCallback(() => {
    if (isFocused && sequence && socket.sendEvent('message:read', { conversationId, sequence })) {
      clearUnreadCount(queryClient, conversationId);
    }
  }, [socket, queryClient, conversationId, sequence, isFocused]);

  useEffect(sendReceipt, [sendReceipt]);
  useSocketEvent('ready', sendReceipt);
}
