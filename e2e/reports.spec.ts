import type { ReportPage, Session } from '@/api/types';

import { API_URL } from './support/addresses';
import { callApi, registerDevice } from './support/api';
import {
  addPhotos,
  getVisibleText,
  pressButton,
  restartAfterStoring,
  setAirplaneMode,
  waitForDeviceAction,
} from './support/phone';
import {
  createReport,
  expectPush,
  expectReportSent,
  fillReport,
  getCurrentStep,
  LEAK,
} from './support/reports';
import { expect, test } from './support/test';

async function listReports(session: Session) {
  return (await callApi<ReportPage>(session, 'GET /reports')).items;
}

test('acceptance 3: a report with two photos is submitted and alerts the managers', async ({
  building,
  openApp,
}) => {
  const managers = [building.buildingManager, building.propertyManager];
  await Promise.all(managers.map(registerDevice));
  const page = await openApp(building.resident);

  await pressButton(page, 'Report damage');
  await fillReport(page, 'Water', LEAK);
  await addPhotos(page, 2);
  await pressButton(page, 'Send report');

  await expect(getCurrentStep(page)).toContainText('Submitted');
  await expect(page.getByRole('button', { name: /^Photo \d of 2$/ })).toHaveCount(2);
  await Promise.all(managers.map((manager) => expectPush(manager, /New report \d+: Water/)));
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(
    page.getByRole('button', { name: /kitchen sink.*Submitted.*2 photos/ }),
  ).toBeVisible();
});

test('acceptance 4: a 5-character description is blocked', async ({ building, openApp }) => {
  const page = await openApp(building.resident, '/reports/new');

  await fillReport(page, 'Water', 'Leaks');
  await pressButton(page, 'Send report');

  await expect(getVisibleText(page, 'Use at least 10 characters.')).toBeVisible();
  expect(await listReports(building.resident)).toEqual([]);
});

test('acceptance 5: setting "in progress" notifies the reporter and extends the history', async ({
  building,
  openApp,
}) => {
  const report = await createReport(building);
  await callApi(building.buildingManager, `POST /reports/${report.id}/status`, {
    status: 'acknowledged',
  });
  await registerDevice(building.resident);
  const page = await openApp(building.buildingManager, `/reports/${report.id}`);

  await pressButton(page, 'Start work');

  await expect(getCurrentStep(page)).toContainText(/In progress.*Ben Caretaker/);
  await expectPush(building.resident, /Report \d+: In progress/);
});

test('acceptance 7: an offline report is pending, survives a restart and is sent once', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.resident, '/reports/new');
  await fillReport(page, 'Water', LEAK);
  await setAirplaneMode(page, true);

  await addPhotos(page, 2);
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await restartAfterStoring(page, 'createReport');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await setAirplaneMode(page, false);

  await expectReportSent(page, 60_000);
  expect((await listReports(building.resident)).map(({ photoKeys }) => photoKeys.length)).toEqual([
    2,
  ]);
});

test('acceptance 12: a refused camera is explained and the form stays usable', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.resident, '/reports/new');
  await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'));

  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await Promise.all([
    waitForDeviceAction(page, 'openSettings'),
    pressButton(page, 'Open settings'),
  ]);

  await fillReport(page, 'Water', LEAK);
  await pressButton(page, 'Send report');
  await expectReportSent(page);
});

test('a report whose reply is lost exists once', async ({ building, openApp }) => {
  const page = await openApp(building.resident, '/reports/new');
  let postCount = 0;
  await page.route(`${API_URL}/reports`, async (route) => {
    if (route.request().method() !== 'POST' || ++postCount > 1) {
      return route.fallback();
    }
    await route.fetch();
    return route.abort('connectionreset');
  });

  await fillReport(page, 'Water', LEAK);
  await pressButton(page, 'Send report');

  await expectReportSent(page, 60_000);
  expect(postCount).toBe(2);
  expect(await listReports(building.resident)).toHaveLength(1);
});
