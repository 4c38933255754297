import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getBuilding } from '@/api/services/buildings';
import type { Building } from '@/api/types';

export function useBuilding(id: string): UseQueryResult<Building> {
  return useQuery({
    queryKey: ['buildings', 'detail', id],
    queryFn: () => getBuilding(id),
    meta: { offlinePriority: 'high' },
  });
}
