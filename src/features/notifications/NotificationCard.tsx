import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Notification } from '@/api/types';
import { AppText, Card, Column, IconTile, Row, UnreadDot } from '@/components';
import { useMemberBuildings } from '@/hooks/useMemberBuildings';
import { formatTime, joinCaption } from '@/i18n/formatters';
import { createStyles, typography } from '@/theme';

import { getAppearance } from './appearance';

// Below this width, in points at normal text size, a time beside the title would squeeze it.
const MIN_INLINE_TIME_WIDTH = 360;

type NotificationCardProps = { notification: Notification; onPress(): void };

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { title, body, read, urgent, buildingId, createdAt } = notification;
  const styles = useStyles();
  const buildings = useMemberBuildings();
  const building = buildings.length > 1 && buildings.find(({ id }) => id === buildingId);
  const { width, fontScale } = useWindowDimensions();
  const isTimeInline = width / fontScale >= MIN_INLINE_TIME_WIDTH;
  const footnote = joinCaption(
    !isTimeInline && formatTime(createdAt),
    building && !body.startsWith(building.name) && building.name,
  );

  return (
    <Card onPress={onPress} style={[!read && styles.unread, !read && urgent && styles.urgent]}>
      <Row gap="md">
        <IconTile {...getAppearance(notification)} size={40} />
        <Column fill>
          <Row justify="space-between" align="flex-start">
            <AppText variant="bodyStrong">{title}</AppText>
            <Row style={styles.time}>
              {isTimeInline && (
                <AppText variant="caption" color="secondary">
                  {formatTime(createdAt)}
                </AppText>
              )}
              {!read && <UnreadDot />}
            </Row>
          </Row>
          <AppText color="secondary" numberOfLines={3}>
            {body}
          </AppText>
          {footnote !== '' && (
            <AppText variant="caption" color="muted" style={styles.footnote}>
              {footnote}
            </AppText>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unread: { borderColor: colors.unreadBorder, backgroundColor: colors.unread },
  urgent: { borderColor: colors.urgentBorder },
  time: { minHeight: typography.bodyStrong.lineHeight },
  footnote: { marginTop: 2 },
}));
