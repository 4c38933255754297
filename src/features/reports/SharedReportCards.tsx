import type { ReactElement } from 'react';

import { Column } from '@/components';
import { useSharedReports } from '@/hooks/queries/sharedReports';

import { SharedReportCard } from './shared/SharedReportCard';

/** A building's open shared reports, for the board. Renders nothing while there are none. */
export function SharedReportCards({ buildingId }: { buildingId: string }): ReactElement | null {
  const reports = useSharedReports(buildingId).data;
  if (!reports?.length) {
    return null;
  }
  return (
    <Column gap="md">
      {reports.map((report) => (
        <SharedReportCard key={report.id} report={report} />
      ))}
    </Column>
  );
}
