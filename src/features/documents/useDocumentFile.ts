import { getDocumentFileUrl } from '@/api/services/documents';
import type { Document } from '@/api/types';
import { useCachedFile, type CachedFile } from '@/hooks/queries/cachedFiles';
import { useMarkDocumentOpened } from '@/hooks/queries/documents';

export function useDocumentFile(document: Document): CachedFile {
  const markOpened = useMarkDocumentOpened();
  const file = { ...document, key: document.fileKey, url: getDocumentFileUrl(document.id) };
  return useCachedFile(file, () => markOpened(document));
}
