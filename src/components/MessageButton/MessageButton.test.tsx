import { screen } from '@testing-library/react-native';

import { createProblem } from '@test/FakeApi';
import { CONVERSATION_ID, createConversation, PEER } from '@test/fixtures/chat';
import { renderWithChat } from '@test/renderChat';
import { pressControl, renderScreen } from '@test/renderScreen';

import { MessageButton } from './MessageButton';

const PosterButton = () => (
  <MessageButton label="Message poster" recipientId={PEER.id} listingId="listing-1" />
);

it('opens the chat with the listing as its context', async () => {
  const { api } = await renderScreen(PosterButton, {
    stubs: { 'POST /conversations': createConversation() },
  });

  await pressControl('Message poster');

  expect(api.listRequests('POST /conversations')).toMatchObject([
    { body: { recipientId: PEER.id, listingId: 'listing-1' } },
  ]);
  expect(screen).toHavePathname(`/conversations/${CONVERSATION_ID}`);
});

it('opens a cached conversation without a connection', async () => {
  const { api } = await renderWithChat(PosterButton);
  api.isOffline = true;

  await pressControl('Message poster');

  expect(screen).toHavePathname(`/conversations/${CONVERSATION_ID}`);
});

it('shows a refusal in place of opening the cached conversation', async () => {
  await renderWithChat(PosterButton, {
    stubs: { 'POST /conversations': createProblem(404, 'not_found') },
  });

  await pressControl('Message poster');

  expect(screen.getByText(/no longer have access/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/screen');
});
