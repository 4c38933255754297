import { screen } from '@testing-library/react-native';

import { PEER } from '@test/fixtures/chat';
import { createPage, createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { BlockedMembersScreen } from './BlockedMembersScreen';

const UNBLOCK_ROUTE = `DELETE /blocks/${PEER.id}`;
const stubs = { 'GET /blocks': createPage([PEER]), [UNBLOCK_ROUTE]: null };

it('lists blocked members for a user without a membership', async () => {
  await renderScreen(BlockedMembersScreen, {
    stubs,
    user: createUser('resident', { memberships: [] }),
  });

  expect(screen.getByText('Lena Hoffmann')).toBeVisible();
});

it('shows the empty state after the last member is unblocked', async () => {
  const { api } = await renderScreen(BlockedMembersScreen, { stubs });
  api.addStubs({ 'GET /blocks': createPage([]) });

  await pressControl('Unblock');

  expect(api.listRequests(UNBLOCK_ROUTE)).toHaveLength(1);
  expect(screen.getByText('You haven’t blocked anyone')).toBeVisible();
});

it('keeps the member and explains the failure without a connection', async () => {
  const { api } = await renderScreen(BlockedMembersScreen, { stubs });
  api.isOffline = true;

  await pressControl('Unblock');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Lena Hoffmann')).toBeVisible();
});

it('retries after a failed load', async () => {
  const { api } = await renderScreen(BlockedMembersScreen, { stubs, isOffline: true });
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText('Lena Hoffmann')).toBeVisible();
});
