import { screen } from '@testing-library/react-native';

import { createConnectionError, createFieldProblem } from '@test/FakeApi';
import { createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { ChangeEmailScreen } from './ChangeEmailScreen';

const UPDATED_USER = createUser('resident', { email: 'new@example.org', emailConfirmed: false });

async function submitForm(response: unknown) {
  const rendered = await renderScreen(ChangeEmailScreen, { stubs: { 'POST /me/email': response } });
  await fillField('New e-mail address', UPDATED_USER.email);
  await fillField('Current password', 'the old password');
  await pressControl('Change e-mail address');
  return rendered;
}

it('stores the updated user', async () => {
  const { runtime } = await submitForm(UPDATED_USER);

  expect(runtime.store.getState().session.user).toEqual(UPDATED_USER);
});

it('continues with the confirmation of the new address', async () => {
  await submitForm(UPDATED_USER);

  expect(screen).toHavePathname('/account/confirm-email');
});

it.each([
  [/already has an account/, createFieldProblem('email', 'email_taken')],
  [/^No connection/, createConnectionError()],
])('shows the error %s', async (expectedMessage, response) => {
  await submitForm(response);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
