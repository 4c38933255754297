import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius, shadows, sizes, spacing } from '@/theme';

import { Touchable } from '../Touchable/Touchable';

type CardProps = PropsWithChildren<{
  /** Makes the whole card one button, named by its text. Such a card holds no other control. */
  onPress?(): void;
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ onPress, gap = 'md', style, children }: CardProps): ReactElement {
  const cardStyle = [useStyles().card, { gap: spacing[gap] }, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: sizes.cardPadding,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
