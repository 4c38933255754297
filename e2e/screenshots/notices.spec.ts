import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Building } from '@/api/types';

import { pressButton } from '../support/phone';
import { ALL_ACCOUNTS, ALL_ROLES, captureScreen } from './captureScreen';
import { rewriteResponse } from './rewriteResponse';

/** Leaves the requests for read markers unanswered, so that the seeded data stays unread. */
async function openNotice(page: Page, title = /Water shut off/): Promise<void> {
  await page.route('**/read', noop);
  await pressButton(page, title);
}

async function openMenu(page: Page, t: TFunction): Promise<void> {
  await openNotice(page);
  await pressButton(page, t('common.moreActions'));
}

captureScreen('notices-home', {
  accounts: ALL_ACCOUNTS,
  path: '/',
});

captureScreen('notices-setup', {
  accounts: ['emptyBuildingManager'],
  path: '/',
  async prepare(page, t) {
    await rewriteResponse<Building>(page, '/buildings/*', (building) => ({
      ...building,
      stats: building.stats && { ...building.stats, joinedUnitCount: 0 },
    }));
    await page.reload();
    await page.getByText(t('notices.setup.title')).waitFor();
  },
});

captureScreen('notices-board', {
  accounts: ['owner', 'propertyManager'],
  path: '/',
  prepare: (page) =>
    page.getByRole('button', { name: /Water shut off/ }).evaluate((card) => card.scrollIntoView()),
});

captureScreen('notices-search', {
  accounts: ['propertyManager'],
  path: '/',
  async prepare(page) {
    await page.getByRole('searchbox').fill('please');
    await page.waitForResponse(/q=please/);
  },
});

captureScreen('notices-detail', {
  accounts: ALL_ROLES,
  path: '/',
  prepare: (page) => openNotice(page),
});

captureScreen('notices-scheduled', {
  accounts: ['propertyManager'],
  path: '/',
  prepare: (page) => openNotice(page, /stairwell is being painted/),
});

captureScreen('notices-reach', {
  accounts: ['buildingManager'],
  path: '/',
  async prepare(page, t) {
    await openNotice(page);
    await page.getByRole('button', { name: t('notices.reach.remind') }).scrollIntoViewIfNeeded();
  },
});

captureScreen('notices-units-without-app', {
  accounts: ['buildingManager'],
  path: '/',
  async prepare(page, t) {
    await openNotice(page);
    await pressButton(page, new RegExp(t('notices.reach.unitsWithoutApp')));
  },
});

captureScreen('notices-remind', {
  accounts: ['buildingManager'],
  path: '/',
  async prepare(page, t) {
    await openNotice(page);
    await pressButton(page, t('notices.reach.remind'));
  },
});

captureScreen('notices-menu', { accounts: ['buildingManager'], path: '/', prepare: openMenu });

captureScreen('notices-cancel', {
  accounts: ['buildingManager'],
  path: '/',
  async prepare(page, t) {
    await openMenu(page, t);
    await pressButton(page, t('notices.cancellation.action'));
  },
});

captureScreen('notices-edit', {
  accounts: ['buildingManager', 'propertyManager'],
  path: '/',
  async prepare(page, t) {
    await openMenu(page, t);
    await pressButton(page, t('common.edit'));
  },
});

captureScreen('notices-new', {
  accounts: ['buildingManager', 'propertyManager', 'emptyBuildingManager'],
  path: '/notices/new',
});

captureScreen('notices-new-schedule', {
  accounts: ['propertyManager'],
  path: '/notices/new',
  async prepare(page, t) {
    await page.getByRole('switch', { name: t('notices.form.publishLater') }).click();
    await page.getByText(t('notices.form.notificationHints.schedule')).scrollIntoViewIfNeeded();
  },
});

captureScreen('notices-new-buildings', {
  accounts: ['propertyManager'],
  path: '/notices/new',
  prepare: (page, t) => pressButton(page, new RegExp(`^${t('notices.form.buildings')}:`)),
});

captureScreen('notices-appointments', {
  accounts: ALL_ACCOUNTS,
  path: '/appointments',
});
