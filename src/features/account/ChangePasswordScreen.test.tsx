import { screen } from '@testing-library/react-native';

import { createConnectionError, createFieldProblem } from '@test/FakeApi';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitForm(response: unknown, newPassword = 'a new password') {
  const rendered = await renderScreen(ChangePasswordScreen, {
    stubs: { 'POST /me/password': response },
  });
  await fillField('Current password', 'the old password');
  await fillField('New password', newPassword);
  await pressControl('Change password');
  return rendered;
}

it('sends both passwords and closes', async () => {
  const { api } = await submitForm(null);

  expect(api.listRequests('POST /me/password')).toMatchObject([
    { body: { currentPassword: 'the old password', newPassword: 'a new password' } },
  ]);
  expect(screen).toHavePathname('/');
});

it('rejects a new password shorter than 10 characters', async () => {
  const { api } = await submitForm(null, 'too short');

  expect(screen.getByText('Use at least 10 characters.')).toBeVisible();
  expect(api.listRequests('POST /me/password')).toEqual([]);
});

it('explains a wrong current password', async () => {
  await submitForm(createFieldProblem('currentPassword', 'password_wrong'));

  expect(screen.getByText('This isn’t your current password.')).toBeVisible();
});

it('keeps the input after a network error', async () => {
  await submitForm(createConnectionError());

  expect(screen.getByText(/^No connection/)).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});
