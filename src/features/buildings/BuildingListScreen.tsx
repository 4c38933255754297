import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, DetailListScreen, SearchField } from '@/components';
import { useBuildingTotals, useManagedBuildings } from '@/hooks/queries/buildings';
import { useMemberBuildings } from '@/hooks/useMemberBuildings';

import { BuildingCard } from './BuildingCard';
import { BuildingStatTiles } from './BuildingStatTiles';
import { ManagementGuard } from './ManagementGuard';

function BuildingList(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useManagedBuildings(searchText);
  const totals = useBuildingTotals();
  const count = useMemberBuildings().filter((building) => building.isPropertyManager).length;

  return (
    <DetailListScreen
      header={{ title: t('buildings.list.title'), subtitle: t('buildings.list.count', { count }) }}
      query={query}
      searchText={searchText}
      renderItem={(building) => <BuildingCard building={building} />}
      emptyState={null}
      floatingAction={{
        label: t('buildings.list.add'),
        onPress: () => router.push('/manage/buildings/new'),
      }}
    >
      <SearchField placeholder={t('buildings.list.search')} onSearch={setSearchText} />
      {searchText === '' && (
        <>
          {totals && <BuildingStatTiles stats={totals} />}
          <Banner
            icon="cloud-upload-outline"
            message={t('buildings.list.import')}
            onPress={() => router.push('/manage/buildings/import')}
          />
        </>
      )}
    </DetailListScreen>
  );
}

export function BuildingListScreen(): ReactElement {
  return <ManagementGuard>{() => <BuildingList />}</ManagementGuard>;
}
