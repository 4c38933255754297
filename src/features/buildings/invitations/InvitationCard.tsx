import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invitation, InvitationStatus } from '@/api/types';
import { AppText, Badge, Card, Column, Icon, IconTile, Row, type IconName } from '@/components';
import { formatDate, joinCaption } from '@/i18n/formatters';
import type { Tone } from '@/theme';

const STATUS_APPEARANCES: Record<InvitationStatus, { icon: IconName; tone: Tone }> = {
  unused: { icon: 'ticket', tone: 'accent' },
  used: { icon: 'checkmark-circle', tone: 'success' },
  expired: { icon: 'time', tone: 'warning' },
  revoked: { icon: 'ban', tone: 'neutral' },
};

/** "K7MQ-4TXB", as on the letter. */
export function formatCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function InvitationCard({
  invitation,
  onPress,
}: {
  invitation: Invitation;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { code, status, role, unitLabel, usedByName, expiresAt } = invitation;
  const appearance = STATUS_APPEARANCES[status];
  const detail = t(`buildings.invitations.statusDetails.${status}`, {
    date: formatDate(expiresAt),
    name: usedByName ?? t('common.formerMember'),
  });

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile {...appearance} />
        <Column fill gap="xs">
          <AppText variant="title" style={styles.code}>
            {formatCode(code)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinCaption(unitLabel, t(`common.roles.${role}`))}
          </AppText>
          <Row wrap gap="xs">
            <Badge tone={appearance.tone} label={t(`buildings.invitations.statuses.${status}`)} />
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          </Row>
        </Column>
        {onPress && <Icon name="ellipsis-horizontal" color="secondary" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1 } });
