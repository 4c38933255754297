import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Field, type FieldProps } from '../Field/Field';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';

export type Option<Value> = { value: Value; label: string; icon?: IconName; description?: string };

type ChipProps = {
  label: string;
  icon?: IconName;
  selected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, icon, selected, onPress, role = 'radio' }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

type ChipGroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Wraps the chips, for a form. By default they scroll sideways through the page gutter. */
  wrap?: boolean;
};

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return wrap ? (
    group
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  );
}

/** A single choice in a form, as wrapping chips. */
export function ChipField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & Omit<ChipGroupProps<Value>, 'wrap'>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup
        wrap
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The padding of `target` separates wrapped rows.
  group: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, marginHorizontal: -sizes.gutter, marginVertical: -spacing.xs },
  scrollerContent: { paddingHorizontal: sizes.gutter },
}));
