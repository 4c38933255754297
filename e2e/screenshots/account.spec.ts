import type { Page } from '@playwright/test';

import type { User } from '@/api/types';

import logins from '../../dev/logins.json';
import { API_URL } from '../support/addresses';
import { getVisibleText, pressButton } from '../support/phone';
import { ALL_ROLES, captureScreen } from './captureScreen';
import { rewriteResponse } from './rewriteResponse';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

captureScreen('account-profile', {
  accounts: ALL_ROLES,
  path: '/account',
});
captureScreen('account-password', { accounts: ALL_ROLES, path: '/account/password' });
captureScreen('account-email', { accounts: ALL_ROLES, path: '/account/email' });
captureScreen('account-confirm-email', { accounts: ALL_ROLES, path: '/account/confirm-email' });
captureScreen('account-add-home', { accounts: ALL_ROLES, path: '/account/add-home' });
captureScreen('account-house-rules', {
  accounts: [...ALL_ROLES, 'emptyBuildingResident'],
  path: '/account/house-rules',
});
captureScreen('account-forgot-password', { accounts: [null], path: '/forgot-password' });
captureScreen('account-reset-password', {
  accounts: [null],
  path: `/reset-password?email=${logins.accounts.resident}`,
});

captureScreen('account-settings', {
  accounts: ['resident'],
  path: '/account',
  prepare: (page, t) => scrollToHeading(page, t('account.settings')),
});
captureScreen('account-privacy-section', {
  accounts: ['resident'],
  path: '/account',
  prepare: (page, t) => scrollToHeading(page, t('privacy.title')),
});
captureScreen('account-name-dialog', {
  accounts: ['resident'],
  path: '/account',
  prepare: (page, t) => pressButton(page, t('account.changeName')),
});
captureScreen('account-language-sheet', {
  accounts: ['resident'],
  path: '/account',
  prepare: (page, t) => getVisibleText(page, t('account.language')).click(),
});
captureScreen('account-appearance-sheet', {
  accounts: ['resident'],
  path: '/account',
  prepare: (page, t) => getVisibleText(page, t('account.appearance')).click(),
});
captureScreen('account-other-devices-dialog', {
  accounts: ['resident'],
  path: '/account',
  prepare: (page, t) => pressButton(page, t('account.otherDevices.action')),
});
captureScreen('account-confirm-email-code', {
  accounts: ['resident'],
  path: '/account/confirm-email',
  prepare: (page, t) => pressButton(page, t('account.code.alreadyReceived')),
});
captureScreen('account-add-home-preview', {
  accounts: ['owner'],
  path: `/account/add-home?code=${logins.codes.valid}`,
  prepare: (page, t) => pressButton(page, t('common.continue')),
});
captureScreen('account-no-membership', {
  accounts: ['resident'],
  path: '/',
  async prepare(page, t) {
    await rewriteResponse<User>(page, '/me', (user) => ({ ...user, memberships: [] }));
    await page.reload();
    await page.getByRole('heading', { name: t('account.noMembership.title') }).waitFor();
  },
});
captureScreen('account-reset-password-invitation', {
  accounts: [null],
  path: `/reset-password?email=${logins.accounts.resident}`,
  async prepare(page, t) {
    const reason = 'invitation_code_required';
    const json = { status: 422, reason, errors: [{ field: 'invitationCode', reason }] };
    await page.route(`${API_URL}/auth/password-reset/confirm`, (route) =>
      route.fulfill({ status: json.status, json }),
    );
    await page.getByLabel(t('account.code.label')).fill('K7MQ4TXZ');
    await page.getByLabel(t('account.newPassword')).fill(logins.password);
    await pressButton(page, t('account.reset.action'));
  },
});
