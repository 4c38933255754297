import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { submitReportFeedback } from '@/api/services/reports';
import { Button, Card, ListRow, Row } from '@/components';

import { useReportAction } from '../useReportAction';

export function FeedbackCard({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const feedback = useReportAction(reportId, submitReportFeedback, t('reports.feedback.thanks'));
  return (
    <Card>
      <ListRow
        icon="help-circle"
        tone="success"
        title={t('reports.feedback.question')}
        subtitle={t('reports.feedback.hint')}
      />
      <Row wrap>
        <Button
          compact
          grow
          variant="outline"
          label={t('reports.feedback.notFixed')}
          onPress={() => router.push(`/reports/${reportId}/follow-up`)}
        />
        <Button
          compact
          grow
          icon="checkmark"
          label={t('reports.feedback.fixed')}
          loading={feedback.isPending}
          onPress={() => feedback.sendRequest({ clientId: randomUUID(), fixed: true })}
        />
      </Row>
    </Card>
  );
}
