import * as Notifications from 'expo-notifications';

export type PushNotifications = {
  /** Removes the delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
};

export const nativePushNotifications: PushNotifications = {
  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
};
