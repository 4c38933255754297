import type { Page } from '@playwright/test';

import type { CreateArticleRequest, ManagedArticle, Session } from '@/api/types';

import { callApi, createTestBuilding } from './support/api';
import {
  addPhotos,
  getVisibleText,
  pressButton,
  restartAfterStoring,
  setAirplaneMode,
} from './support/phone';
import { expect, test } from './support/test';

// Articles are company-wide, so each test also sees the seeded ones and those of the other tests.

function createArticle(
  manager: Session,
  title: string,
  publishedAt: string | null,
): Promise<ManagedArticle> {
  const request: CreateArticleRequest = {
    clientId: crypto.randomUUID(),
    audience: 'owner',
    topic: 'living',
    coverKey: null,
    imageKeys: [],
    reportCategories: [],
    translations: [{ locale: 'en', title, summary: '', bodyMarkdown: 'Some advice.' }],
    publishedAt,
  };
  return callApi(manager, 'POST /articles', request);
}

function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('a manager writes, schedules and publishes an article that an owner saves and reads offline', async ({
  building,
  openApp,
}) => {
  const title = 'Caring for the roof garden';
  const titlePattern = new RegExp(`${title}(?!”)`);
  const owner = await openApp(building.owner, '/advice');
  const manager = await openApp(building.propertyManager, '/manage/articles');

  await pressButton(manager, 'Article');
  await pressButton(manager, /Write your own/);
  await manager.getByLabel('Title').fill(title);
  await pressButton(manager, 'Heading');
  await manager.keyboard.type('In spring\n');
  await pressButton(manager, 'List');
  await manager.keyboard.type('Clear the drains\nWater ');
  await pressButton(manager, 'Bold');
  await manager.keyboard.type('early');
  await expect(manager.getByLabel('Article text')).toHaveValue(
    '## In spring\n- Clear the drains\n- Water **early**',
  );
  await selectOption(manager, 'Details');
  await selectOption(manager, 'Owners');
  await addPhotos(manager, 1);
  await expect(getVisibleText(manager, 'Saved in Drafts')).toBeVisible();
  await selectOption(manager, 'Preview');
  await expect(manager.getByRole('heading', { name: 'In spring' })).toBeVisible();

  await pressButton(manager, 'Publish or schedule');
  await pressButton(manager, /Next free week/);
  await expect(manager.getByRole('button', { name: titlePattern })).toContainText('9:00');
  await owner.reload();
  await expect(getVisibleText(owner, 'Airing in winter')).toBeVisible();
  await expect(getVisibleText(owner, title)).toHaveCount(0);

  await pressButton(manager, titlePattern);
  await pressButton(manager, 'More actions');
  await pressButton(manager, 'Change the time or publish now');
  await pressButton(manager, /^Publish now/);

  await pressButton(owner, `Save “${title}”`);
  await selectOption(owner, 'Saved');
  await pressButton(owner, /^Caring for the roof garden/);
  await expect(getVisibleText(owner, 'Clear the drains')).toBeVisible();
  await pressButton(owner, 'Back');

  await setAirplaneMode(owner, true);
  await restartAfterStoring(owner, String.raw`\\\"saved\\\":true`);
  await selectOption(owner, 'Saved');
  await pressButton(owner, /^Caring for the roof garden/);
  await expect(getVisibleText(owner, 'Clear the drains')).toBeVisible();
  await expect(owner.locator('img[src^="blob:"]').last()).toBeVisible();

  await manager.reload();
  await expect(manager.getByRole('button', { name: titlePattern })).toContainText('1 reader');
});

test('an unpublished article disappears from an open reader', async ({ building, openApp }) => {
  const article = await createArticle(
    building.propertyManager,
    'Outdated advice',
    new Date().toISOString(),
  );
  const owner = await openApp(building.owner, `/articles/${article.id}`);
  await expect(getVisibleText(owner, 'Some advice.')).toBeVisible();

  const manager = await openApp(building.propertyManager, `/manage/articles/${article.id}`);
  await pressButton(manager, 'More actions');
  await pressButton(manager, 'Unpublish');
  await manager
    .getByRole('dialog', { name: 'Unpublish this article?' })
    .getByRole('button', { name: 'Unpublish' })
    .click();

  await expect(getVisibleText(owner, 'This article was withdrawn')).toBeVisible();
});

test('the second of two managers gets a conflict', async ({ building, openApp }) => {
  const { id } = await createArticle(building.propertyManager, 'Shared draft', null);
  const colleague = (await createTestBuilding()).propertyManager;
  const first = await openApp(building.propertyManager, `/manage/articles/${id}`);
  const second = await openApp(colleague, `/manage/articles/${id}`);
  await expect(second.getByLabel('Title')).toHaveValue('Shared draft');

  const firstSave = first.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith(id),
  );
  await first.getByLabel('Title').fill('First title');
  await firstSave;
  await second.getByLabel('Title').fill('Second title');

  await pressButton(second, /Someone else has changed this article/);
  await pressButton(second, /Use the other version/);
  await pressButton(second, 'Discard');
  await expect(second.getByLabel('Title')).toHaveValue('First title');
});

test('a resident reads linked advice offline and keeps the report draft', async ({
  building,
  openApp,
}) => {
  const resident = await openApp(building.resident, '/reports/new');
  await selectOption(resident, 'Water');
  await resident.getByLabel('What happened?').fill('The pipe under the sink drips.');
  await expect(getVisibleText(resident, 'Water leak: what to do first')).toBeVisible();
  await setAirplaneMode(resident, true);
  await restartAfterStoring(resident, 'A minute well spent today');

  await pressButton(resident, 'Water leak: what to do first');
  await expect(resident.getByRole('heading', { name: 'The first five minutes' })).toBeVisible();
  await pressButton(resident, 'Back');

  await expect(resident.getByLabel('What happened?')).toHaveValue('The pipe under the sink drips.');
});
