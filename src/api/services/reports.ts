import { sendRequest } from '../client';
import type {
  AssignReportRequest,
  ChangeReportStatusRequest,
  CloseDuplicateRequest,
  CreateReportCommentRequest,
  CreateReportRequest,
  QueryParams,
  Report,
  ReportComment,
  ReportCommentPage,
  ReportCounts,
  ReportFeedbackRequest,
  ReportPage,
  ScheduleVisitRequest,
  ShareReportRequest,
} from '../types';

export function listReports(params: QueryParams<'listReports'>): Promise<ReportPage> {
  return sendRequest({ url: '/reports', params });
}

export function getReportCounts(params: QueryParams<'getReportCounts'>): Promise<ReportCounts> {
  return sendRequest({ url: '/reports/counts', params });
}

export function getReport(id: string): Promise<Report> {
  return sendRequest({ url: `/reports/${id}` });
}

export function getReportPdfUrl(id: string): string {
  return `/reports/${id}/pdf`;
}

export function createReport(data: CreateReportRequest): Promise<Report> {
  return sendRequest({ method: 'POST', url: '/reports', data });
}

export function changeReportStatus(id: string, data: ChangeReportStatusRequest): Promise<Report> {
  return sendRequest({ method: 'POST', url: `/reports/${id}/status`, data });
}

export function assignReport(id: string, data: AssignReportRequest): Promise<Report> {
  return sendRequest({ method: 'PUT', url: `/reports/${id}/assignee`, data });
}

export function scheduleVisit(id: string, data: ScheduleVisitRequest): Promise<Report> {
  return sendRequest({ method: 'PUT', url: `/reports/${id}/visit`, data });
}

export function shareReport(id: string, data: ShareReportRequest): Promise<Report> {
  return sendRequest({ method: 'PUT', url: `/reports/${id}/share`, data });
}

export function unshareReport(id: string): Promise<Report> {
  return sendRequest({ method: 'DELETE', url: `/reports/${id}/share` });
}

export function closeDuplicateReport(id: string, data: CloseDuplicateRequest): Promise<Report> {
  return sendRequest({ method: 'POST', url: `/reports/${id}/duplicate`, data });
}

export function submitReportFeedback(id: string, data: ReportFeedbackRequest): Promise<Report> {
  return sendRequest({ method: 'POST', url: `/reports/${id}/feedback`, data });
}

export function listReportComments(
  id: string,
  params: QueryParams<'listReportComments'>,
): Promise<ReportCommentPage> {
  return sendRequest({ url: `/reports/${id}/comments`, params });
}

export function createReportComment(
  id: string,
  data: CreateReportCommentRequest,
): Promise<ReportComment> {
  return sendRequest({ method: 'POST', url: `/reports/${id}/comments`, data });
}
