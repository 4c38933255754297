import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, Card, ListRow, Row } from '@/components';
import { updateSettings } from '@/redux/slices/settings';
import { useAppSelector } from '@/redux/store';

import { usePushPermission, useRequestPushPermission } from './usePushPermission';

/** Explains pushes before the system's prompt, until the user has answered once. */
export function PushExplanationCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSeenExplanation = useAppSelector((state) => state.settings.hasSeenPushExplanation);
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (hasSeenExplanation || permission !== 'requestable') {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="notifications"
        title={t('notifications.permission.requestable.title')}
        subtitle={t('notifications.permission.requestable.message')}
      />
      <Row wrap>
        <Button
          variant="outline"
          compact
          grow
          label={t('common.notNow')}
          onPress={() => dispatch(updateSettings({ hasSeenPushExplanation: true }))}
        />
        <Button
          compact
          grow
          label={t('notifications.permission.turnOn')}
          onPress={requestPermission}
        />
      </Row>
    </Card>
  );
}
