import type { PropsWithChildren, ReactElement } from 'react';

import { createStyles, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';

type StatTileProps = {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string | number;
  selected?: boolean;
  onPress?(): void;
};

export function StatTile({
  icon,
  tone,
  label,
  value,
  selected,
  onPress,
}: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={[styles.tile, selected && styles.selected]}>
      <Row justify="space-between">
        <Icon name={icon} color={tone} />
        {selected && <Icon name="checkmark-circle" color="link" size={18} />}
      </Row>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="title" color={tone}>
        {value}
      </AppText>
    </Card>
  );
}

export function StatTileRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: { flexGrow: 1, minWidth: 80, gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  selected: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
}));
