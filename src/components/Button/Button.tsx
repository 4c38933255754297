import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { brandColors, createStyles, radius, sizes, spacing, useTheme } from '@/theme';

import { AppText, getForegroundColor, type ForegroundColor } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

type Variant = 'primary' | 'outline' | 'danger' | 'dangerOutline' | 'text';

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  compact?: boolean;
  /** Shares a wrapping Row with its siblings. */
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<Variant, ForegroundColor> = {
  primary: 'onPrimary',
  outline: 'link',
  danger: 'onHeader',
  dangerOutline: 'danger',
  text: 'link',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  loading,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        grow && styles.grow,
        style,
      ]}
      pressedStyle={variant === 'primary' ? styles.primaryPressed : undefined}
    >
      {loading && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {icon && !loading && <Icon name={icon} color={color} size={compact ? 18 : 20} />}
      <AppText variant={compact ? 'bodyStrong' : 'title'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, gap: 6 },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  outline: { borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: brandColors.red },
  dangerOutline: { borderWidth: 1, borderColor: tones.danger.text },
  text: { paddingHorizontal: spacing.xs },
}));
