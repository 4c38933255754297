import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { ArticlePage, Problem } from '@/api/types';

import { API_URL } from '../support/addresses';
import type { SeededAccount } from '../support/api';
import { setAirplaneMode } from '../support/phone';
import { ALL_ROLES, captureScreen } from './captureScreen';
import { rewriteResponse } from './rewriteResponse';

type Step = (page: Page, t: TFunction) => Promise<unknown>;

const createButtonStep =
  (key: ParseKeys): Step =>
  (page, t) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();

const createOptionStep =
  (key: ParseKeys): Step =>
  (page, t) =>
    page.getByRole('radio', { name: t(key), exact: true }).click();

const createScrollStep =
  (distance: number): Step =>
  async (page) => {
    await page.mouse.move(8, 400);
    await page.mouse.wheel(0, distance);
  };

const createReaderStep =
  (topic: ParseKeys, title: RegExp): Step =>
  async (page, t) => {
    await createOptionStep(topic)(page, t);
    await page.getByText(title).click();
    await page.getByRole('heading', { name: t('articles.related') }).waitFor();
  };

function captureSteps(name: string, account: SeededAccount, path: string, ...steps: Step[]): void {
  captureScreen(`articles-${name}`, {
    accounts: [account],
    path,
    async prepare(page, t) {
      // Opening an article would otherwise change the markers and counts of later screenshots.
      await page.route('**/read', (route) => route.fulfill({ status: 204 }));
      for (const step of steps) {
        await step(page, t);
      }
    },
  });
}

function captureEditor(name: string, status: string, ...steps: Step[]): void {
  const openFirstArticle: Step = (page, t) =>
    page.getByText(t('articles.languages.en')).first().click();
  captureSteps(
    `editor-${name}`,
    'propertyManager',
    `/manage/articles?status=${status}`,
    openFirstArticle,
    ...steps,
  );
}

const causeConflict: Step = async (page, t) => {
  const json: Problem = {
    status: 409,
    reason: 'article_version_conflict',
    title: 'Conflict',
    detail: '',
  };
  await page.route('**/articles/*', (route) =>
    route.request().method() === 'PUT' ? route.fulfill({ status: 409, json }) : route.fallback(),
  );
  await page
    .getByLabel(t('articles.editor.title'), { exact: true })
    .fill(t('articles.topics.ownership'));
  await page.getByText(t('articles.conflict.detail')).waitFor();
};

// Articles are company-wide, so even the empty building has the seeded ones.
const hideArticles: Step = async (page) => {
  await page.route(`${API_URL}/{articles,articles/**,managed-articles*}`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await page.getByRole('radiogroup').first().waitFor();
};

// The seeded "moving" article has a cover photo, which replaces the topic's illustration.
const removeCoverPhotos: Step = (page) =>
  rewriteResponse<ArticlePage>(page, '/articles?*topic=*', (articlePage) => ({
    ...articlePage,
    items: articlePage.items.map((article) => ({ ...article, coverKey: null })),
  }));

const openAiring = createReaderStep(
  'articles.topics.living',
  /^(Airing in winter|Im Winter lüften)/,
);
const openMenu = createButtonStep('common.moreActions');

captureScreen('articles-feed', {
  accounts: ALL_ROLES,
  path: '/advice',
});
captureSteps('feed-empty', 'emptyBuildingResident', '/advice', hideArticles);
captureSteps('feed-rows', 'owner', '/advice', createScrollStep(2000));
captureSteps('feed-saved-empty', 'owner', '/advice', createOptionStep('articles.saved'));
captureSteps(
  'feed-offline',
  'resident',
  '/advice',
  createOptionStep('articles.saved'),
  (page) => page.waitForLoadState('networkidle'),
  (page) => setAirplaneMode(page, true),
);
for (const topic of ['heating', 'costs', 'moving', 'ownership'] as const) {
  captureSteps(`feed-${topic}`, 'owner', '/advice', createOptionStep(`articles.topics.${topic}`));
}
captureSteps(
  'feed-moving-illustration',
  'owner',
  '/advice',
  removeCoverPhotos,
  createOptionStep('articles.topics.moving'),
);

for (const account of ALL_ROLES) {
  captureSteps(
    'reader',
    account,
    '/advice',
    createReaderStep('articles.topics.safety', /^(Water leak|Wasserschaden)/),
  );
}
captureSteps('reader-table', 'resident', '/advice', openAiring, createScrollStep(560));
captureSteps('reader-related', 'resident', '/advice', openAiring, createScrollStep(5000));
captureSteps(
  'reader-image',
  'resident',
  '/advice',
  createReaderStep('articles.topics.living', /^Which bin/),
  createScrollStep(280),
);
captureSteps('reader-withdrawn', 'resident', '/articles/00000000-0000-4000-8000-000000000000');

for (const status of ['draft', 'scheduled', 'published']) {
  captureSteps(`manage-${status}`, 'propertyManager', `/manage/articles?status=${status}`);
}
captureSteps('manage-empty', 'emptyBuildingManager', '/manage/articles', hideArticles);
captureSteps('manage-templates', 'propertyManager', '/manage/articles/templates');
captureSteps('editor-blank', 'propertyManager', '/manage/articles/new');
captureEditor('text', 'draft');
captureEditor('details', 'scheduled', createOptionStep('articles.editor.sections.details'));
captureEditor('preview', 'draft', createOptionStep('articles.editor.sections.preview'));
captureEditor('link', 'draft', createButtonStep('articles.toolbar.link'));
captureEditor('publish', 'draft', createButtonStep('articles.editor.publish'));
captureEditor('menu', 'scheduled', openMenu);
captureEditor(
  'unpublish',
  'published',
  openMenu,
  createButtonStep('articles.actions.unpublish.label'),
);
captureEditor('delete', 'draft', openMenu, createButtonStep('articles.actions.delete.label'));
captureEditor('conflict', 'draft', causeConflict);
captureEditor(
  'conflict-choice',
  'draft',
  causeConflict,
  createButtonStep('articles.conflict.detail'),
);
