import { screen } from '@testing-library/react-native';

import type { Building, Membership } from '@/api/types';
import { BUILDING_ID, createMembership, createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { HouseRulesScreen } from './HouseRulesScreen';

const MEMBERSHIPS = [
  createMembership('resident'),
  createMembership('owner', { buildingId: 'building-2', buildingName: 'Elm House' }),
];

const STUBS: Record<string, Partial<Building>> = {
  [`GET /buildings/${BUILDING_ID}`]: { houseRules: 'Quiet after 22:00.' },
  'GET /buildings/building-2': { houseRules: '' },
};

function renderRules(memberships: Membership[], isOffline = false) {
  return renderScreen(HouseRulesScreen, {
    user: createUser('resident', { memberships }),
    stubs: STUBS,
    isOffline,
  });
}

it('shows the rules of the active building', async () => {
  await renderRules(MEMBERSHIPS);

  expect(screen.getByText('Quiet after 22:00.')).toBeVisible();
});

it('explains that a selected building has no rules', async () => {
  await renderRules(MEMBERSHIPS);

  await pressControl('Building: Linden Court 12');
  await pressControl('Elm House', 'radio');

  expect(await screen.findByText(/hasn’t added house rules/)).toBeVisible();
});

it('loads the rules on retry after a network error', async () => {
  const { api } = await renderRules(MEMBERSHIPS, true);
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText('Quiet after 22:00.')).toBeVisible();
});

it('redirects a user without a membership', async () => {
  await renderRules([]);

  expect(screen).toHavePathname('/');
});
