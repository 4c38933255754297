import type { Page } from '@playwright/test';

import type { Notice } from '@/api/types';

import { callApi, listPushes, registerDevice, type TestBuilding } from './support/api';
import { getVisibleText, pressButton, restartAfterStoring, setAirplaneMode } from './support/phone';
import { expect, test } from './support/test';

const TITLE = 'Roof repairs start on Monday';

function publishNotice(building: TestBuilding, type = 'announcement'): Promise<Notice> {
  return callApi(building.propertyManager, 'POST /notices', {
    clientId: crypto.randomUUID(),
    buildingId: building.id,
    type,
    audience: 'all',
    title: TITLE,
    body: 'Scaffolding goes up in the courtyard.',
  });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a second browser sees a new notice and its bell count without reloading', async ({
  building,
  openApp,
}) => {
  const phone = await openApp(building.resident, '/notifications');
  const tablet = await openApp(building.resident);
  await expect(getVisibleText(phone, 'No notifications yet')).toBeVisible();
  await expect(getButton(tablet, 'Notifications')).toBeVisible();
  await expect(tablet.getByRole('progressbar')).toHaveCount(0);

  await publishNotice(building);

  await expect(getButton(tablet, 'Notifications, 1 unread')).toBeVisible();
  const boardCard = getButton(tablet, new RegExp(TITLE)).filter({ hasNotText: 'New announcement' });
  await expect(boardCard).toBeVisible();

  await pressButton(phone, 'Mark all as read');
  await expect(getButton(tablet, 'Notifications')).toBeVisible();

  const change = await publishNotice(building, 'change');
  await pressButton(tablet, /A change in your building/);
  await expect(tablet).toHaveURL(new RegExp(`/notices/${change.id}$`));
});

test('a tap on a push opens its notice once, and the inbox stays readable offline', async ({
  building,
  openApp,
}) => {
  await registerDevice(building.resident);
  const notice = await publishNotice(building);
  await expect.poll(() => listPushes(building.resident)).toHaveLength(1);
  const [push] = await listPushes(building.resident);
  const page = await openApp(building.resident);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();

  await page.evaluate(
    (json) => localStorage.setItem('preview.tappedPush', json),
    JSON.stringify(push),
  );
  await page.reload();

  await expect(page).toHaveURL(new RegExp(`/notices/${notice.id}$`));
  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications');
  await expect(getVisibleText(page, 'New announcement')).toBeVisible();

  await setAirplaneMode(page, true);
  await restartAfterStoring(page, 'New announcement');
  await expect(getVisibleText(page, 'New announcement')).toBeVisible();
  await expect(page).toHaveURL(/\/notifications$/);
});

test('a toggle silences its pushes, and the test notification arrives', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.resident, '/account/notifications');
  const saveResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith('-settings'),
  );
  await page.getByRole('switch', { name: 'Announcements' }).click();
  await saveResponse;

  await publishNotice(building);
  await pressButton(page, 'Send a test notification');

  await expect
    .poll(() => listPushes(building.resident))
    .toMatchObject([{ title: 'Test notification' }]);
});
