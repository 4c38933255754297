import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState } from '@/components';
import {
  useActiveBuilding,
  useMemberBuildings,
  type MemberBuilding,
} from '@/hooks/useMemberBuildings';

type ManagementGuardProps = {
  /** Defaults to the active building if the user manages it, and otherwise to any that they do. */
  buildingId?: string;
  children(building: MemberBuilding): ReactElement;
};

/** Renders a management screen for a property manager, and an explanation for anyone else. */
export function ManagementGuard({ buildingId, children }: ManagementGuardProps): ReactNode {
  const { t } = useTranslation();
  const building = [useActiveBuilding(), ...useMemberBuildings()].find(
    ({ id, isPropertyManager }) => isPropertyManager && id === (buildingId ?? id),
  );
  if (building) {
    return children(building);
  }
  return (
    <DetailScreen title={t('navigation.management')}>
      <EmptyState
        icon="lock-closed"
        title={t('common.unavailableTitle')}
        message={t('buildings.managersOnly')}
      />
    </DetailScreen>
  );
}
