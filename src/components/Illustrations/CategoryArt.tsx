import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';

type CategoryArtProps = {
  icon: IconName;
  tone: Tone;
  iconSize?: number;
  style: StyleProp<ViewStyle>;
};

/** The picture of a record without a photo. `style` gives it its size and corners. */
export function CategoryArt({ icon, tone, iconSize = 34, style }: CategoryArtProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  const circleColor = { backgroundColor: text };
  return (
    <View aria-hidden style={[styles.art, { backgroundColor: tint }, style]}>
      <View style={[styles.circle, styles.topCircle, circleColor]} />
      <View style={[styles.circle, styles.bottomCircle, circleColor]} />
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: { position: 'absolute', width: '60%', aspectRatio: 1, borderRadius: radius.pill },
  topCircle: { right: '-18%', bottom: '52%', opacity: 0.12 },
  bottomCircle: { left: '-22%', top: '55%', opacity: 0.08 },
});
