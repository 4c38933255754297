import type { CreateNoticeRequest, Notice } from '@/api/types';

import { callApi, listPushes, registerDevice, type TestBuilding } from './support/api';
import {
  addPhotos,
  getVisibleText,
  pressButton,
  restartAfterStoring,
  setAirplaneMode,
  waitForDeviceAction,
} from './support/phone';
import { expect, test } from './support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

function publishNotice(building: TestBuilding, title: string): Promise<Notice> {
  const request: CreateNoticeRequest = {
    clientId: crypto.randomUUID(),
    buildingId: building.id,
    type: 'announcement',
    audience: 'all',
    title,
    body: 'Tags are beside the letterboxes.',
  };
  return callApi(building.buildingManager, 'POST /notices', request);
}

test('acceptance 6: an owner sees an owners-only notice and a resident does not', async ({
  building,
  openApp,
}) => {
  const manager = await openApp(building.propertyManager);
  await pressButton(manager, 'Notice');
  await manager.getByRole('textbox', { name: 'Title' }).fill('Reserve fund report');
  await manager.getByRole('textbox', { name: 'Text' }).fill('The roof is paid for.');
  await manager.getByRole('radio', { name: 'Owners only' }).click();
  await addPhotos(manager, 1);
  await pressButton(manager, 'Publish');
  await expect(manager.getByRole('button', { name: /Reserve fund report/ })).toBeVisible();

  const owner = await openApp(building.owner);
  await pressButton(owner, /Reserve fund report/);
  await expect(owner.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();

  const resident = await openApp(building.resident);
  await expect(getVisibleText(resident, 'No notices yet')).toBeVisible();
  await resident.goto(owner.url());
  await expect(getVisibleText(resident, /This notice was taken down/)).toBeVisible();
});

test('the empty board of a new building shows its first notice without a reload', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.resident);
  await expect(getVisibleText(page, 'No notices yet')).toBeVisible();

  await publishNotice(building, 'Label your bicycle');
  await expect(getVisibleText(page, '1 unread')).toBeVisible();
  await pressButton(page, /Label your bicycle/);
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Notice board' })).toBeVisible();
  await expect(getVisibleText(page, '1 unread')).toBeHidden();
});

test('the board and its notices stay readable offline after a restart', async ({
  building,
  openApp,
}) => {
  await publishNotice(building, 'Label your bicycle');
  const page = await openApp(building.resident);
  await expect(page.getByRole('button', { name: /Label your bicycle/ })).toBeVisible();

  await setAirplaneMode(page, true);
  await restartAfterStoring(page, 'Tags are beside the letterboxes.');
  await pressButton(page, /Label your bicycle/);

  await expect(page.getByRole('heading', { name: 'Label your bicycle' })).toBeVisible();
  await expect(getVisibleText(page, 'Tags are beside the letterboxes.')).toBeVisible();
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
});

test('a form scrolls to the error of a date field', async ({ building, openApp }) => {
  const manager = await openApp(building.propertyManager, '/notices/new');
  await manager.setViewportSize({ width: 320, height: 568 });
  await manager.getByRole('radio', { name: 'Appointment' }).click();
  await manager.getByRole('textbox', { name: 'Title' }).fill('Meter reading');
  await manager.getByRole('textbox', { name: 'Text' }).fill('Please be at home.');
  await manager.getByRole('button', { name: 'Attach a file' }).scrollIntoViewIfNeeded();

  await pressButton(manager, 'Publish');

  await expect(getVisibleText(manager, 'Please fill this in.')).toBeInViewport();
});

test('an appointment is published, added to a calendar, edited and cancelled', async ({
  building,
  openApp,
}) => {
  const resident = await openApp(building.resident, '/appointments');
  const manager = await openApp(building.buildingManager, '/appointments');
  await pressButton(manager, 'Appointment');
  await manager.getByRole('textbox', { name: 'Title' }).fill('Meter reading');
  await pressButton(manager, /^Start, Date/);
  await manager
    .locator('input[type=date]')
    .fill(new Date(Date.now() + 5 * DAY_MS).toISOString().slice(0, 10));
  await pressButton(manager, 'Done');
  await pressButton(manager, 'Publish');

  await pressButton(resident, /^Meter reading/);
  const calendarAction = waitForDeviceAction(resident, 'addCalendarEvent');
  await pressButton(resident, 'Add to calendar');
  expect(await calendarAction).toContain('Meter reading');

  await pressButton(manager, /^Meter reading/);
  await pressButton(manager, 'More actions');
  await pressButton(manager, 'Edit');
  await manager.getByRole('textbox', { name: 'Text' }).fill('Please clear the radiators.');
  await pressButton(manager, 'Save changes');
  await expect(getVisibleText(resident, /^Edited: /)).toBeVisible();

  await pressButton(manager, 'More actions');
  await pressButton(manager, 'Cancel appointment');
  await pressButton(manager, 'Cancel appointment');
  await expect(getVisibleText(resident, /This notice was taken down/)).toBeVisible();
});

test('staff see the reach of a notice, remind the unread and print it', async ({
  building,
  openApp,
}) => {
  await registerDevice(building.neighbor);
  const { id } = await publishNotice(building, 'Label your bicycle');
  await callApi(building.resident, `POST /notices/${id}/read`);
  const page = await openApp(building.buildingManager, `/notices/${id}`);
  await expect(getVisibleText(page, '1 unit read')).toBeVisible();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Print');
  expect((await download).suggestedFilename()).toBe('Label your bicycle.pdf');

  await pressButton(page, 'Remind unread');
  await pressButton(page, 'Remind');
  await expect
    .poll(() => listPushes(building.neighbor))
    .toContainEqual(expect.objectContaining({ title: 'Please read this notice' }));
});
