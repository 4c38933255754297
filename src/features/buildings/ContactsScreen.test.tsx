import { screen } from '@testing-library/react-native';

import { createBuilding } from '@test/fixtures/buildings';
import { createUser } from '@test/fixtures/users';
import { closeApp, pressControl, renderScreen } from '@test/renderScreen';

import { ContactsScreen } from './ContactsScreen';
import { useBuildingSync } from './useBuildingSync';

const renderContacts = (building = createBuilding(), user = createUser()) =>
  renderScreen(ContactsScreen, { user, stubs: { 'GET /buildings/building-1': building } });

it('shows the emergency instructions and the house rules', async () => {
  await renderContacts();

  expect(screen.getByText('Close the main valve.')).toBeVisible();
  expect(screen.getByText('Quiet hours start at 22:00.')).toBeVisible();
});

it.each([
  ['+49 (0)30 23125-110', 'tel:+493023125110'],
  ['office@example.org', 'mailto:office@example.org'],
])('opens %s as %s', async (label, expectedUrl) => {
  const { adapters } = await renderContacts();

  await pressControl(label);

  expect(adapters.system.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('shows the contacts after an offline restart without having been opened', async () => {
  function SyncHost() {
    useBuildingSync();
    return null;
  }
  const { adapters } = await renderScreen(SyncHost, {
    stubs: { 'GET /buildings/building-1': createBuilding() },
  });
  await closeApp();

  await renderScreen(ContactsScreen, { adapters, user: null, isOffline: true });

  expect(screen.getByText('Plumber')).toBeVisible();
});

it('shows general advice and a retry button when loading fails', async () => {
  await renderScreen(ContactsScreen, { isOffline: true });

  expect(screen.getByText(/call the emergency services/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});

it.each([
  ['resident', '/conversations/new'],
  ['property_manager', '/manage/buildings/building-1/edit'],
] as const)('leads a %s from the empty state to %s', async (role, expectedPath) => {
  await renderContacts(createBuilding({ contacts: [] }), createUser(role));

  await pressControl(/No contacts listed yet/);

  expect(screen).toHavePathname(expectedPath);
});
