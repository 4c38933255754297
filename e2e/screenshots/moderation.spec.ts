import { pressButton } from '../support/phone';
import { captureScreen } from './captureScreen';

captureScreen('moderation-queue', {
  accounts: ['propertyManager', 'emptyBuildingManager'],
  path: '/manage/flags',
});

captureScreen('moderation-dismiss', {
  accounts: ['propertyManager'],
  path: '/manage/flags',
  prepare: (page, t) => pressButton(page, t('moderation.dismiss.action')),
});
