import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import { AccessibilityInfo, BackHandler, Share, type View } from 'react-native';

export type System = {
  openSettings(): Promise<unknown>;
  openUrl(url: string): Promise<unknown>;
  copyText(text: string): Promise<unknown>;
  shareText(text: string): Promise<unknown>;
  clearImageCache(): Promise<unknown>;
  moveScreenReaderFocus(view: View): void;
  /** Calls `listener` in place of the Android back button's default. Returns the unsubscriber. */
  interceptBackButton(listener: () => void): () => void;
};

export const nativeSystem: System = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  copyText: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
