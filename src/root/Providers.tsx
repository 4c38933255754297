import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmProvider, SheetProvider, ToastHost } from '@/components';
import { RuntimeContext, useAdapters, type Runtime } from '@/context/runtime';
import { useLocale } from '@/hooks/useLocale';
import { i18n } from '@/i18n';
import { useAppSelector } from '@/redux/store';
import { ThemeContext, themes } from '@/theme';

function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { system } = useAdapters();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = useLocale();

  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  useLayoutEffect(() => system.setAppearance(appearance), [system, appearance]);

  return (
    <ThemeContext value={themes[appearance === 'system' ? systemScheme : appearance]}>
      {children}
    </ThemeContext>
  );
}

/** Everything that a screen needs above it. */
export function Providers({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <PreferencesProvider>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <ConfirmProvider>
                  <SheetProvider>{children}</SheetProvider>
                </ConfirmProvider>
                <ToastHost />
              </KeyboardProvider>
            </GestureHandlerRootView>
          </PreferencesProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
