import type { APIRequestContext, Page } from '@playwright/test';

import type { Session } from '@/api/types';

import { callApi, listMail, PASSWORD } from './support/api';
import { test } from './support/installation';
import {
  getVisibleText,
  pressButton,
  restartAfterStoring,
  setAirplaneMode,
  waitForDeviceAction,
} from './support/phone';
import { expect } from './support/test';
import { chooseImportFile, IMPORT_LINES } from './support/unitImport';

const CODE_PATTERN = /[A-Z2-9]{4}-[A-Z2-9]{4}/;

/** Creates an account on a page that an invitation link has opened. */
async function createAccount(page: Page, name: string): Promise<Session> {
  await pressButton(page, 'Continue');
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('E-mail address').fill(`${crypto.randomUUID()}@foyer.test`);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  const response = page.waitForResponse('**/auth/register');
  await pressButton(page, 'Create account');
  return (await response).json();
}

async function openFromDrawer(page: Page, name: string) {
  await pressButton(page, 'Open menu');
  await pressButton(page, name);
}

/** Presses the tile on Home, whose name continues with a count. */
const openDocuments = (page: Page) => pressButton(page, /^Documents.+/);

async function createPrivateRecords(
  request: APIRequestContext,
  apiUrl: string,
  manager: Session,
  tenant: Session,
) {
  const { buildingId, unitId } = tenant.user.memberships[0]!;
  const post = ({ accessToken }: Session, route: string, options: object) =>
    request.post(apiUrl + route, {
      ...options,
      headers: { Authorization: `Bearer ${accessToken}` },
      failOnStatusCode: true,
    });
  const record = { clientId: crypto.randomUUID(), buildingId, unitId };

  await post(tenant, '/reports', {
    data: { ...record, category: 'water', location: 'Bathroom', description: 'The skylight leaks' },
  });
  const file = { name: 'lease.txt', mimeType: 'text/plain', buffer: Buffer.from('Lease') };
  const { key: fileKey } = await (await post(manager, '/media', { multipart: { file } })).json();
  await post(manager, '/documents', {
    data: {
      ...record,
      fileKey,
      folder: 'contracts',
      title: 'Lease of Theo',
      audience: 'unit',
      unitRoles: ['resident'],
    },
  });
}

test('from foyer bootstrap to a second tenant who sees nothing of the first', async ({
  installation: { apiUrl, managerCode },
  openApp,
  request,
}) => {
  test.slow();
  const openInvitation = (code: string) => openApp(null, `/join/${code}`, apiUrl);
  async function listReports({ accessToken }: Session): Promise<unknown[]> {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return (await (await request.get(`${apiUrl}/reports`, { headers })).json()).items;
  }
  const managerPage = await openInvitation(managerCode);
  const manager = await createAccount(managerPage, 'Mara Manager');

  await test.step('import the units', async () => {
    await openFromDrawer(managerPage, 'Buildings and units');
    await pressButton(managerPage, 'Import from a spreadsheet');
    await chooseImportFile(managerPage, 'Choose a file', IMPORT_LINES);
    await expect(getVisibleText(managerPage, '01 · 1.10 · Dachgeschoß')).toBeVisible();
    await pressButton(managerPage, 'Import 6 units');
    await expect(getVisibleText(managerPage, 'You manage 3 buildings')).toBeVisible();
  });

  const firstCode = await test.step('issue codes and letters for a whole building', async () => {
    await pressButton(managerPage, /Grüner Hof/);
    await pressButton(managerPage, 'Invite all units');
    await pressButton(managerPage, 'Create codes');
    await expect(getVisibleText(managerPage, '3 codes created')).toBeVisible();
    const download = managerPage.waitForEvent('download');
    await pressButton(managerPage, 'PDF in German');
    expect((await download).suggestedFilename()).toBe('Einladungen Grüner Hof.pdf');
    await pressButton(managerPage, 'Done');
    await pressButton(managerPage, /Invitation codes/);
    return managerPage
      .getByRole('button', { name: /Dachgeschoß/ })
      .getByText(CODE_PATTERN)
      .innerText();
  });

  const firstPage = await openInvitation(firstCode);
  await test.step('the first tenant joins and has a report and a document', async () => {
    const tenant = await createAccount(firstPage, 'Theo First');
    await createPrivateRecords(request, apiUrl, manager, tenant);
    expect(await listReports(tenant)).toHaveLength(1);
    await openDocuments(firstPage);
    await pressButton(firstPage, /Contracts/);
    await expect(firstPage.getByRole('button', { name: /^Lease of Theo/ })).toBeVisible();
  });

  await test.step('the move-out ends their access at once', async () => {
    await pressButton(managerPage, 'Back');
    await pressButton(managerPage, /Dachgeschoß.*Theo First/);
    await pressButton(managerPage, 'Record move-out');
    await managerPage.getByRole('dialog').getByRole('button', { name: 'Record move-out' }).click();
    await expect(getVisibleText(firstPage, 'You’re not in a building')).toBeVisible();
  });

  await test.step('the next tenant sees neither record', async () => {
    await pressButton(managerPage, 'Invite resident');
    await pressButton(managerPage, 'Create code');
    const nextPage = await openInvitation(
      await getVisibleText(managerPage, CODE_PATTERN).innerText(),
    );
    const tenant = await createAccount(nextPage, 'Nina Next');
    expect(tenant.user.memberships).toMatchObject([{ unitLabel: 'Dachgeschoß' }]);

    expect(await listReports(tenant)).toEqual([]);
    await openDocuments(nextPage);
    await expect(getVisibleText(nextPage, 'No documents yet')).toBeVisible();
  });
});

test('a manager invites a partner into a household of another building by e-mail', async ({
  building,
  openApp,
}) => {
  const manager = building.propertyManager;
  const { id } = await callApi<{ id: string }>(manager, 'POST /buildings', {
    name: 'Ash Court',
    street: 'Ash Road 2',
    timeZone: 'Europe/Berlin',
  });
  const unit = await callApi<{ id: string }>(manager, `POST /buildings/${id}/units`, {
    label: 'Garden flat',
  });
  await callApi(manager, `POST /buildings/${id}/invitations`, { role: 'owner', unitId: unit.id });
  const address = `${crypto.randomUUID()}@foyer.test`;
  const page = await openApp(manager, '/manage/invitations');

  await pressButton(page, /Change/);
  await pressButton(page, /Ash Court/);
  await pressButton(page, 'Code');
  await page.getByRole('radio', { name: 'Owner' }).click();
  await pressButton(page, 'Unit: Choose');
  await pressButton(page, /Garden flat/);
  await page.getByRole('radio', { name: /Same household/ }).click();
  await pressButton(page, 'Create code');
  const code = await getVisibleText(page, CODE_PATTERN).innerText();
  await pressButton(page, 'Send by e-mail');
  await page.getByLabel('E-mail address').fill(address);
  await pressButton(page, 'Send');

  await expect
    .poll(() => listMail(address))
    .toMatchObject([{ body: expect.stringContaining(code) }]);
});

test('a resident calls a new emergency contact offline without having opened it', async ({
  building,
  openApp,
}) => {
  const residentPage = await openApp(building.resident);
  const managerPage = await openApp(
    building.propertyManager,
    `/manage/buildings/${building.id}/edit`,
  );
  await pressButton(managerPage, 'Add contact');
  await managerPage.getByLabel('Name', { exact: true }).fill('Night plumber');
  await managerPage.getByLabel('Phone number').fill('030 23125 110');
  const refetch = residentPage.waitForResponse(
    async (response) =>
      response.url().endsWith(building.id) && (await response.text()).includes('Night plumber'),
  );
  await pressButton(managerPage, 'Save');
  await refetch;

  await setAirplaneMode(residentPage, true);
  await restartAfterStoring(residentPage, 'Night plumber');
  await openFromDrawer(residentPage, 'Emergency and contacts');
  const call = waitForDeviceAction(residentPage, 'openUrl');
  await pressButton(residentPage, '030 23125 110');

  expect(await call).toContain('tel:03023125110');
});
