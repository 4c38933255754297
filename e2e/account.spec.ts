import { callApi, createTestBuilding, listMail, PASSWORD } from './support/api';
import { getVisibleText, pressButton } from './support/phone';
import { expect, test } from './support/test';

async function receiveCode(address: string) {
  await expect.poll(() => listMail(address)).toHaveLength(1);
  const [message] = await listMail(address);
  return /^[A-Z2-9]{8}$/m.exec(message?.body ?? '')?.[0] ?? '';
}

test('a forgotten password is reset with the mailed code and an invitation code', async ({
  building,
  openApp,
}) => {
  const { email } = building.resident.user;
  const page = await openApp(null, '/sign-in');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');

  await page.getByLabel('Code from the e-mail').fill(await receiveCode(email));
  await page.getByLabel('New password').fill('another long password');
  await pressButton(page, 'Save and sign in');
  await page.getByRole('textbox', { name: 'Invitation code' }).fill(building.validCode);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(callApi(building.resident, 'GET /me')).rejects.toThrow('401');
});

test('a new e-mail address is confirmed with the mailed code', async ({ building, openApp }) => {
  const email = `${crypto.randomUUID()}@foyer.test`;
  const page = await openApp(building.resident, '/account');
  await pressButton(page, 'Change e-mail address');
  await page.getByLabel('New e-mail address').fill(email);
  await page.getByLabel('Current password').fill(PASSWORD);
  await pressButton(page, 'Change e-mail address');

  await pressButton(page, 'Send code');
  await page.getByLabel('Code from the e-mail').fill(await receiveCode(email));
  await pressButton(page, 'Confirm address');

  await expect(getVisibleText(page, 'E-mail confirmed')).toBeVisible();
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('a language applies at once and reaches the server', async ({ building, openApp }) => {
  const page = await openApp(building.resident, '/account');

  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Profil', exact: true })).toBeVisible();
  await expect.poll(() => callApi(building.resident, 'GET /me')).toMatchObject({ locale: 'de' });
});

test('a removed member joins another building with a new code', async ({ building, openApp }) => {
  const nextBuilding = await createTestBuilding('Oak Yard');
  const page = await openApp(building.resident);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await callApi(
    building.propertyManager,
    `DELETE /memberships/${building.resident.user.memberships[0]?.id}`,
  );

  await pressButton(page, 'Enter a new code');
  await page.getByRole('textbox', { name: 'Invitation code' }).fill(nextBuilding.validCode);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept rules and join');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(getVisibleText(page, /^Oak Yard$/)).toBeVisible();
});
