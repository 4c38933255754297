import SystemPicker from '@react-native-community/datetimepicker';
import { useCallback, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  timeZone: string;
  locale: string;
  minimumDate?: Date;
  onChange(value: Date): void;
  onDismiss(): void;
};

export type DateTimePicker = {
  /** An inline picker needs a container; the other kind opens its own dialog when it mounts. */
  isInline: boolean;
  Picker: ComponentType<DateTimePickerProps>;
};

const isInline = Platform.OS === 'ios';

function NativePicker({ label, timeZone, onChange, ...props }: DateTimePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      accessibilityLabel={label}
      display={isInline ? 'spinner' : 'default'}
      themeVariant={useTheme().scheme}
      timeZoneName={timeZone}
      onValueChange={useCallback((_event: unknown, value: Date) => onChange(value), [onChange])}
      style={styles.picker}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = { isInline, Picker: NativePicker };

// The iOS spinner has a fixed width, which can exceed that of its container.
const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
