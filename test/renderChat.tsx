import type { ComponentType, ReactElement } from 'react';

import type { Conversation, Message } from '@/api/types';
import { useChatSync } from '@/features/chat/useChatSync';

import {
  CONVERSATION_ID,
  createConversation,
  createMessages,
  createMessagesStub,
} from './fixtures/chat';
import { createPage } from './fixtures/users';
import { FakeWebSocket } from './FakeWebSocket';
import type { Stubs } from './FakeApi';
import { emitSocketEvent, renderScreen } from './renderScreen';

export const CONVERSATION_ROUTE = `GET /conversations/${CONVERSATION_ID}`;
export const MESSAGES_ROUTE = `${CONVERSATION_ROUTE}/messages`;

type ServerState = { messages?: Message[]; conversation?: Partial<Conversation> };

export function createChatStubs({
  messages = createMessages(1),
  conversation,
}: ServerState): Stubs {
  const detail = createConversation({ lastMessage: messages.at(-1), ...conversation });
  return {
    'GET /conversations': createPage(messages.length > 0 ? [detail] : []),
    [CONVERSATION_ROUTE]: detail,
    [MESSAGES_ROUTE]: createMessagesStub(messages),
  };
}

/** Renders a screen with useChatSync, a server that has one conversation, and a ready socket. */
export async function renderWithChat(
  Screen: ComponentType,
  {
    messages,
    conversation,
    stubs,
    ...options
  }: ServerState & Parameters<typeof renderScreen>[1] = {},
): ReturnType<typeof renderScreen> {
  function SynchronizedScreen(): ReactElement {
    useChatSync();
    return <Screen />;
  }
  const rendered = await renderScreen(SynchronizedScreen, {
    ...options,
    params: { id: CONVERSATION_ID },
    stubs: { ...createChatStubs({ messages, conversation }), ...stubs },
  });
  if (!options.isOffline) {
    await emitSocketEvent('ready', {});
  }
  return rendered;
}

/** Lists the data of the events of one type that the app sent on its latest socket. */
export function listSentEvents(type: string): unknown[] {
  return FakeWebSocket.getLatest()
    .sentEvents.filter((event) => event.type === type)
    .map(({ data }) => data);
}
