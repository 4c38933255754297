import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { AppText, Column, FieldError } from '@/components';
import { COMPACT_FONT_SCALE, createStyles, radius, sizes, spacing } from '@/theme';

import { CODE_LENGTH, normalizeCode } from './invitationCode';

type CodeInputProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  onSubmit(): void;
};

/** One transparent input over eight boxes, so paste and screen readers treat the code as a whole. */
export function CodeInput<Values extends FieldValues>({
  control,
  name,
  label,
  onSubmit,
}: CodeInputProps<Values>): ReactElement {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  return (
    <Column gap="sm">
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === CODE_LENGTH / 2 && styles.secondHalf,
                fieldState.invalid && styles.invalid,
                index === activeIndex && styles.active,
              ]}
            >
              <AppText variant="titleLarge" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(normalizeCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          enterKeyHint="go"
          style={styles.input}
        />
      </View>
      <FieldError error={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  secondHalf: { marginLeft: spacing.sm },
  invalid: { borderColor: tones.danger.solid },
  active: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.card },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
