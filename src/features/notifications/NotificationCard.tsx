import type { ReactElement } from 'react';

import type { Notification } from '@/api/types';
import { AppText, Card, Column, IconTile, Row, UnreadDot } from '@/components';
import { useMemberBuildings } from '@/hooks/useMemberBuildings';
import { formatTime } from '@/i18n/formatters';
import { createStyles, typography } from '@/theme';

import { getAppearance } from './appearance';

type NotificationCardProps = { notification: Notification; onPress(): void };

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { title, body, read, urgent, buildingId, createdAt } = notification;
  const styles = useStyles();
  const buildings = useMemberBuildings();
  const building = buildings.length > 1 && buildings.find(({ id }) => id === buildingId);

  return (
    <Card onPress={onPress} style={[!read && styles.unread, !read && urgent && styles.urgent]}>
      <Row gap="md">
        <IconTile {...getAppearance(notification)} size={40} />
        <Column fill>
          <Row justify="space-between" align="flex-start">
            <AppText variant="bodyStrong">{title}</AppText>
            <Row style={styles.time}>
              <AppText variant="caption" color="secondary">
                {formatTime(createdAt)}
              </AppText>
              {!read && <UnreadDot />}
            </Row>
          </Row>
          <AppText color="secondary" numberOfLines={3}>
            {body}
          </AppText>
          {building && !body.startsWith(building.name) && (
            <AppText variant="caption" color="muted" style={styles.building}>
              {building.name}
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
  building: { marginTop: 2 },
}));
