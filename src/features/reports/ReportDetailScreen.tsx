import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findReportId } from '@/hooks/queries/reports';
import { showToast } from '@/hooks/toast';
import { useOutboxEntries } from '@/hooks/useOutbox';

import { SentReport } from './detail/SentReport';
import { UnsentReport } from './detail/UnsentReport';

/** The parameter `id` is a report's id, or its clientId until the server has acknowledged it. */
export function ReportDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const [unsentEntry] = useOutboxEntries('createReport', id);
  const reportId = (!unsentEntry && findReportId(queryClient, id)) || id;

  useFocusEffect(
    useCallback(() => {
      if (reportId !== id) {
        router.setParams({ id: reportId });
        showToast(t('reports.sent'));
      }
    }, [id, reportId, t]),
  );

  return unsentEntry ? (
    <UnsentReport entry={unsentEntry} />
  ) : (
    <SentReport key={reportId} reportId={reportId} />
  );
}
