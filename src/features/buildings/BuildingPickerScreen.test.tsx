import { screen } from '@testing-library/react-native';

import {
  createBuilding,
  createSecondBuilding,
  createSecondBuildingManager,
  SECOND_BUILDING_ID,
} from '@test/fixtures/buildings';
import { BUILDING_ID, createPage } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { BuildingPickerScreen } from './BuildingPickerScreen';

it.each(['members', 'invitations'])('returns to the %s of the chosen building', async (section) => {
  await renderScreen(BuildingPickerScreen, {
    user: createSecondBuildingManager('property_manager'),
    params: { section, selectedId: BUILDING_ID },
    stubs: { 'GET /buildings': createPage([createBuilding(), createSecondBuilding()]) },
  });

  await pressControl(/Elm House/);

  expect(screen).toHavePathnameWithParams(`/manage/${section}?buildingId=${SECOND_BUILDING_ID}`);
});
