import logins from '../../dev/logins.json';
import { pressButton } from '../support/phone';
import { captureScreen } from './captureScreen';

const createAccountPath = `/create-account?code=${logins.codes.valid}`;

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
captureScreen('auth-rules', {
  accounts: [null],
  path: createAccountPath,
  prepare: (page, t) => pressButton(page, t('auth.readRules')),
});
