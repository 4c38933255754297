import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { ReportStatus, ReportSummary } from '@/api/types';
import { showToast } from '@/hooks/toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutbox, useOutboxEntries } from '@/hooks/useOutbox';
import type { OutboxEntry } from '@/redux/slices/outbox';

import { isValidTransition, type TargetStatus } from './statusRules';

export type ReportStatusState = {
  /** The status once the pending changes are sent. */
  status: ReportStatus;
  pendingChanges: OutboxEntry<'changeReportStatus'>[];
  /** Puts a change into the outbox. */
  changeStatus(status: TargetStatus, note?: string): Promise<void>;
};

/** `onOfferSharing` is called when a common-area report that could be shared now is acknowledged. */
export function useReportStatus(
  report: ReportSummary,
  onOfferSharing?: () => void,
): ReportStatusState {
  const { t } = useTranslation();
  const { enqueueEntry } = useOutbox();
  const isOnline = useIsOnline();
  const pendingChanges = useOutboxEntries('changeReportStatus', report.id).filter(
    (entry) => entry.status !== 'refused',
  );
  const expectedStatus = pendingChanges.reduce(
    (status, { payload }) => (isValidTransition(status, payload.status) ? payload.status : status),
    report.status,
  );

  async function changeStatus(status: TargetStatus, note?: string): Promise<void> {
    await enqueueEntry({
      kind: 'changeReportStatus',
      clientId: randomUUID(),
      orderingKey: report.id,
      payload: { reportId: report.id, status, expectedStatus, note },
      photos: [],
    });
    showToast(
      t('reports.statusChanged', {
        number: report.number,
        status: t(`reports.statuses.${status}`),
      }),
    );
    if (
      status === 'acknowledged' &&
      isOnline &&
      report.unitId === null &&
      report.sharedTitle === null
    ) {
      onOfferSharing?.();
    }
  }

  return { status: expectedStatus, pendingChanges, changeStatus };
}
