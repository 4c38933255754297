import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, COMPACT_FONT_SCALE, createStyles, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { IconButton, type IconButtonProps } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';

const NARROW_SCREEN_WIDTH = 360;

export type DetailHeaderProps = {
  title: string;
  subtitle?: string;
  action?: IconButtonProps | false;
};

/** Goes to the start screen when a link opened the app without a history. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function DetailHeader({ title, subtitle, action }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const safeArea = { paddingTop: useSafeAreaInsets().top + spacing.sm };
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <Row gap="md" style={[styles.header, safeArea]}>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        color="link"
        onPress={goBack}
        style={styles.backButton}
      />
      <Column fill justify="center" style={styles.titles}>
        <AppText
          role="heading"
          variant={isNarrow ? 'headlineSmall' : 'headline'}
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="onHeader" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {action && <IconButton color="onHeader" {...action} style={styles.action} />}
    </Row>
  );
}

/** Continues the header's colour behind the top of the scrolling content, which overlaps it. */
export function HeaderOverlap(): ReactElement {
  return <View style={useStyles().overlap} />;
}

/** iOS draws the refresh spinner behind the content, where a HeaderOverlap would cover it. */
export const OVERLAP_REFRESH_PROPS = {
  tintColor: brandColors.white,
  style: { zIndex: 1 },
} satisfies Partial<RefreshControlProps>;

// Covers what an overscroll on iOS reveals.
const OVERSCROLL_HEIGHT = 1000;

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  backButton: { backgroundColor: colors.card },
  titles: { minHeight: 48 },
  action: { marginHorizontal: -spacing.sm },
  overlap: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT + sizes.headerOverlap,
    backgroundColor: colors.header,
  },
}));
