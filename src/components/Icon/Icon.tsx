import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import { getForegroundColor, type ForegroundColor } from '../AppText/AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ForegroundColor };

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(useTheme(), color)} />
  );
}

/** Marks a row or a card that opens something. */
export function Chevron({ color = 'secondary' }: Pick<IconProps, 'color'>): ReactElement {
  return <Icon name="chevron-forward" size={18} color={color} />;
}
