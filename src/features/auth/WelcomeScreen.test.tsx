import { screen } from '@testing-library/react-native';

import { createFieldProblem } from '@test/FakeApi';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { WelcomeScreen } from './WelcomeScreen';

const CHECK_ROUTE = 'POST /auth/invite/check';

function renderWelcome(response = {}, params = {}) {
  return renderScreen(WelcomeScreen, { user: null, params, stubs: { [CHECK_ROUTE]: response } });
}

it('opens Create account with the normalized code', async () => {
  await renderWelcome();

  await fillField('Invitation code', 'k7mq-4twx');
  await pressControl('Continue');

  expect(screen).toHavePathnameWithParams('/create-account?code=K7MQ4TWX');
});

it('reads the digits 0 and 1 as the letters O and I', async () => {
  await renderWelcome();

  await fillField('Invitation code', 'X1TV-0F55');

  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('XITVOF55');
});

it('rejects an incomplete code without a request', async () => {
  const { api } = await renderWelcome();

  await fillField('Invitation code', 'K7MQ');
  await pressControl('Continue');

  expect(screen.getByText('The code has 8 letters and digits.')).toBeVisible();
  expect(api.listRequests(CHECK_ROUTE)).toEqual([]);
});

it.each([
  ['code_invalid', /isn’t valid/],
  ['code_used', /already been used/],
  ['code_expired', /has expired/],
])('shows the reason %s beside the code', async (reason, expectedText) => {
  await renderWelcome(createFieldProblem('code', reason));

  await fillField('Invitation code', 'K7MQ4TWX');
  await pressControl('Continue');

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('fills in the code of an invitation link', async () => {
  await renderWelcome({}, { code: 'K7MQ4TWX' });

  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('K7MQ4TWX');
});

it('submits the code of a scanned invitation', async () => {
  await renderWelcome();

  await pressControl('Scan QR code');
  await fillField('QR code content', 'https://foyer.example/join/K7MQ4TWX');

  expect(screen).toHavePathnameWithParams('/create-account?code=K7MQ4TWX');
});

it('rejects a scanned QR code that is not an invitation', async () => {
  await renderWelcome();

  await pressControl('Scan QR code');
  await fillField('QR code content', 'https://example.org/menu');

  expect(screen.getByText('This QR code isn’t a Foyer invitation.')).toBeVisible();
});

it('offers the system settings when the camera permission is denied', async () => {
  const { adapters } = await renderWelcome();
  adapters.qrScanner.requestPermission.mockResolvedValue(false);

  await pressControl('Scan QR code');
  await pressControl('Open settings');

  expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
});
