import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import type { OutboxEntry } from '@/redux/slices/outbox';

import { StatusNoteDialog } from '../status/StatusNoteDialog';
import { isValidTransition } from '../status/statusRules';
import type { ReportStatusState } from '../status/useReportStatus';
import { RefusalCard } from './RefusalCard';

type StatusProps = {
  /** Undefined when the report cannot be loaded. */
  statusState?: ReportStatusState;
};

function RefusedStatusChange({
  entry,
  statusState,
}: StatusProps & { entry: OutboxEntry<'changeReportStatus'> }): ReactElement {
  const { t } = useTranslation();
  const { discardEntry } = useOutbox();
  const [isEditing, setIsEditing] = useState(false);
  const { status, note } = entry.payload;
  const isStillPossible =
    statusState !== undefined && isValidTransition(statusState.status, status);

  return (
    <>
      <RefusalCard
        entry={entry}
        title={t('reports.outbox.statusRefused', { status: t(`reports.statuses.${status}`) })}
        text={note}
        onEdit={isStillPossible ? () => setIsEditing(true) : undefined}
      />
      {isEditing && isStillPossible && (
        <StatusNoteDialog
          status={status}
          initialNote={note}
          onSubmit={(targetStatus, editedNote) => {
            discardEntry(entry.clientId);
            return statusState.changeStatus(targetStatus, editedNote);
          }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function RefusedStatusChanges({
  reportId,
  statusState,
}: StatusProps & { reportId: string }): ReactElement[] {
  return useOutboxEntries('changeReportStatus', reportId)
    .filter((entry) => entry.status === 'refused')
    .map((entry) => (
      <RefusedStatusChange key={entry.clientId} entry={entry} statusState={statusState} />
    ));
}
