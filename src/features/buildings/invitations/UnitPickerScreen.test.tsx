import { screen } from '@testing-library/react-native';

import { createUnit } from '@test/fixtures/buildings';
import { BUILDING_ID, createPage, createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { UnitPickerScreen } from './UnitPickerScreen';

const renderPicker = (units = [createUnit()]) =>
  renderScreen(UnitPickerScreen, {
    user: createUser('property_manager'),
    params: { buildingId: BUILDING_ID },
    stubs: { 'GET /buildings/building-1/units': createPage(units) },
  });

it('returns to the form with the chosen unit', async () => {
  await renderPicker();

  await pressControl(/Attic/);

  expect(screen).toHavePathnameWithParams(
    '/manage/invitations/new?buildingId=building-1&unitId=unit-1',
  );
});

it('leads to the building when it has no units', async () => {
  await renderPicker([]);

  await pressControl('Open the building');

  expect(screen).toHavePathname('/manage/buildings/building-1');
});
