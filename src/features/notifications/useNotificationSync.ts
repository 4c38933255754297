import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/context/runtime';
import { unreadCountsQuery } from '@/hooks/queries/counts';
import { useMarkRecordNotificationsRead } from '@/hooks/queries/notifications';
import { showToast } from '@/hooks/toast';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { updateSettings } from '@/redux/slices/settings';
import { useAppStore } from '@/redux/store';
import type { PushData } from '@/services/pushNotifications';

import { useDeviceRegistration } from './useDeviceRegistration';
import { useOpenTarget } from './useOpenTarget';

function useAppIconBadge(): void {
  const { crashReporter, pushNotifications } = useAdapters();
  const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useQuery(unreadCountsQuery);
  // A count from the offline cache can be older than the one that a push has set.
  const count = isFetchedAfterMount && isSuccess ? data.badge : undefined;

  // Pushes change the badge too, so it is set after every fetch, also for an unchanged count.
  useEffect(() => {
    if (count !== undefined) {
      pushNotifications.setBadgeCount(count).catch(crashReporter.recordError);
    }
  }, [count, dataUpdatedAt, crashReporter, pushNotifications]);
}

function useNotificationBanner(): void {
  const pathname = usePathname();
  const openTarget = useOpenTarget();
  const markRead = useMarkRecordNotificationsRead();

  useSocketEvent('notification', (notification) => {
    if (notification.url === pathname || pathname === '/notifications') {
      return;
    }
    showToast(notification.title, {
      type: 'notification',
      detail: notification.body,
      onPress() {
        markRead(notification.targetId);
        openTarget(notification);
      },
    });
  });
}

function usePushTaps(): void {
  const { pushNotifications } = useAdapters();
  const store = useAppStore();
  const pathname = usePathname();
  const openTarget = useOpenTarget();
  const markRead = useMarkRecordNotificationsRead();

  const handleTap = useEffectEvent((push: PushData) => {
    const { session, settings } = store.getState();
    if (push.userId !== session.user?.id || push.eventId === settings.lastTappedEventId) {
      return;
    }
    store.dispatch(updateSettings({ lastTappedEventId: push.eventId }));
    markRead(push.targetId);
    if (push.url !== pathname) {
      openTarget(push);
    }
  });

  useEffect(
    () => pushNotifications.subscribeToTaps((push) => handleTap(push)),
    [pushNotifications],
  );
}

/** Runs while a user is signed in, so a tap on a push waits for the sign-in. */
export function useNotificationSync(): void {
  useDeviceRegistration();
  useAppIconBadge();
  useNotificationBanner();
  usePushTaps();
}
