import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useActiveBuilding, useMemberBuildings } from '@/hooks/useMemberBuildings';
import { updateSettings } from '@/redux/slices/settings';
import { COMPACT_FONT_SCALE, createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import type { Option } from '../Chip/Chip';
import { Icon } from '../Icon/Icon';
import { SelectSheet } from '../SelectField/SelectField';
import { Touchable } from '../Touchable/Touchable';

export type BuildingSwitcherProps = {
  /** Adds the option "All buildings", whose state the screen owns. */
  allBuildings?: { selected: boolean; onChange(selected: boolean): void };
};

export function BuildingSwitcher({ allBuildings }: BuildingSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const buildings = useMemberBuildings();
  const activeBuilding = useActiveBuilding();
  const [isOpen, setIsOpen] = useState(false);

  const showsAll = buildings.length > 1 && allBuildings?.selected;
  const name = showsAll ? t('common.allBuildings') : activeBuilding.name;
  const label = (
    <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {name}
    </AppText>
  );
  if (buildings.length === 1) {
    return <View style={styles.pill}>{label}</View>;
  }

  const options: Option<string | null>[] = [
    ...(allBuildings ? [{ value: null, label: t('common.allBuildings') }] : []),
    ...buildings.map((building) => ({
      value: building.id,
      label: building.name,
      description: building.street,
    })),
  ];

  function selectBuilding(activeBuildingId: string | null): void {
    allBuildings?.onChange(activeBuildingId === null);
    if (activeBuildingId !== null) {
      dispatch(updateSettings({ activeBuildingId }));
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('common.switchBuilding', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        {label}
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <SelectSheet
        visible={isOpen}
        title={t('common.yourBuildings')}
        searchPlaceholder={t('common.searchBuildings')}
        onClose={() => setIsOpen(false)}
        options={options}
        value={showsAll ? null : activeBuilding.id}
        onChange={selectBuilding}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
