import type { QueryClient } from '@tanstack/react-query';

import { ApiError, createNetworkError } from '@/api/errors';
import type { SocketClient } from '@/api/socket';
import type { Message, SendMessageEvent } from '@/api/types';
import { storeMessages } from '@/hooks/queries/messages';
import type { OutboxSenders } from '@/redux/outboxWorker';
import { combineCleanups } from '@/utils/cleanup';

const ACK_TIMEOUT_MS = 10_000;

/** Resolves to the stored message. A timeout or a closed socket rejects with a network error. */
function sendAndWaitForAck(socket: SocketClient, event: SendMessageEvent): Promise<Message> {
  return new Promise((resolve, reject) => {
    function rejectSend(error: ApiError): void {
      stopWaiting();
      reject(error);
    }

    const timer = setTimeout(() => rejectSend(createNetworkError()), ACK_TIMEOUT_MS);
    const stopWaiting = combineCleanups(
      () => clearTimeout(timer),
      socket.subscribe('message:ack', (message) => {
        if (message.clientId === event.clientId) {
          stopWaiting();
          resolve(message);
        }
      }),
      socket.subscribe('error', ({ clientId, problem }) => {
        if (clientId === event.clientId) {
          rejectSend(new ApiError(problem));
        }
      }),
      socket.subscribe('close', () => rejectSend(createNetworkError())),
    );

    if (!socket.sendEvent('message:send', event)) {
      rejectSend(createNetworkError());
    }
  });
}

export function createChatSenders(
  queryClient: QueryClient,
  socket: SocketClient,
): Pick<OutboxSenders, 'sendMessage'> {
  return {
    sendMessage: async (event) =>
      storeMessages(queryClient, event.conversationId, [await sendAndWaitForAck(socket, event)]),
  };
}
