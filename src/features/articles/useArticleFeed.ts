import { useQueryClient } from '@tanstack/react-query';
import { deburr } from 'es-toolkit';

import type { Article, ArticleSummary } from '@/api/types';
import { getCachedArticle, useArticles, useOfflineArticles } from '@/hooks/queries/articles';
import type { ArticleFilters } from '@/hooks/queries/articles';
import type { PagedQuery } from '@/hooks/queries/pagination';

function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

function matchesSearch({ title, summary, bodyMarkdown }: Article, searchText: string): boolean {
  const words = splitWords(`${title} ${summary} ${bodyMarkdown}`);
  return splitWords(searchText).every((term) => words.some((word) => word.startsWith(term)));
}

function matchesFilters(article: Article, { audience, topic, saved, q }: ArticleFilters): boolean {
  return (
    (!audience || [audience, 'both'].includes(article.audience)) &&
    (!topic || article.topic === topic) &&
    (!saved || article.saved) &&
    (!q || matchesSearch(article, q))
  );
}

/** The server's list. Until it arrives, and offline, the matching articles on the phone. */
export function useArticleFeed(filters: ArticleFilters): PagedQuery<ArticleSummary> {
  const queryClient = useQueryClient();
  const query = useArticles(filters);
  const offlineArticles = useOfflineArticles() ?? [];
  if (query.data !== undefined) {
    return query;
  }
  const matches = offlineArticles.filter(({ id }) => {
    const article = getCachedArticle(queryClient, id);
    return article !== undefined && matchesFilters(article, filters);
  });
  return matches.length > 0 ? Object.assign({}, query, { data: matches }) : query;
}
