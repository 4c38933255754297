import type { Locator, Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { API_URL } from '../support/addresses';
import type { SeededAccount } from '../support/api';
import { getVisibleText, pressButton, setAirplaneMode } from '../support/phone';
import { ALL_ACCOUNTS, ALL_ROLES, captureScreen } from './captureScreen';

type Preparation = (page: Page, t: TFunction) => Promise<unknown>;

const LEAK = /kitchen sink/;
const CELLAR_DOOR = /Cellar door/;
const ELEVATOR = /Elevator, stairwell A/;
const RADIATOR = /bedroom radiator/;

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

function captureReport(
  name: string,
  accounts: SeededAccount[],
  title: RegExp,
  prepare?: Preparation,
) {
  captureScreen(`reports-${name}`, {
    accounts,
    path: '/reports',
    async prepare(page, t) {
      // The read request stays unanswered, so the seeded notifications stay unread.
      await page.route('**/read', noop);
      const response = page.waitForResponse(/\/reports\/[\w-]{36}$/);
      await pressButton(page, title);
      await response;
      await prepare?.(page, t);
    },
  });
}

function captureForm(name: string, prepare: Preparation) {
  captureScreen(`reports-${name}`, { accounts: ['resident'], path: '/reports/new', prepare });
}

async function fillUrgentReport(page: Page, t: TFunction) {
  await page.getByRole('radio', { name: t('reports.categories.water') }).click();
  await page
    .getByLabel(t('reports.form.description'))
    .fill('Water is coming through the bathroom ceiling.');
  await page.getByRole('switch').click();
}

captureScreen('reports-list', {
  accounts: ALL_ACCOUNTS,
  path: '/reports',
});

captureScreen('reports-new', {
  accounts: [...ALL_ROLES, 'emptyBuildingResident'],
  path: '/reports/new',
  prepare: (page, t) => page.getByRole('radio', { name: t('reports.categories.water') }).click(),
});
captureForm('new-invalid', (page, t) => pressButton(page, t('reports.form.submit')));
captureForm('new-known', (page, t) =>
  page.getByRole('radio', { name: t('reports.categories.elevator') }).click(),
);
captureForm('new-urgent', fillUrgentReport);
captureForm('pending', async (page, t) => {
  await fillUrgentReport(page, t);
  await page.waitForLoadState('networkidle');
  await setAirplaneMode(page, true);
  await pressButton(page, t('reports.form.submit'));
});
captureForm('refused', async (page, t) => {
  const json = { status: 422, reason: 'report_unit_invalid' };
  await page.route(`${API_URL}/reports`, (route) => route.fulfill({ status: json.status, json }));
  await fillUrgentReport(page, t);
  await page.getByRole('switch').click();
  await pressButton(page, t('reports.form.submit'));
});

captureReport('detail', ['resident', 'buildingManager', 'propertyManager'], LEAK);
captureReport('detail', ['owner'], /5th floor/);
captureReport('comments', ['resident', 'buildingManager'], LEAK, (page) =>
  scrollToTop(getVisibleText(page, /small valve/)),
);
captureReport('photo', ['resident'], LEAK, (page, t) =>
  pressButton(page, t('common.photoPosition', { number: 1, total: 2 })),
);
captureReport('feedback', ['resident'], RADIATOR);
captureReport('follow-up', ['resident'], RADIATOR, (page, t) =>
  pressButton(page, t('reports.feedback.notFixed')),
);
captureReport('duplicate', ['neighbor'], /elevator does not come/);
captureReport('detail-shared', ['buildingManager'], ELEVATOR);
captureReport('menu', ['buildingManager'], LEAK, (page, t) =>
  pressButton(page, t('common.moreActions')),
);

for (const [name, labelKey] of [
  ['assignee', 'reports.assignee.label'],
  ['visit', 'reports.visit.label'],
  ['share', 'reports.share.action'],
] as const) {
  captureReport(name, ['propertyManager'], CELLAR_DOOR, (page, t) =>
    pressButton(page, new RegExp(t(labelKey))),
  );
}

for (const [name, labelKey] of [
  ['note', 'reports.note.action'],
  ['reject', 'reports.note.rejectAction'],
  ['close-duplicate', 'reports.duplicate.option'],
] as const) {
  captureReport(name, ['buildingManager'], CELLAR_DOOR, async (page, t) => {
    await pressButton(page, t('common.moreActions'));
    await pressButton(page, t(labelKey, { title: ELEVATOR.source }));
  });
}

captureReport('shared', ['neighbor'], /elevator does not come/, (page, t) =>
  pressButton(page, t('reports.duplicate.link')),
);
captureScreen('reports-shared', {
  accounts: ALL_ROLES,
  path: '/',
  prepare: (page) => pressButton(page, ELEVATOR),
});
