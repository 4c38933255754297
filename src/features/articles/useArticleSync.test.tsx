import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ComponentType } from 'react';

import type { Article } from '@/api/types';
import type { Adapters } from '@/services/adapters';
import type { RecordedRequest } from '@test/FakeApi';
import { ARTICLE_ID, createArticle } from '@test/fixtures/articles';
import { createPage } from '@test/fixtures/users';
import {
  advanceTime,
  closeApp,
  emitSocketEvent,
  pressControl,
  renderScreen,
} from '@test/renderScreen';

import { ArticleScreen } from './ArticleScreen';
import { CategoryAdviceLinks } from './CategoryAdviceLinks';
import { useArticleSync } from './useArticleSync';

function SyncHost() {
  useArticleSync();
  return null;
}

/** Serves the first of `articles` on one page and the others on a second. */
async function synchronizeArticles(articles: Article[]) {
  const getPage = ({ params }: RecordedRequest) =>
    params.cursor ? createPage(articles.slice(1)) : createPage(articles.slice(0, 1), 'next');
  const rendered = await renderScreen(SyncHost, { stubs: { 'GET /articles/offline': getPage } });
  await advanceTime();
  return rendered;
}

async function restartOffline(Screen: ComponentType, adapters: Adapters) {
  await closeApp();
  const rendered = await renderScreen(Screen, {
    user: null,
    isOffline: true,
    adapters,
    params: { id: ARTICLE_ID },
  });
  await advanceTime();
  return rendered;
}

it('makes an unopened article readable offline', async () => {
  const { adapters } = await synchronizeArticles([createArticle({ id: 'newer' }), createArticle()]);

  await restartOffline(ArticleScreen, adapters);

  expect(screen.getByText('Open the windows fully.')).toBeVisible();
});

it('shows the stored cover and images offline', async () => {
  const { adapters } = await synchronizeArticles([
    createArticle({ coverKey: 'cover', bodyMarkdown: '![](media:valve)' }),
  ]);

  await restartOffline(ArticleScreen, adapters);
  await advanceTime();

  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)).toEqual([
    'file:///documents/downloads/articles/cover',
    'file:///documents/downloads/articles/valve',
  ]);
});

it('removes a withdrawn article and its images from the phone', async () => {
  const { api, adapters } = await synchronizeArticles([createArticle({ coverKey: 'cover' })]);
  api.addStubs({ 'GET /articles/offline': createPage([]) });

  await emitSocketEvent('changed', { resources: ['articles'] });
  await restartOffline(ArticleScreen, adapters);

  expect(screen.getByText('This couldn’t be loaded')).toBeVisible();
  expect(await adapters.fileStorage.listFiles('downloads')).toEqual([]);
});

it('keeps the board and a saved article when the bodies exceed the cache', async () => {
  const bodyMarkdown = 'ä'.repeat(50_000);
  const newest = range(20).map((index) => createArticle({ id: `newest-${index}`, bodyMarkdown }));
  const { runtime, adapters } = await synchronizeArticles([
    ...newest,
    createArticle({ saved: true, bodyMarkdown }),
  ]);
  const board = 'n'.repeat(200_000);
  await runtime.queryClient.fetchQuery({
    queryKey: ['notices'],
    queryFn: () => board,
    meta: { offlinePriority: 'board' },
  });

  const restarted = await restartOffline(ArticleScreen, adapters);

  expect(restarted.runtime.queryClient.getQueryData(['notices'])).toHaveLength(board.length);
  expect(screen.getByText(/^ä+$/)).toBeVisible();
});

it('offers the articles of a damage category offline', async () => {
  const { adapters } = await synchronizeArticles([
    createArticle({ id: 'heating', title: 'Cold heating', reportCategories: ['heating'] }),
    createArticle({ id: 'leak', title: 'Water leak', reportCategories: ['water'] }),
  ]);
  await restartOffline(() => <CategoryAdviceLinks category="water" />, adapters);
  expect(screen.queryByText('Cold heating')).toBeNull();

  await pressControl('Water leak');

  expect(screen).toHavePathname('/articles/leak');
});
