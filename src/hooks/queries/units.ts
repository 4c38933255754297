import type { UseQueryResult } from '@tanstack/react-query';

import { createUnit, deleteUnit, getUnit, listUnits, updateUnit } from '@/api/services/units';
import type { Unit } from '@/api/types';

import { refetchBuildingData } from './buildings';
import { useDetailQuery } from './detail';
import { findListItem, usePagedQuery, type PagedQuery } from './pagination';
import { createWriteHook } from './writes';

const LIST_KEY = ['buildings', 'units'];

export function useUnits(buildingId: string, searchText: string): PagedQuery<Unit> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, buildingId, searchText],
    fetchPage: (cursor) => listUnits(buildingId, { q: searchText || undefined, cursor }),
  });
}

/** An empty `id` disables the query. */
export function useUnit(id: string): UseQueryResult<Unit> {
  return useDetailQuery({
    queryKey: ['buildings', 'unit', id],
    queryFn: () => getUnit(id),
    findCachedItem: (queryClient) => findListItem<Unit>(queryClient, LIST_KEY, id),
    enabled: id !== '',
  });
}

export const useCreateUnit = createWriteHook(createUnit, refetchBuildingData);
export const useUpdateUnit = createWriteHook(updateUnit, refetchBuildingData);
export const useDeleteUnit = createWriteHook(deleteUnit, refetchBuildingData);
