import { asyncNoop, noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PushData, PushNotifications, PushPermission } from '@/services/pushNotifications';

import { readPreviewSetting, type PreviewSetting } from './browser/previewSettings';

function readBrowserSetting(name: PreviewSetting): string | null {
  return Platform.OS === 'web' ? readPreviewSetting(name) : null;
}

const token = randomUUID();
let permission = (readBrowserSetting('pushPermission') ?? 'granted') as PushPermission;

/** Registers a random token, for which the dev server records pushes at /dev/pushes. */
export const fakePushNotifications: PushNotifications = {
  createChannels: asyncNoop,
  getPermission: async () => permission,
  async requestPermission() {
    permission = 'granted';
    return permission;
  },
  getToken: async () => ({ token, platform: Platform.OS === 'android' ? 'android' : 'ios' }),
  subscribeToTokenChanges: () => noop,
  subscribeToTaps(listener) {
    const tappedPush = readBrowserSetting('tappedPush');
    if (tappedPush) {
      listener(JSON.parse(tappedPush) as PushData);
    }
    return noop;
  },
  setBadgeCount: asyncNoop,
  dismissNotifications: asyncNoop,
  clearNotifications: asyncNoop,
};
