import type { Page } from '@playwright/test';

import type { Listing, Session } from '@/api/types';

import { callApi, listPushes, registerDevice } from './support/api';
import {
  addPhotos,
  getVisibleText,
  pressButton,
  restartAfterStoring,
  setAirplaneMode,
} from './support/phone';
import { expect, test } from './support/test';

function postParkingOffer(author: Session, buildingId: string, title: string): Promise<Listing> {
  return callApi(author, 'POST /listings', {
    clientId: crypto.randomUUID(),
    buildingId,
    kind: 'offered',
    category: 'parking',
    title,
    body: 'Next to the stairs.',
  });
}

async function fillForm(page: Page, category: string, title: string): Promise<void> {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByRole('radio', { name: category }).click();
}

test('a listing is posted from a restored draft, found by a neighbor and reserved', async ({
  building,
  openApp,
}) => {
  await postParkingOffer(building.owner, building.id, 'Garage space');
  const author = await openApp(building.resident, '/listings');
  await pressButton(author, 'Listing');
  await fillForm(author, 'Items', 'Café table');
  await addPhotos(author, 2);
  await author.getByLabel('Price (optional)').fill('€25 or best offer');
  await restartAfterStoring(author, '€25 or best offer');
  await pressButton(author, 'Post listing');
  await pressButton(author, 'Not now');

  const neighbor = await openApp(building.neighbor, '/listings');
  await expect(getVisibleText(neighbor, 'Garage space')).toBeVisible();
  await neighbor.getByRole('searchbox').fill('CAFE tab');
  await expect(getVisibleText(neighbor, 'Garage space')).toBeHidden();
  await pressButton(neighbor, /Café table/);
  await expect(neighbor.getByRole('button', { name: /^Photo \d of 2$/ })).toHaveCount(2);
  await expect(getVisibleText(neighbor, '€25 or best offer')).toBeVisible();

  await author.getByRole('switch', { name: /Mark as reserved/ }).click();
  await expect(getVisibleText(neighbor, /^Reserved$/)).toBeVisible();
});

test('a wanted listing leads to a subscription and shows the matching offer', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.resident, '/listings/new?kind=wanted');
  await fillForm(page, 'Parking', 'Space for a small car');
  await pressButton(page, 'Post listing');
  const subscription = page.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' && response.url().endsWith('/listing-subscriptions'),
  );
  await pressButton(page, 'Follow');
  await subscription;
  await registerDevice(building.resident);

  await postParkingOffer(building.neighbor, building.id, 'Garage space');

  await expect(page.getByRole('button', { name: /Garage space.*Parking ·/ })).toBeVisible();
  await expect
    .poll(() => listPushes(building.resident))
    .toContainEqual(expect.objectContaining({ title: 'Offered: Garage space' }));
});

test('a flagged listing is removed, and its author reads the reason', async ({
  building,
  openApp,
}) => {
  const { id } = await postParkingOffer(building.resident, building.id, 'Cheap loans');
  const neighbor = await openApp(building.neighbor, `/listings/${id}`);
  await pressButton(neighbor, 'More actions');
  await pressButton(neighbor, 'Flag listing');
  await neighbor.getByRole('radio', { name: 'Spam or advertising' }).click();
  await pressButton(neighbor, 'Send flag');

  const manager = await openApp(building.propertyManager, '/manage/flags');
  await pressButton(manager, 'Remove listing');
  await manager.getByLabel('Reason for the poster').fill('No advertising, please.');
  await pressButton(manager, 'Remove');
  await expect(getVisibleText(manager, 'Nothing to review')).toBeVisible();
  await expect(getVisibleText(neighbor, /removed by the management/)).toBeVisible();

  const author = await openApp(building.resident, `/listings/${id}`);
  await expect(getVisibleText(author, 'Reason: No advertising, please.')).toBeVisible();
  await expect(author.getByRole('button', { name: /Edit|Reopen/ })).toHaveCount(0);
});

test('a listing opens from the cached list after an offline restart', async ({
  building,
  openApp,
}) => {
  await postParkingOffer(building.neighbor, building.id, 'Garage space');
  const page = await openApp(building.resident, '/listings');
  await expect(getVisibleText(page, 'Garage space')).toBeVisible();

  await setAirplaneMode(page, true);
  await restartAfterStoring(page, 'Garage space');
  await pressButton(page, /Garage space/);

  await expect(getVisibleText(page, 'Next to the stairs.')).toBeVisible();
});
