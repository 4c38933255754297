import { registerRootComponent } from 'expo';

import { requireHttpsUrl } from '@/root/requireHttpsUrl';
import { Root } from '@/root/Root';
import type { Adapters } from '@/services/adapters';
import { nativeCrashReporter } from '@/services/crashReporter';
import { nativeDeviceAdapters } from '@/services/nativeDeviceAdapters';
import { nativePushNotifications } from '@/services/pushNotifications';

const apiUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);

const adapters: Adapters = {
  ...nativeDeviceAdapters,
  crashReporter: nativeCrashReporter,
  pushNotifications: nativePushNotifications,
};

registerRootComponent(() => <Root adapters={adapters} apiUrl={apiUrl} />);
