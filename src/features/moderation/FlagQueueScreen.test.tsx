import { screen } from '@testing-library/react-native';

import type { Flag } from '@/api/types';
import { createProblem } from '@test/FakeApi';
import { createListing } from '@test/fixtures/listings';
import { createFlag } from '@test/fixtures/moderation';
import { createPage, createUser } from '@test/fixtures/users';
import { closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { FlagQueueScreen } from './FlagQueueScreen';

const user = createUser('property_manager');

/** Renders a queue with `flag`. Every later request for the queue returns an empty page. */
async function renderQueue(flag: Flag = createFlag()) {
  const rendered = await renderScreen(FlagQueueScreen, {
    user,
    stubs: { 'GET /flags': createPage([flag]) },
  });
  rendered.api.addStubs({ 'GET /flags': createPage([]) });
  return rendered;
}

it('shows the reason, the note, the reporter and the content', async () => {
  await renderQueue();

  for (const text of [
    'Suspected fraud',
    '“It asks for bank details.”',
    'Flagged by Sofia Rossi · 2 h ago',
    'Send me your account number.',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it.each([
  [/Open listing/, '/listings/listing-1'],
  [/David Novák/, '/manage/members/membership-3'],
])('links %s to %s', async (name, pathname) => {
  await renderQueue();

  await pressControl(name);

  expect(screen).toHavePathname(pathname);
});

it('does not link to a member who has left', async () => {
  await renderQueue(createFlag({ subjectMembershipId: null }));

  expect(screen.getByText('David Novák')).toBeVisible();
  expect(screen.queryByRole('button', { name: /David Novák/ })).toBeNull();
});

it('dismisses a flag', async () => {
  const { api } = await renderQueue();
  api.addStubs({ 'POST /flags/flag-1/dismiss': null });
  await pressControl('Dismiss flag');

  await pressControl('Dismiss');

  expect(screen.getByText('Flag dismissed')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to review')).toBeVisible();
});

it('refetches the queue when another manager closed the flag first', async () => {
  const { api } = await renderQueue();
  api.addStubs({ 'POST /flags/flag-1/dismiss': createProblem(404, 'not_found') });
  await pressControl('Dismiss flag');

  await pressControl('Dismiss');

  expect(screen.getByText(/you no longer have access/)).toBeOnTheScreen();
  expect(screen.queryByText('Cheap loans')).toBeNull();
});

it('removes a listing with a reason', async () => {
  const { api } = await renderQueue();
  const route = 'POST /listings/listing-1/remove';
  api.addStubs({ [route]: createListing({ status: 'removed' }) });
  await pressControl('Remove listing');
  await fillField('Reason for the poster', 'No advertising.');

  await pressControl('Remove');

  expect(api.listRequests(route)[0]?.body).toEqual({ reason: 'No advertising.' });
  expect(screen.getByText('Nothing to review')).toBeVisible();
});

it('requires a reason for removing a listing', async () => {
  await renderQueue();
  await pressControl('Remove listing');

  await pressControl('Remove');

  expect(screen.getByText('Please fill this in.')).toBeVisible();
});

it('removes a message', async () => {
  const { api } = await renderQueue(createFlag({ targetType: 'message', title: '' }));
  api.addStubs({ 'POST /flags/flag-1/remove-message': null });
  await pressControl('Remove message');

  await pressControl('Remove');

  expect(screen.getByText('Message removed')).toBeOnTheScreen();
});

it('offers no removal of content for a flagged member', async () => {
  await renderQueue(createFlag({ targetType: 'member', title: '', text: '' }));

  expect(screen.getByText('Flagged member · Resident')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
});

it('explains the refusal to a member who is not a property manager', async () => {
  await renderScreen(FlagQueueScreen, { stubs: { 'GET /flags': createProblem(403, 'forbidden') } });

  expect(screen.getByText('Your role doesn’t allow this.')).toBeVisible();
});

it('stores no flag for an offline restart', async () => {
  const { adapters } = await renderQueue();
  await closeApp();

  await renderScreen(FlagQueueScreen, { user: null, adapters, isOffline: true });

  expect(screen.getByText(/Reviewing flags needs a connection/)).toBeVisible();
  expect(screen.queryByText('Cheap loans')).toBeNull();
});
