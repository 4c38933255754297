import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getApiUrl } from '@/api/client';
import { combineCleanups, type Cleanup } from '@/utils/cleanup';

const RETRY_INTERVAL_MS = 20_000;

/** Feeds the phone's network and foreground state to React Query's managers. */
export function trackConnectivity(): Cleanup {
  NetInfo.configure({
    // The default probe is a Google address.
    reachabilityUrl: getApiUrl('/healthz'),
    reachabilityTest: async (response) => response.ok,
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return combineCleanups(
    NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    () => appStateSubscription.remove(),
  );
}

/** Calls `retry` now, on reconnect, on return to the foreground, and at an interval. */
export function scheduleRetries(retry: () => void): Cleanup {
  retry();
  const timer = setInterval(retry, RETRY_INTERVAL_MS);
  return combineCleanups(
    onlineManager.subscribe((isOnline) => isOnline && retry()),
    focusManager.subscribe((isFocused) => isFocused && retry()),
    () => clearInterval(timer),
  );
}
