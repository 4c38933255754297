import { sendRequest } from '../client';
import type {
  MarkNotificationsReadRequest,
  NotificationPage,
  NotificationSettings,
  QueryParams,
  RegisterDeviceRequest,
  UnreadCounts,
} from '../types';

export function listNotifications(
  params: QueryParams<'listNotifications'>,
): Promise<NotificationPage> {
  return sendRequest({ url: '/notifications', params });
}

export function markNotificationsRead(data: MarkNotificationsReadRequest): Promise<UnreadCounts> {
  return sendRequest({ method: 'POST', url: '/notifications/read', data });
}

export function sendTestNotification(): Promise<void> {
  return sendRequest({ method: 'POST', url: '/notifications/test' });
}

export function getNotificationSettings(): Promise<NotificationSettings> {
  return sendRequest({ url: '/me/notification-settings' });
}

export function updateNotificationSettings(
  data: NotificationSettings,
): Promise<NotificationSettings> {
  return sendRequest({ method: 'PUT', url: '/me/notification-settings', data });
}

export function registerDevice(data: RegisterDeviceRequest): Promise<void> {
  return sendRequest({ method: 'PUT', url: '/me/device', data });
}

export function unregisterDevice(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/me/device' });
}
