import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '@/api/types';
import { AppText } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatRelativeTime, joinCaption } from '@/i18n/formatters';
import type { OutboxEntry } from '@/redux/slices/outbox';

import { NextStatusButton } from '../status/NextStatusButton';
import { isOpenStatus } from '../status/statusRules';
import { useReportStatus } from '../status/useReportStatus';
import { ReportCard } from './ReportCard';

type ReportRowProps = {
  report: ReportSummary;
  isUnread: boolean;
  showsBuilding: boolean;
  onOfferSharing(): void;
};

export function ReportRow({
  report,
  isUnread,
  showsBuilding,
  onOfferSharing,
}: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const building = useMemberBuilding(report.buildingId);
  const statusState = useReportStatus(report, onOfferSharing);
  const isOpen = isOpenStatus(statusState.status);
  const assignedLabel = t(
    report.assigneeId === useCurrentUser().id
      ? 'reports.assignee.you'
      : 'reports.assignee.colleague',
  );

  return (
    <ReportCard
      id={report.id}
      title={report.sharedTitle ?? report.description}
      caption={joinCaption(
        t('reports.shortNumber', { number: report.number }),
        showsBuilding && building ? `${building.name}, ${report.location}` : report.location,
        formatRelativeTime(report.createdAt),
      )}
      category={report.category}
      status={statusState.status}
      urgent={report.urgent && isOpen}
      photoCount={report.photoKeys.length}
      affectedCount={report.affectedCount}
      isUnread={isUnread}
      hasPendingChange={statusState.status !== report.status}
    >
      {building?.isStaff && isOpen && (
        <>
          <AppText variant="caption" color="muted">
            {report.assigneeId ? assignedLabel : t('reports.assignee.none')}
          </AppText>
          <NextStatusButton key={report.id} compact variant="text" state={statusState} />
        </>
      )}
    </ReportCard>
  );
}

export function UnsentReportRow({ entry }: { entry: OutboxEntry<'createReport'> }): ReactElement {
  const { description, location, category, urgent } = entry.payload;
  return (
    <ReportCard
      id={entry.clientId}
      title={description}
      caption={joinCaption(location, formatRelativeTime(entry.createdAt))}
      category={category}
      status={entry.status === 'refused' ? 'refused' : 'pending'}
      urgent={urgent}
      photoCount={entry.photos.length}
    />
  );
}
