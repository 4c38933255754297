import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import type { User } from '@/api/types';

import { pressButton } from '../support/phone';
import { ALL_ROLES, captureScreen } from './captureScreen';

captureScreen('navigation-not-found', { accounts: ['resident'], path: '/unknown' });

captureScreen('navigation-drawer', {
  accounts: ALL_ROLES,
  path: '/',
  prepare: (page, t) => pressButton(page, t('common.openMenu')),
});

captureScreen('navigation-switcher', {
  accounts: ['owner'],
  path: '/listings',
  prepare: (page, t) => pressButton(page, t('common.switchBuilding', { name: 'Linden Court 12' })),
});

captureScreen('navigation-switcher-search', {
  accounts: ['resident'],
  path: '/listings',
  async prepare(page, t) {
    // No seeded account has enough buildings for the search.
    await page.route('**/me', async (route) => {
      const response = await route.fetch();
      const user = (await response.json()) as User;
      const addedMemberships = range(1, 30).map((number) => ({
        ...user.memberships[0],
        buildingId: `building-${number}`,
        buildingName: `Harbour View ${number}`,
        street: `Hafenstraße ${number}`,
      }));
      const memberships = [...user.memberships, ...addedMemberships];
      await route.fulfill({ response, json: { ...user, memberships } });
    });
    await page.reload();
    await pressButton(page, t('common.switchBuilding', { name: 'Linden Court 12' }));
    const searchField = page.getByRole('searchbox', { name: t('common.searchBuildings') });
    // Unlike fill, click waits until the sheet has stopped moving.
    await expect(searchField).toBeInViewport();
    await searchField.click();
    await searchField.fill('view 2');
  },
});

captureScreen('navigation-sign-out', {
  accounts: ['resident'],
  path: '/',
  async prepare(page, t) {
    await pressButton(page, t('common.openMenu'));
    await pressButton(page, t('auth.signOut'));
  },
});
