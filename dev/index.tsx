import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Root } from '@/root/Root';
import type { Adapters } from '@/services/adapters';
import { nativeDeviceAdapters } from '@/services/nativeDeviceAdapters';

import { browserDeviceAdapters } from './browser/browserDeviceAdapters';
import { readPreviewSetting } from './browser/previewSettings';
import { fakeCrashReporter } from './fakeCrashReporter';
import { fakePushNotifications } from './fakePushNotifications';

const isBrowser = Platform.OS === 'web';

// The dev server runs on the computer that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const defaultApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:8080`;
const apiUrl = (isBrowser && readPreviewSetting('apiUrl')) || defaultApiUrl;

const adapters: Adapters = {
  ...(isBrowser ? browserDeviceAdapters : nativeDeviceAdapters),
  crashReporter: fakeCrashReporter,
  pushNotifications: fakePushNotifications,
};

registerRootComponent(() => <Root adapters={adapters} apiUrl={apiUrl} />);
