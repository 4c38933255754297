import { useState } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

import type { Conversation } from '@/api/types';
import { useRuntime } from '@/context/runtime';
import { useSocketEvent } from '@/hooks/useSocketEvent';

const TYPING_EVENT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns the throttled function that tells the peer that the user is typing. */
export function useReportTyping(conversationId: string): () => void {
  const { socket } = useRuntime();
  return useThrottledCallback(
    () => socket.sendEvent('typing', { conversationId }),
    TYPING_EVENT_INTERVAL_MS,
    {
      trailing: false,
    },
  );
}

/** True from a typing event until the peer's message arrives or the events stop. */
export function useIsPeerTyping({ id, peer }: Conversation): boolean {
  const [isTyping, setIsTyping] = useState(false);
  const resetAfterTimeout = useDebouncedCallback(() => setIsTyping(false), TYPING_TIMEOUT_MS);

  useSocketEvent('typing', ({ conversationId }) => {
    if (conversationId === id) {
      setIsTyping(true);
      resetAfterTimeout();
    }
  });
  useSocketEvent('message:new', ({ senderId }) => {
    if (senderId === peer.id) {
      setIsTyping(false);
    }
  });
  return isTyping;
}
