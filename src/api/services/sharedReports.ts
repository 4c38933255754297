import { sendRequest } from '../client';
import type { QueryParams, SharedReport, SharedReportPage } from '../types';

export function listSharedReports(
  params: QueryParams<'listSharedReports'>,
): Promise<SharedReportPage> {
  return sendRequest({ url: '/shared-reports', params });
}

export function getSharedReport(id: string): Promise<SharedReport> {
  return sendRequest({ url: `/shared-reports/${id}` });
}

export function setReportSubscription(id: string, subscribed: boolean): Promise<SharedReport> {
  return sendRequest({
    method: subscribed ? 'PUT' : 'DELETE',
    url: `/shared-reports/${id}/subscription`,
  });
}
