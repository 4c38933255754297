import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

import {
  createDocument,
  deleteDocument,
  getDocument,
  getDocumentOverview,
  listDocuments,
  previewDocumentAudience,
  updateDocument,
} from '@/api/services/documents';
import type {
  AudiencePreview,
  AudiencePreviewRequest,
  Document,
  DocumentOverview,
  QueryParams,
} from '@/api/types';

import { useEnqueueReadMarker } from '../readMarkers';
import { useDetailQuery } from './detail';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';
import { createWriteHook } from './writes';

const documentKeys = {
  all: ['documents'],
  lists: ['documents', 'list'],
  details: ['documents', 'detail'],
  overviews: ['documents', 'overview'],
  audiences: ['documents', 'audience'],
};

export function useDocuments(filters: QueryParams<'listDocuments'>): PagedQuery<Document> {
  return usePagedQuery({
    queryKey: [...documentKeys.lists, filters],
    fetchPage: (cursor) => listDocuments({ ...filters, cursor }),
    offlinePriority: filters.q ? undefined : 'high',
  });
}

export function useDocumentOverview(buildingId: string): UseQueryResult<DocumentOverview> {
  return useQuery({
    queryKey: [...documentKeys.overviews, buildingId],
    queryFn: () => getDocumentOverview({ buildingId }),
    meta: { offlinePriority: 'high' },
  });
}

export function useDocument(id: string): UseQueryResult<Document> {
  const queryClient = useQueryClient();
  const findRecentlyOpened = (): Document | undefined =>
    queryClient
      .getQueriesData<DocumentOverview>({ queryKey: documentKeys.overviews })
      .flatMap(([, overview]) => overview?.recentlyOpened ?? [])
      .find((document) => document.id === id);
  return useDetailQuery({
    queryKey: [...documentKeys.details, id],
    queryFn: () => getDocument(id),
    findCachedItem: () =>
      findListItem<Document>(queryClient, documentKeys.lists, id) ?? findRecentlyOpened(),
    // A retained copy could be older than the list's.
    gcTime: 0,
  });
}

export function useAudiencePreview(
  request: AudiencePreviewRequest,
): UseQueryResult<AudiencePreview> {
  return useQuery({
    queryKey: [...documentKeys.audiences, request],
    queryFn: () => previewDocumentAudience(request),
    gcTime: 0,
  });
}

function refetchDocuments(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: documentKeys.all });
}

function addOpenedDocument(
  { folders, recentlyOpened }: DocumentOverview,
  document: Document,
): DocumentOverview {
  return {
    folders: folders.map((summary) =>
      document.isNew && summary.folder === document.folder
        ? { ...summary, newCount: Math.max(summary.newCount - 1, 0) }
        : summary,
    ),
    recentlyOpened: [
      { ...document, isNew: false },
      ...recentlyOpened.filter(({ id }) => id !== document.id),
    ],
  };
}

/** Returns a function that shows a document as opened at once, and undoes that if the server refuses. */
export function useMarkDocumentOpened(): (document: Document) => void {
  const queryClient = useQueryClient();
  const enqueueReadMarker = useEnqueueReadMarker();
  return (document) => {
    updateListItem<Document>(queryClient, documentKeys.lists, document.id, { isNew: false });
    queryClient.setQueryData<Document>(
      [...documentKeys.details, document.id],
      (detail) => detail && { ...detail, isNew: false },
    );
    queryClient.setQueryData<DocumentOverview>(
      [...documentKeys.overviews, document.buildingId],
      (overview) => overview && addOpenedDocument(overview, document),
    );
    enqueueReadMarker({ resource: 'documents', id: document.id });
  };
}

export const useCreateDocument = createWriteHook(createDocument, refetchDocuments);
export const useUpdateDocument = createWriteHook(updateDocument, refetchDocuments);
export const useDeleteDocument = createWriteHook(deleteDocument, refetchDocuments);
