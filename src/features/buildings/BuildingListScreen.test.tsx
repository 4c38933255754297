import { screen } from '@testing-library/react-native';

import { createBuilding } from '@test/fixtures/buildings';
import { createPage, createUser } from '@test/fixtures/users';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { BuildingListScreen } from './BuildingListScreen';

const totals = { unitCount: 900, joinedUnitCount: 640, openReportCount: 31, unusedCodeCount: 260 };
const stubs = { 'GET /buildings': { ...createPage([createBuilding()]), totals } };
const user = createUser('property_manager');

it('shows the totals and the counts of each building from one request', async () => {
  const { api } = await renderScreen(BuildingListScreen, { user, stubs });

  expect(screen.getByText('640 of 900')).toBeVisible();
  expect(screen.getByText('9 of 12 units joined')).toBeVisible();
  expect(api.listRequests('GET /buildings')).toHaveLength(1);
});

it('searches the managed buildings', async () => {
  const { api } = await renderScreen(BuildingListScreen, { user, stubs });
  api.addStubs({ 'GET /buildings': createPage([]) });

  await fillField('Search by name or street', 'oak');
  await advanceTime(300);

  expect(await screen.findByText('Nothing found')).toBeVisible();
  expect(api.listRequests('GET /buildings').at(-1)?.params).toEqual({ managed: true, q: 'oak' });
});

it.each([
  [/Linden Court 12/, '/manage/buildings/building-1'],
  [/Import from a spreadsheet/, '/manage/buildings/import'],
  ['Building', '/manage/buildings/new'],
])('navigates from %s to %s', async (name, expectedPath) => {
  await renderScreen(BuildingListScreen, { user, stubs });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

it('retries after a connection error', async () => {
  const { api } = await renderScreen(BuildingListScreen, { user, stubs, isOffline: true });
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText('Linden Court 12')).toBeVisible();
});

it('is unavailable to a building manager', async () => {
  await renderScreen(BuildingListScreen, { user: createUser('building_manager'), stubs });

  expect(screen.getByText(/Only a building’s property managers/)).toBeVisible();
});
