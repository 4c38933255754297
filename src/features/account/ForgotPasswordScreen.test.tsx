import { screen } from '@testing-library/react-native';

import { createConnectionError, createProblem } from '@test/FakeApi';
import { pressControl, renderScreen } from '@test/renderScreen';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';

const ROUTE = 'POST /auth/password-reset';

function renderForm(response: unknown = null, email = 'maria@example.org') {
  return renderScreen(ForgotPasswordScreen, {
    user: null,
    params: { email },
    stubs: { [ROUTE]: response },
  });
}

it('requests a code for the address from Sign in', async () => {
  const { api } = await renderForm();

  await pressControl('Send code');

  expect(api.listRequests(ROUTE)).toMatchObject([{ body: { email: 'maria@example.org' } }]);
  expect(screen).toHavePathname('/reset-password');
});

it('continues without a request when the user has a code', async () => {
  const { api } = await renderForm();

  await pressControl('I already have a code');

  expect(api.listRequests(ROUTE)).toEqual([]);
  expect(screen).toHavePathname('/reset-password');
});

it('rejects a malformed address', async () => {
  await renderForm(null, 'maria');

  await pressControl('Send code');

  expect(screen.getByText('Enter an address like name@example.com.')).toBeVisible();
});

it.each([
  [/hasn’t set up e-mail/, createProblem(409, 'mail_disabled')],
  [/^No connection/, createConnectionError()],
])('shows %s when no code was sent', async (expectedMessage, response) => {
  await renderForm(response);

  await pressControl('Send code');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
