import { useQueries } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';

import { createBuildingQuery } from '@/hooks/queries/buildings';
import { selectActiveBuilding, useMemberBuildings } from '@/hooks/useMemberBuildings';
import { useAppSelector } from '@/redux/store';

const MAX_BUILDING_COUNT = 20;

/**
 * Keeps emergency contacts in the offline cache. A property manager can have hundreds of buildings,
 * so of those only the active one and their own homes are included.
 */
export function useBuildingSync(): void {
  const buildings = useMemberBuildings();
  const activeBuilding = useAppSelector(selectActiveBuilding);
  const onSiteBuildings = buildings.filter(({ memberships }) =>
    memberships.some(({ role }) => role !== 'property_manager'),
  );

  useQueries({
    queries: uniq(compact([activeBuilding, ...onSiteBuildings]))
      .slice(0, MAX_BUILDING_COUNT)
      .map(({ id }) => ({ ...createBuildingQuery(id), notifyOnChangeProps: [] })),
  });
}
