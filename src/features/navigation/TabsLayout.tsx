import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CountBadge, Icon, Touchable } from '@/components';
import { useUnreadCounts } from '@/hooks/queries/counts';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  fonts,
  radius,
  shadows,
  spacing,
  useTheme,
} from '@/theme';

const TABS = [
  { name: 'index', icon: 'home', countKey: 'notices' },
  { name: 'reports', icon: 'construct', countKey: 'reports' },
  { name: 'listings', icon: 'pricetags', countKey: 'listings' },
  { name: 'messages', icon: 'chatbubbles', countKey: 'messages' },
  { name: 'advice', icon: 'book', countKey: 'articles' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = useUnreadCounts();

  function openTab(name: string, index: number): void {
    // The list of the current tab scrolls to its top on this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View style={styles.background}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon, countKey }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'link' : 'muted';
          const label = t(`navigation.tabs.${name}`);
          const count = counts?.[countKey] ?? 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={t('common.withUnreadCount', { label, count })}
              onPress={() => openTab(name, index)}
              style={styles.tab}
            >
              <View>
                <Icon name={icon} size={25} color={color} />
                <CountBadge count={count} style={styles.count} />
              </View>
              <AppText
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  const sceneStyle = { backgroundColor: useTheme().colors.page };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  count: { position: 'absolute', top: -6, left: 16 },
  label: { fontSize: 11, lineHeight: 16 },
  selectedLabel: { fontFamily: fonts.semiBold },
}));
