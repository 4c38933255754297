import { screen } from '@testing-library/react-native';

import { createFieldProblem, createProblem, type Stubs } from '@test/FakeApi';
import { createBuilding, createSecondBuildingManager, createUnit } from '@test/fixtures/buildings';
import { BUILDING_ID, createPage, createUser } from '@test/fixtures/users';
import { fillField, pressControl, renderScreen } from '@test/renderScreen';

import { BuildingDetailScreen } from './BuildingDetailScreen';

const renderDetail = (stubs: Stubs = {}, user = createSecondBuildingManager('property_manager')) =>
  renderScreen(BuildingDetailScreen, {
    user,
    params: { id: BUILDING_ID },
    stubs: {
      'GET /buildings/building-1': createBuilding(),
      'GET /buildings/building-1/units': createPage([createUnit()]),
      ...stubs,
    },
  });

async function addUnit(label: string) {
  await pressControl('Unit');
  await fillField('Name of the unit', label);
  await pressControl('Save');
}

async function openDeletionDialog() {
  await pressControl('More actions');
  await pressControl(/Delete building/);
}

it('lists a unit with its members and opens it', async () => {
  await renderDetail();

  await pressControl('Lena Hoffmann');

  expect(screen).toHavePathname('/manage/buildings/building-1/units/unit-1');
});

it('offers the import in a building without units', async () => {
  await renderDetail({ 'GET /buildings/building-1/units': createPage([]) });

  await pressControl('Import from a spreadsheet');

  expect(screen).toHavePathname('/manage/buildings/import');
});

it('opens the form for the codes of all units', async () => {
  await renderDetail();

  await pressControl('Invite all units');

  expect(screen).toHavePathnameWithParams(
    '/manage/invitations/new?buildingId=building-1&scope=building',
  );
});

it('lists a unit after it was added', async () => {
  const unit = createUnit({ label: 'Basement' });
  const { api } = await renderDetail({ 'POST /buildings/building-1/units': unit });
  api.addStubs({ 'GET /buildings/building-1/units': createPage([unit]) });

  await addUnit('Basement');

  expect(await screen.findByText('Basement')).toBeVisible();
});

it('shows a duplicate label beside the field', async () => {
  await renderDetail({
    'POST /buildings/building-1/units': createFieldProblem('label', 'label_taken'),
  });

  await addUnit('Attic');

  expect(screen.getByText('The building already has a unit with this name.')).toBeVisible();
});

it('keeps the typed label while offline', async () => {
  const { api } = await renderDetail();
  api.isOffline = true;

  await addUnit('Basement');

  expect(screen.getByText(/No connection/)).toBeVisible();
  expect(screen.getByLabelText('Name of the unit')).toHaveDisplayValue('Basement');
});

it('goes back after deleting the building', async () => {
  await renderDetail({ 'DELETE /buildings/building-1': null });
  await openDeletionDialog();

  await pressControl('Delete');

  expect(screen).toHavePathname('/');
});

it('says why a building with records is not deleted', async () => {
  await renderDetail({
    'DELETE /buildings/building-1': createProblem(409, 'building_has_records'),
  });
  await openDeletionDialog();

  await pressControl('Delete');

  expect(screen.getByText(/because it holds notices/)).toBeOnTheScreen();
});

it('warns before deleting the only managed building', async () => {
  await renderDetail({}, createUser('property_manager'));

  await openDeletionDialog();

  expect(screen.getByText(/the only building you manage/)).toBeVisible();
});
