import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Cleanup } from '@/utils/cleanup';

/** "requestable" can show the system's prompt. Only the system settings can change "denied". */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export type PushChannel = { id: string; name: string; importance: keyof typeof IMPORTANCES };

/** The data that the server attaches to each push. */
export type PushData = z.infer<typeof pushDataSchema>;

export type PushNotifications = {
  /** Creates or renames Android's channels. They must exist before a permission or token request. */
  createChannels(channels: PushChannel[]): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<{ token: string; platform: 'ios' | 'android' }>;
  subscribeToTokenChanges(listener: () => void): Cleanup;
  /** Also reports a tap from before the subscription, such as the one that started the app. */
  subscribeToTaps(listener: (data: PushData) => void): Cleanup;
  setBadgeCount(count: number): Promise<unknown>;
  /** Removes the delivered notifications that match `predicate` from the notification center. */
  dismissNotifications(predicate: (data: PushData) => boolean): Promise<void>;
  /** Removes the delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
};

const IMPORTANCES = {
  normal: Notifications.AndroidImportance.DEFAULT,
  high: Notifications.AndroidImportance.HIGH,
};

const pushDataSchema = z.object({
  eventId: z.string(),
  userId: z.string(),
  kind: z.string(),
  // Only a route of the app. The router would open any other URL in the browser.
  url: z.string().regex(/^\/(?!\/)/),
  targetId: z.string(),
  buildingId: z.string().nullish(),
});

function parsePushData({ request }: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}

function toPushPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') {
    return 'granted';
  }
  // Android 13 reports the status "denied" also before the first request.
  return canAskAgain ? 'requestable' : 'denied';
}

// An open app shows its own banner. Only the test push, which proves delivery, uses the system's.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isTest = parsePushData(notification)?.kind === 'notification.test';
    return {
      shouldShowBanner: isTest,
      shouldShowList: isTest,
      shouldPlaySound: isTest,
      shouldSetBadge: false,
    };
  },
});

export const nativePushNotifications: PushNotifications = {
  async createChannels(channels) {
    if (Platform.OS === 'android') {
      await Promise.all(
        channels.map(({ id, name, importance }) =>
          Notifications.setNotificationChannelAsync(id, {
            name,
            importance: IMPORTANCES[importance],
            enableVibrate: importance === 'high',
          }),
        ),
      );
    }
  },

  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),

  async getToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
  },

  subscribeToTokenChanges(listener) {
    let knownToken: unknown;
    // Every getDevicePushTokenAsync emits this event, so reporting an equal token would loop.
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      if (data !== knownToken) {
        knownToken = data;
        listener();
      }
    });
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const data = parsePushData(notification);
      if (data) {
        listener(data);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  },

  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),

  async dismissNotifications(predicate) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const data = parsePushData(notification);
      if (data && predicate(data)) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
};
