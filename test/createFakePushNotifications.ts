import type { PushNotifications } from '@/services/pushNotifications';

export function createFakePushNotifications(): PushNotifications {
  return { clearNotifications: jest.fn().mockResolvedValue(undefined) };
}
