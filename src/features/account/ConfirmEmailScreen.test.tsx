import { screen } from '@testing-library/react-native';

import {
  createConnectionError,
  createFieldProblem,
  createProblem,
  type Stubs,
} from '@test/FakeApi';
import { createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { ConfirmEmailScreen } from './ConfirmEmailScreen';

function renderConfirmation(stubs: Stubs = {}) {
  return renderScreen(ConfirmEmailScreen, {
    user: createUser('resident', { emailConfirmed: false }),
    stubs: { 'POST /me/email/code': null, 'POST /me/email/confirm': createUser(), ...stubs },
  });
}

async function submitCode() {
  await pressControl('Send code');
  await fillField('Code from the e-mail', 'k7mq-4txz');
  await pressControl('Confirm address');
}

it('confirms the address with the mailed code', async () => {
  const { api, runtime } = await renderConfirmation();

  await submitCode();

  expect(api.listRequests('POST /me/email/confirm')).toMatchObject([
    { body: { code: 'K7MQ4TXZ' } },
  ]);
  expect(runtime.store.getState().session.user?.emailConfirmed).toBe(true);
});

it('explains a wrong code', async () => {
  await renderConfirmation({
    'POST /me/email/confirm': createFieldProblem('code', 'email_code_invalid'),
  });

  await submitCode();

  expect(screen.getByText(/wrong or has expired/)).toBeVisible();
});

it('accepts an earlier code without sending another', async () => {
  const { api } = await renderConfirmation();

  await pressControl('I already have a code');

  expect(screen.getByLabelText('Code from the e-mail')).toBeOnTheScreen();
  expect(api.listRequests('POST /me/email/code')).toEqual([]);
});

it('sends a new code on request', async () => {
  const { api } = await renderConfirmation();
  await pressControl('Send code');

  await pressControl('Send a new code');

  expect(api.listRequests('POST /me/email/code')).toHaveLength(2);
});

it.each([
  [/hasn’t set up e-mail/, createProblem(409, 'mail_disabled')],
  [/^No connection/, createConnectionError()],
])('shows %s when no code was sent', async (expectedMessage, response) => {
  await renderConfirmation({ 'POST /me/email/code': response });

  await pressControl('Send code');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
