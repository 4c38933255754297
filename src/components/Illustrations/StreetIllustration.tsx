import { range } from 'es-toolkit';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { brandColors } from '@/theme';

type House = {
  x: number;
  width: number;
  relativeHeight: number;
  columnCount: number;
  color: string;
};

const STREET_WIDTH = 390;
const ROOF_HEIGHT = 13;
const FLOOR_HEIGHT = 28;
const WINDOW_WIDTH = 11;

const HOUSES: House[] = [
  { x: -8, width: 78, relativeHeight: 0.68, columnCount: 3, color: brandColors.blueDeep },
  { x: 68, width: 78, relativeHeight: 0.89, columnCount: 3, color: brandColors.blueLight },
  { x: 318, width: 84, relativeHeight: 0.91, columnCount: 3, color: brandColors.blueDeep },
  { x: 245, width: 74, relativeHeight: 0.78, columnCount: 3, color: brandColors.bluePale },
  { x: 145, width: 101, relativeHeight: 1, columnCount: 4, color: brandColors.blueDark },
];

/** Returns one path for all lit, or all unlit, windows of a house, to keep the view count low. */
function createWindowPath(house: House, top: number, bottom: number, isLit: boolean): string {
  const columnGap = (house.width - house.columnCount * WINDOW_WIDTH) / (house.columnCount + 1);
  return range(Math.ceil((bottom - top) / FLOOR_HEIGHT) * house.columnCount)
    .filter((index) => (index * 3 + house.width) % 7 < 2 === isLit)
    .map((index) => {
      const x = house.x + columnGap + (index % house.columnCount) * (WINDOW_WIDTH + columnGap);
      const y = top + 12 + Math.floor(index / house.columnCount) * FLOOR_HEIGHT;
      return `M${x + 2} ${y}h7q2 0 2 2v11q0 2-2 2h-7q-2 0-2-2v-11q0-2 2-2z`;
    })
    .join('');
}

type StreetIllustrationProps = { streetHeight: number; faded?: boolean };

/** Fills its parent with the evening sky, and draws the houses along the bottom edge. */
export const StreetIllustration = memo(function StreetIllustration({
  streetHeight,
  faded,
}: StreetIllustrationProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.25} stopColor={brandColors.navy} />
            <Stop offset={0.62} stopColor={brandColors.sky} />
            <Stop offset={1} stopColor={brandColors.blue} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg
        width="100%"
        height={streetHeight}
        viewBox={`0 0 ${STREET_WIDTH} ${streetHeight}`}
        preserveAspectRatio="xMidYMin slice"
        style={[styles.street, faded && styles.faded]}
      >
        {HOUSES.map((house) => {
          const top = streetHeight * (1 - house.relativeHeight) + ROOF_HEIGHT;
          return (
            <G key={house.x}>
              <Rect
                x={house.x}
                y={top}
                width={house.width}
                height={streetHeight}
                fill={house.color}
              />
              <Path
                d={`M${house.x - 3} ${top}l8 ${-ROOF_HEIGHT}h${house.width - 10}l8 ${ROOF_HEIGHT}z`}
                fill={brandColors.roof}
              />
              <Path
                d={createWindowPath(house, top, streetHeight, false)}
                fill={brandColors.window}
              />
              <Path
                d={createWindowPath(house, top, streetHeight, true)}
                fill={brandColors.yellow}
              />
            </G>
          );
        })}
        <Circle cx={66} cy={streetHeight - 12} r={22} fill={brandColors.green} />
        <Circle cx={322} cy={streetHeight - 8} r={24} fill={brandColors.green} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0 },
  street: { position: 'absolute', bottom: 0 },
  faded: { opacity: 0.13 },
});
