import { noop } from 'es-toolkit';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { sendPendingSignOuts } from '@/api/pendingSignOuts';
import { useRuntime } from '@/context/runtime';
import { useStackOptions } from '@/features/navigation/useStackOptions';
import { useAppSelector } from '@/redux/store';

import { scheduleRetries, trackConnectivity } from './connectivity';
import { startSynchronization } from './synchronization';

export function RootLayout(): ReactElement {
  const runtime = useRuntime();
  const { crashReporter, secureStorage } = runtime.adapters;
  const userId = useAppSelector((state) => state.session.user?.id ?? null);

  useEffect(() => trackConnectivity(), []);
  useEffect(
    () => scheduleRetries(() => sendPendingSignOuts(secureStorage).catch(noop)),
    [secureStorage],
  );
  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);
  useEffect(() => (userId ? startSynchronization(runtime) : undefined), [runtime, userId]);

  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={userId !== null}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={userId === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
