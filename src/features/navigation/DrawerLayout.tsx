import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme';

import { DrawerMenu } from './DrawerMenu';

const MAX_DRAWER_WIDTH = 320;

export function DrawerLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = Math.min(useWindowDimensions().width * 0.86, MAX_DRAWER_WIDTH);
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu onNavigate={navigation.closeDrawer} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width, backgroundColor: colors.page },
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}
    />
  );
}
