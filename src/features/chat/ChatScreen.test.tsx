import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProblem } from '@test/FakeApi';
import { CONVERSATION_ID, createMessage, createMessages, PEER } from '@test/fixtures/chat';
import { USER_ID } from '@test/fixtures/users';
import {
  CONVERSATION_ROUTE,
  createChatStubs,
  listSentEvents,
  MESSAGES_ROUTE,
  renderWithChat,
} from '@test/renderChat';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  fillField,
  pressControl,
} from '@test/renderScreen';

import { ChatScreen } from './ChatScreen';

const conversationId = CONVERSATION_ID;

describe('content', () => {
  it('shows the peer with role and building', async () => {
    await renderWithChat(ChatScreen);

    expect(screen.getByRole('heading', { name: 'Lena Hoffmann' })).toBeVisible();
    expect(screen.getByText('Resident · Linden Court 12')).toBeVisible();
  });

  it('shows one separator per day', async () => {
    const messages = [
      createMessage(1, { createdAt: '2027-01-07T09:00:00Z' }),
      createMessage(2),
      createMessage(3),
    ];

    await renderWithChat(ChatScreen, { messages });

    expect(screen.getAllByText('Yesterday')).toHaveLength(1);
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  it('opens the listing of its context', async () => {
    const listing = {
      id: 'listing-1',
      kind: 'offered',
      category: 'parking',
      title: 'Garage space',
      price: '€65',
      photoKey: null,
    } as const;
    await renderWithChat(ChatScreen, { conversation: { listing } });

    await pressControl(/Offered · €65/);

    expect(screen).toHavePathname('/listings/listing-1');
  });

  it('explains an empty chat', async () => {
    await renderWithChat(ChatScreen, { messages: [] });

    expect(screen.getByText('No messages yet')).toBeVisible();
  });

  it('retries after a failed load', async () => {
    const { api } = await renderWithChat(ChatScreen, {
      stubs: { [MESSAGES_ROUTE]: createProblem(500, 'internal') },
    });
    await advanceTime(5000);
    api.addStubs(createChatStubs({}));

    await pressControl('Try again');

    expect(screen.getByText('Text 1')).toBeVisible();
  });

  it('explains why earlier messages cannot be loaded', async () => {
    const { api } = await renderWithChat(ChatScreen, { messages: createMessages(500) });
    api.isOffline = true;

    await pressControl('Earlier messages');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  it('explains a conversation that does not exist', async () => {
    await renderWithChat(ChatScreen, {
      messages: [],
      stubs: { [CONVERSATION_ROUTE]: createProblem(404, 'not_found') },
    });

    expect(screen.getByText(/This conversation no longer exists/)).toBeVisible();
  });

  it('restores the messages and the draft after an offline restart', async () => {
    const { adapters } = await renderWithChat(ChatScreen);
    await fillField('Message', 'Unfinished');
    await closeApp();

    await renderWithChat(ChatScreen, { adapters, user: null, isOffline: true });

    expect(screen.getByText('Text 1')).toBeVisible();
    expect(screen.getByText(/You’re offline/)).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unfinished');
  });
});

describe('receipts', () => {
  it('advances the status of an own message and never moves it back', async () => {
    await renderWithChat(ChatScreen, {
      messages: [createMessage(1), createMessage(2, { senderId: USER_ID })],
    });
    expect(screen.getByText(/· Sent$/)).toBeVisible();

    await emitSocketEvent('message:delivered', { conversationId, sequence: 2, userId: PEER.id });
    expect(screen.getByText(/· Delivered$/)).toBeVisible();

    await emitSocketEvent('message:read', { conversationId, sequence: 2, userId: PEER.id });
    await emitSocketEvent('message:read', { conversationId, sequence: 1, userId: PEER.id });
    expect(screen.getByText(/· Read$/)).toBeVisible();
  });

  it('reports a message as read only once the chat has the focus', async () => {
    await renderWithChat(ChatScreen);
    act(() => router.push('/listings'));

    await emitSocketEvent('message:new', createMessage(2));
    expect(listSentEvents('message:read')).toEqual([{ conversationId, sequence: 1 }]);

    act(() => router.back());
    await advanceTime();
    expect(listSentEvents('message:read')).toContainEqual({ conversationId, sequence: 2 });
  });
});

describe('typing', () => {
  it('sends one event for consecutive keys', async () => {
    await renderWithChat(ChatScreen);

    await fillField('Message', 'H');
    await fillField('Message', 'Hi');

    expect(listSentEvents('typing')).toEqual([{ conversationId }]);
  });

  it.each([
    ['the events stop', () => advanceTime(5000)],
    ['the message arrives', () => emitSocketEvent('message:new', createMessage(2))],
  ])('shows the indicator until %s', async (_condition, endTyping) => {
    await renderWithChat(ChatScreen);

    await emitSocketEvent('typing', { conversationId });
    expect(screen.getByText('typing…')).toBeVisible();

    await endTyping();
    expect(screen.queryByText('typing…')).toBeNull();
  });
});

describe('menus', () => {
  it('copies the text of a message', async () => {
    const { adapters } = await renderWithChat(ChatScreen, { messages: createMessages(2) });

    await pressControl('Text 2');
    await pressControl('Copy text');

    expect(adapters.system.copyText).toHaveBeenCalledWith('Text 2');
  });

  it.each([
    ['Text 1', /Flag message/, { targetType: 'message', targetId: 'message-1' }],
    ['Actions for this photo', /Flag message/, { targetType: 'message', targetId: 'message-2' }],
    ['More actions', /Flag member/, { targetType: 'member', targetId: PEER.id }],
  ])('creates a flag from the menu of "%s"', async (menuButton, action, expected) => {
    const messages = [createMessage(1), createMessage(2, { text: '', photoKeys: ['photo-1'] })];
    const { api } = await renderWithChat(ChatScreen, { messages, stubs: { 'POST /flags': null } });

    await pressControl(menuButton);
    await pressControl(action);
    await pressControl(/Spam/, 'radio');
    await pressControl('Send flag');

    expect(api.listRequests('POST /flags')).toMatchObject([{ body: expected }]);
  });

  it('blocks the peer after a confirmation', async () => {
    const { api } = await renderWithChat(ChatScreen, {
      stubs: { [`PUT /blocks/${PEER.id}`]: null },
    });
    api.addStubs(createChatStubs({ conversation: { state: 'blocked_by_me' } }));

    await pressControl('More actions');
    await pressControl(/^Block/);
    expect(api.listRequests(`PUT /blocks/${PEER.id}`)).toHaveLength(0);
    await pressControl('Block');

    expect(screen.getByText(/You blocked Lena Hoffmann/)).toBeVisible();
  });
});

describe('read-only conversation', () => {
  it.each([
    ['blocked_by_peer', /isn’t accepting messages from you/],
    ['no_shared_building', /You no longer share a building/],
  ] as const)('replaces the send box with the reason for %s', async (state, expected) => {
    await renderWithChat(ChatScreen, { conversation: { state } });

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('shows the send box again after an unblock', async () => {
    const { api } = await renderWithChat(ChatScreen, { conversation: { state: 'blocked_by_me' } });
    api.addStubs({ ...createChatStubs({}), [`DELETE /blocks/${PEER.id}`]: null });

    await pressControl('Unblock');

    expect(screen.getByLabelText('Message')).toBeVisible();
  });
});
