import { useState, type ReactElement, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, fonts, sizes, spacing, useTheme } from '@/theme';
import { countCodePoints } from '@/utils/validation';

import { Field, useFieldStyles, type FieldProps } from '../Field/Field';
import { IconButton } from '../IconButton/IconButton';

// TextInput's own maxLength would cut pasted text, and can split an emoji.
type TextFieldProps = Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> &
  Omit<FieldProps, 'counter'> & {
    /** Shows a character counter. The form's schema enforces the limit. */
    counterLimit?: number;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  counterLimit,
  secureTextEntry,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = counterLimit
    ? `${countCodePoints(inputProps.value ?? '')} / ${counterLimit}`
    : undefined;

  return (
    <Field label={label} counter={counter} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          {...(secureTextEntry && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField that is bound to a field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, lineHeight: 22, verticalAlign: 'top' },
  revealButton: { marginRight: spacing.xs },
}));
