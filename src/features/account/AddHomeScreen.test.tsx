import { screen } from '@testing-library/react-native';

import type { InvitationPreview } from '@/api/types';
import { createConnectionError, createFieldProblem, type Stubs } from '@test/FakeApi';
import { createMembership, createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { AddHomeScreen } from './AddHomeScreen';

const INVITATION: InvitationPreview = {
  buildingId: 'building-2',
  buildingName: 'Elm House',
  street: 'Ulmenweg 4',
  unitLabel: '2nd floor',
  role: 'owner',
  houseRules: 'Quiet after 22:00.',
};

function renderForm(stubs: Stubs = {}) {
  return renderScreen(AddHomeScreen, {
    params: { code: 'K7MQ4TXZ' },
    stubs: { 'POST /auth/invite/check': INVITATION, ...stubs },
  });
}

it('shows what a linked code grants before redeeming it', async () => {
  const { api } = await renderForm();

  await pressControl('Continue');

  expect(screen.getByText('Elm House')).toBeVisible();
  expect(screen.getByText(INVITATION.houseRules)).toBeVisible();
  expect(api.listRequests('POST /me/memberships')).toEqual([]);
});

it('opens Home in the new building', async () => {
  const { api, runtime } = await renderForm();
  const memberships = [
    createMembership('resident'),
    createMembership('owner', { buildingId: INVITATION.buildingId }),
  ];
  const user = createUser('resident', { memberships });
  api.addStubs({ 'POST /me/memberships': user, 'GET /me': user });
  await pressControl('Continue');

  await pressControl('Accept rules and join');

  expect(runtime.store.getState()).toMatchObject({
    session: { user },
    settings: { activeBuildingId: INVITATION.buildingId },
  });
  expect(screen).toHavePathname('/');
});

it('checks a scanned code', async () => {
  const { api } = await renderForm();

  await pressControl('Scan QR code');
  await fillField('QR code content', 'https://foyer.test/join/ABCD2345');

  expect(api.listRequests('POST /auth/invite/check')).toMatchObject([
    { body: { code: 'ABCD2345' } },
  ]);
});

it('returns to an empty input for another code', async () => {
  await renderForm();
  await pressControl('Continue');

  await pressControl('Use another code');

  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('');
});

it('explains a membership that the user already has', async () => {
  await renderForm({ 'POST /me/memberships': createFieldProblem('code', 'already_member') });
  await pressControl('Continue');

  await pressControl('Accept rules and join');

  expect(screen.getByText('You already have this membership.')).toBeVisible();
});

it.each([
  [/has expired/, createFieldProblem('code', 'code_expired')],
  [/^No connection/, createConnectionError()],
])('shows the error %s of the check', async (expectedMessage, response) => {
  await renderForm({ 'POST /auth/invite/check': response });

  await pressControl('Continue');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
