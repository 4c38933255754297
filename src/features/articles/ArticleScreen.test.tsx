import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Image } from 'expo-image';

import type { Article } from '@/api/types';
import { createProblem, type Stubs } from '@test/FakeApi';
import { ARTICLE_ID, createArticle } from '@test/fixtures/articles';
import { createPage } from '@test/fixtures/users';
import { advanceTime, closeApp, pressControl, renderScreen } from '@test/renderScreen';

import { AdviceScreen } from './AdviceScreen';
import { ArticleScreen } from './ArticleScreen';

const READ_ROUTE = 'POST /articles/article-1/read';

async function renderArticle(overrides: Partial<Article> = {}, stubs: Stubs = {}) {
  const rendered = await renderScreen(ArticleScreen, {
    params: { id: ARTICLE_ID },
    stubs: { 'GET /articles/article-1': createArticle(overrides), ...stubs },
  });
  await advanceTime();
  return rendered;
}

it('renders headings, numbered steps, quotes and tables', async () => {
  await renderArticle({
    bodyMarkdown: '## How\n\n3. Open\n4. Close\n\n> Careful\n\n| Season |\n| --- |\n| Winter |',
  });

  expect(screen.getByRole('heading', { name: 'How' })).toBeVisible();
  for (const text of ['4', 'Close', 'Careful', 'Winter']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('shows raw HTML as text', async () => {
  await renderArticle({ bodyMarkdown: '<b>Bold</b>' });

  expect(screen.getByText('<b>Bold</b>')).toBeVisible();
});

it('loads uploaded images only', async () => {
  await renderArticle({
    bodyMarkdown: '![A](https://example.org/a.jpg) ![B](media:key-1) ![C](media:../me)',
  });

  const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
  expect(uris).toEqual(['https://foyer.test/media/key-1']);
  expect(screen.getByText('A')).toBeVisible();
});

it.each(['http://example.org', 'https://example.org', 'mailto:office@example.org', 'tel:112'])(
  'opens the link %s',
  async (url) => {
    const { adapters } = await renderArticle({ bodyMarkdown: `[Contact](${url})` });

    await pressControl('Contact', 'link');

    expect(adapters.system.openUrl).toHaveBeenCalledWith(url);
  },
);

it.each(['foyer://account', 'sms:112', '/account'])(
  'shows the link %s as plain text',
  async (url) => {
    await renderArticle({ bodyMarkdown: `[Contact](${url})` });

    expect(screen.getByText('Contact')).toBeVisible();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

it('sends the read marker once, also when it is refused', async () => {
  const { api } = await renderArticle();
  await advanceTime(1000);

  expect(api.listRequests(READ_ROUTE)).toHaveLength(1);
});

it('sends a failed read marker again after a restart', async () => {
  const { adapters } = await renderArticle({}, { [READ_ROUTE]: createProblem(503, 'unavailable') });
  await closeApp();

  const { api } = await renderScreen(AdviceScreen, {
    adapters,
    user: null,
    stubs: { [READ_ROUTE]: null },
  });

  expect(api.listRequests(READ_ROUTE)).toHaveLength(1);
});

it('sends no read marker for a read article', async () => {
  const { api } = await renderArticle({ read: true });

  expect(api.listRequests(READ_ROUTE)).toEqual([]);
});

it('removes the bookmark', async () => {
  await renderArticle({ saved: true }, { 'DELETE /articles/article-1/bookmark': null });

  await pressControl('Remove “Airing in winter” from Saved');

  expect(screen.getByLabelText('Save “Airing in winter”')).toBeVisible();
});

it('opens a related article', async () => {
  await renderArticle({ related: [createArticle({ id: 'article-2', title: 'Cold heating' })] });

  await pressControl(/^Cold heating/);

  expect(screen).toHavePathname('/articles/article-2');
});

it('says when the article exists in the other language only', async () => {
  await renderArticle({ locale: 'de' });

  expect(screen.getByText('This article is available in German only.')).toBeVisible();
});

it('shows a stored article before the server replies', async () => {
  await renderArticle(
    {},
    {
      'GET /articles/article-1': () => new Promise(noop),
      'GET /articles/offline': createPage([createArticle()]),
    },
  );

  expect(screen.getByText('Open the windows fully.')).toBeVisible();
});

it('explains a withdrawn article', async () => {
  await renderScreen(ArticleScreen, { params: { id: ARTICLE_ID } });

  expect(screen.getByText(/This article was withdrawn/)).toBeVisible();
});

it('offers a retry offline for an article that is not stored', async () => {
  await renderScreen(ArticleScreen, { params: { id: ARTICLE_ID }, isOffline: true });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
