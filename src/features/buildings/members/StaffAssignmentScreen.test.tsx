import { screen } from '@testing-library/react-native';

import {
  createBuilding,
  createSecondBuilding,
  createSecondBuildingManager,
  createStaffMember,
} from '@test/fixtures/buildings';
import { createPage } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { StaffAssignmentScreen } from './StaffAssignmentScreen';

const ROUTE = 'POST /buildings/building-2/members';

const renderAssignments = () =>
  renderScreen(StaffAssignmentScreen, {
    user: createSecondBuildingManager('property_manager'),
    params: { id: 'membership-2' },
    stubs: {
      'GET /memberships/membership-2': createStaffMember(),
      'GET /buildings': createPage([createBuilding(), createSecondBuilding()]),
      [ROUTE]: createStaffMember(),
    },
  });

it('does not offer a building that is already assigned', async () => {
  await renderAssignments();

  expect(screen.getByText('Assigned')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Linden Court 12/ })).toBeNull();
});

it('assigns the same role in another building', async () => {
  const { api } = await renderAssignments();
  await pressControl(/Elm House/);

  await pressControl('Assign');

  expect(api.listRequests(ROUTE)[0]?.body).toEqual({ userId: 'user-3', role: 'building_manager' });
});
