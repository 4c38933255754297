import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { UpdateProfileRequest, User } from '@/api/types';
import type { RecordedRequest } from '@test/FakeApi';
import { createMembership, createUser } from '@test/fixtures/users';
import {
  advanceTime,
  emitSocketEvent,
  fillField,
  pressControl,
  renderScreen,
} from '@test/renderScreen';

import { ProfileScreen } from './ProfileScreen';
import { useLocaleSync } from './useLocaleSync';

function SynchronizedProfileScreen() {
  useLocaleSync();
  return <ProfileScreen />;
}

function renderProfile(overrides: Partial<User> = {}, isOffline = false) {
  let user = createUser('resident', overrides);
  const stubs = {
    'GET /me': () => user,
    'PATCH /me': ({ body }: RecordedRequest) =>
      (user = { ...user, ...(body as UpdateProfileRequest) }),
    'DELETE /me/other-sessions': null,
  };
  return renderScreen(SynchronizedProfileScreen, { user, stubs, isOffline });
}

async function submitName(name: string) {
  await pressControl('Change name');
  await fillField('Your name', name);
  await pressControl('Save');
}

async function selectGerman() {
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
}

it('shows the building, role and unit of a membership', async () => {
  await renderProfile();

  expect(screen.getByText('Linden Court 12')).toBeVisible();
  expect(screen.getByText('Resident · 3rd floor left')).toBeVisible();
});

it('shows further memberships on request', async () => {
  const memberships = range(6).map((index) =>
    createMembership('property_manager', { id: `membership-${index}` }),
  );
  await renderProfile({ memberships });
  expect(screen.getAllByText('Property manager')).toHaveLength(4);

  await pressControl('Show more');

  expect(screen.getAllByText('Property manager')).toHaveLength(6);
});

it('omits the house rules for a user without a membership', async () => {
  await renderProfile({ memberships: [] });

  expect(screen.getByText('Enter a new code')).toBeVisible();
  expect(screen.queryByText('House rules')).toBeNull();
});

it.each([
  [/^Confirm your e-mail/, '/account/confirm-email'],
  [/^Add another home/, '/account/add-home'],
  [/^House rules/, '/account/house-rules'],
  [/^Notifications/, '/account/notifications'],
  [/^Storage/, '/account/storage'],
  [/^Change e-mail/, '/account/email'],
  [/^Change password/, '/account/password'],
  [/^Privacy information/, '/account/privacy'],
  [/^Blocked members/, '/account/blocked'],
  [/^Request data deletion/, '/account/delete'],
])('links the row %s to %s', async (name, expectedPath) => {
  await renderProfile({ emailConfirmed: false });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

it('does not ask to confirm a confirmed address', async () => {
  await renderProfile();

  expect(screen.getByText('E-mail confirmed')).toBeVisible();
  expect(screen.queryByText('Confirm your e-mail address')).toBeNull();
});

it('shows a changed name', async () => {
  await renderProfile();

  await submitName('Maria Berg');

  expect(screen.getByText('Maria Berg')).toBeVisible();
});

it('keeps the typed name when the phone is offline', async () => {
  await renderProfile({}, true);

  await submitName('Maria Berg');

  expect(screen.getByText(/^No connection/)).toBeVisible();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maria Berg');
});

it('applies a language while offline', async () => {
  await renderProfile({}, true);

  await selectGerman();

  expect(screen.getByText('Einstellungen', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('sends a language that was chosen offline after reconnecting', async () => {
  const { api } = await renderProfile({}, true);
  await selectGerman();

  api.isOffline = false;
  act(() => onlineManager.setOnline(true));
  await advanceTime();

  expect(api.listRequests('PATCH /me')).toMatchObject([{ body: { locale: 'de' } }]);
});

it('does not overwrite a language that another device sets later', async () => {
  const { api } = await renderProfile();
  await selectGerman();

  api.addStubs({ 'GET /me': createUser('resident', { locale: 'en' }) });
  await emitSocketEvent('changed', { resources: ['me'] });

  expect(api.listRequests('PATCH /me')).toHaveLength(1);
});

it('stores the chosen appearance', async () => {
  const { runtime } = await renderProfile();

  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');

  expect(runtime.store.getState().settings.appearance).toBe('dark');
});

it('signs out other devices only after confirmation', async () => {
  const { api } = await renderProfile();
  await pressControl('Sign out all other devices');
  expect(api.listRequests('DELETE /me/other-sessions')).toHaveLength(0);

  await pressControl('Sign out');

  expect(api.listRequests('DELETE /me/other-sessions')).toHaveLength(1);
});

it('signs out', async () => {
  const { runtime } = await renderProfile();

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(runtime.store.getState().session.user).toBeNull();
});
