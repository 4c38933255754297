import { screen } from '@testing-library/react-native';

import { CONVERSATION_ID, createConversation, createRecipient, PEER } from '@test/fixtures/chat';
import { createPage } from '@test/fixtures/users';
import { renderWithChat } from '@test/renderChat';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { NewMessageScreen } from './NewMessageScreen';

const manager = createRecipient({
  id: 'user-3',
  displayName: 'Jonas Berg',
  role: 'building_manager',
});
const stubs = {
  'GET /recipients': createPage([manager, createRecipient()]),
  'POST /conversations': createConversation(),
};

it('marks staff with their role', async () => {
  await renderScreen(NewMessageScreen, { stubs });

  expect(screen.getByRole('button', { name: /Jonas Berg/ })).toHaveTextContent(/Building manager/);
});

it('searches by name', async () => {
  const { api } = await renderScreen(NewMessageScreen, { stubs });

  await fillField('Search by name', 'Jon');
  await advanceTime(300);

  expect(api.listRequests('GET /recipients').at(-1)?.params).toEqual({ q: 'Jon' });
});

it('opens the chat with the chosen member', async () => {
  const { api } = await renderScreen(NewMessageScreen, { stubs });

  await pressControl(/Lena Hoffmann/);

  expect(api.listRequests('POST /conversations')).toMatchObject([
    { body: { recipientId: PEER.id } },
  ]);
  expect(screen).toHavePathname(`/conversations/${CONVERSATION_ID}`);
});

it('opens an existing chat without a request', async () => {
  const { api } = await renderWithChat(NewMessageScreen, { stubs });

  await pressControl(/Lena Hoffmann/);

  expect(screen).toHavePathname(`/conversations/${CONVERSATION_ID}`);
  expect(api.listRequests('POST /conversations')).toEqual([]);
});

it('explains that a new chat needs a connection', async () => {
  const { api } = await renderScreen(NewMessageScreen, { stubs });
  api.isOffline = true;

  await pressControl(/Lena Hoffmann/);

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/screen');
});

it('explains an empty list', async () => {
  await renderScreen(NewMessageScreen, { stubs: { 'GET /recipients': createPage([]) } });

  expect(screen.getByText('Nobody else is here yet')).toBeVisible();
});

it('retries after a failed load', async () => {
  const { api } = await renderScreen(NewMessageScreen, { stubs, isOffline: true });
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText('Jonas Berg')).toBeVisible();
});
