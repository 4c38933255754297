import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createMembership, createUser } from '@test/fixtures/users';
import { advanceTime, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { BuildingSwitcher } from './BuildingSwitcher';

const SEARCH_LABEL = 'Search by name or street';

async function openSwitcher(buildingCount) {
  const memberships = range(buildingCount).map((index) =>
    createMembership('property_manager', {
      buildingId: `building-${index}`,
      buildingName: `House ${index}`,
      street: index === 17 ? 'Mühlenweg' : 'Ring',
    }),
  );
  await renderScreen(BuildingSwitcher, { user: createUser('property_manager', { memberships }) });
  await pressControl(/switch building/);
}

async function searchBuildings(searchText) {
  await fillField(SEARCH_LABEL, searchText);
  await advanceTime(300);
}

it('has no search field for a few buildings', async () => {
  await openSwitcher(3);

  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});

it('filters many buildings by street', async () => {
  await openSwitcher(30);

  await searchBuildings('mühlen');

  expect(screen.getByRole('radio')).toHaveTextContent(/House 17/);
});

it('says when no building matches', async () => {
  await openSwitcher(30);

  await searchBuildings('harbour');

  expect(screen.getByText(/Nothing matches “harbour”/)).toBeOnTheScreen();
});

it('lists all buildings again when it reopens', async () => {
  await openSwitcher(30);
  await searchBuildings('mühlen');
  await pressControl(/House 17/, 'radio');

  await pressControl('House 17, switch building');

  expect(screen.getAllByRole('radio')).toHaveLength(30);
});
