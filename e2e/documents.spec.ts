import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getVisibleText, pressButton, restartAfterStoring, setAirplaneMode } from './support/phone';
import { chooseTextFiles } from './support/files';
import { expect, test } from './support/test';

const UPLOAD_PATH = '/documents/upload?folder=contracts';

/** Opens a document from its row and resolves to the content that the viewer received. */
async function openDocument(page: Page, title: string): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, new RegExp(`^${title} TXT`));
  return readFile(await (await download).path(), 'utf8');
}

async function publishForBuilding(page: Page, title: string): Promise<void> {
  await chooseTextFiles(page, 'Choose files', { [`${title}.txt`]: 'First version' });
  await page.getByRole('radio', { name: /^Whole building/ }).click();
  await pressButton(page, 'Publish');
  await expect(getVisibleText(page, 'Document published')).toBeVisible();
}

test('acceptance 10: an opened document opens from the cache while offline', async ({
  building,
  openApp,
}) => {
  await publishForBuilding(await openApp(building.propertyManager, UPLOAD_PATH), 'Übergabe');
  const page = await openApp(building.resident);
  await pressButton(page, 'Documents 1 new');
  await pressButton(page, /Contracts/);
  expect(await openDocument(page, 'Übergabe')).toBe('First version');
  await pressButton(page, 'Back');

  await setAirplaneMode(page, true);
  await restartAfterStoring(page, String.raw`recentlyOpened\\\":[{`);

  await expect(getVisibleText(page, 'You’re offline. Saved files still open.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Übergabe.*Saved$/ })).toBeVisible();
  expect(await openDocument(page, 'Übergabe')).toBe('First version');
});

test('a batch for one tenancy reaches that household and not its neighbor', async ({
  building,
  openApp,
}) => {
  const { displayName, memberships } = building.resident.user;
  const manager = await openApp(building.propertyManager, UPLOAD_PATH);
  await chooseTextFiles(manager, 'Choose files', {
    'Lease.txt': 'Terms',
    'Blank.txt': '',
    'Keys.txt': 'Three keys',
  });
  await manager.getByRole('radio', { name: /^One unit/ }).click();
  await manager
    .getByRole('radio', { name: String(memberships[0]?.unitLabel), exact: true })
    .click();
  await manager.getByRole('radio', { name: 'Tenants', exact: true }).click();
  await expect(getVisibleText(manager, displayName)).toBeVisible();
  await pressButton(manager, 'Publish');
  await expect(getVisibleText(manager, /The files still listed weren’t published/)).toBeVisible();
  await expect(getVisibleText(manager, 'This file is empty.')).toBeVisible();

  const resident = await openApp(building.resident, '/documents');
  await expect(resident.getByRole('button', { name: '2 new Contracts 2 files' })).toBeVisible();
  const neighbor = await openApp(building.neighbor, '/documents');
  await expect(getVisibleText(neighbor, /The management has uploaded nothing yet/)).toBeVisible();
});

test('a replaced file leaves the cache and its successor opens', async ({ building, openApp }) => {
  const manager = await openApp(building.propertyManager, UPLOAD_PATH);
  await publishForBuilding(manager, 'Rules');
  const resident = await openApp(building.resident, '/documents/search');
  await openDocument(resident, 'Rules');
  await resident.goto('/account/storage');
  await expect(getVisibleText(resident, '1 file saved on this phone')).toBeVisible();

  await manager.goto('/documents/search');
  await pressButton(manager, 'Details and sharing: Rules');
  await chooseTextFiles(manager, 'Replace the file', { 'Rules.txt': 'Second version' });
  await pressButton(manager, 'Replace');

  await expect(getVisibleText(resident, 'No saved files')).toBeVisible();
  await resident.goto('/documents/search');
  expect(await openDocument(resident, 'Rules')).toBe('Second version');
});
