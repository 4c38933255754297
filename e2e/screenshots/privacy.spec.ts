import { API_URL } from '../support/addresses';
import { pressButton } from '../support/phone';
import { ALL_ROLES, captureScreen } from './captureScreen';

captureScreen('privacy-information', { accounts: ALL_ROLES, path: '/account/privacy' });
captureScreen('privacy-delete', {
  accounts: ALL_ROLES,
  path: '/account/delete',
});
captureScreen('privacy-delete-dialog', {
  accounts: ['resident'],
  path: '/account/delete',
  prepare: (page, t) => pressButton(page, t('privacy.deletion.action')),
});
captureScreen('privacy-queue', {
  accounts: ['propertyManager', 'emptyBuildingManager'],
  path: '/manage/deletion-requests',
});
captureScreen('privacy-queue-dialog', {
  accounts: ['propertyManager'],
  path: '/manage/deletion-requests',
  prepare: (page, t) => pressButton(page, t('privacy.queue.action')),
});

const deletionPageUrl = `${API_URL}/delete-account`;

captureScreen('privacy-web-deletion', { accounts: [null], path: deletionPageUrl });
captureScreen('privacy-web-information', {
  accounts: [null],
  path: deletionPageUrl,
  prepare: (page) => page.getByRole('link').click(),
});
