import type { Page } from '@playwright/test';

import { registerDevice } from './support/api';
import {
  addPhotos,
  getVisibleText,
  pressButton,
  setAirplaneMode,
  waitForDeviceAction,
} from './support/phone';
import {
  createReport,
  expectPush,
  expectReportSent,
  fillReport,
  getCurrentStep,
} from './support/reports';
import { expect, test } from './support/test';

async function sendComment(page: Page, label: string, text: string) {
  await page.getByLabel(label).fill(text);
  await pressButton(page, 'Send');
}

test('a manager takes a report to resolved, and its reporter follows up', async ({
  building,
  openApp,
}) => {
  const report = await createReport(building);
  const resident = await openApp(building.resident, `/reports/${report.id}`);
  const manager = await openApp(building.buildingManager, '/reports');

  await test.step('the manager acknowledges, assigns and schedules a visit', async () => {
    await pressButton(manager, 'Acknowledge');
    await pressButton(manager, /kitchen sink/);
    await pressButton(manager, /^Assigned to Not assigned/);
    await manager.getByRole('radio', { name: 'Ben Caretaker' }).click();
    await pressButton(manager, /^Visit time/);
    await pressButton(manager, 'Save');

    await expect(getVisibleText(resident, 'Assigned to Ben Caretaker')).toBeVisible();
    const [calendarEvent] = await Promise.all([
      waitForDeviceAction(resident, 'addCalendarEvent'),
      pressButton(resident, /Add to calendar/),
    ]);
    expect(calendarEvent).toContain(`report ${report.number}`);
  });

  await test.step('the manager works offline, and the reporter sees all but the internal comment', async () => {
    await setAirplaneMode(manager, true);
    await manager.getByRole('radio', { name: 'Internal' }).click();
    await sendComment(manager, 'Write to the team', 'Invoice the tenant.');
    await manager.getByRole('radio', { name: 'Reply' }).click();
    await addPhotos(manager, 1);
    await sendComment(manager, 'Write a comment', 'The seal is replaced.');
    await pressButton(manager, 'Start work');
    await pressButton(manager, 'Mark resolved');
    await setAirplaneMode(manager, false);

    await expect(resident.getByRole('button', { name: 'Not fixed' })).toBeVisible();
    await expect(resident.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
    await expect(getVisibleText(manager, 'Invoice the tenant.')).toBeVisible();
    await expect(resident.getByText('Invoice the tenant.')).toHaveCount(0);
  });

  await test.step('the reporter exports the PDF and sends a follow-up', async () => {
    const [download] = await Promise.all([
      resident.waitForEvent('download'),
      pressButton(resident, 'Export as PDF'),
    ]);
    expect(download.suggestedFilename()).toBe(`Report ${report.number}.pdf`);

    await pressButton(resident, 'Not fixed');
    await resident.getByLabel('What is still wrong?').fill('It started dripping again.');
    await pressButton(resident, 'Send follow-up');

    await expect(getVisibleText(resident, `Follow-up to report ${report.number}`)).toBeVisible();
    await expect(getVisibleText(manager, /Not fixed: continued in report/)).toBeVisible();
  });
});

test('one broken elevator is one job for three residents and a manager', async ({
  building,
  openApp,
}) => {
  const title = 'Elevator out of service';
  const [reporter, duplicateReporter, subscriber, manager] = await Promise.all([
    openApp(building.resident, '/reports/new'),
    openApp(building.neighbor, '/reports/new'),
    openApp(building.owner),
    openApp(building.buildingManager, '/reports'),
  ]);

  await test.step('two residents report the elevator', async () => {
    for (const [page, description] of [
      [duplicateReporter, 'The elevator does not come.'],
      [reporter, 'The cabin is stuck on the 2nd floor.'],
    ] as const) {
      await fillReport(page, 'Elevator', description);
      await pressButton(page, 'Send report');
      await expectReportSent(page);
    }
  });

  await test.step('the manager shares one report and closes the other as its duplicate', async () => {
    await pressButton(manager, /^The cabin is stuck/);
    await manager.getByRole('button', { name: 'More actions' }).waitFor();
    await pressButton(manager, 'Acknowledge');
    await manager.getByLabel('Title on the board').fill(title);
    await pressButton(manager, 'Share');
    await pressButton(manager, 'Back');
    await pressButton(manager, /^The elevator does not come/);
    await pressButton(manager, 'More actions');
    await pressButton(manager, `Duplicate of “${title}”`);
    await pressButton(manager, 'Close as duplicate');

    await expect(getVisibleText(duplicateReporter, /Thank you for telling us/)).toBeVisible();
    await pressButton(duplicateReporter, /follow the repair/);
    await expect(duplicateReporter.getByRole('button', { name: 'Getting updates' })).toBeVisible();
  });

  await test.step('the third resident sees only the card, and subscribes in the form', async () => {
    await expect(getVisibleText(subscriber, '2 affected')).toBeVisible();
    await pressButton(subscriber, 'Report damage');
    await subscriber.getByRole('radio', { name: 'Elevator' }).click();
    await pressButton(subscriber, 'Affects me too');

    await expect(getCurrentStep(subscriber)).toContainText('Acknowledged');
    await expect(getVisibleText(reporter, /3 affected/)).toBeVisible();
    await expect(subscriber.getByText(/cabin is stuck|Rita Resident/)).toHaveCount(0);
  });

  await test.step('the repair reaches all three', async () => {
    await Promise.all([building.neighbor, building.owner].map(registerDevice));
    await pressButton(manager, 'Back');
    await pressButton(manager, 'Start work');
    await expect(getCurrentStep(subscriber)).toContainText('In progress');
    await pressButton(manager, 'Mark resolved');

    await expectPush(building.neighbor, /Elevator out of service New status: Resolved/);
    await expectPush(building.owner, /Elevator out of service New status: Resolved/);
    await pressButton(reporter, 'Yes, it’s fixed');
    await expect(getVisibleText(reporter, 'Confirmed as fixed')).toBeVisible();
    await expect(getVisibleText(manager, 'No open reports')).toBeVisible();
  });
});
