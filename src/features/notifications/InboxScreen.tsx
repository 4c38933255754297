import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Notification } from '@/api/types';
import {
  Button,
  Column,
  DetailListScreen,
  IconButton,
  Row,
  SectionHeader,
  SegmentedControl,
} from '@/components';
import { useUnreadCounts } from '@/hooks/queries/counts';
import { useMarkNotificationsRead, useNotifications } from '@/hooks/queries/notifications';
import { showErrorToast } from '@/hooks/toast';
import { formatDay, getCalendarDate } from '@/i18n/formatters';
import { spacing } from '@/theme';

import { NotificationCard } from './NotificationCard';
import { useOpenTarget } from './useOpenTarget';

const MAX_EXACT_COUNT = 99;

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const query = useNotifications(isUnreadOnly);
  const unreadCount = useUnreadCounts()?.notifications ?? 0;
  const { mutate: markRead } = useMarkNotificationsRead();
  const openTarget = useOpenTarget();
  const emptyKey = isUnreadOnly ? 'emptyUnread' : 'empty';

  function openNotification(notification: Notification): void {
    if (!notification.read) {
      markRead({ id: notification.id });
    }
    openTarget(notification);
  }

  function renderNotification(notification: Notification, index: number): ReactElement {
    const { id, title, read, createdAt } = notification;
    const previous = query.data?.[index - 1];
    const startsDay =
      !previous || getCalendarDate(previous.createdAt) !== getCalendarDate(createdAt);
    return (
      <>
        {startsDay && (
          <SectionHeader title={formatDay(createdAt)}>
            {index === 0 && unreadCount > 0 && (
              <Button
                variant="text"
                compact
                label={t('notifications.inbox.markAllRead')}
                onPress={() => markRead({}, { onError: showErrorToast })}
                style={styles.markAllButton}
              />
            )}
          </SectionHeader>
        )}
        <Row gap="xs">
          <Column fill>
            <NotificationCard
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </Column>
          {isUnreadOnly && (
            <IconButton
              icon={read ? 'checkmark-circle' : 'checkmark-circle-outline'}
              color="link"
              label={t('notifications.inbox.markRead', { title })}
              disabled={read}
              onPress={() => markRead({ id }, { onError: showErrorToast })}
            />
          )}
        </Row>
      </>
    );
  }

  return (
    <DetailListScreen
      header={{
        title: t('common.notifications'),
        subtitle:
          unreadCount === 0
            ? undefined
            : t('notifications.inbox.unreadCount', {
                number: unreadCount > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : unreadCount,
              }),
        action: {
          icon: 'settings-outline',
          label: t('notifications.inbox.openSettings'),
          onPress: () => router.push('/account/notifications'),
        },
      }}
      query={query}
      renderItem={renderNotification}
      emptyState={{
        icon: isUnreadOnly ? 'checkmark-done' : 'notifications',
        title: t(`notifications.inbox.${emptyKey}Title`),
        message: t(`notifications.inbox.${emptyKey}Message`),
      }}
    >
      <SegmentedControl
        raised
        label={t('notifications.inbox.filter')}
        options={[
          { value: false, label: t('common.all') },
          { value: true, label: t('common.unread') },
        ]}
        value={isUnreadOnly}
        onChange={setIsUnreadOnly}
      />
    </DetailListScreen>
  );
}

// The touch target extends into the gaps, so the list does not move when the button disappears.
const styles = StyleSheet.create({ markAllButton: { marginVertical: -spacing.md } });
