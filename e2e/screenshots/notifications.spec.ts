import type { Page } from '@playwright/test';

import type { NotificationSettings } from '@/api/types';

import { ALL_ACCOUNTS, ALL_ROLES, captureScreen } from './captureScreen';

async function setPushPermission(page: Page, permission: string): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('preview.pushPermission', value), permission);
  await page.reload();
  await page.getByRole('button').first().waitFor();
}

captureScreen('notifications-inbox', {
  accounts: ALL_ACCOUNTS,
  path: '/notifications',
});

captureScreen('notifications-unread', {
  accounts: ['buildingManager'],
  path: '/notifications',
  prepare: (page, t) => page.getByRole('radio', { name: t('common.unread') }).click(),
});

captureScreen('notifications-settings', {
  accounts: ALL_ROLES,
  path: '/account/notifications',
});

captureScreen('notifications-settings-denied', {
  accounts: ['buildingManager'],
  path: '/account/notifications',
  prepare: (page) => setPushPermission(page, 'denied'),
});

captureScreen('notifications-quiet-hours', {
  accounts: ['resident'],
  path: '/account/notifications',
  async prepare(page, t) {
    // The screenshots share one database, so the change must not reach the server.
    await page.route('**/me/notification-settings', (route, request) =>
      request.method() === 'PUT'
        ? route.fulfill({ json: request.postDataJSON() as NotificationSettings })
        : route.fallback(),
    );
    await page.getByRole('switch', { name: t('notifications.quietHours.hint') }).click();
    await page.getByText(t('notifications.quietHours.end'), { exact: true }).waitFor();
    await page.mouse.wheel(0, 1000);
  },
});

captureScreen('notifications-explanation', {
  accounts: ['resident'],
  path: '/',
  async prepare(page, t) {
    await setPushPermission(page, 'requestable');
    await page
      .getByRole('button', { name: t('common.notNow') })
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  },
});
