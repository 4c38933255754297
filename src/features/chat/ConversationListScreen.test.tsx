import { act, screen } from '@testing-library/react-native';

import { saveDraft } from '@/redux/slices/drafts';
import { createProblem } from '@test/FakeApi';
import { CONVERSATION_ID, createMessage, createMessages, PEER } from '@test/fixtures/chat';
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
import { ConversationListScreen } from './ConversationListScreen';
import { getDraftKey } from './drafts';

const conversationId = CONVERSATION_ID;

it('shows the last message, its day, the unread count and a staff role', async () => {
  await renderWithChat(ConversationListScreen, {
    messages: [createMessage(1, { createdAt: '2027-01-07T09:00:00Z' })],
    conversation: { unreadCount: 3, peer: { ...PEER, role: 'building_manager' } },
  });

  expect(screen.getByRole('button', { name: /Lena Hoffmann/ })).toHaveTextContent(
    /Building manager.*Yesterday.*Text 1/,
  );
  expect(screen.getByLabelText('3 unread')).toBeVisible();
});

it.each([
  [{ text: '', photoKeys: ['photo-1', 'photo-2'] }, '2 photos'],
  [{ text: '', removed: true }, 'Removed by the management'],
])('describes a last message with %j', async (overrides, expected) => {
  await renderWithChat(ConversationListScreen, { messages: [createMessage(1, overrides)] });

  expect(screen.getByText(expected)).toBeVisible();
});

it('shows a draft in place of the last message', async () => {
  const { runtime } = await renderWithChat(ConversationListScreen);
  const json = JSON.stringify({ clientId: 'client-2', text: 'Unfinished', photos: [] });

  act(
    () =>
      void runtime.store.dispatch(
        saveDraft({ userId: USER_ID, key: getDraftKey(conversationId), json }),
      ),
  );

  expect(screen.getByText('Draft: Unfinished')).toBeVisible();
});

it.each([
  [/Lena Hoffmann/, `/conversations/${conversationId}`],
  ['New message', '/conversations/new'],
])('navigates from %s to %s', async (name, expected) => {
  await renderWithChat(ConversationListScreen);

  await pressControl(name);

  expect(screen).toHavePathname(expected);
});

it('searches by name', async () => {
  const { api } = await renderWithChat(ConversationListScreen);
  api.addStubs({ 'GET /conversations': createPage([]) });

  await fillField('Search by name', 'Omar');
  await advanceTime(300);

  expect(api.listRequests('GET /conversations').at(-1)?.params).toEqual({ q: 'Omar' });
  expect(await screen.findByText('Nothing found')).toBeVisible();
});

it('explains an empty list', async () => {
  await renderWithChat(ConversationListScreen, { messages: [] });

  expect(screen.getByText('No conversations yet')).toBeVisible();
});

it('retries after a failed load', async () => {
  const { api } = await renderWithChat(ConversationListScreen, {
    stubs: { 'GET /conversations': createProblem(500, 'internal') },
  });
  await advanceTime(5000);
  api.addStubs(createChatStubs({}));

  await pressControl('Try again');

  expect(screen.getByText('Text 1')).toBeVisible();
});

describe('synchronization', () => {
  it('shows an incoming message and reports it as delivered but not read', async () => {
    const { api } = await renderWithChat(ConversationListScreen);
    api.addStubs(
      createChatStubs({ messages: createMessages(2), conversation: { unreadCount: 1 } }),
    );

    await emitSocketEvent('message:new', createMessage(2));

    expect(screen.getByText('Text 2')).toBeVisible();
    expect(listSentEvents('message:delivered')).toEqual([{ conversationId, sequence: 2 }]);
    expect(listSentEvents('message:read')).toEqual([]);
  });

  it('reports a message that arrived while the app was closed as delivered', async () => {
    await renderWithChat(ConversationListScreen, { conversation: { unreadCount: 1 } });

    expect(listSentEvents('message:delivered')).toEqual([{ conversationId, sequence: 1 }]);
  });

  it('clears the unread count when another device reads the chat', async () => {
    const { api } = await renderWithChat(ConversationListScreen, {
      conversation: { unreadCount: 1 },
    });
    api.addStubs(createChatStubs({}));

    await emitSocketEvent('message:read', { conversationId, sequence: 1, userId: USER_ID });

    expect(screen.queryByLabelText('1 unread')).toBeNull();
  });

  it('makes a chat that was never opened readable after an offline restart', async () => {
    const { adapters } = await renderWithChat(ConversationListScreen, {
      messages: createMessages(2),
    });
    await closeApp();

    await renderWithChat(ChatScreen, { adapters, user: null, isOffline: true });

    expect(screen.getByText('Text 1')).toBeVisible();
  });

  it('does not refetch the messages of an unchanged conversation', async () => {
    const { api } = await renderWithChat(ConversationListScreen);
    const expected = api.listRequests(MESSAGES_ROUTE).length;

    await emitSocketEvent('ready', {});

    expect(api.listRequests(MESSAGES_ROUTE)).toHaveLength(expected);
  });

  it.each([
    ['a removed message', { messages: createMessages(2), conversation: { removedSequences: [1] } }],
    ['an erased conversation', { messages: [] }],
  ])('deletes the stored text of %s', async (_subject, serverState) => {
    const { api, runtime } = await renderWithChat(ConversationListScreen, {
      messages: createMessages(2),
    });
    await advanceTime(2000);
    expect(runtime.store.getState().queryCache.snapshot).toContain('Text 1');
    api.addStubs(createChatStubs(serverState));

    await emitSocketEvent('changed', { resources: ['conversations'] });
    await advanceTime(2000);

    expect(runtime.store.getState().queryCache.snapshot).not.toContain('Text 1');
  });
});
