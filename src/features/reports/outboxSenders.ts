import type { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import { changeReportStatus, createReport, createReportComment } from '@/api/services/reports';
import { cacheComment, cacheNewReport, cacheReport, refetchReports } from '@/hooks/queries/reports';
import type { OutboxSenders } from '@/redux/outboxWorker';

export function createReportSenders(
  queryClient: QueryClient,
): Pick<OutboxSenders, 'createReport' | 'createReportComment' | 'changeReportStatus'> {
  return {
    createReport: async (request) => cacheNewReport(queryClient, await createReport(request)),

    createReportComment: async ({ reportId, ...request }) =>
      cacheComment(queryClient, await createReportComment(reportId, request)),

    async changeReportStatus({ reportId, clientId, status, expectedStatus, note }) {
      try {
        cacheReport(
          queryClient,
          await changeReportStatus(reportId, { clientId, status, expectedStatus, note }),
        );
      } catch (error) {
        // A conflict shows that the cached status is out of date.
        if (isRefusal(error)) {
          void refetchReports(queryClient);
        }
        throw error;
      }
    },
  };
}
