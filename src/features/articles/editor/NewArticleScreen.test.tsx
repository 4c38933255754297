import { screen } from '@testing-library/react-native';

import { createConnectionError, type FakeApi } from '@test/FakeApi';
import { createArticleTemplate, echoArticle } from '@test/fixtures/articles';
import { createUser } from '@test/fixtures/users';
import { advanceTime, closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { NewArticleScreen } from './NewArticleScreen';
import { AUTOSAVE_DELAY_MS } from './useArticleDraft';

const user = createUser('property_manager');
const baseStubs = {
  'GET /article-templates': { items: [createArticleTemplate()] },
  'POST /articles': echoArticle,
  'PUT /articles/article-1': echoArticle,
};

const listBodies = (api: FakeApi, route: string) => api.listRequests(route).map(({ body }) => body);

function renderNew(options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(NewArticleScreen, { user, stubs: baseStubs, ...options });
}

async function changeTitle(title: string) {
  await fillField('Title', title);
  await advanceTime(AUTOSAVE_DELAY_MS);
}

it('creates a draft once and then updates it', async () => {
  const { api } = await renderNew();

  await changeTitle('Bins');
  await changeTitle('Bins and bags');

  expect(listBodies(api, 'POST /articles')).toMatchObject([{ publishedAt: null }]);
  expect(listBodies(api, 'PUT /articles/article-1')).toMatchObject([
    { version: 1, translations: [{ title: 'Bins and bags' }] },
  ]);
  expect(screen.getByText('Saved in Drafts')).toBeVisible();
});

it('does not save a template that was only viewed', async () => {
  const { api } = await renderNew({ params: { template: 'water-leak' } });

  await pressControl('German', 'radio');
  expect(screen.getByDisplayValue('Wasserschaden')).toBeVisible();
  await pressControl('Details', 'radio');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(api.listRequests('POST /articles')).toEqual([]);
});

it('sends text that was written offline after a restart', async () => {
  const { adapters } = await renderNew({ isOffline: true });
  await changeTitle('Bins');
  await closeApp();

  const { api } = await renderNew({ adapters, user: null });
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(listBodies(api, 'POST /articles')).toMatchObject([{ translations: [{ title: 'Bins' }] }]);
});

it('sends the newer text after the reply to a create was lost', async () => {
  const { api } = await renderNew({
    stubs: { ...baseStubs, 'POST /articles': createConnectionError() },
  });
  await changeTitle('Bins');
  api.addStubs({ 'POST /articles': api.listRequests('POST /articles').map(echoArticle)[0] });

  await changeTitle('Bins and bags');

  expect(listBodies(api, 'PUT /articles/article-1')).toMatchObject([
    { translations: [{ title: 'Bins and bags' }] },
  ]);
});
