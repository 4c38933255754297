import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createBuilding,
  deleteBuilding,
  getBuilding,
  importUnits,
  listBuildings,
  updateBuilding,
} from '@/api/services/buildings';
import type { Building, BuildingStats, BuildingSummary, ImportResult } from '@/api/types';
import { useAdapters } from '@/context/runtime';
import type { LocalFile } from '@/services/localFiles';

import { createBuildingWriteHook, refetchBuildingData } from './buildingWrites';
import { usePagedQuery, type PagedQuery } from './pagination';

export function createBuildingQuery(id: string): UseQueryOptions<Building> {
  return {
    queryKey: ['buildings', 'detail', id],
    queryFn: () => getBuilding(id),
    meta: { offlinePriority: 'high' },
  };
}

export function useBuilding(id: string): UseQueryResult<Building> {
  return useQuery(createBuildingQuery(id));
}

export function useManagedBuildings(searchText: string): PagedQuery<BuildingSummary> {
  return usePagedQuery({
    queryKey: ['buildings', 'list', searchText],
    fetchPage: (cursor) => listBuildings({ managed: true, q: searchText || undefined, cursor }),
  });
}

/** Reads the totals from the response that `useManagedBuildings('')` also uses. */
export function useBuildingTotals(): BuildingStats | undefined {
  return useInfiniteQuery({
    queryKey: ['buildings', 'list', ''],
    queryFn: ({ pageParam }) => listBuildings({ managed: true, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages[0]?.totals,
  }).data;
}

export function useImportPreview(): UseMutationResult<ImportResult, Error, LocalFile> {
  const { fileStorage } = useAdapters();
  // The time zone is chosen after the preview and does not affect it.
  return useMutation({
    mutationFn: (file) => importUnits(fileStorage, file, { preview: true, timeZone: 'UTC' }),
  });
}

/** The function resolves once the user's memberships include the new building. */
export function useCreateBuilding(): typeof createBuilding {
  const queryClient = useQueryClient();
  return async (request) => {
    const building = await createBuilding(request);
    queryClient.setQueryData(createBuildingQuery(building.id).queryKey, building);
    await refetchBuildingData(queryClient);
    return building;
  };
}

export const useUpdateBuilding = createBuildingWriteHook(updateBuilding);
export const useDeleteBuilding = createBuildingWriteHook(deleteBuilding);
export const useImportUnits = createBuildingWriteHook(importUnits);
