import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushData } from '@test/fixtures/notifications';

import { nativePushNotifications } from './pushNotifications';

// An automatic mock would load the library, whose Android modules jest-expo does not provide.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default', HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
// The adapter sets the handler on import, before Jest clears the recorded calls.
const foregroundHandler = library.setNotificationHandler.mock.lastCall?.[0];

function createDeliveredPush(data: object | null, identifier = 'push-1') {
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

function createTap(data: object | null): Notifications.NotificationResponse {
  return {
    notification: createDeliveredPush(data),
    actionIdentifier: 'default',
  };
}

it('creates channels only on Android', async () => {
  await nativePushNotifications.createChannels([
    { id: 'urgent', name: 'Urgent', importance: 'high' },
  ]);

  const channel = {
    name: 'Urgent',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  };
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['urgent', channel]] : [],
  );
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await nativePushNotifications.getPermission()).toBe(expected);
});

it('returns the native token of the platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  expect(await nativePushNotifications.getToken()).toEqual({
    token: 'native-token',
    platform: Platform.OS,
  });
});

it('does not report an unchanged token again', () => {
  const listener = jest.fn();
  nativePushNotifications.subscribeToTokenChanges(listener);

  for (const data of ['first', 'first', 'second']) {
    library.addPushTokenListener.mock.lastCall?.[0]({ type: Platform.OS, data });
  }

  expect(listener).toHaveBeenCalledTimes(2);
});

it('reports and clears the tap that started the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(createTap(createPushData()));

  nativePushNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[createPushData()]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports only the taps whose data names a route of the app', () => {
  const listener = jest.fn();
  nativePushNotifications.subscribeToTaps(listener);

  for (const data of [
    null,
    createPushData({ url: 'https://foyer.test' }),
    createPushData({ url: '//foyer.test' }),
    createPushData(),
  ]) {
    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](createTap(data));
  }

  expect(listener.mock.calls).toEqual([[createPushData()]]);
});

it.each([
  ['notice.published', false],
  ['notification.test', true],
])('answers a foreground push of kind %s with shouldShowBanner %s', async (kind, expected) => {
  const behavior = await foregroundHandler?.handleNotification(
    createDeliveredPush(createPushData({ kind })),
  );

  expect(behavior?.shouldShowBanner).toBe(expected);
});

it('dismisses only the matching notifications', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    createDeliveredPush(createPushData(), 'matching'),
    createDeliveredPush(createPushData({ targetId: 'other' }), 'other'),
    createDeliveredPush(null, 'without-data'),
  ]);

  await nativePushNotifications.dismissNotifications(({ targetId }) => targetId === 'notice-1');

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['matching']]);
});

it('zeroes the badge when it clears the notifications', async () => {
  await nativePushNotifications.clearNotifications();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(library.setBadgeCountAsync).toHaveBeenCalledWith(0);
});
