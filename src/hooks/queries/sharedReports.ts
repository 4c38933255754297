import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  getSharedReport,
  listSharedReports,
  setReportSubscription,
} from '@/api/services/sharedReports';
import type { SharedReport } from '@/api/types';

import { useDetailQuery } from './detail';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';

// The board shows all open shared reports at once.
const PAGE_SIZE = 100;

const LIST_KEY = ['reports', 'sharedList'];
const DETAIL_KEY = ['reports', 'sharedDetail'];

export function useSharedReports(buildingId: string): PagedQuery<SharedReport> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, buildingId],
    fetchPage: (cursor) => listSharedReports({ buildingId, cursor, limit: PAGE_SIZE }),
    offlinePriority: 'high',
  });
}

export function useSharedReport(id: string): UseQueryResult<SharedReport> {
  return useDetailQuery({
    queryKey: [...DETAIL_KEY, id],
    queryFn: () => getSharedReport(id),
    findCachedItem: (queryClient) => findListItem<SharedReport>(queryClient, LIST_KEY, id),
    meta: { offlinePriority: 'low' },
  });
}

/** Inverts the subscription of the given report at once, and restores it when the request fails. */
export function useToggleReportSubscription(): UseMutationResult<
  SharedReport,
  Error,
  SharedReport
> {
  const queryClient = useQueryClient();

  function cacheSharedReport(report: SharedReport): void {
    queryClient.setQueryData([...DETAIL_KEY, report.id], report);
    updateListItem<SharedReport>(queryClient, LIST_KEY, report.id, report);
  }

  return useMutation({
    mutationFn: ({ id, subscribed }) => setReportSubscription(id, !subscribed),
    // Two quick taps must reach the server in order.
    scope: { id: 'reportSubscription' },
    onMutate: (report) =>
      cacheSharedReport({
        ...report,
        subscribed: !report.subscribed,
        affectedCount: report.affectedCount + (report.subscribed ? -1 : 1),
      }),
    onSuccess: cacheSharedReport,
    onError: (_error, report) => cacheSharedReport(report),
  });
}
