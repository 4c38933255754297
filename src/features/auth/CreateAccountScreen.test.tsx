import { screen } from '@testing-library/react-native';

import { createFieldProblem } from '@test/FakeApi';
import { BUILDING_ID, createSession, USER_ID } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { CreateAccountScreen } from './CreateAccountScreen';

const REGISTER_ROUTE = 'POST /auth/register';

const PREVIEW = {
  buildingId: BUILDING_ID,
  buildingName: 'Linden Court 12',
  street: 'Lindenstraße 12',
  unitLabel: '3rd floor left',
  role: 'resident',
  houseRules: 'Quiet hours start at 22:00.',
};

function renderCreateAccount(response = createSession()) {
  const stubs = { 'POST /auth/invite/check': PREVIEW, [REGISTER_ROUTE]: response };
  return renderScreen(CreateAccountScreen, { user: null, params: { code: 'K7MQ4TWX' }, stubs });
}

async function submitForm({ password = 'long enough', hasConsent = true } = {}) {
  await fillField('Your name', 'Maria Keller');
  await fillField('E-mail address', 'maria@example.org');
  await fillField('Password', password);
  if (hasConsent) {
    await pressControl(/I accept/, 'checkbox');
  }
  await pressControl('Create account');
}

it.each(['Linden Court 12', '3rd floor left', 'Resident'])(
  'shows "%s" from the code',
  async (text) => {
    await renderCreateAccount();

    expect(screen.getByText(text)).toBeVisible();
  },
);

it('shows the house rules before consent', async () => {
  await renderCreateAccount();

  await pressControl(/Read the house rules/);

  expect(screen.getByText(PREVIEW.houseRules)).toBeOnTheScreen();
});

it('signs the new user in', async () => {
  const { runtime } = await renderCreateAccount();

  await submitForm();

  expect(runtime.store.getState().session.user.id).toBe(USER_ID);
});

it.each([
  [{ password: '123456789' }, 'Use at least 10 characters.'],
  [{ hasConsent: false }, 'Please accept the rules to continue.'],
])('rejects %j without a request', async (values, expectedText) => {
  const { api } = await renderCreateAccount();

  await submitForm(values);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(api.listRequests(REGISTER_ROUTE)).toEqual([]);
});

it('keeps the input when the server refuses a field', async () => {
  await renderCreateAccount(createFieldProblem('email', 'email_taken'));

  await submitForm();

  expect(screen.getByText('This address already has an account.')).toBeVisible();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maria Keller');
});

it('leads to Sign in with an address that has an account', async () => {
  await renderCreateAccount(createFieldProblem('email', 'email_taken'));
  await submitForm();

  await pressControl(/Sign in/);

  expect(screen).toHavePathnameWithParams('/sign-in?email=maria%40example.org');
});

it('explains that another person has used the code meanwhile', async () => {
  await renderCreateAccount(createFieldProblem('code', 'code_used'));

  await submitForm();

  expect(screen.getByText(/already been used/)).toBeVisible();
});
