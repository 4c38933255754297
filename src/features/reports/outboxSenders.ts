import type { QueryClient } from '@tanstack/react-query';

import { sendRequest } from '@/api/client';
import type { OutboxSenders } from '@/redux/outboxWorker';

export function createReportSenders(_queryClient: QueryClient): Omit<OutboxSenders, 'sendMessage'> {
  return {
    createReport: (data) => sendRequest({ method: 'POST', url: '/reports', data }),
    createReportComment: ({ reportId, ...data }) =>
      sendRequest({ method: 'POST', url: `/reports/${reportId}/comments`, data }),
    changeReportStatus: ({ reportId, ...data }) =>
      sendRequest({ method: 'POST', url: `/reports/${reportId}/status`, data }),
  };
}
