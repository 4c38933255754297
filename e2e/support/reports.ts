import { expect, type Locator, type Page } from '@playwright/test';

import type { Report, Session } from '@/api/types';

import { callApi, listPushes, type TestBuilding } from './api';

export const LEAK = 'The pipe under the kitchen sink is dripping.';

export function createReport({ id, resident }: TestBuilding): Promise<Report> {
  const { unitId, unitLabel } = resident.user.memberships[0] ?? {};
  return callApi(resident, 'POST /reports', {
    clientId: crypto.randomUUID(),
    buildingId: id,
    category: 'water',
    unitId,
    location: unitLabel,
    description: LEAK,
  });
}

export async function fillReport(page: Page, category: string, description: string): Promise<void> {
  await page.getByRole('radio', { name: category, exact: true }).click();
  await page.getByLabel('What happened?').fill(description);
}

export function expectPush(session: Session, text: RegExp): Promise<void> {
  const listTexts = async (): Promise<string[]> =>
    (await listPushes(session)).map(({ title, body }) => `${title} ${body}`);
  return expect.poll(listTexts).toContainEqual(expect.stringMatching(text));
}

export function expectReportSent(page: Page, timeoutMs?: number): Promise<void> {
  return expect(page.getByRole('heading', { name: /^Report \d+$/ })).toBeVisible({
    timeout: timeoutMs,
  });
}

export function getCurrentStep(page: Page): Locator {
  return page
    .getByRole('listitem')
    .filter({ has: page.getByRole('img', { name: 'Current step' }) });
}
