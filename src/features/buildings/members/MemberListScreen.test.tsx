import { screen } from '@testing-library/react-native';

import {
  createMember,
  createSecondBuildingManager,
  createStaffMember,
} from '@test/fixtures/buildings';
import { createPage, createUser } from '@test/fixtures/users';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { MemberListScreen } from './MemberListScreen';

const ROUTE = 'GET /buildings/building-1/members';

const renderMembers = (user = createUser('property_manager'), isOffline = false) =>
  renderScreen(MemberListScreen, {
    user,
    isOffline,
    stubs: {
      [ROUTE]: createPage([createMember()]),
      'GET /buildings/building-2/members': createPage([createStaffMember()]),
    },
  });

it('lists a member with role and unit', async () => {
  await renderMembers();

  expect(screen.getByRole('button', { name: 'Lena Hoffmann' })).toHaveTextContent(
    /Resident.*Attic/,
  );
});

it('opens a member', async () => {
  await renderMembers();

  await pressControl('Lena Hoffmann');

  expect(screen).toHavePathname('/manage/members/membership-2');
});

it('combines the search text with the role filter', async () => {
  const { api } = await renderMembers();
  await fillField('Search by name, unit or e-mail', 'attic');
  await advanceTime(300);

  await pressControl('Owner', 'radio');

  expect(api.listRequests(ROUTE).at(-1)?.params).toEqual({ role: 'owner', q: 'attic' });
});

it('explains a role without members', async () => {
  const { api } = await renderMembers();
  api.addStubs({ [ROUTE]: createPage([]) });

  await pressControl('Owner', 'radio');

  expect(screen.getByText('Nobody has this role yet')).toBeVisible();
});

it('uses a managed building when the user is a resident of the active one', async () => {
  await renderMembers(createSecondBuildingManager('resident'));

  expect(screen.getByText('Jonas Berg')).toBeVisible();
});

it('opens the building picker for a manager of several buildings', async () => {
  await renderMembers(createSecondBuildingManager('property_manager'));

  await pressControl(/Change/);

  expect(screen).toHavePathnameWithParams(
    '/manage/buildings/choose?section=members&selectedId=building-1',
  );
});

it('offers a retry while offline', async () => {
  await renderMembers(createUser('property_manager'), true);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
