import { screen } from '@testing-library/react-native';

import type { ManagedArticleSummary } from '@/api/types';
import type { RecordedRequest } from '@test/FakeApi';
import { createManagedArticleSummary, PUBLISHED_AT } from '@test/fixtures/articles';
import { createPage, createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { ManagedArticleListScreen } from './ManagedArticleListScreen';

function renderList(articles: ManagedArticleSummary[], isOffline = false) {
  const getPage = ({ params }: RecordedRequest) =>
    createPage(articles.filter(({ status }) => status === params.status));
  return renderScreen(ManagedArticleListScreen, {
    user: createUser('property_manager'),
    stubs: { 'GET /managed-articles': getPage },
    isOffline,
  });
}

it('opens a draft that has no title yet', async () => {
  await renderList([createManagedArticleSummary({ title: '' })]);

  await pressControl(/No title yet/);

  expect(screen).toHavePathname('/manage/articles/article-1');
});

it('shows the reader count of a published article', async () => {
  await renderList([
    createManagedArticleSummary({
      status: 'published',
      publishedAt: PUBLISHED_AT,
      readerCount: 12,
    }),
  ]);

  await pressControl('Published', 'radio');

  expect(await screen.findByText('12 readers')).toBeVisible();
});

it('shows the day of a scheduled article', async () => {
  await renderList([
    createManagedArticleSummary({ status: 'scheduled', publishedAt: '2027-01-12T11:00:00Z' }),
  ]);

  await pressControl('Scheduled', 'radio');

  expect(await screen.findByText(/^Tue, 12 Jan/)).toBeVisible();
});

it('explains an empty list', async () => {
  await renderList([]);

  expect(screen.getByText('No drafts')).toBeVisible();
});

it('starts a new article', async () => {
  await renderList([]);

  await pressControl('Article');

  expect(screen).toHavePathname('/manage/articles/templates');
});

it('offers a retry offline', async () => {
  await renderList([], true);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
