import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportCategory } from '@/api/types';
import { AppText, Column, SectionHeader } from '@/components';
import { useSharedReports } from '@/hooks/queries/sharedReports';

import { SharedReportCard } from '../shared/SharedReportCard';

type KnownReportsProps = {
  buildingId: string;
  category: ReportCategory | null;
  onSubscribe(reportId: string): void;
};

/** The open shared reports of a category, which may make a new report unnecessary. */
export function KnownReports({
  buildingId,
  category,
  onSubscribe,
}: KnownReportsProps): ReactElement | null {
  const { t } = useTranslation();
  const reports = useSharedReports(buildingId).data?.filter(
    (report) => report.category === category,
  );
  if (!reports?.length) {
    return null;
  }
  return (
    <>
      <Column>
        <SectionHeader title={t('reports.form.knownTitle')} />
        <AppText color="secondary">{t('reports.form.knownMessage')}</AppText>
      </Column>
      {reports.map((report) => (
        <SharedReportCard
          key={report.id}
          report={report}
          onSubscribe={() => onSubscribe(report.id)}
        />
      ))}
    </>
  );
}
