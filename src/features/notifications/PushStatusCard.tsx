import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, type ButtonProps } from '@/components';
import { useAdapters } from '@/context/runtime';
import { useSendTestNotification } from '@/hooks/queries/notificationSettings';
import { showErrorToast, showToast } from '@/hooks/toast';
import type { PushPermission } from '@/services/pushNotifications';

import { useRequestPushPermission } from './usePushPermission';

const APPEARANCES = {
  granted: { icon: 'notifications', tone: 'success' },
  requestable: { icon: 'notifications', tone: 'primary' },
  denied: { icon: 'notifications-off', tone: 'warning' },
} as const;

/** The state of the system permission, with the next step for it. */
export function PushStatusCard({ permission }: { permission: PushPermission }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const requestPermission = useRequestPushPermission();
  const testMutation = useSendTestNotification();

  const actions: Record<PushPermission, ButtonProps> = {
    granted: {
      variant: 'outline',
      label: t('notifications.settings.sendTest'),
      loading: testMutation.isPending,
      onPress: () =>
        testMutation.mutate(undefined, {
          onSuccess: () => showToast(t('notifications.settings.testSent')),
          onError: showErrorToast,
        }),
    },
    requestable: { label: t('notifications.permission.turnOn'), onPress: requestPermission },
    denied: {
      label: t('common.openSettings'),
      onPress: () => void system.openSettings().catch(showErrorToast),
    },
  };

  return (
    <Card>
      <ListRow
        {...APPEARANCES[permission]}
        title={t(`notifications.permission.${permission}.title`)}
        subtitle={t(`notifications.permission.${permission}.message`)}
      />
      <Button compact {...actions[permission]} />
    </Card>
  );
}
