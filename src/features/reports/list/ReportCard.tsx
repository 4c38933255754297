import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportCategory } from '@/api/types';
import {
  AppText,
  Badge,
  Card,
  Chevron,
  Column,
  IconTile,
  Row,
  Touchable,
  UnreadDot,
} from '@/components';
import { createStyles, sizes, spacing } from '@/theme';

import { CATEGORY_ICONS, STATUS_APPEARANCES, type DisplayedStatus } from '../appearance';
import { StatusBadges } from '../status/StatusBadges';

type ReportCardProps = PropsWithChildren<{
  /** The report's id, or its clientId while it is in the outbox. */
  id: string;
  title: string;
  caption: string;
  category: ReportCategory;
  status: DisplayedStatus;
  urgent: boolean | undefined;
  photoCount: number;
  affectedCount?: number;
  isUnread?: boolean;
  hasPendingChange?: boolean;
}>;

/** A report in the list. Its children are controls below the part that opens the report. */
export function ReportCard({
  id,
  title,
  caption,
  category,
  status,
  urgent,
  photoCount,
  affectedCount = 0,
  isUnread,
  hasPendingChange,
  children,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={[styles.card, urgent && styles.urgentCard]}>
      <Touchable onPress={() => router.push(`/reports/${id}`)} style={styles.summary}>
        <IconTile
          icon={CATEGORY_ICONS[category]}
          tone={urgent ? 'danger' : STATUS_APPEARANCES[status].tone}
        />
        <Column fill gap="xs">
          <Row justify="space-between" align="flex-start">
            <AppText variant="title" numberOfLines={2}>
              {title}
            </AppText>
            <Row gap="xs">
              {isUnread && <UnreadDot />}
              <Chevron />
            </Row>
          </Row>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
          <Row wrap style={styles.badges}>
            <StatusBadges status={status} urgent={urgent} />
            {hasPendingChange && <StatusBadges status="pending" />}
            {affectedCount > 0 && (
              <Badge icon="people" label={t('reports.affectedCount', { count: affectedCount })} />
            )}
            {photoCount > 0 && (
              <Badge icon="image" label={t('reports.photoCount', { count: photoCount })} />
            )}
          </Row>
        </Column>
      </Touchable>
      {Boolean(children) && (
        <Row justify="space-between" style={styles.footer}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  urgentCard: { borderColor: colors.urgentBorder },
  summary: { flexDirection: 'row', gap: spacing.md, padding: sizes.cardPadding },
  badges: { gap: 6, marginTop: 2 },
  footer: {
    paddingHorizontal: sizes.cardPadding,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
