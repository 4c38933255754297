import Ionicons from '@expo/vector-icons/Ionicons';
import { router, useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadCounts } from '@/hooks/queries/counts';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { brandColors, COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Avatar } from '../Avatar/Avatar';
import { CountBadge } from '../Badge/Badge';
import { BuildingSwitcher, type BuildingSwitcherProps } from '../BuildingSwitcher/BuildingSwitcher';
import { StreetIllustration } from '../Illustrations/StreetIllustration';
import { Row } from '../Layout/Layout';
import { PhotoImage } from '../PhotoImage/PhotoImage';
import { SearchField, type SearchFieldProps } from '../SearchField/SearchField';
import { Touchable } from '../Touchable/Touchable';

const STREET_HEIGHT = 112;

export type TabHeaderProps = BuildingSwitcherProps & {
  /** Without a title the header is Home's, which shows `photoKey` or the street. */
  title?: string;
  photoKey?: string | null;
  search: SearchFieldProps;
};

function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadCounts()?.notifications ?? 0;
  return (
    <Touchable
      aria-label={t('common.withUnreadCount', { label: t('common.notifications'), count })}
      onPress={() => router.push('/notifications')}
      style={styles.bell}
    >
      <Ionicons aria-hidden name="notifications" size={22} color={brandColors.roof} />
      <CountBadge count={count} style={styles.bellCount} />
    </Touchable>
  );
}

export function TabHeader({ title, photoKey, search, allBuildings }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const safeArea = { paddingTop: useSafeAreaInsets().top + spacing.md };

  return (
    <View>
      <View style={[styles.header, safeArea]}>
        {photoKey ? (
          <PhotoImage photo={photoKey} fullSize style={styles.photo} />
        ) : (
          <StreetIllustration streetHeight={title ? 84 : STREET_HEIGHT} faded={Boolean(title)} />
        )}
        <Row>
          <Touchable
            aria-label={t('common.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          >
            <Avatar name={displayName} onHeader />
          </Touchable>
          <Row fill>
            <BuildingSwitcher allBuildings={allBuildings} />
          </Row>
          <NotificationBell />
        </Row>
        {title ? (
          <AppText
            role="heading"
            variant="headline"
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        ) : (
          <View style={styles.street} />
        )}
      </View>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    paddingHorizontal: sizes.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: brandColors.navy,
  },
  // The navy behind the photo darkens it, so the status bar stays readable.
  photo: { position: 'absolute', inset: 0, opacity: 0.75 },
  title: { marginTop: spacing.md, marginBottom: 38, marginLeft: spacing.xs },
  street: { height: STREET_HEIGHT + spacing.md },
  search: {
    width: '78%',
    minWidth: 280,
    alignSelf: 'center',
    marginTop: -sizes.control / 2,
    marginBottom: sizes.cardPadding,
  },
  bell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brandColors.yellow,
  },
  bellCount: { position: 'absolute', top: -4, right: -4 },
});
