import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryClient,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import {
  getReport,
  getReportCounts,
  listReportComments,
  listReports,
} from '@/api/services/reports';
import type {
  QueryParams,
  Report,
  ReportComment,
  ReportCommentPage,
  ReportCounts,
  ReportPage,
  ReportSummary,
} from '@/api/types';

import { useDetailQuery } from './detail';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';

export type ReportFilters = Omit<QueryParams<'listReports'>, 'cursor' | 'limit'>;

const COMMENT_PAGE_SIZE = 100;

const LIST_KEY = ['reports', 'list'];
const DETAIL_KEY = ['reports', 'detail'];
const COMMENTS_KEY = ['reports', 'comments'];

export function useReports(filters: ReportFilters): PagedQuery<ReportSummary> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (cursor) => listReports({ ...filters, cursor }),
    offlinePriority: filters.q ? undefined : 'high',
  });
}

export function useReportCounts(buildingId: string | undefined): UseQueryResult<ReportCounts> {
  return useQuery({
    queryKey: ['reports', 'counts', { buildingId }],
    queryFn: () => getReportCounts({ buildingId }),
    meta: { offlinePriority: 'high' },
  });
}

/**
 * Starts from the cached list item, so that staff can work offline on a report that they never
 * opened. Until the report has loaded, its `history` is empty.
 */
export function useReport(id: string): UseQueryResult<Report> {
  return useDetailQuery({
    queryKey: [...DETAIL_KEY, id],
    queryFn: () => getReport(id),
    findCachedItem(queryClient): Report | undefined {
      const summary = findListItem<ReportSummary>(queryClient, LIST_KEY, id);
      return (
        summary && {
          ...summary,
          history: [],
          expectedRepairDate: null,
          visitStartsAt: null,
          visitEndsAt: null,
          fixed: null,
          duplicateOfId: null,
        }
      );
    },
    meta: { offlinePriority: 'normal' },
  });
}

export function useReportComments(reportId: string): PagedQuery<ReportComment> {
  return usePagedQuery({
    queryKey: [...COMMENTS_KEY, reportId],
    fetchPage: (cursor) => listReportComments(reportId, { cursor, limit: COMMENT_PAGE_SIZE }),
    offlinePriority: 'normal',
  });
}

/** Sends a write that responds with the changed report, and caches that response. */
export function useReportMutation<Request = void>(
  reportId: string,
  sendWrite: (reportId: string, request: Request) => Promise<Report>,
): UseMutationResult<Report, Error, Request> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => sendWrite(reportId, request),
    onSuccess: (report) => cacheReport(queryClient, report),
  });
}

/** Finds the id that the server gave to a report from the outbox. */
export function findReportId(queryClient: QueryClient, clientId: string): string | undefined {
  return queryClient
    .getQueriesData<Report>({ queryKey: DETAIL_KEY })
    .map(([, report]) => report)
    .find((report) => report?.clientId === clientId)?.id;
}

export function refetchReports(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['reports'] });
}

/** Shows a changed report at once. Order, filters and counts follow with the refetch. */
export function cacheReport(queryClient: QueryClient, report: Report): void {
  const { id, status, assigneeId, sharedTitle, affectedCount } = report;
  queryClient.setQueryData([...DETAIL_KEY, id], report);
  updateListItem<ReportSummary>(queryClient, LIST_KEY, id, {
    status,
    assigneeId,
    sharedTitle,
    affectedCount,
  });
  void refetchReports(queryClient);
}

export function cacheNewReport(queryClient: QueryClient, report: Report): void {
  const includesReport = ({
    buildingId = report.buildingId,
    open,
    ...otherFilters
  }: ReportFilters): boolean =>
    buildingId === report.buildingId &&
    open !== false &&
    !Object.values(otherFilters).some(Boolean);
  const prependReport = (page: ReportPage, index: number): ReportPage =>
    index === 0 ? { ...page, items: uniqBy([report, ...page.items], ({ id }) => id) } : page;

  queryClient.setQueriesData<InfiniteData<ReportPage>>(
    {
      queryKey: LIST_KEY,
      predicate: ({ queryKey }) => includesReport(queryKey[LIST_KEY.length] as ReportFilters),
    },
    (data) => data && { ...data, pages: data.pages.map(prependReport) },
  );
  cacheReport(queryClient, report);
}

export function cacheComment(queryClient: QueryClient, comment: ReportComment): void {
  const queryKey = [...COMMENTS_KEY, comment.reportId];
  const appendComment = (page: ReportCommentPage): ReportCommentPage =>
    page.nextCursor ? page : { ...page, items: uniqBy([...page.items, comment], ({ id }) => id) };

  queryClient.setQueryData<InfiniteData<ReportCommentPage>>(
    queryKey,
    (data = { pageParams: [null], pages: [{ items: [], nextCursor: null }] }) => ({
      ...data,
      pages: data.pages.map(appendComment),
    }),
  );
  void queryClient.invalidateQueries({ queryKey });
}
