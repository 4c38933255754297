import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { AppText, Avatar, ChoiceRow, Column, IconTile, QueryContent, Sheet } from '@/components';
import { useMembers } from '@/hooks/queries/members';

const MAX_MANAGER_COUNT = 100;

export type Assignee = { id: string; displayName: string };

type AssigneeSheetProps = {
  report: Report;
  visible: boolean;
  onSelect(assignee: Assignee | null): void;
  onClose(): void;
};

export function AssigneeSheet({
  report,
  visible,
  onSelect,
  onClose,
}: AssigneeSheetProps): ReactElement {
  const { t } = useTranslation();
  const managersQuery = useMembers(report.buildingId, {
    role: 'building_manager',
    limit: MAX_MANAGER_COUNT,
  });

  function selectAssignee(assignee: Assignee | null): void {
    onClose();
    onSelect(assignee);
  }

  return (
    <Sheet visible={visible} title={t('reports.assignee.title')} onClose={onClose}>
      <QueryContent query={managersQuery}>
        {(managers) =>
          managers.length === 0 && report.assigneeId === null ? (
            <AppText color="secondary">{t('reports.assignee.empty')}</AppText>
          ) : (
            <Column role="radiogroup" aria-label={t('reports.assignee.title')} gap="sm">
              {managers.map(({ userId, displayName }) => (
                <ChoiceRow
                  key={userId}
                  role="radio"
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  value={userId === report.assigneeId}
                  onChange={() => selectAssignee({ id: userId, displayName })}
                />
              ))}
              <ChoiceRow
                role="radio"
                leading={<IconTile icon="remove" tone="neutral" round />}
                title={t('reports.assignee.nobody')}
                value={report.assigneeId === null}
                onChange={() => selectAssignee(null)}
              />
            </Column>
          )
        }
      </QueryContent>
    </Sheet>
  );
}
