import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { NoMembershipScreen } from '@/features/account/NoMembershipScreen';
import { useLocaleSync } from '@/features/account/useLocaleSync';
import { useArticleSync } from '@/features/articles/useArticleSync';
import { useBuildingSync } from '@/features/buildings/useBuildingSync';
import { useChatSync } from '@/features/chat/useChatSync';
import { useFileCacheSync } from '@/features/documents/useFileCacheSync';
import { useNotificationSync } from '@/features/notifications/useNotificationSync';
import { useMemberBuildings } from '@/hooks/useMemberBuildings';
import { useAppSelector } from '@/redux/store';

import { useStackOptions } from './useStackOptions';

/** Hosts the hooks that run on every screen. It is a leaf, so their renders stay cheap. */
function FeatureSync(): null {
  useArticleSync();
  useBuildingSync();
  useChatSync();
  useFileCacheSync();
  useLocaleSync();
  useNotificationSync();
  return null;
}

function MembershipGuard({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactNode {
  const hasMembership = useMemberBuildings().length > 0;
  return hasMembership || routeName.startsWith('account') ? children : <NoMembershipScreen />;
}

export function AppLayout(): ReactElement | null {
  const screenOptions = useStackOptions();
  // The screens require a user, so they unmount in the same render in which the session ends.
  if (!useAppSelector((state) => state.session.user !== null)) {
    return null;
  }
  return (
    <>
      <FeatureSync />
      <Stack
        screenOptions={screenOptions}
        screenLayout={({ route, children }) => (
          <MembershipGuard routeName={route.name}>{children}</MembershipGuard>
        )}
      >
        <Stack.Screen name="(drawer)" />
      </Stack>
    </>
  );
}
