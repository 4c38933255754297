import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  brandColors,
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
  useTheme,
  type Tone,
} from '@/theme';

import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

/** A tinted pill. Put it in a Row, or it stretches. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const background = { backgroundColor: useTheme().tones[tone].tint };
  return (
    <Row gap="xs" style={[useStyles().badge, background]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

type CountBadgeProps = { count: number | undefined; style?: StyleProp<ViewStyle> };

/** Renders nothing for zero. The control around it includes the count in its label. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.count, style]}>
      <AppText variant="captionStrong" color="onHeader" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

export function UnreadDot(): ReactElement {
  const { t } = useTranslation();
  return <View role="img" aria-label={t('common.unread')} style={useStyles().dot} />;
}

const useStyles = createStyles(({ colors }) => ({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: radius.pill },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: brandColors.red,
  },
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
