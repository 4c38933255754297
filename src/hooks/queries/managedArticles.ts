import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getManagedArticle,
  listArticleTemplates,
  listManagedArticles,
  listScheduledArticles,
} from '@/api/services/articles';
import type {
  ArticleStatus,
  ArticleTemplate,
  ManagedArticle,
  ManagedArticleSummary,
} from '@/api/types';

import { usePagedQuery, type PagedQuery } from './pagination';

export function useManagedArticles(status: ArticleStatus): PagedQuery<ManagedArticleSummary> {
  return usePagedQuery({
    queryKey: ['articles', 'managedList', status],
    fetchPage: (cursor) => listManagedArticles({ status, cursor }),
  });
}

/** Fetched once per opening of the editor. A later change by a colleague shows as a conflict. */
export function useManagedArticle(id: string): UseQueryResult<ManagedArticle> {
  return useQuery({
    queryKey: ['articles', 'managedDetail', id],
    queryFn: () => getManagedArticle(id),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useScheduledArticles(): UseQueryResult<ManagedArticleSummary[]> {
  return useQuery({
    queryKey: ['articles', 'schedule'],
    queryFn: listScheduledArticles,
    gcTime: 0,
  });
}

export function useArticleTemplates(): UseQueryResult<ArticleTemplate[]> {
  return useQuery({
    queryKey: ['articleTemplates'],
    queryFn: async () => (await listArticleTemplates()).items,
    staleTime: 'static',
  });
}
