import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveDraft } from '@/redux/slices/drafts';
import { addOutboxEntry } from '@/redux/slices/outbox';
import { updateSettings } from '@/redux/slices/settings';
import { createProblem } from '@test/FakeApi';
import { createMembership, createUnreadCounts, createUser, USER_ID } from '@test/fixtures/users';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  pressControl,
  renderApp,
} from '@test/renderScreen';

const DRAFT = { userId: USER_ID, key: 'report', json: '"unsent text"' };
const IN_CLOSED_DRAWER = { includeHiddenElements: true };

const OWNER_OF_TWO_FLATS = createUser('resident', {
  memberships: [
    createMembership('resident'),
    createMembership('owner', { buildingId: 'building-2', buildingName: 'Elm House' }),
  ],
});

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function openSignOutDialog() {
  fireEvent.press(screen.getByText('Sign out', IN_CLOSED_DRAWER));
  await advanceTime();
}

async function signOut() {
  await openSignOutDialog();
  await pressControl('Sign out');
}

async function openInvitationLink() {
  act(() => router.navigate('/join/K7MQ4TWX'));
  await advanceTime();
}

async function restartApp(prepareRestart) {
  const { adapters } = await renderApp();
  await closeApp();
  await prepareRestart(adapters);
  return renderApp({ user: null, adapters });
}

describe('navigation', () => {
  it('opens Welcome without a session', async () => {
    await renderApp({ user: null, url: '/reports' });

    expect(screen.getByText('Join your building')).toBeVisible();
  });

  it('opens a tab by its label and unread count', async () => {
    await renderApp({ stubs: { 'GET /me/counts': createUnreadCounts({ messages: 2 }) } });

    await pressControl('Messages, 2 unread', 'tab');

    expect(screen).toHavePathname('/messages');
  });

  it.each([
    ['building_manager', 0],
    ['property_manager', 1],
  ])('gives a %s %i drawer rows for invitation codes', async (role, expectedCount) => {
    await renderApp({ user: createUser(role) });

    expect(screen.queryAllByText('Invitation codes', IN_CLOSED_DRAWER)).toHaveLength(expectedCount);
  });

  it('switches the active building', async () => {
    await renderApp({ user: OWNER_OF_TWO_FLATS });

    await pressControl('Linden Court 12, switch building');
    await pressControl(/Elm House/, 'radio');

    expect(screen.getByLabelText('Elm House, switch building')).toBeVisible();
  });

  it('leads from a missing route to Home', async () => {
    await renderApp({ url: '/unknown' });

    await pressControl('Go to the start');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  it('fills in the code of an invitation link', async () => {
    await renderApp({ user: null, url: '/join/K7MQ4TWX' });

    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('K7MQ4TWX');
  });

  it.each([
    ['signed out', null],
    ['signed in', createUser()],
  ])('fills in the code of a link that reaches the running app when %s', async (_state, user) => {
    await renderApp({ user });

    await openInvitationLink();

    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('K7MQ4TWX');
  });

  it('mounts the tabs only once after an invitation link', async () => {
    await renderApp();

    await openInvitationLink();

    expect(screen.getAllByLabelText('Home', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('goes back to Home from an invitation link that started the app', async () => {
    await renderApp({ url: '/join/K7MQ4TWX' });

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });
});

it('applies the chosen appearance to native views', async () => {
  const { adapters, runtime } = await renderApp();

  act(() => void runtime.store.dispatch(updateSettings({ appearance: 'dark' })));

  expect(adapters.system.setAppearance).toHaveBeenLastCalledWith('dark');
});

describe('session', () => {
  it('returns to Sign in and keeps drafts when the session expires', async () => {
    const { api, runtime } = await renderApp();
    act(() => void runtime.store.dispatch(saveDraft(DRAFT)));
    const refusal = createProblem(401, 'session_expired');
    api.addStubs({ 'GET /me': refusal, 'POST /auth/refresh': refusal });

    await emitSocketEvent('changed', { resources: ['me'] });

    expect(await screen.findByText(/Your session has ended/)).toBeVisible();
    expect(await readStorage()).toContain('unsent text');
  });

  it('removes the stored data of the account on sign-out', async () => {
    const { runtime } = await renderApp();
    act(() => void runtime.store.dispatch(saveDraft(DRAFT)));
    await advanceTime(2000);

    await signOut();

    expect(await readStorage()).not.toMatch(/unsent text|Maria|counts/);
  });

  it('warns about unsent items before sign-out', async () => {
    const { runtime } = await renderApp();
    const entry = {
      kind: 'changeReportStatus',
      clientId: '1',
      userId: USER_ID,
      status: 'refused',
      payload: {},
      photos: [],
    };
    act(() => void runtime.store.dispatch(addOutboxEntry(entry)));

    await openSignOutDialog();

    expect(screen.getByText(/1 item hasn’t been sent yet/)).toBeVisible();
  });

  it('sends an offline sign-out when the connection returns', async () => {
    const { api } = await renderApp({ isOffline: true, stubs: { 'POST /auth/logout': null } });
    await signOut();

    api.isOffline = false;
    await advanceTime(60_000);

    expect(api.listRequests('POST /auth/logout')[0].authorization).toBe('Bearer access-1');
  });

  it('drops cached data when a membership is removed', async () => {
    const { api, runtime } = await renderApp({ user: OWNER_OF_TWO_FLATS });
    runtime.queryClient.setQueryData(['documents', 'building-2'], 'minutes');
    api.addStubs({ 'GET /me': createUser() });

    await emitSocketEvent('ready', {});

    expect(runtime.queryClient.getQueryData(['documents', 'building-2'])).toBeUndefined();
  });

  it('deletes tokens that outlived an uninstall', async () => {
    const { adapters } = await restartApp(() => AsyncStorage.clear());

    expect(await adapters.secureStorage.getItem('tokens')).toBeNull();
  });

  it('opens Sign in when the state was restored without tokens', async () => {
    await restartApp(({ secureStorage }) => secureStorage.deleteItem('tokens'));

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('maria@example.org');
  });

  it('stays signed in when the secure storage is locked at launch', async () => {
    await restartApp(
      ({ secureStorage }) =>
        void secureStorage.getItem.mockRejectedValueOnce(new Error('keychain is locked')),
    );

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
