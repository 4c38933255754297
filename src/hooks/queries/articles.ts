import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { mapValues, omit } from 'es-toolkit';

import {
  getArticle,
  listArticles,
  listOfflineArticles,
  setArticleSaved,
} from '@/api/services/articles';
import type { Article, ArticleSummary, QueryParams } from '@/api/types';

import { useEnqueueReadMarker } from '../readMarkers';
import { showErrorToast } from '../toast';
import { findListItem, updateListItem, usePagedQuery, type PagedQuery } from './pagination';

export type ArticleFilters = Omit<QueryParams<'listArticles'>, 'cursor' | 'limit'>;

type ArticleFlags = Partial<Pick<ArticleSummary, 'read' | 'saved'>>;

const LIST_KEY = ['articles', 'list'];
const DETAIL_KEY = ['articles', 'detail'];

/** Holds summaries only. Each body has its own query, so a full cache drops bodies one by one. */
const offlineArticlesQuery = queryOptions({
  queryKey: ['articles', 'offline'],
  async queryFn({ client, signal }): Promise<ArticleSummary[]> {
    const articles = await listOfflineArticles();
    // A newer fetch or a sign-out cancels this one, and its result must not reach the cache.
    if (!signal.aborted) {
      replaceCachedArticles(client, articles);
    }
    return articles.map((article) => omit(article, ['bodyMarkdown', 'related']));
  },
  // The response is large, so only an invalidation refetches it, and not each screen that mounts.
  staleTime: Infinity,
  meta: { offlinePriority: 'high' },
});

function createArticleQuery(id: string, summary?: ArticleSummary): UseQueryOptions<Article> {
  const isPreferred = summary?.saved || Boolean(summary?.reportCategories.length);
  return {
    queryKey: [...DETAIL_KEY, id],
    queryFn: () => getArticle(id),
    meta: { offlinePriority: isPreferred ? 'normal' : 'low' },
  };
}

/** Drops every unobserved list and article, since any of them can hold a withdrawn article. */
function replaceCachedArticles(queryClient: QueryClient, articles: Article[]): void {
  queryClient.removeQueries({ queryKey: LIST_KEY, type: 'inactive' });
  queryClient.removeQueries({ queryKey: DETAIL_KEY, type: 'inactive' });
  // The snapshot prefers the most recently updated queries, so the newest article is stored last.
  for (const article of [...articles].reverse()) {
    // setQueryData would create the query without its offlinePriority.
    const options = queryClient.defaultQueryOptions(createArticleQuery(article.id, article));
    queryClient.getQueryCache().build(queryClient, options);
    queryClient.setQueryData(options.queryKey, article);
  }
}

/** Toggles flags in every cached copy of an article. Returns the function that undoes it. */
function setCachedFlags(queryClient: QueryClient, id: string, flags: ArticleFlags): () => void {
  const applyFlags = <Item extends ArticleSummary>(article: Item): Item =>
    article.id === id ? { ...article, ...flags } : article;

  updateListItem<ArticleSummary>(queryClient, LIST_KEY, id, flags);
  queryClient.setQueryData(offlineArticlesQuery.queryKey, (articles) => articles?.map(applyFlags));
  queryClient.setQueriesData<Article>(
    { queryKey: DETAIL_KEY },
    (article) => article && applyFlags({ ...article, related: article.related.map(applyFlags) }),
  );
  return () =>
    void setCachedFlags(
      queryClient,
      id,
      mapValues(flags, (isSet) => !isSet),
    );
}

export function useArticles(filters: ArticleFilters): PagedQuery<ArticleSummary> {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (cursor) => listArticles({ ...filters, cursor }),
  });
}

/** The newest, the saved and the category-linked articles, newest first. */
export function useOfflineArticles(): ArticleSummary[] | undefined {
  return useQuery(offlineArticlesQuery).data;
}

export function getCachedArticle(queryClient: QueryClient, id: string): Article | undefined {
  return queryClient.getQueryData([...DETAIL_KEY, id]);
}

/** While `isPlaceholderData` is true, the article has no body yet. */
export function useArticle(id: string): UseQueryResult<Article> {
  const queryClient = useQueryClient();
  const summary =
    useOfflineArticles()?.find((article) => article.id === id) ??
    findListItem<ArticleSummary>(queryClient, LIST_KEY, id);
  return useQuery({
    ...createArticleQuery(id, summary),
    placeholderData: summary && { ...summary, bodyMarkdown: '', related: [] },
  });
}

export function useMarkArticleRead(): (id: string) => void {
  const queryClient = useQueryClient();
  const enqueueReadMarker = useEnqueueReadMarker();
  return (id) => {
    setCachedFlags(queryClient, id, { read: true });
    enqueueReadMarker({ resource: 'articles', id });
  };
}

export function useToggleArticleSaved(): (article: ArticleSummary) => void {
  const queryClient = useQueryClient();
  return useMutation({
    // Sends two quick taps in order.
    scope: { id: 'articleBookmarks' },
    mutationFn: ({ id, saved }: ArticleSummary) => setArticleSaved(id, !saved),
    onMutate: ({ id, saved }) => setCachedFlags(queryClient, id, { saved: !saved }),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: LIST_KEY });
      void queryClient.invalidateQueries({ queryKey: offlineArticlesQuery.queryKey });
    },
    onError(error, _article, rollBack) {
      rollBack?.();
      showErrorToast(error);
    },
  }).mutate;
}
