import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { createUnit, deleteUnit, getUnit, listUnits, updateUnit } from '@/api/services/units';
import type { Unit } from '@/api/types';

import { createBuildingWriteHook } from './buildingWrites';
import { findListItem, usePagedQuery, type PagedQuery } from './pagination';

const listKey = ['buildings', 'units'];

export function useUnits(buildingId: string, searchText: string): PagedQuery<Unit> {
  return usePagedQuery({
    queryKey: [...listKey, buildingId, searchText],
    fetchPage: (cursor) => listUnits(buildingId, { q: searchText || undefined, cursor }),
  });
}

/** An empty `id` disables the query. */
export function useUnit(id: string): UseQueryResult<Unit> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['buildings', 'unit', id],
    queryFn: () => getUnit(id),
    placeholderData: () => findListItem<Unit>(queryClient, listKey, id),
    enabled: id !== '',
  });
}

export const useCreateUnit = createBuildingWriteHook(createUnit);
export const useUpdateUnit = createBuildingWriteHook(updateUnit);
export const useDeleteUnit = createBuildingWriteHook(deleteUnit);
