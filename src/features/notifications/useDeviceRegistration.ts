import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { notificationCategoryValues } from '@/api/generated/schema';
import { registerDevice, unregisterDevice } from '@/api/services/notifications';
import { useAdapters } from '@/context/runtime';

import { usePushPermission } from './usePushPermission';

const CHANNEL_IDS = [...notificationCategoryValues, 'urgent'] as const;
const HIGH_IMPORTANCE_CHANNEL_IDS = ['urgent', 'message', 'report', 'appointment'];

/**
 * Tells the server whether this phone receives pushes; without one it sends mail instead. Being a
 * query, the registration repeats after each reconnect, which retries a failure and updates the
 * time zone.
 */
export function useDeviceRegistration(): void {
  const { t, i18n } = useTranslation();
  const { pushNotifications } = useAdapters();
  const permission = usePushPermission();

  async function synchronizeDevice(): Promise<null> {
    await pushNotifications.createChannels(
      CHANNEL_IDS.map((id) => ({
        id,
        name: t(`notifications.categories.${id}`),
        importance: HIGH_IMPORTANCE_CHANNEL_IDS.includes(id) ? 'high' : 'normal',
      })),
    );
    if (permission === 'granted') {
      const timeZone = getCalendars()[0].timeZone ?? 'UTC';
      await registerDevice({ ...(await pushNotifications.getToken()), timeZone });
    } else {
      await unregisterDevice();
    }
    return null;
  }

  const { refetch } = useQuery({
    queryKey: ['deviceRegistration', permission, i18n.language],
    queryFn: synchronizeDevice,
    enabled: permission !== undefined,
    staleTime: 0,
    // The socket reconnects on each return to the app, which already repeats the query.
    refetchOnWindowFocus: false,
  });

  useEffect(
    () =>
      permission === 'granted'
        ? pushNotifications.subscribeToTokenChanges(() => void refetch())
        : undefined,
    [permission, pushNotifications, refetch],
  );
}
