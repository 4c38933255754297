import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { assignReport } from '@/api/services/reports';
import type { Report } from '@/api/types';
import { Card, ListRow } from '@/components';
import { useActiveBuilding, useMemberBuilding } from '@/hooks/useMemberBuildings';
import { formatTimeRange } from '@/i18n/formatters';

import { useReportAction } from '../useReportAction';
import { AssigneeSheet, type Assignee } from './AssigneeSheet';
import { VisitDialog } from './VisitDialog';

type HandlingCardProps = { report: Report; onShare(): void };

/** Lets staff set the assignee, the visit and the board's card of an open report. */
export function HandlingCard({ report, onShare }: HandlingCardProps): ReactElement {
  const { t } = useTranslation();
  const activeBuilding = useActiveBuilding();
  const { timeZone } = useMemberBuilding(report.buildingId) ?? activeBuilding;
  const [openEditor, setOpenEditor] = useState<'assignee' | 'visit' | null>(null);
  const assignment = useReportAction(
    report.id,
    (reportId, selected: Assignee | null) =>
      assignReport(reportId, { assigneeId: selected?.id ?? null }),
    t('common.saved'),
  );
  const assignee = assignment.isPending ? assignment.request : report.assignee;
  const { visitStartsAt, visitEndsAt, sharedTitle } = report;

  return (
    <Card>
      <ListRow
        icon="person"
        tone="success"
        title={t('reports.assignee.label')}
        subtitle={assignee?.displayName ?? t('reports.assignee.none')}
        onPress={() => setOpenEditor('assignee')}
      />
      <ListRow
        icon="calendar"
        tone="accent"
        title={t('reports.visit.label')}
        subtitle={
          visitStartsAt && visitEndsAt
            ? formatTimeRange(visitStartsAt, visitEndsAt, timeZone)
            : t('reports.visit.none')
        }
        onPress={() => setOpenEditor('visit')}
      />
      {report.unitId === null && (
        <ListRow
          icon="megaphone"
          title={
            sharedTitle === null
              ? t('reports.share.action')
              : t('reports.share.onBoard', { count: report.affectedCount })
          }
          subtitle={sharedTitle ?? t('reports.share.actionHint')}
          onPress={onShare}
        />
      )}
      <AssigneeSheet
        report={report}
        visible={openEditor === 'assignee'}
        onSelect={assignment.sendRequest}
        onClose={() => setOpenEditor(null)}
      />
      {openEditor === 'visit' && (
        <VisitDialog report={report} timeZone={timeZone} onClose={() => setOpenEditor(null)} />
      )}
    </Card>
  );
}
