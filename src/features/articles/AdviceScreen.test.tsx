import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import type { Role } from '@/api/types';
import { createProblem, type Stubs } from '@test/FakeApi';
import { createArticle } from '@test/fixtures/articles';
import { createPage, createUser } from '@test/fixtures/users';
import { advanceTime, closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { AdviceScreen } from './AdviceScreen';

const airing = createArticle();
const statement = createArticle({
  id: 'article-2',
  title: 'Your statement',
  summary: 'Three numbers.',
  bodyMarkdown: 'Check the Zähler.',
  topic: 'costs',
  read: true,
  saved: true,
});

function renderFeed(stubs: Stubs = {}, role: Role = 'resident') {
  const page = createPage([airing, statement]);
  return renderScreen(AdviceScreen, {
    user: createUser(role),
    stubs: { 'GET /articles': page, 'GET /articles/offline': page, ...stubs },
  });
}

async function renderAfterOfflineRestart() {
  const { adapters } = await renderFeed();
  await closeApp();
  await renderScreen(AdviceScreen, { user: null, isOffline: true, adapters });
}

it('features the newest article with its summary', async () => {
  await renderFeed();

  expect(screen.getByText('A few minutes are enough.')).toBeVisible();
  expect(screen.getByText('Costs · 4 min read')).toBeVisible();
  expect(screen.queryByText('Three numbers.')).toBeNull();
});

it('marks only recent unread articles as new', async () => {
  const old = createArticle({ id: 'article-3', publishedAt: '2026-11-01T08:00:00Z' });
  await renderFeed({ 'GET /articles': createPage([airing, statement, old]) });

  expect(screen.getAllByText('New')).toHaveLength(1);
});

it('opens an article', async () => {
  await renderFeed();

  await pressControl(/^Your statement/);

  expect(screen).toHavePathname('/articles/article-2');
});

it('requests the chosen audience, topic and search text', async () => {
  const { api } = await renderFeed({}, 'owner');

  await pressControl('Owners', 'radio');
  await pressControl('Costs', 'radio');
  await fillField('Search advice', 'meter');
  await advanceTime(300);

  expect(api.listRequests('GET /articles').at(-1)?.params).toEqual({
    audience: 'owner',
    topic: 'costs',
    q: 'meter',
  });
});

it('offers a resident neither the audience switch nor management', async () => {
  await renderFeed();

  expect(screen.queryByText('Owners')).toBeNull();
  expect(screen.queryByText('Manage')).toBeNull();
});

it('leads a property manager to the management list', async () => {
  await renderFeed({}, 'property_manager');

  await pressControl('Manage');

  expect(screen).toHavePathname('/manage/articles');
});

it('shows a bookmark before the server replies', async () => {
  await renderFeed({ 'PUT /articles/article-1/bookmark': () => new Promise(noop) });

  await pressControl('Save “Airing in winter”');

  expect(screen.getByLabelText('Remove “Airing in winter” from Saved')).toBeVisible();
});

it('rolls back a refused bookmark', async () => {
  await renderFeed({ 'PUT /articles/article-1/bookmark': createProblem(403, 'forbidden') });

  await pressControl('Save “Airing in winter”');

  expect(screen.getByLabelText('Save “Airing in winter”')).toBeVisible();
  expect(screen.getByText('Your role doesn’t allow this.')).toBeOnTheScreen();
});

it('explains an empty Saved list', async () => {
  await renderFeed({ 'GET /articles': createPage([]) });

  await pressControl('Saved', 'radio');

  expect(screen.getByText('Nothing saved yet')).toBeVisible();
});

it('offers a retry when nothing could be loaded', async () => {
  const { api } = await renderScreen(AdviceScreen, {
    isOffline: true,
    stubs: { 'GET /articles': createPage([airing]) },
  });
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText('Airing in winter')).toBeVisible();
});

it('filters the stored articles offline', async () => {
  await renderAfterOfflineRestart();

  await pressControl('Saved', 'radio');

  expect(screen.getByText('Your statement')).toBeVisible();
  expect(screen.queryByText('Airing in winter')).toBeNull();
});

it('searches the stored bodies offline', async () => {
  await renderAfterOfflineRestart();

  await fillField('Search advice', 'zahl');
  await advanceTime(300);

  expect(screen.getByText('Your statement')).toBeVisible();
  expect(screen.queryByText('Airing in winter')).toBeNull();
});
