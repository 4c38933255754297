import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from './useStackOptions';

export function AuthLayout(): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
