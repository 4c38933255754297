import { useQueryClient } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { getReportPdfUrl } from '@/api/services/reports';
import { DetailScreen, QueryContent } from '@/components';
import { useShareGeneratedFile } from '@/hooks/queries/cachedFiles';
import { useMarkTargetRead } from '@/hooks/queries/notifications';
import { refetchReports, useReport, useReportComments } from '@/hooks/queries/reports';
import { joinCaption } from '@/i18n/formatters';

import { CommentComposer } from '../comments/CommentComposer';
import { CommentThread } from '../comments/CommentThread';
import { RefusedComments } from '../comments/RefusedComments';
import { RefusedStatusChanges } from './RefusedStatusChanges';
import { ReportOverview } from './ReportOverview';

export function SentReport({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useReport(reportId);
  const commentsQuery = useReportComments(reportId);
  const { shareFile, isPending: isExporting } = useShareGeneratedFile();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const report = query.data;
  const title = report ? t('reports.numberedTitle', { number: report.number }) : t('reports.title');
  useMarkTargetRead(reportId);

  function revealLastComment(): void {
    scrollRef.current?.scrollToEnd();
  }

  return (
    <DetailScreen
      title={title}
      subtitle={report && joinCaption(t(`reports.categories.${report.category}`), report.location)}
      action={
        report && {
          icon: 'share-outline',
          label: t('reports.exportPdf'),
          loading: isExporting,
          onPress: () =>
            shareFile({
              url: getReportPdfUrl(reportId),
              fileName: `${title}.pdf`,
              mimeType: 'application/pdf',
            }),
        }
      }
      footer={report && <CommentComposer report={report} onEnqueue={revealLastComment} />}
      scrollRef={scrollRef}
      onRefresh={() => refetchReports(queryClient)}
    >
      <QueryContent query={query} unavailableMessage={t('reports.unavailable')}>
        {(loadedReport) => (
          <>
            <ReportOverview report={loadedReport} />
            <CommentThread reportId={reportId} query={commentsQuery} />
          </>
        )}
      </QueryContent>
      {!report && <RefusedStatusChanges reportId={reportId} />}
      <RefusedComments reportId={reportId} />
    </DetailScreen>
  );
}
