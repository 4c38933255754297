import type { Flag, FlagPage } from '@/api/types';

import { pressButton } from '../support/phone';
import { captureScreen } from './captureScreen';
import { rewriteResponse } from './rewriteResponse';

captureScreen('moderation-queue', {
  accounts: ['propertyManager', 'emptyBuildingManager'],
  path: '/manage/flags',
});

captureScreen('moderation-dismiss', {
  accounts: ['propertyManager'],
  path: '/manage/flags',
  prepare: (page, t) => pressButton(page, t('moderation.dismiss.action')),
});

function captureFlagCard(overrides: Partial<Flag> & Pick<Flag, 'targetType' | 'reason'>): void {
  captureScreen(`moderation-${overrides.targetType}-flag`, {
    accounts: ['propertyManager'],
    path: '/',
    async prepare(page, t) {
      await rewriteResponse<FlagPage>(page, '/flags*', (flagPage) => ({
        ...flagPage,
        items: flagPage.items.map((flag) => ({ ...flag, title: '', text: '', ...overrides })),
      }));
      await page.goto('/manage/flags');
      await page.getByText(t(`moderation.reasons.${overrides.reason}`)).waitFor();
    },
  });
}

captureFlagCard({
  targetType: 'message',
  reason: 'offensive',
  text: 'Move your bike today or I’ll throw it in the canal.',
  note: '',
});

captureFlagCard({
  targetType: 'member',
  reason: 'harassment',
  note: 'He keeps writing although I asked him to stop.',
});
