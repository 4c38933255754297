import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/api/types';
import { AppText, Card, Column, Icon, Row, UnreadDot } from '@/components';
import { formatShortDay, formatTimeRange, joinCaption } from '@/i18n/formatters';
import { createStyles } from '@/theme';

import { NoticeBadges } from './NoticeBadges';

const EXCERPT_LENGTH = 240;

/** Bounds what a screen reader reads for a card, which numberOfLines does not. */
function createExcerpt(body: string): string {
  return Array.from(body.replace(/\s+/g, ' ')).slice(0, EXCERPT_LENGTH).join('');
}

export function NoticeCard({
  notice,
  timeZone,
}: {
  notice: Notice;
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { publishedAt, startsAt, endsAt, attachments } = notice;
  const footnote = joinCaption(
    attachments.length > 0 && t('notices.attachmentCount', { count: attachments.length }),
    notice.editedAt && t('notices.edited'),
  );

  return (
    <Card
      gap="sm"
      style={notice.pinned && styles.pinned}
      onPress={() => router.push(`/notices/${notice.id}`)}
    >
      <Row align="flex-start">
        <Row fill wrap gap="xs">
          <NoticeBadges notice={notice} />
        </Row>
        <Row style={styles.date}>
          <AppText variant="caption" color="secondary">
            {formatShortDay(publishedAt, timeZone)}
          </AppText>
          {!notice.read && !notice.scheduled && <UnreadDot />}
        </Row>
      </Row>
      <Column gap="xs">
        <AppText variant="title">{notice.title}</AppText>
        {startsAt !== null && endsAt !== null && (
          <Row gap="xs">
            <Icon name="time-outline" size={16} color="accent" />
            <AppText variant="label" color="accent">
              {formatTimeRange(startsAt, endsAt, timeZone)}
            </AppText>
          </Row>
        )}
        {notice.body !== '' && (
          <AppText color="secondary" numberOfLines={2}>
            {createExcerpt(notice.body)}
          </AppText>
        )}
        {footnote !== '' && (
          <Row gap="xs">
            <Icon name={attachments.length > 0 ? 'attach' : 'pencil'} size={14} color="muted" />
            <AppText variant="caption" color="muted">
              {footnote}
            </AppText>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pinned: { borderColor: colors.pinnedBorder, backgroundColor: colors.pinned },
  date: { minHeight: 22 },
}));
