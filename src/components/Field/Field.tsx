import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeFailure } from '@/i18n/errorMessages';
import { createStyles, radius, sizes, spacing } from '@/theme';
import { decodeFieldError } from '@/utils/validation';

import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { ErrorScrollerContext } from './errorScrolling';

export type FieldProps = {
  label: string;
  /** Shown opposite the label, such as "2 of 6". */
  counter?: string;
  hint?: string;
  /** The message of a form error; see encodeFieldError. */
  error?: string;
};

/** The label above an input and its error or hint below. */
export function Field({
  label,
  counter,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column style={useFieldStyles().field}>
      <Row justify="space-between">
        <AppText variant="label">{label}</AppText>
        {counter !== undefined && (
          <AppText variant="caption" color="muted">
            {counter}
          </AppText>
        )}
      </Row>
      {children}
      <FieldError error={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactElement | null {
  const message = error ? describeFailure(decodeFieldError(error)) : null;
  const errorScroller = useContext(ErrorScrollerContext);
  useAnnouncement(message);
  if (message === null) {
    return null;
  }
  return (
    <Row
      ref={errorScroller?.registerError}
      collapsable={false}
      aria-live="polite"
      gap="xs"
      align="flex-start"
    >
      <Icon name="alert-circle" size={15} color="danger" />
      <AppText role="alert" variant="captionStrong" color="danger">
        {message}
      </AppText>
    </Row>
  );
}

type FieldButtonProps = {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** Looks like an input and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  style,
  onPress,
}: FieldButtonProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, styles.button, invalid && styles.invalid, style]}
    >
      <AppText variant="reading" color={text === undefined ? 'muted' : 'text'}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} color="secondary" />
    </Touchable>
  );
}

export const useFieldStyles = createStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  button: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.solid },
}));
