import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createProblem } from '@test/FakeApi';
import { createSession } from '@test/fixtures/users';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { SignInScreen } from './SignInScreen';

async function renderFilledForm(response = createSession()) {
  const rendered = await renderScreen(SignInScreen, {
    user: null,
    stubs: { 'POST /auth/login': response },
  });
  await fillField('E-mail address', 'maria@example.org');
  await fillField('Password', 'long enough');
  return rendered;
}

it('stores the tokens in secure storage', async () => {
  const { adapters } = await renderFilledForm();

  await pressControl('Sign in');

  expect(await adapters.secureStorage.getItem('tokens')).toContain('refresh-1');
});

it('fills in the address from Create account', async () => {
  await renderScreen(SignInScreen, { user: null, params: { email: 'maria@example.org' } });

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('maria@example.org');
});

it('explains wrong credentials', async () => {
  await renderFilledForm(createProblem(401, 'invalid_credentials'));

  await pressControl('Sign in');

  expect(screen.getByText('The e-mail address or password is wrong.')).toBeVisible();
});

it('announces a refusal only on iOS, which has no live regions', async () => {
  await renderFilledForm(createProblem(401, 'invalid_credentials'));
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await pressControl('Sign in');

  const expected = Platform.OS === 'ios' ? ['The e-mail address or password is wrong.'] : [];
  expect(announce.mock.calls.map(([message]) => message)).toEqual(expected);
});

it('sends one request for a double tap', async () => {
  const { api } = await renderFilledForm();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime();

  expect(api.listRequests('POST /auth/login')).toHaveLength(1);
});
