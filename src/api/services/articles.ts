import { sendRequest } from '../client';
import type {
  Article,
  ArticlePage,
  ArticleTemplateList,
  CreateArticleRequest,
  ManagedArticle,
  ManagedArticlePage,
  ManagedArticleSummary,
  Page,
  QueryParams,
  UpdateArticleRequest,
} from '../types';

const FULL_LIST_PAGE_SIZE = 50;

async function listAllItems<Item>(url: string, filters?: object): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const params = { ...filters, cursor, limit: FULL_LIST_PAGE_SIZE };
    const page: Page<Item> = await sendRequest({ url, params });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

export function listArticles(params: QueryParams<'listArticles'>): Promise<ArticlePage> {
  return sendRequest({ url: '/articles', params });
}

export function listOfflineArticles(): Promise<Article[]> {
  return listAllItems('/articles/offline');
}

export function getArticle(id: string): Promise<Article> {
  return sendRequest({ url: `/articles/${id}` });
}

export function markArticleRead(id: string): Promise<void> {
  return sendRequest({ method: 'POST', url: `/articles/${id}/read` });
}

export function setArticleSaved(id: string, saved: boolean): Promise<void> {
  return sendRequest({ method: saved ? 'PUT' : 'DELETE', url: `/articles/${id}/bookmark` });
}

export function listManagedArticles(
  params: QueryParams<'listManagedArticles'>,
): Promise<ManagedArticlePage> {
  return sendRequest({ url: '/managed-articles', params });
}

export function listScheduledArticles(): Promise<ManagedArticleSummary[]> {
  return listAllItems('/managed-articles', { status: 'scheduled' });
}

export function getManagedArticle(id: string): Promise<ManagedArticle> {
  return sendRequest({ url: `/managed-articles/${id}` });
}

export function createArticle(data: CreateArticleRequest): Promise<ManagedArticle> {
  return sendRequest({ method: 'POST', url: '/articles', data });
}

export function updateArticle(id: string, data: UpdateArticleRequest): Promise<ManagedArticle> {
  return sendRequest({ method: 'PUT', url: `/articles/${id}`, data });
}

export function deleteArticle(id: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/articles/${id}` });
}

export function listArticleTemplates(): Promise<ArticleTemplateList> {
  return sendRequest({ url: '/article-templates' });
}
