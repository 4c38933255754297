import { useState, type ReactElement } from 'react';

import type { Report } from '@/api/types';
import { OfflineBanner } from '@/components';
import { EmergencyContacts } from '@/features/buildings/EmergencyContacts';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

import { ShareDialog } from '../shared/ShareDialog';
import { HandlingCard } from '../staff/HandlingCard';
import { StaffActions } from '../staff/StaffActions';
import { isOpenStatus } from '../status/statusRules';
import { useReportStatus } from '../status/useReportStatus';
import { DescriptionCard } from './DescriptionCard';
import { FeedbackCard } from './FeedbackCard';
import { ProgressCard } from './ProgressCard';
import { RefusedStatusChanges } from './RefusedStatusChanges';
import { ReporterCard } from './ReporterCard';
import { ReportLinks } from './ReportLinks';

/** Everything above a report's comments. */
export function ReportOverview({ report }: { report: Report }): ReactElement {
  const building = useMemberBuilding(report.buildingId);
  const isReporter = report.reporterId === useCurrentUser().id;
  const [isSharing, setIsSharing] = useState(false);
  const statusState = useReportStatus(report, () => setIsSharing(true));
  const { status } = statusState;
  const isStaff = building?.isStaff ?? false;
  const canHandle = isStaff && isOpenStatus(status);
  // A report that is known only from the list has no history, names, visit or feedback yet.
  const isLoaded = report.history.length > 0;

  return (
    <>
      <DescriptionCard
        status={status}
        urgent={report.urgent}
        description={report.description}
        photos={report.photoKeys}
        createdAt={report.createdAt}
      />
      <OfflineBanner />
      <RefusedStatusChanges reportId={report.id} statusState={statusState} />
      {canHandle && <StaffActions report={report} statusState={statusState} />}
      {isReporter && isLoaded && report.status === 'resolved' && report.fixed === null && (
        <FeedbackCard reportId={report.id} />
      )}
      <ReportLinks report={report} showsBoardLink={!isStaff} />
      {canHandle && isLoaded && <HandlingCard report={report} onShare={() => setIsSharing(true)} />}
      <ProgressCard report={report} statusState={statusState} showsAssignee={!canHandle} />
      {!isStaff && report.urgent && status === 'submitted' && (
        <EmergencyContacts buildingId={report.buildingId} />
      )}
      {isStaff && isLoaded && <ReporterCard report={report} />}
      {isSharing && <ShareDialog report={report} onClose={() => setIsSharing(false)} />}
    </>
  );
}
