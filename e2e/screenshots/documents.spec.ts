import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { chooseTextFiles } from '../support/files';
import { pressButton, setAirplaneMode } from '../support/phone';
import { ALL_ACCOUNTS, ALL_ROLES, captureScreen } from './captureScreen';

const FOLDER_PATH = '/documents/folders/contracts';

/** Leaves the requests that record an opening unanswered, so that the seeded data stays unchanged. */
async function saveRecentDocuments(page: Page): Promise<void> {
  await page.route('**/opened', noop);
  for (const title of [/^Tenancy agreement/, /^Waste collection/]) {
    await Promise.all([page.waitForEvent('download'), pressButton(page, title)]);
  }
}

async function openFilledStorage(page: Page): Promise<void> {
  await saveRecentDocuments(page);
  await page.goto('/account/storage');
  await page.getByText('Tenancy agreement.pdf').waitFor();
}

function openDetails(page: Page, t: TFunction): Promise<void> {
  return pressButton(page, t('documents.actionsFor', { title: 'Tenancy agreement' }));
}

captureScreen('documents-overview', {
  accounts: ALL_ACCOUNTS,
  path: '/documents',
});

captureScreen('documents-offline', {
  accounts: ['resident'],
  path: '/documents',
  async prepare(page) {
    await saveRecentDocuments(page);
    await setAirplaneMode(page, true);
  },
});

captureScreen('documents-folder', {
  accounts: ALL_ACCOUNTS,
  path: '/documents/folders/operating_costs',
});

captureScreen('documents-search', {
  accounts: [...ALL_ROLES, 'emptyBuildingResident'],
  path: '/documents/search',
});

captureScreen('documents-detail', {
  accounts: ['resident', 'propertyManager'],
  path: FOLDER_PATH,
  prepare: openDetails,
});

for (const [name, labelKey] of [
  ['rename', 'documents.manage.rename'],
  ['move', 'documents.manage.move'],
  ['delete', 'common.delete'],
] as const) {
  captureScreen(`documents-${name}`, {
    accounts: ['propertyManager'],
    path: FOLDER_PATH,
    async prepare(page, t) {
      await openDetails(page, t);
      await pressButton(page, t(labelKey));
    },
  });
}

captureScreen('documents-replace', {
  accounts: ['propertyManager'],
  path: FOLDER_PATH,
  async prepare(page, t) {
    await openDetails(page, t);
    await chooseTextFiles(page, t('documents.manage.replace'), { 'Signed agreement.txt': 'Terms' });
  },
});

captureScreen('documents-upload', { accounts: ['propertyManager'], path: '/documents/upload' });

captureScreen('documents-upload-files', {
  accounts: ['propertyManager'],
  path: '/documents/upload',
  prepare: (page, t) =>
    chooseTextFiles(page, t('documents.upload.chooseFiles'), {
      'Meter readings.txt': '4711',
      'Key list.txt': 'Three keys',
    }),
});

captureScreen('documents-upload-unit', {
  accounts: ['propertyManager'],
  path: '/documents/upload',
  async prepare(page, t) {
    await page.getByRole('radio', { name: t('documents.audiences.unit') }).click();
    await page.getByRole('radio', { name: 'Attic' }).scrollIntoViewIfNeeded();
  },
});

captureScreen('documents-upload-preview', {
  accounts: ['propertyManager'],
  path: '/documents/upload',
  async prepare(page, t) {
    await page.getByRole('radio', { name: t('documents.audiences.unit') }).click();
    await page.getByRole('radio', { name: '3rd floor left' }).click();
    await page.getByRole('radio', { name: t('documents.households.both') }).click();
    await page.getByText('Maria Keller').scrollIntoViewIfNeeded();
  },
});

captureScreen('documents-storage-empty', { accounts: ALL_ROLES, path: '/account/storage' });

captureScreen('documents-storage', {
  accounts: ['resident'],
  path: '/documents',
  prepare: openFilledStorage,
});

captureScreen('documents-storage-clear', {
  accounts: ['resident'],
  path: '/documents',
  async prepare(page, t) {
    await openFilledStorage(page);
    await pressButton(page, t('documents.storage.clear'));
  },
});
