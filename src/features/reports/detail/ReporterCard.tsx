import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { Avatar, Card, ListRow, MessageButton } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

export function ReporterCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const building = useMemberBuilding(report.buildingId);
  const { reporter } = report;
  const name = reporter?.displayName ?? t('common.formerMember');
  const isMember = reporter?.role !== undefined;
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('reports.reporterCaption', { building: building?.name })}
      />
      {isMember && reporter.id !== userId && (
        <MessageButton
          variant="outline"
          label={t('reports.sendMessage')}
          recipientId={reporter.id}
        />
      )}
    </Card>
  );
}
