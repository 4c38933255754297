import type { QueryClient } from '@tanstack/react-query';

import { sendRequest } from '@/api/client';
import type { SocketClient } from '@/api/socket';
import type { OutboxSenders } from '@/redux/outboxWorker';

export function createChatSenders(
  _queryClient: QueryClient,
  _socket: SocketClient,
): Pick<OutboxSenders, 'sendMessage'> {
  return {
    sendMessage: ({ conversationId, ...data }) =>
      sendRequest({ method: 'POST', url: `/conversations/${conversationId}/messages`, data }),
  };
}
