import { sendRequest } from '../client';
import type {
  AudiencePreview,
  AudiencePreviewRequest,
  CreateDocumentRequest,
  Document,
  DocumentOverview,
  DocumentPage,
  QueryParams,
  UpdateDocumentRequest,
} from '../types';

export function listDocuments(params: QueryParams<'listDocuments'>): Promise<DocumentPage> {
  return sendRequest({ url: '/documents', params });
}

export function getDocumentOverview(
  params: QueryParams<'getDocumentOverview'>,
): Promise<DocumentOverview> {
  return sendRequest({ url: '/documents/overview', params });
}

export function getDocument(id: string): Promise<Document> {
  return sendRequest({ url: `/documents/${id}` });
}

export function getDocumentFileUrl(id: string): string {
  return `/documents/${id}/file`;
}

export function previewDocumentAudience(data: AudiencePreviewRequest): Promise<AudiencePreview> {
  return sendRequest({ method: 'POST', url: '/documents/audience-preview', data });
}

export function createDocument(data: CreateDocumentRequest): Promise<Document> {
  return sendRequest({ method: 'POST', url: '/documents', data });
}

export function updateDocument(id: string, data: UpdateDocumentRequest): Promise<Document> {
  return sendRequest({ method: 'PATCH', url: `/documents/${id}`, data });
}

export function deleteDocument(id: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/documents/${id}` });
}

export function markDocumentOpened(id: string): Promise<void> {
  return sendRequest({ method: 'POST', url: `/documents/${id}/opened` });
}
