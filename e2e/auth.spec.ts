import { callApi, PASSWORD } from './support/api';
import { getVisibleText, pressButton } from './support/phone';
import { expect, test } from './support/test';

test('acceptance 1: a valid code creates an account and is then used', async ({
  building,
  openApp,
}) => {
  const page = await openApp(null);

  await page.getByLabel('Invitation code').fill(building.validCode);
  await pressButton(page, 'Continue');
  await page.getByLabel('Your name').fill('Nora New');
  await page.getByLabel('E-mail address').fill(`${crypto.randomUUID()}@foyer.test`);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await pressButton(page, 'Create account');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(getVisibleText(page, building.name)).toBeVisible();
  await expect(
    callApi(null, 'POST /auth/invite/check', { code: building.validCode }),
  ).rejects.toThrow('code_used');
});

test('acceptance 2: an expired code shows an error', async ({ building, openApp }) => {
  const page = await openApp(null);

  await page.getByLabel('Invitation code').fill(building.expiredCode);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText('expired');
  await expect(page.getByRole('heading', { name: 'Join your building' })).toBeVisible();
});

test('an invitation link fills in the code', async ({ building, openApp }) => {
  const page = await openApp(null, `/join/${building.validCode}`);

  await expect(page.getByRole('textbox', { name: 'Invitation code' })).toHaveValue(
    building.validCode,
  );
});

test('signing out ends the session on the server', async ({ building, openApp }) => {
  const page = await openApp(building.resident);

  await pressButton(page, 'Open menu');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Join your building' })).toBeVisible();
  await expect(() => expect(callApi(building.resident, 'GET /me')).rejects.toThrow('401')).toPass();
});

test('a revoked session returns to Sign in, and signing in reopens Home', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.resident);
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await callApi(building.resident, 'POST /auth/logout');
  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
