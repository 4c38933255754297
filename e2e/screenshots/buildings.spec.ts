import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Building, UnitPage } from '@/api/types';

import { pressButton } from '../support/phone';
import { chooseImportFile, IMPORT_LINES } from '../support/unitImport';
import { ALL_ACCOUNTS, captureScreen } from './captureScreen';
import { rewriteResponse } from './rewriteResponse';

/** Captures what a property manager sees after pressing the buttons of `listButtons` in order. */
function captureManagement(
  name: string,
  path: string,
  listButtons: (t: TFunction) => (string | RegExp)[] = () => [],
) {
  captureScreen(`buildings-${name}`, {
    accounts: ['propertyManager'],
    path: `/manage/${path}`,
    async prepare(page: Page, t: TFunction) {
      for (const button of listButtons(t)) {
        await pressButton(page, button);
      }
    },
  });
}

const LINDEN_COURT = /Linden Court 12.*Lindenstraße/;
const managers = ['propertyManager' as const, 'emptyBuildingManager' as const];

captureScreen('buildings-contacts', {
  accounts: ALL_ACCOUNTS,
  path: '/contacts',
});

captureScreen('buildings-list', { accounts: [...managers, 'resident'], path: '/manage/buildings' });
captureManagement('detail', 'buildings', () => [LINDEN_COURT]);
captureScreen('buildings-detail-empty', {
  accounts: ['emptyBuildingManager'],
  path: '/manage/buildings',
  async prepare(page, t) {
    await rewriteResponse<UnitPage>(page, '/buildings/*/units*', (unitPage) => ({
      ...unitPage,
      items: [],
    }));
    await rewriteResponse<Building>(page, '/buildings/*', (building) => ({
      ...building,
      stats: building.stats && { ...building.stats, unitCount: 0 },
    }));
    await pressButton(page, /Birch Gardens/);
    await page.reload();
    await page.getByText(t('buildings.units.emptyMessage')).waitFor();
  },
});
captureManagement('detail-menu', 'buildings', (t) => [LINDEN_COURT, t('common.moreActions')]);
captureManagement('detail-delete', 'buildings', (t) => [
  LINDEN_COURT,
  t('common.moreActions'),
  t('buildings.detail.delete'),
]);
captureManagement('form-new', 'buildings/new');
captureScreen('buildings-form-edit', {
  accounts: ['propertyManager'],
  path: '/contacts',
  async prepare(page, t) {
    await pressButton(page, t('common.edit'));
    await page.getByRole('button', { name: t('buildings.contacts.add') }).scrollIntoViewIfNeeded();
  },
});
captureManagement('form-contact', 'buildings/new', (t) => [t('buildings.contacts.add')]);
captureManagement('form-time-zone', 'buildings/new', () => [/Europe.Berlin/]);

captureManagement('unit', 'buildings', () => [LINDEN_COURT, /1st floor left/]);
captureManagement('unit-menu', 'buildings', (t) => [
  LINDEN_COURT,
  /4th floor right/,
  t('common.moreActions'),
]);
captureManagement('unit-new', 'buildings', (t) => [LINDEN_COURT, t('buildings.units.add')]);

captureManagement('import', 'buildings/import');
for (const [name, lines] of Object.entries({
  preview: IMPORT_LINES,
  errors: [...IMPORT_LINES, ';Oak House;Oak Lane 8', 'Flat 3;Oak House;'],
})) {
  captureScreen(`buildings-import-${name}`, {
    accounts: ['propertyManager'],
    path: '/manage/buildings/import',
    async prepare(page, t) {
      await chooseImportFile(page, t('buildings.import.chooseFile'), lines);
      await page.getByText('Bestand.csv').waitFor();
    },
  });
}

captureScreen('buildings-invitations', { accounts: managers, path: '/manage/invitations' });
captureManagement('invitations-menu', 'invitations', () => [/4th floor right/]);
captureManagement('invitations-mail', 'invitations', (t) => [
  /4th floor right/,
  t('buildings.mail.title'),
]);
captureManagement('invitations-letter', 'invitations', (t) => [
  /4th floor right/,
  t('buildings.letters.printOne'),
]);
captureManagement('invitations-new-building', 'invitations/new?scope=building');
captureManagement('invitations-new-staff', 'invitations/new?role=building_manager');
captureManagement('invitations-units', 'invitations/new', (t) => [new RegExp(t('common.choose'))]);
captureScreen('buildings-invitations-new-unit', {
  accounts: ['propertyManager'],
  path: '/manage/invitations/new',
  async prepare(page, t) {
    await pressButton(page, new RegExp(t('common.choose')));
    await pressButton(page, /1st floor left/);
    await page.getByRole('radio', { name: t('buildings.choice.new') }).click();
  },
});

// These responses are stubbed, because the screenshots share one database.
for (const [name, query, json] of [
  [
    'create',
    'role=building_manager',
    {
      code: 'R8WD3HNP',
      role: 'building_manager',
      expiresAt: new Date(Date.now() + 30 * 86_400_000),
    },
  ],
  ['createBatch', 'scope=building', { createdCount: 24, skippedCount: 10 }],
] as const) {
  captureScreen(`buildings-invitations-result-${name}`, {
    accounts: ['propertyManager'],
    path: `/manage/invitations/new?${query}`,
    async prepare(page, t) {
      await page.route('**/buildings/*/invitation*', (route) => route.fulfill({ json }));
      await pressButton(page, t(`buildings.invitations.${name}`));
      await page.getByRole('button', { name: t('common.done') }).waitFor();
    },
  });
}

captureScreen('buildings-members', { accounts: managers, path: '/manage/members' });
captureManagement('members-building', 'members', () => [LINDEN_COURT]);
captureManagement('member', 'members', () => [/David Novák/]);
captureManagement('member-move-out', 'members', (t) => [
  /David Novák/,
  t('buildings.moveOut.resident.action'),
]);
captureManagement('member-staff', 'members', () => [/Anna Weiss/]);
captureManagement('member-assign', 'members', (t) => [
  /Anna Weiss/,
  new RegExp(t('buildings.assignment.open')),
]);
