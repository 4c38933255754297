import { act, screen } from '@testing-library/react-native';

import type { Message, MessagePage, SendMessageEvent } from '@/api/types';
import type { Runtime } from '@/context/runtime';
import { FakeWebSocket } from '@test/FakeWebSocket';
import { CONVERSATION_ID, createMessage, createMessages } from '@test/fixtures/chat';
import { createPage, USER_ID } from '@test/fixtures/users';
import { createChatStubs, listSentEvents, MESSAGES_ROUTE, renderWithChat } from '@test/renderChat';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  fillField,
  pressControl,
} from '@test/renderScreen';

import { ChatScreen } from './ChatScreen';

const RETRY_LABEL = 'Not sent · Retry';

async function sendText(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}

function listSends() {
  return listSentEvents('message:send') as SendMessageEvent[];
}

function createMessageForLastSend(sequence: number) {
  return createMessage(sequence, { ...listSends().at(-1), senderId: USER_ID });
}

async function rejectLastSend(status: number, reason: string) {
  const problem = { status, reason, title: reason, detail: reason };
  await emitSocketEvent('error', { clientId: listSends().at(-1)?.clientId, problem });
}

async function reconnectSocket() {
  act(() => FakeWebSocket.getLatest().emitClose());
  await advanceTime(1000);
  await emitSocketEvent('ready', {});
}

function getCachedMessages({ queryClient }: Runtime) {
  return queryClient.getQueryData<Message[]>(['conversations', 'messages', CONVERSATION_ID]);
}

describe('sending', () => {
  it('shows a message at once, and only once after the server has stored it', async () => {
    const { runtime } = await renderWithChat(ChatScreen);

    await sendText('Hello');
    expect(screen.getByText(/Sending…/)).toBeVisible();

    await emitSocketEvent('message:new', createMessageForLastSend(2));
    expect(screen.getAllByText('Hello')).toHaveLength(1);

    await emitSocketEvent('message:ack', createMessageForLastSend(2));
    expect(screen.getByText(/· Sent$/)).toBeVisible();
    expect(runtime.store.getState().outbox.entries).toEqual([]);
  });

  it('uploads a photo and sends its key', async () => {
    await renderWithChat(ChatScreen, { stubs: { 'POST /media': { key: 'photo-1' } } });

    await pressControl('Add photo');
    await pressControl('Take a photo');
    await pressControl('Send');

    expect(listSends()).toMatchObject([{ text: '', photoKeys: ['photo-1'] }]);
  });

  it('offers a retry after 10 seconds without an ack, and reuses the clientId', async () => {
    await renderWithChat(ChatScreen);
    await sendText('Hello');

    await advanceTime(9800);
    expect(screen.queryByText(RETRY_LABEL)).toBeNull();
    await advanceTime(200);
    await pressControl(RETRY_LABEL);

    const [firstSend] = listSends();
    expect(listSends()).toEqual([firstSend, firstSend]);
  });

  it('repeats an unacknowledged send on the next connection', async () => {
    await renderWithChat(ChatScreen);
    await sendText('Hello');
    const [expected] = listSends();

    await reconnectSocket();

    expect(listSends()).toEqual([expected]);
  });

  it('sends the messages of an offline session in order after a restart', async () => {
    const { adapters } = await renderWithChat(ChatScreen);
    act(() => FakeWebSocket.getLatest().emitClose());
    await sendText('First');
    await sendText('Second');
    expect(screen.getAllByText(RETRY_LABEL)).toHaveLength(2);
    await closeApp();

    await renderWithChat(ChatScreen, { adapters, user: null });
    expect(listSends()).toMatchObject([{ text: 'First' }]);

    await emitSocketEvent('message:ack', createMessageForLastSend(2));
    expect(listSends()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  it('retries automatically after a rate limit error', async () => {
    await renderWithChat(ChatScreen);
    await sendText('Hello');

    await rejectLastSend(429, 'too_many_attempts');
    await advanceTime(20_000);

    expect(listSends()).toHaveLength(2);
  });

  it('keeps a refused message with its reason and does not send it again', async () => {
    await renderWithChat(ChatScreen);
    await sendText('Hello');

    await rejectLastSend(403, 'blocked_by_peer');
    await reconnectSocket();

    expect(screen.getByText('This person isn’t accepting messages from you.')).toBeVisible();
    expect(listSends()).toEqual([]);
  });

  it('discards an unsent message after a confirmation', async () => {
    await renderWithChat(ChatScreen);
    await sendText('Hello');
    await rejectLastSend(403, 'blocked_by_peer');

    await pressControl('Hello');
    await pressControl('Discard message');
    await pressControl('Discard');

    expect(screen.queryByText('Hello')).toBeNull();
  });
});

describe('catching up', () => {
  it('fetches the messages after its last sequence number on reconnect', async () => {
    const { api } = await renderWithChat(ChatScreen, { messages: createMessages(2) });
    api.addStubs(createChatStubs({ messages: createMessages(3) }));

    await reconnectSocket();

    expect(api.listRequests(MESSAGES_ROUTE).at(-1)?.params).toMatchObject({ afterSequence: 2 });
    expect(screen.getByText('Text 3')).toBeVisible();
  });

  it('fills the gap before a live message', async () => {
    const { api, runtime } = await renderWithChat(ChatScreen);
    api.addStubs(createChatStubs({ messages: createMessages(4) }));

    await emitSocketEvent('message:new', createMessage(4));

    expect(getCachedMessages(runtime)).toEqual(createMessages(4));
  });

  it('fetches again when the socket became ready during the first load', async () => {
    let resolvePage: (page: MessagePage) => void = () => {};
    const stubs = {
      'GET /conversations': createPage([]),
      [MESSAGES_ROUTE]: () => new Promise((resolve) => (resolvePage = resolve)),
    };
    const { api } = await renderWithChat(ChatScreen, { stubs });
    api.addStubs(createChatStubs({ messages: createMessages(2) }));

    resolvePage(createPage(createMessages(1)));
    await advanceTime();

    expect(screen.getByText('Text 2')).toBeVisible();
  });

  it('starts over at the latest page when it is far behind', async () => {
    const { api, runtime } = await renderWithChat(ChatScreen);
    const messages = createMessages(500);
    api.addStubs(createChatStubs({ messages }));

    await reconnectSocket();

    const actual = getCachedMessages(runtime) ?? [];
    expect(actual.length).toBeLessThan(100);
    expect(actual).toEqual(messages.slice(-actual.length));
  });

  it('hides a cached message that a moderator has removed', async () => {
    const messages = createMessages(2);
    const { api } = await renderWithChat(ChatScreen, { messages });
    api.addStubs(createChatStubs({ messages, conversation: { removedSequences: [1] } }));

    await emitSocketEvent('changed', { resources: ['conversations'] });

    expect(screen.queryByText('Text 1')).toBeNull();
    expect(screen.getByText('Removed by the management')).toBeVisible();
  });
});
