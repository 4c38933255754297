import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';

import { useMarkTargetRead } from '@/hooks/queries/notifications';
import type { Adapters } from '@/services/adapters';
import type { PushData } from '@/services/pushNotifications';
import { createFakeAdapters } from '@test/createFakeAdapters';
import {
  createAdaptersWithPushPermission,
  createNotification,
  createPushData,
} from '@test/fixtures/notifications';
import { createSession, createUnreadCounts } from '@test/fixtures/users';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  fillField,
  pressControl,
  renderApp,
  renderScreen,
} from '@test/renderScreen';

import { useNotificationSync } from './useNotificationSync';

const READ_ROUTE = 'POST /notifications/read';
const stubs = {
  'GET /me/counts': createUnreadCounts({ notifications: 3, badge: 3 }),
  [READ_ROUTE]: createUnreadCounts({ notifications: 2, badge: 2 }),
  'PUT /me/device': null,
  'DELETE /me/device': null,
  'POST /auth/login': createSession(),
};

function NotificationSync() {
  useNotificationSync();
  return null;
}

const renderSync = (adapters?: Adapters) => renderScreen(NotificationSync, { stubs, adapters });

describe('device registration', () => {
  it('registers the token with the time zone', async () => {
    const { api } = await renderSync();

    expect(api.listRequests('PUT /me/device')).toMatchObject([
      { body: { token: 'token-1', platform: 'ios', timeZone: expect.any(String) } },
    ]);
  });

  it('creates a channel for each category and for urgent reports', async () => {
    const { adapters } = await renderSync(createAdaptersWithPushPermission('requestable'));

    const channels = jest.mocked(adapters.pushNotifications.createChannels).mock.lastCall?.[0];
    expect(channels).toHaveLength(10);
    expect(channels).toContainEqual({
      id: 'urgent',
      name: 'Urgent damage reports',
      importance: 'high',
    });
    expect(channels).toContainEqual(expect.objectContaining({ id: 'system' }));
  });

  it.each(['requestable', 'denied'] as const)(
    'unregisters without a prompt when the permission is %s',
    async (permission) => {
      const { api, adapters } = await renderSync(createAdaptersWithPushPermission(permission));

      expect(api.listRequests('DELETE /me/device')).toHaveLength(1);
      expect(adapters.pushNotifications.requestPermission).not.toHaveBeenCalled();
    },
  );

  it('registers a changed token', async () => {
    const { api, adapters } = await renderSync();
    const { getToken, subscribeToTokenChanges } = jest.mocked(adapters.pushNotifications);
    getToken.mockResolvedValue({ token: 'token-2', platform: 'ios' });

    subscribeToTokenChanges.mock.lastCall?.[0]();
    await advanceTime();

    expect(api.listRequests('PUT /me/device')[1]?.body).toMatchObject({ token: 'token-2' });
  });

  it('registers after an offline start once the socket connects', async () => {
    const { api } = await renderScreen(NotificationSync, { stubs, isOffline: true });
    api.isOffline = false;

    await emitSocketEvent('ready', {});

    expect(api.listRequests('PUT /me/device')).not.toHaveLength(0);
  });
});

describe('app icon badge', () => {
  it('is set after every fetch of the counts', async () => {
    const { adapters } = await renderSync();

    await emitSocketEvent('changed', { resources: ['counts'] });

    expect(jest.mocked(adapters.pushNotifications.setBadgeCount).mock.calls).toEqual([[3], [3]]);
  });

  it('is not set from the offline cache', async () => {
    const { adapters } = await renderSync();
    await closeApp();
    jest.mocked(adapters.pushNotifications.setBadgeCount).mockClear();

    await renderScreen(NotificationSync, { user: null, adapters, isOffline: true });

    expect(adapters.pushNotifications.setBadgeCount).not.toHaveBeenCalled();
  });
});

describe('banner', () => {
  it('opens the target', async () => {
    await renderSync();
    await emitSocketEvent('notification', createNotification());

    await pressControl(/Water shut off on Tuesday/);

    expect(screen).toHavePathname('/notices/notice-1');
  });

  it('is not shown while the target is open', async () => {
    await renderSync();

    await emitSocketEvent('notification', createNotification({ url: '/screen' }));

    expect(screen.queryByText('Water shut off on Tuesday')).toBeNull();
  });
});

describe('tap on a push', () => {
  async function emitTap({ pushNotifications }: Adapters, push: PushData) {
    act(() => jest.mocked(pushNotifications.subscribeToTaps).mock.lastCall?.[0](push));
    await advanceTime();
  }

  function createAdaptersWithPendingTap() {
    const adapters = createFakeAdapters();
    jest.mocked(adapters.pushNotifications.subscribeToTaps).mockImplementation((listener) => {
      listener(createPushData({ url: '/account/notifications' }));
      return noop;
    });
    return adapters;
  }

  it('opens the target and marks it read', async () => {
    const { adapters, api } = await renderSync();

    await emitTap(adapters, createPushData());

    expect(screen).toHavePathname('/notices/notice-1');
    expect(api.listRequests(READ_ROUTE)).toMatchObject([{ body: { targetId: 'notice-1' } }]);
  });

  it('ignores a push for another user', async () => {
    const { adapters } = await renderSync();

    await emitTap(adapters, createPushData({ userId: 'user-2' }));

    expect(screen).toHavePathname('/screen');
  });

  it('opens the target above Home on a cold start', async () => {
    await renderApp({ stubs, adapters: createAdaptersWithPendingTap() });
    expect(screen).toHavePathname('/account/notifications');

    await pressControl('Back');

    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  it('opens the target after the sign-in', async () => {
    await renderApp({
      stubs,
      user: null,
      url: '/sign-in',
      adapters: createAdaptersWithPendingTap(),
    });
    await fillField('E-mail address', 'maria@example.org');
    await fillField('Password', 'long enough');

    await pressControl('Sign in');

    expect(screen).toHavePathname('/account/notifications');
    await pressControl('Back');
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  it('ignores a tap that the system reports again after a restart', async () => {
    const { adapters } = await renderSync(createAdaptersWithPendingTap());
    await closeApp();

    await renderSync(adapters);

    expect(screen).toHavePathname('/screen');
  });
});

describe('useMarkTargetRead', () => {
  function TargetScreen() {
    useMarkTargetRead('notice-1');
    return null;
  }

  it('marks the target read and dismisses only its pushes', async () => {
    const { api, adapters } = await renderScreen(TargetScreen, { stubs });
    await advanceTime();

    const isDismissed = jest.mocked(adapters.pushNotifications.dismissNotifications).mock
      .lastCall?.[0];
    expect(api.listRequests(READ_ROUTE)).toMatchObject([{ body: { targetId: 'notice-1' } }]);
    expect(isDismissed?.(createPushData())).toBe(true);
    expect(isDismissed?.(createPushData({ targetId: 'other', url: '/reports/other' }))).toBe(false);
  });

  it('sends no request when nothing is unread', async () => {
    const { api } = await renderScreen(TargetScreen);
    await advanceTime();

    expect(api.listRequests(READ_ROUTE)).toHaveLength(0);
  });

  it('marks an arriving entry only while the screen is focused', async () => {
    const { api } = await renderScreen(TargetScreen, { stubs });
    await emitSocketEvent('notification', createNotification());
    expect(api.listRequests(READ_ROUTE)).toHaveLength(2);

    act(() => router.push('/notifications'));
    await emitSocketEvent('notification', createNotification());

    expect(api.listRequests(READ_ROUTE)).toHaveLength(2);
  });
});
