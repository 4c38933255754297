import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, Logo, StreetIllustration } from '@/components';
import { brandColors, createStyles, radius, sizes, spacing } from '@/theme';

const REGULAR_HEADER = { streetHeightRatio: 0.21, logoSize: 64, verticalPadding: spacing.xxl };
/** Keeps the screen's last control visible without scrolling in a window below SHORT_WINDOW_HEIGHT. */
const COMPACT_HEADER = { streetHeightRatio: 0.15, logoSize: 48, verticalPadding: spacing.md };
const SHORT_WINDOW_HEIGHT = 780;

/** The logo above the street. It takes the height that the rest of the screen leaves. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { streetHeightRatio, logoSize, verticalPadding } =
    height < SHORT_WINDOW_HEIGHT ? COMPACT_HEADER : REGULAR_HEADER;
  const streetHeight = Math.round(height * streetHeightRatio);
  const padding = {
    paddingTop: useSafeAreaInsets().top + verticalPadding,
    paddingBottom: streetHeight + verticalPadding,
  };
  return (
    <Column align="center" justify="center" style={[useStyles().header, padding]}>
      <StreetIllustration streetHeight={streetHeight} />
      <Column align="center">
        <Logo size={logoSize} />
        <AppText variant="display" color="onHeader">
          Foyer
        </AppText>
        <AppText color="onHeader" align="center">
          {t('auth.tagline')}
        </AppText>
      </Column>
    </Column>
  );
}

const useStyles = createStyles(() => ({
  header: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: sizes.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: brandColors.navy,
  },
}));
