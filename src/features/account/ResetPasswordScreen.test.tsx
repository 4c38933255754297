import { screen } from '@testing-library/react-native';

import { createConnectionError, createFieldProblem } from '@test/FakeApi';
import { createSession, USER_ID } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { ResetPasswordScreen } from './ResetPasswordScreen';

const ROUTE = 'POST /auth/password-reset/confirm';
const REQUEST = { email: 'maria@example.org', code: 'K7MQ4TXZ', newPassword: 'a new password' };

async function submitForm(response: unknown) {
  const rendered = await renderScreen(ResetPasswordScreen, {
    user: null,
    params: { email: REQUEST.email },
    stubs: { [ROUTE]: response, 'POST /auth/password-reset': null },
  });
  await fillField('Code from the e-mail', REQUEST.code);
  await fillField('New password', REQUEST.newPassword);
  await pressControl('Save and sign in');
  return rendered;
}

it('signs in with the new password', async () => {
  const { api, runtime } = await submitForm(createSession());

  expect(api.listRequests(ROUTE)[0]?.body).toEqual(REQUEST);
  expect(runtime.store.getState().session.user?.id).toBe(USER_ID);
});

it('adds the invitation code when the server requires it', async () => {
  const { api } = await submitForm(
    createFieldProblem('invitationCode', 'invitation_code_required'),
  );

  await fillField('Invitation code', 'abcd 2345');
  await pressControl('Save and sign in');

  expect(api.listRequests(ROUTE)[1]?.body).toEqual({ ...REQUEST, invitationCode: 'ABCD2345' });
});

it('requests a new code for the same address', async () => {
  const { api } = await submitForm(createFieldProblem('code', 'email_code_invalid'));

  await pressControl('Send a new code');

  expect(api.listRequests('POST /auth/password-reset')).toMatchObject([
    { body: { email: REQUEST.email } },
  ]);
});

it.each([
  [/wrong or has expired/, createFieldProblem('code', 'email_code_invalid')],
  [/^No connection/, createConnectionError()],
])('shows the error %s', async (expectedMessage, response) => {
  await submitForm(response);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
