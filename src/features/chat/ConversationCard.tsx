import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Conversation } from '@/api/types';
import { AppText, Avatar, Card, Column, CountBadge, Row } from '@/components';
import { countDaysFromToday, formatShortDay, formatTime } from '@/i18n/formatters';
import { createStyles } from '@/theme';

import { ConversationPreview } from './ConversationPreview';
import { StaffBadge } from './StaffBadge';

/** "9:12", "Yesterday" or "4 Jan". */
function formatLastMessageTime(instant: string): string {
  return countDaysFromToday(instant) === 0 ? formatTime(instant) : formatShortDay(instant);
}

export function ConversationCard({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, peer, lastMessageAt, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  return (
    <Card onPress={() => router.push(`/conversations/${id}`)} style={isUnread && styles.unreadCard}>
      <Row gap="md">
        <Avatar name={peer.displayName} size={48} />
        <Column fill gap="xs">
          <Row align="flex-start">
            <Row fill wrap style={styles.name}>
              <AppText variant="title" numberOfLines={1}>
                {peer.displayName}
              </AppText>
              <StaffBadge role={peer.role} />
            </Row>
            {lastMessageAt !== null && (
              <AppText
                variant={isUnread ? 'captionStrong' : 'caption'}
                color={isUnread ? 'primary' : 'muted'}
                style={styles.time}
              >
                {formatLastMessageTime(lastMessageAt)}
              </AppText>
            )}
          </Row>
          <Row>
            <Row fill gap="xs">
              <ConversationPreview conversation={conversation} />
            </Row>
            {isUnread && (
              <View role="img" aria-label={t('chat.unreadCount', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unreadCard: { borderColor: colors.unreadBorder, backgroundColor: colors.unread },
  name: { rowGap: 2 },
  time: { paddingTop: 3 },
}));
