import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailListScreen, SearchField } from '@/components';
import { useUnits } from '@/hooks/queries/units';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

import { UnitCard } from '../units/UnitCard';

/** Returns to the form for a new code with the chosen unit. */
export function UnitPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const [searchText, setSearchText] = useState('');

  return (
    <DetailListScreen
      header={{ title: t('buildings.units.choose'), subtitle: useMemberBuilding(buildingId)?.name }}
      query={useUnits(buildingId, searchText)}
      searchText={searchText}
      renderItem={(unit) => (
        <UnitCard
          unit={unit}
          onPress={() =>
            router.dismissTo({
              pathname: '/manage/invitations/new',
              params: { buildingId, unitId: unit.id },
            })
          }
        />
      )}
      emptyState={{
        icon: 'home',
        title: t('buildings.units.emptyTitle'),
        message: t('buildings.units.emptyMessage'),
        action: {
          label: t('buildings.units.openBuilding'),
          onPress: () => router.push(`/manage/buildings/${buildingId}`),
        },
      }}
    >
      <SearchField placeholder={t('buildings.units.search')} onSearch={setSearchText} />
    </DetailListScreen>
  );
}
