import type { ReactElement } from 'react';

import { radius, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number; round?: boolean };

/** The leading icon of a card, in a tinted square. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  round,
}: IconTileProps): ReactElement {
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? radius.pill : radius.md,
    backgroundColor: useTheme().tones[tone].tint,
  };
  return (
    <Column align="center" justify="center" style={shape}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </Column>
  );
}
