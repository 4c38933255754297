import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, useTheme } from '@/theme';

import { getForegroundColor, type ForegroundColor } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ForegroundColor;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  loading,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const spinnerColor = getForegroundColor(useTheme(), color);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
