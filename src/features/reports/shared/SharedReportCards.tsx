import type { ReactElement } from 'react';

import type { SharedReport } from '@/api/types';
import { Column } from '@/components';

import { SharedReportCard } from './SharedReportCard';

/** A building's open shared reports, for the board. Renders nothing while there are none. */
export function SharedReportCards({ reports }: { reports?: SharedReport[] }): ReactElement | null {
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
