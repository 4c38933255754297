import { pressButton } from '../support/phone';
import { captureScreen } from './captureScreen';

captureScreen('navigation-not-found', { accounts: ['resident'], path: '/unknown' });

captureScreen('navigation-drawer', {
  accounts: ['resident', 'propertyManager'],
  path: '/',
  prepare: (page, t) => pressButton(page, t('common.openMenu')),
});

captureScreen('navigation-switcher', {
  accounts: ['owner'],
  path: '/listings',
  prepare: (page, t) => pressButton(page, t('common.switchBuilding', { name: 'Linden Court 12' })),
});

captureScreen('navigation-sign-out', {
  accounts: ['resident'],
  path: '/',
  async prepare(page, t) {
    await pressButton(page, t('common.openMenu'));
    await pressButton(page, t('auth.signOut'));
  },
});
