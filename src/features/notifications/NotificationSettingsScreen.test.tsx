import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import type { PushPermission } from '@/services/pushNotifications';
import type { RecordedRequest } from '@test/FakeApi';
import {
  createAdaptersWithPushPermission,
  createNotificationSettings,
} from '@test/fixtures/notifications';
import { createUser } from '@test/fixtures/users';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const SAVE_ROUTE = 'PUT /me/notification-settings';
const SAVE_LATENCY_MS = 1000;

function renderSettings(permission: PushPermission = 'granted', user = createUser()) {
  return renderScreen(NotificationSettingsScreen, {
    user,
    adapters: createAdaptersWithPushPermission(permission),
    stubs: {
      'GET /me/notification-settings': createNotificationSettings(),
      [SAVE_ROUTE]: ({ body }: RecordedRequest) => delay(SAVE_LATENCY_MS).then(() => body),
      'POST /notifications/test': null,
    },
  });
}

const getSwitch = (name: string) => screen.getByRole('switch', { name });

it('shows the saved toggles', async () => {
  await renderSettings();

  expect(getSwitch('Listings')).toBeChecked();
  expect(getSwitch('Advice')).not.toBeChecked();
});

it('changes a toggle before the server answers', async () => {
  await renderSettings();

  await pressControl('Listings', 'switch');

  expect(getSwitch('Listings')).not.toBeChecked();
});

it('keeps an unconfirmed change when a second one follows', async () => {
  const { api } = await renderSettings();

  await pressControl('Listings', 'switch');
  await pressControl(/E-mail/, 'switch');
  await advanceTime(2 * SAVE_LATENCY_MS);

  expect(api.listRequests(SAVE_ROUTE)[1]?.body).toMatchObject({
    notifPrefs: { listing: false },
    mailEnabled: false,
  });
  expect(getSwitch('Listings')).not.toBeChecked();
});

it('reverts a toggle that cannot be saved offline', async () => {
  const { api } = await renderSettings();
  api.isOffline = true;

  await pressControl('Listings', 'switch');

  expect(getSwitch('Listings')).toBeChecked();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

it('saves the picked start of quiet hours', async () => {
  const { api } = await renderSettings();
  await pressControl(/Quiet hours/, 'switch');

  await pressControl('From, Time: 22:00');
  await fillField('Picked instant', '2000-01-01T21:30:00Z');
  await advanceTime(2 * SAVE_LATENCY_MS);

  expect(api.listRequests(SAVE_ROUTE)[1]?.body).toMatchObject({
    quietHours: { enabled: true, start: '21:30', end: '07:00' },
  });
});

it('sends a test notification', async () => {
  const { api } = await renderSettings();

  await pressControl('Send a test notification');

  expect(api.listRequests('POST /notifications/test')).toHaveLength(1);
  expect(screen.getByText('The test notification is on its way')).toBeOnTheScreen();
});

it('requests a permission that is still open', async () => {
  await renderSettings('requestable');

  await pressControl('Turn on');

  expect(screen.getByText('Notifications are on')).toBeVisible();
});

it('links to the system settings when the permission is denied', async () => {
  const { adapters } = await renderSettings('denied');

  await pressControl('Open settings');

  expect(screen.getByText('Notifications are off')).toBeVisible();
  expect(adapters.system.openSettings).toHaveBeenCalled();
});

it('reads the permission again on return to the app', async () => {
  const { adapters } = await renderSettings('denied');
  act(() => focusManager.setFocused(false));
  jest.mocked(adapters.pushNotifications.getPermission).mockResolvedValue('granted');

  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(screen.getByText('Notifications are on')).toBeVisible();
});

it('says that mail needs a confirmed address', async () => {
  await renderSettings('granted', createUser('resident', { emailConfirmed: false }));

  expect(screen.getByText(/confirm your e-mail address/)).toBeVisible();
});

it.each([
  ['building_manager', 1],
  ['resident', 0],
] as const)('shows a %s %i hints about urgent reports', async (role, expectedCount) => {
  await renderSettings('granted', createUser(role));

  expect(screen.queryAllByText(/Urgent damage reports/)).toHaveLength(expectedCount);
});

it('offers a retry when the settings cannot be loaded', async () => {
  await renderScreen(NotificationSettingsScreen, { isOffline: true });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
