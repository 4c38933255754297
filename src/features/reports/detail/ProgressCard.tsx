import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { AppText, Avatar, Banner, Card, Row } from '@/components';
import { useAddToCalendar } from '@/features/calendar/useAddToCalendar';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatDateTime, formatTimeRange, joinCaption } from '@/i18n/formatters';

import { listRepairDateEntries } from '../shared/repairDate';
import { isOpenStatus } from '../status/statusRules';
import { MARKER_SIZE, StatusTimeline, type TimelineEntry } from '../status/StatusTimeline';
import type { ReportStatusState } from '../status/useReportStatus';

function VisitBanner({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar();
  const building = useMemberBuilding(report.buildingId);
  const { visitStartsAt, visitEndsAt } = report;
  if (!building || !visitStartsAt || !visitEndsAt) {
    return null;
  }
  return (
    <Banner
      icon="calendar"
      tone="accent"
      message={t('reports.visit.scheduled', {
        time: formatTimeRange(visitStartsAt, visitEndsAt, building.timeZone),
      })}
      detail={t('reports.visit.addToCalendar')}
      onPress={() =>
        addToCalendar({
          title: t('reports.visit.eventTitle', { number: report.number }),
          notes: report.description,
          location: `${building.street}, ${report.location}`,
          startDate: new Date(visitStartsAt),
          endDate: new Date(visitEndsAt),
          timeZone: building.timeZone,
        })
      }
    />
  );
}

type ProgressCardProps = { report: Report; statusState: ReportStatusState; showsAssignee: boolean };

export function ProgressCard({
  report,
  statusState: { status, pendingChanges },
  showsAssignee,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const entries: TimelineEntry[] = [
    ...report.history.map((entry) => ({
      ...entry,
      caption: joinCaption(
        formatDateTime(entry.at),
        entry.status !== 'submitted' && entry.by?.displayName,
      ),
    })),
    ...pendingChanges.map((entry) => ({
      ...entry.payload,
      caption: t('reports.outbox.waiting'),
    })),
    ...listRepairDateEntries(report),
  ];
  return (
    <Card gap="lg">
      {isOpenStatus(status) && <VisitBanner report={report} />}
      <StatusTimeline status={status} entries={entries} />
      {showsAssignee && report.assignee && (
        <Row gap="md">
          <Avatar name={report.assignee.displayName} size={MARKER_SIZE} />
          <AppText color="secondary">
            {t('reports.assignee.named', { name: report.assignee.displayName })}
          </AppText>
        </Row>
      )}
    </Card>
  );
}
