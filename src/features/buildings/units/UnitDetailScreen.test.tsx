import { screen } from '@testing-library/react-native';

import { createProblem, type Stubs } from '@test/FakeApi';
import { createOccupancy, createUnit } from '@test/fixtures/buildings';
import { BUILDING_ID, createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { UnitDetailScreen } from './UnitDetailScreen';

const MOVE_OUT_ROUTE = 'POST /occupancies/occupancy-1/move-out';

const renderUnit = (stubs: Stubs = {}) =>
  renderScreen(UnitDetailScreen, {
    user: createUser('property_manager'),
    params: { id: BUILDING_ID, unitId: 'unit-1' },
    stubs: { 'GET /units/unit-1': createUnit(), ...stubs },
  });

async function deleteUnit() {
  await pressControl('More actions');
  await pressControl(/Delete unit/);
  await pressControl('Delete');
}

it('shows the members and unused codes of a household', async () => {
  await renderUnit({
    'GET /units/unit-1': createUnit({ occupancies: [createOccupancy({ unusedCodeCount: 2 })] }),
  });

  expect(screen.getByText('Lena Hoffmann')).toBeVisible();
  expect(screen.getByText('2 unused codes')).toBeVisible();
});

it('shows the unit without members after a move-out', async () => {
  const { api } = await renderUnit({ [MOVE_OUT_ROUTE]: null });
  api.addStubs({ 'GET /units/unit-1': createUnit({ occupancies: [] }) });
  await pressControl('Record move-out');

  await pressControl('Record move-out');

  expect(screen.getAllByText('Nobody has joined yet')).toHaveLength(2);
});

it('records no move-out when the dialog is cancelled', async () => {
  const { api } = await renderUnit();
  await pressControl('Record move-out');

  await pressControl('Cancel');

  expect(api.listRequests(MOVE_OUT_ROUTE)).toEqual([]);
});

it('opens the invitation form with the unit and role', async () => {
  await renderUnit();

  await pressControl('Invite owner');

  expect(screen).toHavePathnameWithParams(
    '/manage/invitations/new?buildingId=building-1&unitId=unit-1&role=owner',
  );
});

it('leads from unused codes to the codes of the unit', async () => {
  await renderUnit({
    'GET /units/unit-1': createUnit({ occupancies: [createOccupancy({ unusedCodeCount: 1 })] }),
  });

  await pressControl(/1 unused code/);

  expect(screen).toHavePathnameWithParams(
    '/manage/invitations?buildingId=building-1&searchText=Attic',
  );
});

it('renames the unit', async () => {
  const { api } = await renderUnit({ 'PUT /units/unit-1': createUnit() });
  await pressControl('More actions');
  await pressControl(/Rename unit/);
  await fillField('Name of the unit', 'Loft');

  await pressControl('Save');

  expect(api.listRequests('PUT /units/unit-1')[0]?.body).toEqual({ label: 'Loft' });
});

it('goes back after deleting the unit', async () => {
  await renderUnit({ 'DELETE /units/unit-1': null });

  await deleteUnit();

  expect(screen).toHavePathname('/');
});

it('says why a unit with records is not deleted', async () => {
  await renderUnit({ 'DELETE /units/unit-1': createProblem(409, 'unit_has_records') });

  await deleteUnit();

  expect(screen.getByText(/holds damage reports or documents/)).toBeOnTheScreen();
});

it('explains a unit that no longer exists', async () => {
  await renderUnit({ 'GET /units/unit-1': createProblem(404, 'not_found') });

  expect(screen.getByText('Not available')).toBeVisible();
});
