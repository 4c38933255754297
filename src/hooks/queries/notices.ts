import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  createNotice,
  deleteNotice,
  getBoardSummary,
  getNotice,
  getNoticeReach,
  listAppointments,
  listNotices,
  remindUnreadMembers,
  updateNotice,
} from '@/api/services/notices';
import type {
  BoardSummary,
  CreateNoticeRequest,
  Notice,
  NoticeReach,
  QueryParams,
  UpdateNoticeRequest,
} from '@/api/types';

import { useEnqueueReadMarker } from '../readMarkers';
import { useDetailQuery } from './detail';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';

const noticeKeys = {
  all: ['notices'],
  lists: ['notices', 'list'],
  details: ['notices', 'detail'],
  summaries: ['notices', 'summary'],
  reach: ['notices', 'reach'],
};

export function useNotices(filters: QueryParams<'listNotices'>): PagedQuery<Notice> {
  const offlinePriority = filters.type ? 'low' : 'board';
  return usePagedQuery({
    queryKey: [...noticeKeys.lists, filters],
    fetchPage: (cursor) => listNotices({ ...filters, cursor }),
    offlinePriority: filters.q ? undefined : offlinePriority,
  });
}

export function useAppointments(buildingId: string): PagedQuery<Notice> {
  return usePagedQuery({
    queryKey: [...noticeKeys.lists, 'appointments', buildingId],
    fetchPage: (cursor) => listAppointments({ buildingId, cursor }),
    offlinePriority: 'high',
  });
}

export function useBoardSummary(buildingId: string): UseQueryResult<BoardSummary> {
  return useQuery({
    queryKey: [...noticeKeys.summaries, buildingId],
    queryFn: () => getBoardSummary({ buildingId }),
    meta: { offlinePriority: 'board' },
  });
}

export function useNotice(id: string): UseQueryResult<Notice> {
  return useDetailQuery({
    queryKey: [...noticeKeys.details, id],
    queryFn: () => getNotice(id),
    findCachedItem: (queryClient) => findListItem<Notice>(queryClient, noticeKeys.lists, id),
    // A retained copy could be older than the list's.
    gcTime: 0,
  });
}

export function useNoticeReach(id: string): UseQueryResult<NoticeReach> {
  // No socket event announces another member's read marker.
  return useQuery({
    queryKey: [...noticeKeys.reach, id],
    queryFn: () => getNoticeReach(id),
    staleTime: 0,
  });
}

function refetchNotices(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: noticeKeys.all });
}

/** Returns a function that shows a notice as read at once, and undoes that if the server refuses. */
export function useMarkNoticeRead(): (notice: Notice) => void {
  const queryClient = useQueryClient();
  const enqueueReadMarker = useEnqueueReadMarker();
  return ({ id, buildingId, scheduled }) => {
    updateListItem<Notice>(queryClient, noticeKeys.lists, id, { read: true });
    if (!scheduled) {
      queryClient.setQueryData<BoardSummary>(
        [...noticeKeys.summaries, buildingId],
        (summary) => summary && { ...summary, unreadCount: Math.max(summary.unreadCount - 1, 0) },
      );
    }
    enqueueReadMarker({ resource: 'notices', id });
  };
}

function storeNotice(queryClient: QueryClient, notice: Notice): void {
  void refetchNotices(queryClient);
  queryClient.setQueriesData({ queryKey: [...noticeKeys.details, notice.id] }, notice);
}

export function useCreateNotice(): UseMutationResult<Notice, Error, CreateNoticeRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createNotice,
    onSuccess: (notice) => storeNotice(queryClient, notice),
  });
}

export function useUpdateNotice(id: string): UseMutationResult<Notice, Error, UpdateNoticeRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => updateNotice(id, request),
    onSuccess: (notice) => storeNotice(queryClient, notice),
  });
}

/** Shows `request.pinned` on the open notice at once, and inverts it when the request fails. */
export function useSetNoticePin(
  id: string,
): UseMutationResult<Notice, Error, UpdateNoticeRequest & { pinned: boolean }> {
  const queryClient = useQueryClient();

  function cachePin(pinned: boolean): void {
    queryClient.setQueryData<Notice>(
      [...noticeKeys.details, id],
      (notice) => notice && { ...notice, pinned },
    );
  }

  return useMutation({
    mutationFn: (request) => updateNotice(id, request),
    onMutate: ({ pinned }) => cachePin(pinned),
    onSuccess: (notice) => storeNotice(queryClient, notice),
    onError: (_error, { pinned }) => cachePin(!pinned),
  });
}

export function useDeleteNotice(id: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteNotice(id),
    onSuccess: () => void refetchNotices(queryClient),
  });
}

export function useRemindUnreadMembers(id: string): UseMutationResult<NoticeReach, Error, void> {
  const queryClient = useQueryClient();
  const queryKey = [...noticeKeys.reach, id];
  return useMutation({
    mutationFn: () => remindUnreadMembers(id),
    onSuccess: (reach) => queryClient.setQueryData(queryKey, reach),
    // Another manager may have sent the reminder.
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
}
