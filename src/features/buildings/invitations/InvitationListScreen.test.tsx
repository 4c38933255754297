import { screen } from '@testing-library/react-native';

import { createBuilding, createInvitation } from '@test/fixtures/buildings';
import { createPage, createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { InvitationListScreen } from './InvitationListScreen';

const LIST_ROUTE = 'GET /buildings/building-1/invitations';

const renderInvitations = (invitations = [createInvitation()], isOffline = false) =>
  renderScreen(InvitationListScreen, {
    user: createUser('property_manager'),
    isOffline,
    stubs: { 'GET /buildings/building-1': createBuilding(), [LIST_ROUTE]: createPage(invitations) },
  });

async function chooseAction(name: RegExp) {
  await pressControl(/ABCD-2345/);
  await pressControl(name);
}

it('names the member who used a code and offers no action for it', async () => {
  await renderInvitations([createInvitation({ status: 'used', usedByName: 'Lena Hoffmann' })]);

  expect(screen.getByText('by Lena Hoffmann')).toBeVisible();
  expect(screen.queryByRole('button', { name: /ABCD-2345/ })).toBeNull();
});

it('explains a building without codes', async () => {
  await renderInvitations([]);

  expect(screen.getByText('No codes yet')).toBeVisible();
});

it('offers a retry while offline', async () => {
  await renderInvitations([], true);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

it('filters by status', async () => {
  const { api } = await renderInvitations();

  await pressControl('Expired', 'radio');

  expect(api.listRequests(LIST_ROUTE).at(-1)?.params).toEqual({ status: 'expired' });
});

it('starts with the search text of the route', async () => {
  const { api } = await renderScreen(InvitationListScreen, {
    user: createUser('property_manager'),
    params: { searchText: 'Attic' },
    stubs: { [LIST_ROUTE]: createPage([createInvitation()]) },
  });

  expect(screen.getByDisplayValue('Attic')).toBeVisible();
  expect(api.listRequests(LIST_ROUTE)).toMatchObject([{ params: { q: 'Attic' } }]);
});

it('copies a code', async () => {
  const { adapters } = await renderInvitations();

  await chooseAction(/Copy code/);

  expect(adapters.system.copyText).toHaveBeenCalledWith('ABCD2345');
});

it('shares a code with its link', async () => {
  const { adapters } = await renderInvitations();

  await chooseAction(/Share/);

  expect(adapters.system.shareText).toHaveBeenCalledWith(
    expect.stringContaining('ABCD-2345.\nhttps://foyer.test/join/ABCD2345'),
  );
});

it('sends a code by e-mail in the chosen language', async () => {
  const { api } = await renderInvitations();
  await chooseAction(/Send by e-mail/);
  await fillField('E-mail address', 'nora@example.org');
  await pressControl('In German', 'radio');

  await pressControl('Send');

  expect(api.listRequests('POST /invitations/invitation-1/mail')[0]?.body).toEqual({
    email: 'nora@example.org',
    locale: 'de',
  });
});

it('shows a code as revoked after revoking it', async () => {
  const { api } = await renderInvitations();
  const revoked = createInvitation({ status: 'revoked' });
  api.addStubs({
    'POST /invitations/invitation-1/revoke': revoked,
    [LIST_ROUTE]: createPage([revoked]),
  });
  await chooseAction(/Revoke/);

  await pressControl('Revoke');

  expect(screen.getByText('no longer valid')).toBeOnTheScreen();
});

it('reissues an expired code with its original lifetime', async () => {
  const { api } = await renderInvitations([createInvitation({ status: 'expired' })]);
  await chooseAction(/Reissue/);

  await pressControl('Reissue');

  expect(api.listRequests('POST /invitations/invitation-1/reissue')[0]?.body).toMatchObject({
    expiresInDays: 14,
  });
});

it('shares the letters of all unused codes as a PDF', async () => {
  const { adapters } = await renderInvitations();
  await pressControl(/Print letters for 2 unused codes/);

  await pressControl('PDF in German');

  expect(adapters.fileViewer.shareFile).toHaveBeenCalledWith(
    expect.stringContaining('Einladungen Linden Court 12.pdf'),
    'application/pdf',
  );
});

it('downloads the letter of one code', async () => {
  const { adapters } = await renderInvitations();
  await chooseAction(/Print letter$/);

  await pressControl('PDF in English');

  expect(adapters.fileStorage.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringContaining('invitation-letters?invitationId=invitation-1&locale=en'),
    }),
  );
});
