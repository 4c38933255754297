import { sendRequest } from '../client';
import type {
  BoardSummary,
  CreateNoticeRequest,
  Notice,
  NoticePage,
  NoticeReach,
  QueryParams,
  UpdateNoticeRequest,
} from '../types';

export function listNotices(params: QueryParams<'listNotices'>): Promise<NoticePage> {
  return sendRequest({ url: '/notices', params });
}

export function listAppointments(params: QueryParams<'listAppointments'>): Promise<NoticePage> {
  return sendRequest({ url: '/appointments', params });
}

export function getBoardSummary(params: QueryParams<'getBoardSummary'>): Promise<BoardSummary> {
  return sendRequest({ url: '/notices/summary', params });
}

export function getNotice(id: string): Promise<Notice> {
  return sendRequest({ url: `/notices/${id}` });
}

export function createNotice(data: CreateNoticeRequest): Promise<Notice> {
  return sendRequest({ method: 'POST', url: '/notices', data });
}

export function updateNotice(id: string, data: UpdateNoticeRequest): Promise<Notice> {
  return sendRequest({ method: 'PUT', url: `/notices/${id}`, data });
}

export function deleteNotice(id: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/notices/${id}` });
}

export function markNoticeRead(id: string): Promise<void> {
  return sendRequest({ method: 'POST', url: `/notices/${id}/read` });
}

export function getNoticeReach(id: string): Promise<NoticeReach> {
  return sendRequest({ url: `/notices/${id}/reach` });
}

export function remindUnreadMembers(id: string): Promise<NoticeReach> {
  return sendRequest({ method: 'POST', url: `/notices/${id}/reminder` });
}

export function getNoticePdfUrl(id: string): string {
  return `/notices/${id}/pdf`;
}
