import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton, setAirplaneMode } from '../support/phone';
import { ALL_ROLES, captureScreen } from './captureScreen';

const path = '/messages';
const PEER_MESSAGE = 'Would you like to see it this evening?';

async function openGarageChat(page: Page) {
  await pressButton(page, /^Lena Hoffmann/);
  await page.getByText(PEER_MESSAGE).waitFor();
}

async function startChat(page: Page, t: TFunction, name: string) {
  await pressButton(page, t('chat.newMessage'));
  await page.getByRole('heading', { name: t('chat.newMessage') }).waitFor();
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
  await page.getByRole('heading', { name }).waitFor();
}

captureScreen('chat-list', {
  accounts: [...ALL_ROLES, 'emptyBuildingResident'],
  path,
});

captureScreen('chat-new', {
  accounts: [...ALL_ROLES, 'emptyBuildingResident'],
  path: '/conversations/new',
});

captureScreen('chat-conversation', { accounts: ['resident'], path, prepare: openGarageChat });

captureScreen('chat-photo', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await pressButton(page, /^David/);
    await page.getByRole('button', { name: t('common.photoActions') }).waitFor();
  },
});

captureScreen('chat-offline', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await openGarageChat(page);
    await setAirplaneMode(page, true);
    await page.getByRole('textbox').fill('I’ll ring your bell.');
    await pressButton(page, t('common.send'));
  },
});

captureScreen('chat-menu', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await openGarageChat(page);
    await pressButton(page, t('common.moreActions'));
  },
});

captureScreen('chat-message-menu', {
  accounts: ['resident'],
  path,
  async prepare(page) {
    await openGarageChat(page);
    await pressButton(page, PEER_MESSAGE);
  },
});

captureScreen('chat-flag-dialog', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await openGarageChat(page);
    await pressButton(page, PEER_MESSAGE);
    await pressButton(page, new RegExp(t('chat.flag.message')));
  },
});

captureScreen('chat-block-dialog', {
  accounts: ['resident'],
  path,
  async prepare(page, t) {
    await openGarageChat(page);
    await pressButton(page, t('common.moreActions'));
    await pressButton(page, new RegExp(t('chat.block.description')));
  },
});

captureScreen('chat-empty', {
  accounts: ALL_ROLES,
  path,
  prepare: (page, t) => startChat(page, t, 'Amira Saleh'),
});

captureScreen('chat-read-only', {
  accounts: ['owner'],
  path,
  prepare: (page) => pressButton(page, /^Yusuf/),
});

captureScreen('chat-blocked-members', {
  accounts: ALL_ROLES,
  path: '/account/blocked',
});
