import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import logins from '../../dev/logins.json';
import { pressButton } from '../support/phone';
import { captureScreen } from './captureScreen';

const createAccountPath = `/create-account?code=${logins.codes.valid}`;

/** The address has an account, so submitting the form does not use up the shared code. */
async function fillAccountForm(page: Page, t: TFunction): Promise<void> {
  await page.getByLabel(t('auth.displayName')).fill('Maria Keller');
  await page.getByLabel(t('auth.email')).fill(logins.accounts.resident);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(logins.password);
}

captureScreen('auth-welcome', { accounts: [null], path: '/' });
captureScreen('auth-sign-in', { accounts: [null], path: '/sign-in' });
captureScreen('auth-create-account', { accounts: [null], path: createAccountPath });

captureScreen('auth-expired-code', {
  accounts: [null],
  path: `/join/${logins.codes.expired}`,
  prepare: (page, t) => pressButton(page, t('common.continue')),
});
captureScreen('auth-scanner', {
  accounts: [null],
  path: '/',
  prepare: (page, t) => pressButton(page, t('auth.scanCode')),
});
captureScreen('auth-field-errors', {
  accounts: [null],
  path: createAccountPath,
  prepare: (page, t) => pressButton(page, t('auth.createAccount')),
});
captureScreen('auth-consent-missing', {
  accounts: [null],
  path: createAccountPath,
  async prepare(page, t) {
    await fillAccountForm(page, t);
    await pressButton(page, t('auth.createAccount'));
  },
});
captureScreen('auth-email-taken', {
  accounts: [null],
  path: createAccountPath,
  async prepare(page, t) {
    await fillAccountForm(page, t);
    await page.getByRole('checkbox').click();
    await pressButton(page, t('auth.createAccount'));
    await page.getByText(t('auth.signInInstead')).waitFor();
  },
});
captureScreen('auth-rules', {
  accounts: [null],
  path: createAccountPath,
  prepare: (page, t) => pressButton(page, t('auth.readRules')),
});
