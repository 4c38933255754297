import { screen } from '@testing-library/react-native';

import { createProblem } from '@test/FakeApi';
import {
  createMember,
  createSecondBuildingManager,
  createStaffMember,
} from '@test/fixtures/buildings';
import { createUser, USER_ID } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { MemberDetailScreen } from './MemberDetailScreen';

const REMOVAL_ROUTE = 'DELETE /memberships/membership-2';

const renderMember = (response: unknown = createMember(), user = createUser('property_manager')) =>
  renderScreen(MemberDetailScreen, {
    user,
    params: { id: 'membership-2' },
    stubs: { 'GET /memberships/membership-2': response },
  });

it('opens the unit of a resident', async () => {
  await renderMember();

  await pressControl(/Attic/);

  expect(screen).toHavePathname('/manage/buildings/building-1/units/unit-1');
});

it('opens the assignments of staff', async () => {
  await renderMember(createStaffMember());

  await pressControl(/Works in 1 of your buildings/);

  expect(screen).toHavePathname('/manage/members/membership-2/assign');
});

it('goes back after removing the member', async () => {
  const { api } = await renderMember();
  api.addStubs({ [REMOVAL_ROUTE]: null });
  await pressControl('Remove member');

  await pressControl('Remove');

  expect(screen).toHavePathname('/');
});

it('goes back after recording the move-out', async () => {
  const { api } = await renderMember();
  api.addStubs({ 'POST /occupancies/occupancy-1/move-out': null });
  await pressControl('Record move-out');

  await pressControl('Record move-out');

  expect(screen).toHavePathname('/');
});

it('says why the last property manager is not removed', async () => {
  const { api } = await renderMember(
    createStaffMember({ userId: USER_ID, role: 'property_manager' }),
  );
  api.addStubs({ [REMOVAL_ROUTE]: createProblem(409, 'last_property_manager') });
  await pressControl('Remove member');

  await pressControl('Remove');

  expect(screen.getByText(/A building needs a property manager/)).toBeVisible();
});

it('offers no removal to the property manager of another building', async () => {
  await renderMember(createStaffMember(), createSecondBuildingManager('resident'));

  expect(screen.getByText('Jonas Berg')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove member' })).toBeNull();
});

it('explains a membership that has ended', async () => {
  await renderMember(createProblem(404, 'not_found'));

  expect(screen.getByText('This person is no longer a member of the building.')).toBeVisible();
});
