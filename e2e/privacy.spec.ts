import type { Listing } from '@/api/types';

import { API_URL } from './support/addresses';
import { callApi, listMail, PASSWORD } from './support/api';
import { getVisibleText, pressButton } from './support/phone';
import { expect, test } from './support/test';

test('acceptance 11: a deletion request ends the session, and the listings are gone after processing', async ({
  building,
  openApp,
}) => {
  const { resident, neighbor, propertyManager } = building;
  const listing = await callApi<Listing>(resident, 'POST /listings', {
    clientId: crypto.randomUUID(),
    buildingId: building.id,
    kind: 'offered',
    category: 'items',
    title: 'Oak dining table',
    body: 'Seats six.',
  });
  const neighborPage = await openApp(neighbor, '/listings');
  await expect(getVisibleText(neighborPage, listing.title)).toBeVisible();

  const residentPage = await openApp(resident, '/account');
  await pressButton(residentPage, /^Request data deletion/);
  await pressButton(residentPage, 'Delete my account');
  await residentPage.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(residentPage, 'Delete');
  await expect(residentPage.getByRole('heading', { name: 'Join your building' })).toBeVisible();
  await expect(callApi(resident, 'GET /me')).rejects.toThrow('401');

  const managerPage = await openApp(propertyManager, '/manage/deletion-requests');
  await pressButton(managerPage, 'Erase now');
  await pressButton(managerPage, 'Erase');

  await expect(getVisibleText(managerPage, 'No open requests')).toBeVisible();
  await expect(getVisibleText(neighborPage, listing.title)).toBeHidden();
  await expect(callApi(propertyManager, `GET /listings/${listing.id}`)).rejects.toThrow('404');
  await expect
    .poll(() => listMail(resident.user.email))
    .toMatchObject([{ subject: 'Your Foyer account has been deleted' }]);
});

test('a member downloads their data', async ({ building, openApp }) => {
  const page = await openApp(building.resident, '/account');
  const download = page.waitForEvent('download');

  await pressButton(page, /^Download my data/);

  expect((await download).suggestedFilename()).toMatch(/^Foyer-data-.*\.zip$/);
});

test('the web page accepts a deletion request without the app', async ({ building, page }) => {
  await page.goto(`${API_URL}/privacy`);
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await page.getByLabel('E-mail address').fill(building.resident.user.email);
  await page.getByLabel('Password').fill(PASSWORD);

  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('status')).toContainText('Your account is closed');
  await expect(callApi(building.resident, 'GET /me')).rejects.toThrow('401');
});
