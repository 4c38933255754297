import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '@/context/runtime';
import type { Adapters } from '@/services/adapters';

import { createRuntime } from './createRuntime';
import { Providers } from './Providers';

const routes = require.context('../../app', true, /\.tsx$/);

const FONT_FILES = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

type RootProps = { adapters: Adapters; apiUrl: string };

/** The component that both entry points register. */
export function Root({ adapters, apiUrl }: RootProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => void createRuntime(adapters, apiUrl).then(setRuntime), [adapters, apiUrl]);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Providers runtime={runtime}>
        <ExpoRoot context={routes} />
      </Providers>
    </SafeAreaProvider>
  );
}
