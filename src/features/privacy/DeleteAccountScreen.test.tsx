import { screen } from '@testing-library/react-native';

import { createConnectionError, createFieldProblem } from '@test/FakeApi';
import { createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { DeleteAccountScreen } from './DeleteAccountScreen';

async function submitDeletion(response: unknown) {
  const rendered = await renderScreen(DeleteAccountScreen, {
    stubs: { 'POST /me/deletion': response },
  });
  await pressControl('Delete my account');
  await fillField('Password', 'my password');
  await pressControl('Delete');
  return rendered;
}

it('says what is erased and what is kept', async () => {
  await renderScreen(DeleteAccountScreen);

  expect(screen.getByText('Erased within 30 days')).toBeVisible();
  expect(screen.getByText('Kept, without your name')).toBeVisible();
});

it('warns a property manager about buildings without a manager', async () => {
  await renderScreen(DeleteAccountScreen, { user: createUser('property_manager') });

  expect(screen.getByText(/only property manager/)).toBeVisible();
});

it('sends the password', async () => {
  const { api } = await submitDeletion(null);

  expect(api.listRequests('POST /me/deletion')).toMatchObject([
    { body: { password: 'my password' } },
  ]);
});

it('removes the account from the phone', async () => {
  const { runtime } = await submitDeletion(null);

  expect(runtime.store.getState().session).toMatchObject({ user: null, expiredEmail: null });
  expect(await runtime.tokenStore.getTokens()).toBeNull();
});

it.each([
  [/isn’t your current password/, createFieldProblem('password', 'password_wrong')],
  [/^No connection/, createConnectionError()],
])('stays signed in and shows the error %s', async (expectedMessage, response) => {
  const { runtime } = await submitDeletion(response);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(runtime.store.getState().session.user).not.toBeNull();
});

it('shares the downloaded export', async () => {
  const { adapters } = await renderScreen(DeleteAccountScreen);

  await pressControl(/^Download my data/);

  expect(adapters.fileViewer.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/Foyer-data-2027-01-08\.zip$/),
    'application/zip',
  );
});

it('reports a failed export', async () => {
  const { adapters } = await renderScreen(DeleteAccountScreen);
  jest.mocked(adapters.fileStorage.downloadFile).mockRejectedValue(new Error('connection lost'));

  await pressControl(/^Download my data/);

  expect(screen.getByText(/couldn’t be downloaded/)).toBeOnTheScreen();
});
