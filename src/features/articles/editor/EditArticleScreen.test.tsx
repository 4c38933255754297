import { fireEvent, screen } from '@testing-library/react-native';

import type { ManagedArticle } from '@/api/types';
import { createProblem, type FakeApi, type Stubs } from '@test/FakeApi';
import {
  ARTICLE_ID,
  createArticleTemplate,
  createManagedArticle,
  createManagedArticleSummary,
  echoArticle,
  PUBLISHED_AT,
} from '@test/fixtures/articles';
import { createPage, createUser } from '@test/fixtures/users';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { EditArticleScreen } from './EditArticleScreen';
import { PUBLISH_NOW } from './schedule';
import { AUTOSAVE_DELAY_MS } from './useArticleDraft';

const GET_ROUTE = 'GET /managed-articles/article-1';
const UPDATE_ROUTE = 'PUT /articles/article-1';
const user = createUser('property_manager');

const baseStubs: Stubs = {
  'GET /managed-articles': createPage([
    createManagedArticleSummary({ publishedAt: '2027-01-14T11:00:00Z' }),
  ]),
  'POST /media': { key: 'key-1' },
  [UPDATE_ROUTE]: echoArticle,
};

function renderExisting(overrides: Partial<ManagedArticle> = {}, stubs: Stubs = {}) {
  return renderScreen(EditArticleScreen, {
    user,
    params: { id: ARTICLE_ID },
    stubs: { ...baseStubs, [GET_ROUTE]: createManagedArticle(overrides), ...stubs },
  });
}

async function renderConflict() {
  const { api } = await renderExisting(
    {},
    { [UPDATE_ROUTE]: createProblem(409, 'article_version_conflict') },
  );
  await changeTitle('Mine');
  api.addStubs({
    ...baseStubs,
    [GET_ROUTE]: createManagedArticle({ ...createArticleTemplate(), version: 5 }),
  });
  await pressControl(/Someone else has changed this article/);
  return api;
}

async function changeTitle(title: string) {
  await fillField('Title', title);
  await advanceTime(AUTOSAVE_DELAY_MS);
}

const listBodies = (api: FakeApi) => api.listRequests(UPDATE_ROUTE).map(({ body }) => body);

describe('autosave', () => {
  it('saves at once when the editor is left', async () => {
    const { api } = await renderExisting();

    await fillField('Title', 'Bins');
    await pressControl('Back');

    expect(listBodies(api)).toMatchObject([{ translations: [{ title: 'Bins' }] }]);
  });

  it('names the limit of a title that is too long', async () => {
    await renderExisting();

    await changeTitle('a'.repeat(121));

    expect(screen.getByText('Use at most 120 characters.')).toBeVisible();
  });

  it('leaves a published article unchanged until the changes are saved', async () => {
    const { api } = await renderExisting({ publishedAt: PUBLISHED_AT });
    await changeTitle('Bins');
    expect(listBodies(api)).toEqual([]);

    await pressControl('Save changes');

    expect(listBodies(api)).toMatchObject([
      { publishedAt: PUBLISHED_AT, translations: [{ title: 'Bins' }] },
    ]);
  });
});

describe('content', () => {
  it('formats the selected text', async () => {
    await renderExisting();
    fireEvent(screen.getByLabelText('Article text'), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 4 } },
    });

    await pressControl('Bold');

    expect(screen.getByLabelText('Article text')).toHaveDisplayValue('**Open** the windows.');
  });

  it('previews an inserted link', async () => {
    const { adapters } = await renderExisting();
    await pressControl('Link');
    await fillField('Website, e-mail or phone number', '030 1234');
    await pressControl('Add');

    await pressControl('Preview', 'radio');
    await pressControl('030 1234', 'link');

    expect(adapters.system.openUrl).toHaveBeenCalledWith('tel:0301234');
  });

  it('uploads an inserted photo once and refers to its key', async () => {
    const { api } = await renderExisting();

    await pressControl('Photo');
    await pressControl('Take a photo');
    await changeTitle('Bins');
    await changeTitle('Bins and bags');

    expect(api.listRequests('POST /media')).toHaveLength(1);
    expect(listBodies(api).at(-1)).toMatchObject({
      imageKeys: ['key-1'],
      translations: [{ bodyMarkdown: 'Open the windows.\n\n![Caption](media:key-1)' }],
    });
  });

  it('saves audience, topic and damage categories', async () => {
    const { api } = await renderExisting();

    for (const name of ['Details', 'Owners', 'Costs']) {
      await pressControl(name, 'radio');
    }
    await pressControl('Water', 'checkbox');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(listBodies(api)).toMatchObject([
      { audience: 'owner', topic: 'costs', reportCategories: ['water'] },
    ]);
  });
});

describe('publication', () => {
  it.each([
    [/Publish now/, PUBLISH_NOW, 'published'],
    [/Next free week/, new Date('2027-01-19T09:00').toISOString(), 'scheduled'],
  ])('%s is not undone by the pending autosave', async (choice, publishedAt, status) => {
    const { api } = await renderExisting();
    await fillField('Title', 'Bins');

    await pressControl('Publish or schedule');
    await pressControl(choice);
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(listBodies(api).at(-1)).toMatchObject({ publishedAt });
    expect(screen).toHavePathnameWithParams(`/manage/articles?status=${status}`);
  });

  it('rejects a chosen time in the past', async () => {
    await renderExisting();
    await pressControl('Publish or schedule');

    await pressControl(/Another time, Date/);
    await fillField('Picked instant', '2027-01-08T08:00:00Z');
    await pressControl('Schedule');

    expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
  });

  it('opens the language that is incomplete', async () => {
    await renderExisting();
    await pressControl('German', 'radio');
    await fillField('Title', 'Lüften');
    await pressControl('English', 'radio');

    await pressControl('Publish or schedule');

    expect(screen.getByDisplayValue('Lüften')).toBeVisible();
    expect(screen.getByText('Please fill this in.')).toBeVisible();
  });

  it('unpublishes after a confirmation', async () => {
    const { api } = await renderExisting({ publishedAt: PUBLISHED_AT });

    for (const name of ['More actions', 'Unpublish', 'Unpublish']) {
      await pressControl(name);
    }

    expect(listBodies(api)).toMatchObject([{ publishedAt: null }]);
  });

  it('deletes after a confirmation', async () => {
    const { api } = await renderExisting({}, { 'DELETE /articles/article-1': null });

    for (const name of ['More actions', 'Delete article', 'Delete']) {
      await pressControl(name);
    }

    expect(api.listRequests('DELETE /articles/article-1')).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });
});

describe('conflict', () => {
  it('replaces the other version only on request', async () => {
    const api = await renderConflict();

    await pressControl(/Continue with my version/);
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(listBodies(api)).toMatchObject([
      { version: 1 },
      { version: 5, translations: [{ title: 'Mine' }] },
    ]);
  });

  it('loads the other version', async () => {
    await renderConflict();

    await pressControl(/Use the other version/);
    await pressControl('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water leak');
  });
});

it('explains a deleted article', async () => {
  await renderExisting({}, { [GET_ROUTE]: createProblem(404, 'not_found') });

  expect(screen.getByText('Not available')).toBeVisible();
});
