import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type TextVariant, type Theme, type Tone } from '@/theme';

export type ForegroundColor =
  'text' | 'secondary' | 'muted' | 'link' | 'onPrimary' | 'onHeader' | Tone;

export function getForegroundColor({ colors, tones }: Theme, color: ForegroundColor): string {
  switch (color) {
    case 'text':
    case 'secondary':
    case 'muted':
    case 'onPrimary':
    case 'onHeader':
      return colors[color];
    case 'link':
      return colors.primary;
    default:
      return tones[color].text;
  }
}

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const appearance = {
    color: getForegroundColor(useTheme(), color),
    textAlign: align,
    flexShrink: 1,
  };
  return <Text {...props} style={[typography[variant], appearance, style]} />;
}
