import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { brandColors, createStyles, radius, shadows, sizes, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Chevron, Icon, type IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
};

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
}: ListRowProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );
}

/** A row inside a Card or a Sheet. */
export function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  const trailing = content.trailing ?? <Chevron />;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} trailing={trailing} />
    </Touchable>
  );
}

type ToggleRowProps = Omit<ListRowProps, 'trailing' | 'onPress'> & {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...content }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** One option of a single choice (radio) or of a multiple choice (checkbox). */
export function ChoiceRow({
  role,
  value,
  onChange,
  disabled,
  ...content
}: ToggleRowProps & { role: 'radio' | 'checkbox' }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={useStyles().row}
    >
      <Icon
        name={CHOICE_ICONS[role][value ? 'on' : 'off']}
        size={24}
        color={value ? 'link' : 'muted'}
      />
      <RowContent {...content} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: tones.neutral.solid },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: brandColors.white,
    boxShadow: shadows.card,
  },
}));
