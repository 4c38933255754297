import { useQuery, useQueryClient } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit';

import { useAdapters } from '@/context/runtime';
import { getCachedArticle, useOfflineArticles } from '@/hooks/queries/articles';

import { listImageKeys } from './imageSources';
import { replaceOfflineImages } from './offlineImages';

/** Keeps the newest, the saved and the category-linked articles on the phone, with their images. */
export function useArticleSync(): void {
  const { fileStorage } = useAdapters();
  const queryClient = useQueryClient();
  const articles = useOfflineArticles();
  const imageKeys = uniq(
    (articles ?? []).flatMap(({ id, coverKey }) =>
      compact([coverKey, ...listImageKeys(getCachedArticle(queryClient, id)?.bodyMarkdown ?? '')]),
    ),
  );

  // As a query, this also runs again on reconnect, which retries the failed downloads.
  useQuery({
    queryKey: ['articleImages', 'download', imageKeys],
    queryFn: () => replaceOfflineImages(fileStorage, imageKeys).then(() => null),
    enabled: articles !== undefined,
    gcTime: 0,
  });
}
