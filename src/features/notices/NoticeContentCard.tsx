import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/api/types';
import { AppText, Avatar, Badge, Card, Column, ListRow, PhotoGrid, Row } from '@/components';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';
import { formatDateTime, formatTime, joinCaption } from '@/i18n/formatters';

import { AddToCalendarButton } from './AddToCalendarButton';
import { AppointmentSummary } from './AppointmentSummary';
import { splitAttachments } from './attachments';
import { NoticeBadges } from './NoticeBadges';

const REMINDER_LEAD_HOURS = 24;

type NoticeContentCardProps = { notice: Notice; building: MemberBuilding };

function AppointmentDetails({
  notice: { startsAt, endsAt, publishedAt },
  building: { timeZone },
}: NoticeContentCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (startsAt === null || endsAt === null) {
    return null;
  }
  const reminderTime = dayjs(startsAt).subtract(REMINDER_LEAD_HOURS, 'hour');
  const caption = joinCaption(
    formatTime(startsAt) !== formatTime(startsAt, timeZone) && t('notices.buildingTime'),
    reminderTime.isAfter() && reminderTime.isAfter(publishedAt) && t('notices.reminderHint'),
    dayjs(endsAt).isBefore() && t('notices.appointmentOver'),
  );
  return (
    <AppointmentSummary startsAt={startsAt} endsAt={endsAt} timeZone={timeZone}>
      {caption !== '' && (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      )}
    </AppointmentSummary>
  );
}

export function NoticeContentCard({ notice, building }: NoticeContentCardProps): ReactElement {
  const { t } = useTranslation();
  const { author, editedAt } = notice;
  return (
    <Card>
      <Row wrap gap="xs">
        <NoticeBadges notice={notice} />
        {notice.audience === 'all' && <Badge label={t('notices.audiences.all')} />}
      </Row>
      <Column gap="xs">
        <AppText role="heading" variant="headlineSmall">
          {notice.title}
        </AppText>
        <ListRow
          icon="business"
          leading={author && <Avatar name={author.displayName} size={36} />}
          title={author?.displayName ?? t('notices.management')}
          subtitle={joinCaption(
            author?.role && t(`common.roles.${author.role}`),
            formatDateTime(notice.publishedAt, building.timeZone),
          )}
        />
      </Column>
      <AppointmentDetails notice={notice} building={building} />
      {notice.body !== '' && (
        <AppText selectable variant="reading">
          {notice.body}
        </AppText>
      )}
      {editedAt !== null && (
        <AppText variant="caption" color="muted">
          {t('notices.editedAt', { time: formatDateTime(editedAt, building.timeZone) })}
        </AppText>
      )}
      <PhotoGrid photos={splitAttachments(notice).photos} />
      <AddToCalendarButton notice={notice} building={building} />
    </Card>
  );
}
