import type { PushNotifications } from '@/services/pushNotifications';

/** Reports a granted permission. A test emits an event by calling a subscription's listener. */
export function createFakePushNotifications(): PushNotifications {
  return {
    createChannels: jest.fn().mockResolvedValue(undefined),
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    getToken: jest.fn().mockResolvedValue({ token: 'token-1', platform: 'ios' }),
    subscribeToTokenChanges: jest.fn(() => jest.fn()),
    subscribeToTaps: jest.fn(() => jest.fn()),
    setBadgeCount: jest.fn().mockResolvedValue(undefined),
    dismissNotifications: jest.fn().mockResolvedValue(undefined),
    clearNotifications: jest.fn().mockResolvedValue(undefined),
  };
}
