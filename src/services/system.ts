import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import { AccessibilityInfo, Appearance, BackHandler, Share, type View } from 'react-native';

import type { Cleanup } from '@/utils/cleanup';

export type System = {
  openSettings(): Promise<unknown>;
  openUrl(url: string): Promise<unknown>;
  copyText(text: string): Promise<unknown>;
  shareText(text: string): Promise<unknown>;
  clearImageCache(): Promise<unknown>;
  /** Applies to what the system draws for the app, such as pickers and the share sheet. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  moveScreenReaderFocus(view: View): void;
  /** Calls `listener` in place of the Android back button's default. */
  interceptBackButton(listener: () => void): Cleanup;
};

export const nativeSystem: System = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  copyText: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
