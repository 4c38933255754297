import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unitRoleValues } from '@/api/generated/schema';
import {
  DetailScreen,
  ErrorBanner,
  goBack,
  MenuSheet,
  OfflineBanner,
  QueryContent,
  useConfirmedAction,
} from '@/components';
import { useDeleteUnit, useUnit } from '@/hooks/queries/units';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';

import { ManagementGuard } from '../ManagementGuard';
import { HouseholdCard } from './HouseholdCard';
import { UnitDialog } from './UnitDialog';

function UnitDetail({
  building,
  unitId,
}: {
  building: MemberBuilding;
  unitId: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = useUnit(unitId);
  const deleteUnit = useDeleteUnit();
  const deletion = useConfirmedAction();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);
  const title = query.data?.label ?? t('buildings.units.unit');

  const confirmDeletion = (): Promise<void> =>
    deletion.confirmAndRun({
      icon: 'trash',
      title: t('buildings.deleteTitle', { name: title }),
      message: t('buildings.units.deleteMessage'),
      confirmLabel: t('common.delete'),
      successMessage: t('buildings.units.deleted'),
      run: () => deleteUnit(unitId).then(goBack),
    });

  return (
    <DetailScreen
      title={title}
      subtitle={building.name}
      action={
        query.data && {
          icon: 'ellipsis-horizontal',
          label: t('common.moreActions'),
          loading: deletion.isPending,
          onPress: () => setOverlay('menu'),
        }
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(unit) => (
          <>
            <OfflineBanner />
            <ErrorBanner error={deletion.error} />
            {unitRoleValues.map((role) => (
              <HouseholdCard key={role} unit={unit} role={role} />
            ))}
            {overlay === 'rename' && (
              <UnitDialog buildingId={building.id} unit={unit} onClose={() => setOverlay(null)} />
            )}
          </>
        )}
      </QueryContent>
      <MenuSheet
        visible={overlay === 'menu'}
        title={title}
        onClose={() => setOverlay(null)}
        actions={[
          {
            icon: 'create',
            label: t('buildings.units.rename'),
            onPress: () => setOverlay('rename'),
          },
          {
            icon: 'trash',
            label: t('buildings.units.delete'),
            destructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </DetailScreen>
  );
}

export function UnitDetailScreen(): ReactElement {
  const { id, unitId } = useLocalSearchParams<{ id: string; unitId: string }>();
  return (
    <ManagementGuard buildingId={id}>
      {(building) => <UnitDetail building={building} unitId={unitId} />}
    </ManagementGuard>
  );
}
