import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailListScreen,
  ErrorBanner,
  goBack,
  MenuSheet,
  SearchField,
  useConfirmedAction,
} from '@/components';
import { useDeleteBuilding } from '@/hooks/queries/buildings';
import { useUnits } from '@/hooks/queries/units';
import { useMemberBuildings, type MemberBuilding } from '@/hooks/useMemberBuildings';

import { BuildingOverview } from './BuildingOverview';
import { ManagementGuard } from './ManagementGuard';
import { UnitCard } from './units/UnitCard';
import { UnitDialog } from './units/UnitDialog';

function openImport(): void {
  router.push('/manage/buildings/import');
}

function BuildingDetail({ building }: { building: MemberBuilding }): ReactElement {
  const { t } = useTranslation();
  const { id, name, street } = building;
  const [searchText, setSearchText] = useState('');
  const [overlay, setOverlay] = useState<'menu' | 'newUnit' | null>(null);
  const units = useUnits(id, searchText);
  const isBuildingEmpty = searchText === '' && units.data?.length === 0;
  const deleteBuilding = useDeleteBuilding();
  const deletion = useConfirmedAction();
  const managesOthers = useMemberBuildings().some(
    (other) => other.isPropertyManager && other.id !== id,
  );

  const confirmDeletion = (): Promise<void> =>
    deletion.confirmAndRun({
      icon: 'trash',
      title: t('buildings.deleteTitle', { name }),
      message: t(
        managesOthers ? 'buildings.detail.deleteMessage' : 'buildings.detail.deleteLastMessage',
      ),
      confirmLabel: t('common.delete'),
      successMessage: t('buildings.detail.deleted'),
      run: () => deleteBuilding(id).then(goBack),
    });

  return (
    <>
      <DetailListScreen
        header={{
          title: name,
          subtitle: street,
          action: {
            icon: 'ellipsis-horizontal',
            label: t('common.moreActions'),
            loading: deletion.isPending,
            onPress: () => setOverlay('menu'),
          },
        }}
        query={units}
        searchText={searchText}
        renderItem={(unit) => (
          <UnitCard
            unit={unit}
            onPress={() => router.push(`/manage/buildings/${id}/units/${unit.id}`)}
          />
        )}
        emptyState={{
          compact: true,
          icon: 'home',
          title: t('buildings.units.emptyTitle'),
          message: t('buildings.units.emptyMessage'),
          action: { label: t('buildings.list.import'), onPress: openImport },
        }}
        floatingAction={{ label: t('buildings.units.add'), onPress: () => setOverlay('newUnit') }}
      >
        {!isBuildingEmpty && (
          <SearchField placeholder={t('buildings.units.search')} onSearch={setSearchText} />
        )}
        <ErrorBanner error={deletion.error} />
        {searchText === '' && <BuildingOverview buildingId={id} />}
      </DetailListScreen>
      <MenuSheet
        visible={overlay === 'menu'}
        title={name}
        onClose={() => setOverlay(null)}
        actions={[
          {
            icon: 'create',
            label: t('buildings.form.editTitle'),
            onPress: () => router.push(`/manage/buildings/${id}/edit`),
          },
          {
            icon: 'cloud-upload',
            label: t('buildings.list.import'),
            onPress: openImport,
          },
          {
            icon: 'trash',
            label: t('buildings.detail.delete'),
            destructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {overlay === 'newUnit' && <UnitDialog buildingId={id} onClose={() => setOverlay(null)} />}
    </>
  );
}

export function BuildingDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ManagementGuard buildingId={id}>
      {(building) => <BuildingDetail building={building} />}
    </ManagementGuard>
  );
}
