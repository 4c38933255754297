import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { avatarColors, brandColors, radius } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Column } from '../Layout/Layout';

type AvatarProps = { name: string; size?: number; onHeader?: boolean };

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 44, onHeader }: AvatarProps): ReactElement {
  const colorIndex = sumBy([...name], (character) => character.charCodeAt(0)) % avatarColors.length;
  const circle = {
    width: size,
    height: size,
    borderRadius: radius.pill,
    borderWidth: onHeader ? 2 : 0,
    borderColor: brandColors.white,
    backgroundColor: onHeader ? brandColors.blue : avatarColors[colorIndex],
  };
  const textSize = { fontSize: size * 0.34, lineHeight: size * 0.5 };
  return (
    <Column aria-hidden align="center" justify="center" style={circle}>
      <AppText variant="title" color="onHeader" allowFontScaling={false} style={textSize}>
        {getInitials(name)}
      </AppText>
    </Column>
  );
}
