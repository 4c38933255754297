import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Listing } from '@/api/types';

import { pressButton } from '../support/phone';
import { ALL_ROLES, captureScreen } from './captureScreen';
import { rewriteResponse } from './rewriteResponse';

const path = '/listings';

function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openOwnListing(page: Page, t: TFunction, title = /Parking space/): Promise<void> {
  await selectOption(page, t('listings.mine'));
  await pressButton(page, title);
}

async function openMenu(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, /Garage space/);
  await pressButton(page, t('common.moreActions'));
}

captureScreen('listings-list', {
  accounts: [...ALL_ROLES, 'emptyBuildingResident'],
  path,
});

captureScreen('listings-mine', {
  accounts: ['resident'],
  path,
  prepare: (page, t) => selectOption(page, t('listings.mine')),
});

captureScreen('listings-category', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await selectOption(page, t('listings.kinds.offered'));
    await selectOption(page, t('listings.categories.items'));
  },
});

captureScreen('listings-subscriptions', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await selectOption(page, t('listings.mine'));
    await pressButton(page, new RegExp(t('listings.follow.title')));
  },
});

captureScreen('listings-new', {
  accounts: [...ALL_ROLES, 'emptyBuildingManager'],
  path: '/listings/new',
});

captureScreen('listings-new-invalid', {
  accounts: ['resident'],
  path: '/listings/new?kind=wanted',
  prepare: (page, t) => pressButton(page, t('listings.post')),
});

captureScreen('listings-detail', {
  accounts: ALL_ROLES,
  path,
  prepare: (page) => pressButton(page, /Garage space/),
});

captureScreen('listings-detail-photos', {
  accounts: ['resident'],
  path,
  prepare: (page) => pressButton(page, /Child’s bike/),
});

captureScreen('listings-detail-own', { accounts: ['resident'], path, prepare: openOwnListing });

captureScreen('listings-detail-closed', {
  accounts: ['resident'],
  path,
  prepare: (page, t) => openOwnListing(page, t, /moving boxes/),
});

captureScreen('listings-reopen', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await openOwnListing(page, t, /moving boxes/);
    await pressButton(page, t('listings.reopen.action'));
  },
});

captureScreen('listings-detail-removed', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await rewriteResponse<Listing>(page, '/listings/*', (listing) => ({
      ...listing,
      status: 'removed',
      canReopen: false,
      removalReason: 'Please don’t leave boxes for collection in the stairwell.',
    }));
    await openOwnListing(page, t, /moving boxes/);
    await page.getByText(t('listings.errors.listing_removed')).waitFor();
  },
});

captureScreen('listings-detail-deleted', {
  accounts: ['resident'],
  path: '/listings/00000000-0000-4000-8000-000000000000',
});

captureScreen('listings-edit', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await openOwnListing(page, t);
    await pressButton(page, t('common.edit'));
  },
});

captureScreen('listings-close', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await openOwnListing(page, t);
    await pressButton(page, t('listings.close.action'));
  },
});

captureScreen('listings-menu', {
  accounts: ['neighbor', 'propertyManager'],
  path,
  prepare: openMenu,
});

for (const [name, account, actionKey] of [
  ['delete', 'neighbor', 'listings.delete.action'],
  ['flag', 'resident', 'listings.flag'],
  ['remove', 'propertyManager', 'moderation.removeListing.action'],
] as const) {
  captureScreen(`listings-${name}`, {
    accounts: [account],
    path,
    async prepare(page, t) {
      await openMenu(page, t);
      await pressButton(page, t(actionKey));
    },
  });
}
