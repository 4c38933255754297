import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, shadows, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import type { Option } from '../Chip/Chip';
import { Touchable } from '../Touchable/Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Looks like a card, for the position that overlaps a detail header. */
  raised?: boolean;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  raised,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, raised && styles.raised]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <AppText variant="label" color={selected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: sizes.control / 2,
    backgroundColor: colors.field,
  },
  raised: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primary },
}));
