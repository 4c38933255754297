import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ArticleTopic } from '@/api/types';
import { brandColors, useTheme } from '@/theme';

import { TOPIC_APPEARANCES } from './topics';

/** An SVG path in a 320 by 150 box, whose ground is at y = 128. Later shapes cover earlier ones. */
type Shape = [fill: 'card' | 'tone' | 'yellow' | 'green' | 'blue' | 'none', path: string];

const drawRectangle = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const drawCircle = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0z`;

const SCENES: Record<ArticleTopic, Shape[]> = {
  heating: [
    ['tone', drawRectangle(66, 72, 124, 8) + drawRectangle(66, 104, 124, 8)],
    [
      'card',
      [76, 98, 120, 142, 164].map((x) => `M${x} 66a1 1 0 0 1 16 0v48a1 1 0 0 1-16 0z`).join(''),
    ],
    [
      'none',
      [104, 128, 152].map((x) => `M${x} 46c-9-9 9-15 0-24`).join('') + 'M84 122v6M172 122v6',
    ],
    ['card', 'M224 42a1 1 0 0 1 20 0v48a17 17 0 1 1-20 0z'],
    ['tone', drawCircle(234, 104, 8)],
    ['none', 'M234 96V60M252 46h8M252 60h8M252 74h8'],
  ],
  costs: [
    ['card', 'M72 22h76v98l-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7z'],
    ['none', 'M85 40h28M127 40h8M85 55h20M127 55h8M85 70h25M127 70h8'],
    [
      'tone',
      drawRectangle(85, 85, 50, 11) +
        drawRectangle(216, 84, 18, 44) +
        drawRectangle(241, 58, 18, 70),
    ],
    [
      'yellow',
      [101, 110, 119].map((y) => drawRectangle(164, y, 36, 9)).join('') + drawCircle(186, 60, 21),
    ],
    ['none', 'M194 53a10 10 0 1 0 0 14M174 57h13M174 63h13'],
  ],
  safety: [
    ['card', 'M160 20l44 15v33c0 27-19 44-44 53-25-9-44-26-44-53V35z'],
    ['tone', 'M137 71l9-9 9 9 20-21 9 9-29 30z'],
    ['blue', 'M78 58c9 14 18 23 18 34a1 1 0 0 1-36 0c0-11 9-20 18-34z'],
    ['yellow', 'M248 48l-24 36h15l-4 28 25-38h-16z'],
  ],
  living: [
    ['blue', drawRectangle(116, 26, 84, 78)],
    ['yellow', drawCircle(174, 50, 11)],
    ['card', 'M116 26l26 9v60l-26 9zM200 26l24-9v96l-24-9z' + drawRectangle(108, 104, 92, 7)],
    ['none', 'M116 65h26M200 65h24M236 54h24a7 7 0 1 0-7-7M236 68h38M236 82h18a7 7 0 1 1-7 7'],
    [
      'green',
      'M76 100c-16-2-23-14-22-28 15 2 22 12 22 28zM76 92c-2-20 5-32 19-38 4 18-3 32-19 38z',
    ],
    ['none', 'M76 92v14'],
    ['yellow', 'M62 106h28l-4 22H66z'],
  ],
  moving: [
    ['card', drawRectangle(126, 42, 96, 70)],
    ['tone', 'M222 62h28l18 26v24h-46z'],
    ['blue', 'M231 71h14l11 16h-25z'],
    ['card', drawCircle(152, 115, 13) + drawCircle(243, 115, 13)],
    ['yellow', drawRectangle(52, 94, 54, 34) + drawRectangle(62, 64, 36, 30)],
    ['none', 'M80 64v10M79 94v12M156 76l18-15 18 15M162 72v19h24V72'],
  ],
  ownership: [
    ['card', drawRectangle(92, 38, 84, 90)],
    ['tone', 'M84 38l12-17h76l12 17zM123 128v-16a1 1 0 0 1 22 0v16z'],
    [
      'blue',
      [105, 128, 151]
        .map((x) => drawRectangle(x, 50, 12, 14) + drawRectangle(x, 75, 12, 14))
        .join(''),
    ],
    ['green', drawCircle(66, 96, 15)],
    ['none', 'M66 111v17'],
    ['yellow', 'M220 76a22 22 0 1 1 14 0v12h10v9h-10v7h13v9h-13l-7 6-7-6z'],
    ['card', drawCircle(227, 52, 7)],
  ],
};

const BACKGROUND_PATH = drawCircle(16, 150, 96) + drawCircle(300, 0, 84);

type TopicIllustrationProps = { topic: ArticleTopic; style: StyleProp<ViewStyle> };

/** The wide cover of an article without a photo. */
export function TopicIllustration({ topic, style }: TopicIllustrationProps): ReactElement {
  const { colors, tones } = useTheme();
  const tone = tones[TOPIC_APPEARANCES[topic].tone];
  const fills: Record<Shape[0], string> = {
    card: colors.card,
    tone: tone.solid,
    yellow: brandColors.yellow,
    green: brandColors.green,
    blue: brandColors.bluePale,
    none: 'none',
  };
  const background = { backgroundColor: tone.tint };
  return (
    <View aria-hidden style={[style, background]}>
      <Svg width="100%" height="100%" viewBox="0 0 320 150" preserveAspectRatio="xMidYMid slice">
        <Path d={BACKGROUND_PATH} fill={tone.solid} opacity={0.12} />
        <G stroke={tone.text} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M40 128h240" />
          {SCENES[topic].map(([fill, path]) => (
            <Path key={path} d={path} fill={fills[fill]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
