import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/api/types';
import { AppText, Card, Chevron, Column, DetailListScreen, Row, UnreadDot } from '@/components';
import { useAppointments } from '@/hooks/queries/notices';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';
import { countDaysFromToday, joinCaption } from '@/i18n/formatters';

import { AppointmentSummary } from './AppointmentSummary';

function AppointmentCard({ notice, timeZone }: { notice: Notice; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const { startsAt, endsAt } = notice;
  return (
    <Card onPress={() => router.push(`/notices/${notice.id}`)}>
      <Row>
        <Column fill>
          <AppText variant="title">{notice.title}</AppText>
        </Column>
        {!notice.read && <UnreadDot />}
        <Chevron />
      </Row>
      {startsAt !== null && endsAt !== null && (
        <AppointmentSummary startsAt={startsAt} endsAt={endsAt} timeZone={timeZone}>
          <AppText variant="caption" color="secondary">
            {joinCaption(
              t('notices.appointments.inDays', {
                count: Math.max(countDaysFromToday(startsAt, timeZone), 0),
              }),
              notice.audience === 'owners' && t('notices.audiences.owners'),
            )}
          </AppText>
        </AppointmentSummary>
      )}
    </Card>
  );
}

export function AppointmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const building = useActiveBuilding();
  return (
    <DetailListScreen
      header={{ title: t('notices.filters.appointment'), subtitle: building.name }}
      query={useAppointments(building.id)}
      renderItem={(notice) => <AppointmentCard notice={notice} timeZone={building.timeZone} />}
      emptyState={{
        icon: 'calendar',
        title: t('notices.appointments.emptyTitle'),
        message: t('notices.appointments.emptyMessage'),
      }}
      floatingAction={
        building.isStaff && {
          label: t('notices.types.appointment'),
          onPress: () => router.push({ pathname: '/notices/new', params: { type: 'appointment' } }),
        }
      }
    />
  );
}
