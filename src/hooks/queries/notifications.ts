import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { listNotifications, markNotificationsRead } from '@/api/services/notifications';
import type { MarkNotificationsReadRequest, Notification, UnreadCounts } from '@/api/types';
import { useRuntime } from '@/context/runtime';
import { combineCleanups, type Cleanup } from '@/utils/cleanup';

import { unreadCountsQuery, useUnreadCounts } from './counts';
import { updateListItems, usePagedQuery, type PagedQuery } from './pagination';

const MAX_PAGE_SIZE = 100;

const LIST_KEY = ['notifications', 'list'];
const UNREAD_URLS_KEY = ['notifications', 'unreadUrls'];
const COUNTS_KEY = unreadCountsQuery.queryKey;

type ReadSelection = Pick<MarkNotificationsReadRequest, 'id'>;

export function useNotifications(unread: boolean): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, { unread }],
    fetchPage: (cursor) => listNotifications({ unread, cursor }),
    offlinePriority: 'normal',
  });
}

async function listUnreadUrls(): Promise<string[]> {
  const { items } = await listNotifications({ unread: true, limit: MAX_PAGE_SIZE });
  return items.map(({ url }) => url);
}

/**
 * The URLs of the newest unread notifications. One request serves a whole list of reports, and none
 * is made while no report has news.
 */
export function useReportNewsUrls(): string[] {
  const hasNews = (useUnreadCounts()?.reports ?? 0) > 0;
  const { data: urls = [] } = useQuery({
    queryKey: UNREAD_URLS_KEY,
    queryFn: listUnreadUrls,
    enabled: hasNews,
    meta: { offlinePriority: 'low' },
  });
  return hasNews ? urls : [];
}

/** Returns the function that undoes the change. */
function markCachedEntriesRead(queryClient: QueryClient, { id }: ReadSelection): Cleanup {
  const snapshots = [LIST_KEY, COUNTS_KEY].flatMap((queryKey) =>
    queryClient.getQueriesData({ queryKey }),
  );
  updateListItems<Notification>(queryClient, LIST_KEY, (item) =>
    !id || item.id === id ? { ...item, read: true } : item,
  );
  queryClient.setQueryData(
    COUNTS_KEY,
    (counts) =>
      counts && { ...counts, notifications: id ? Math.max(counts.notifications - 1, 0) : 0 },
  );
  return () => snapshots.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
}

function applyServerCounts(queryClient: QueryClient, counts: UnreadCounts): void {
  queryClient.setQueryData(COUNTS_KEY, counts);
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  void queryClient.invalidateQueries({ queryKey: UNREAD_URLS_KEY });
}

/** Marks the unread entry `id`, or all entries without an `id`. */
export function useMarkNotificationsRead(): UseMutationResult<UnreadCounts, Error, ReadSelection> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationsRead,
    onMutate: (selection) => markCachedEntriesRead(queryClient, selection),
    onError: (_error, _selection, undoChange) => undoChange?.(),
    onSuccess: (counts) => applyServerCounts(queryClient, counts),
  });
}

/** Returns a function that marks the entries about one record, and removes their pushes. */
export function useMarkRecordNotificationsRead(): (targetId: string) => void {
  const { adapters, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (targetId: string) => markNotificationsRead({ targetId }),
    async onSuccess(counts, targetId) {
      applyServerCounts(queryClient, counts);
      await adapters.pushNotifications.dismissNotifications((push) =>
        refersToRecord(push, targetId),
      );
    },
  }).mutate;
}

/** Keeps the notifications about one record read while the calling screen is focused. */
export function useMarkTargetRead(targetId: string): void {
  const { socket } = useRuntime();
  const markRead = useMarkRecordNotificationsRead();
  const { data: hasUnread } = useQuery({
    ...unreadCountsQuery,
    select: (counts) => counts.notifications > 0,
  });

  useFocusEffect(
    useCallback(() => {
      if (!hasUnread) {
        return undefined;
      }
      markRead(targetId);
      return combineCleanups(
        socket.subscribe(
          'notification',
          (entry) => refersToRecord(entry, targetId) && markRead(targetId),
        ),
        // Entries from the time without a connection have no event.
        socket.subscribe('ready', () => markRead(targetId)),
      );
    }, [hasUnread, markRead, socket, targetId]),
  );
}

/** A notification also refers to the record in its URL, such as the report of a comment. */
function refersToRecord(
  { targetId, url }: Pick<Notification, 'targetId' | 'url'>,
  recordId: string,
): boolean {
  return targetId === recordId || url.includes(recordId);
}
