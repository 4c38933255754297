import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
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

import { usePagedQuery, type PagedQuery } from './pagination';
import { createWriteHook } from './writes';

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

/** A write to buildings, units, codes or members affects the others, and the user's memberships. */
export function refetchBuildingData(queryClient: QueryClient): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: ['buildings'] }),
    queryClient.invalidateQueries({ queryKey: ['me'] }),
  ]);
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

export const useUpdateBuilding = createWriteHook(updateBuilding, refetchBuildingData);
export const useDeleteBuilding = createWriteHook(deleteBuilding, refetchBuildingData);
export const useImportUnits = createWriteHook(importUnits, refetchBuildingData);
