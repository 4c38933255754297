import { screen } from '@testing-library/react-native';

import type { PushPermission } from '@/services/pushNotifications';
import { createAdaptersWithPushPermission } from '@test/fixtures/notifications';
import { closeApp, pressControl, renderScreen } from '@test/renderScreen';

import { PushExplanationCard } from './PushExplanationCard';

const TITLE = 'Don’t miss what matters';

function renderCard(permission: PushPermission = 'requestable') {
  return renderScreen(PushExplanationCard, {
    adapters: createAdaptersWithPushPermission(permission),
  });
}

it('requests the permission only after Turn on', async () => {
  const { adapters } = await renderCard();
  expect(screen.getByText(TITLE)).toBeVisible();
  expect(adapters.pushNotifications.requestPermission).not.toHaveBeenCalled();

  await pressControl('Turn on');

  expect(adapters.pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('does not ask again after a refusal that Android would let it repeat', async () => {
  const { adapters } = await renderCard();
  jest.mocked(adapters.pushNotifications.requestPermission).mockResolvedValue('requestable');

  await pressControl('Turn on');

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('stays hidden after Not now and a restart', async () => {
  await renderCard();
  await pressControl('Not now');
  await closeApp();

  await renderCard();

  expect(screen.queryByText(TITLE)).toBeNull();
});

it.each(['granted', 'denied'] as const)(
  'is hidden when the permission is %s',
  async (permission) => {
    await renderCard(permission);

    expect(screen.queryByText(TITLE)).toBeNull();
  },
);
