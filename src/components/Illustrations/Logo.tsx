import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '@/theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={brandColors.white} />
      <Path d="M16 52V30a16 16 0 0 1 32 0v22z" fill={brandColors.blue} />
      <Path d="M25 52V32a7 7 0 0 1 14 0v20z" fill={brandColors.yellow} />
    </Svg>
  );
}
