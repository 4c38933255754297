import type { ReportStatus } from '@/api/types';

export type NextStatus = 'acknowledged' | 'in_progress' | 'resolved';

/** A status that staff can set. */
export type TargetStatus = NextStatus | 'rejected';

/** The statuses of a report that is not rejected, in order. */
export const STATUS_SEQUENCE: ReportStatus[] = [
  'submitted',
  'acknowledged',
  'in_progress',
  'resolved',
];

const NEXT_STATUSES: Partial<Record<ReportStatus, NextStatus>> = {
  submitted: 'acknowledged',
  acknowledged: 'in_progress',
  in_progress: 'resolved',
};

export function getNextStatus(status: ReportStatus): NextStatus | undefined {
  return NEXT_STATUSES[status];
}

export function isOpenStatus(status: ReportStatus): boolean {
  return status in NEXT_STATUSES;
}

export function isValidTransition(from: ReportStatus, to: ReportStatus): to is TargetStatus {
  return to === getNextStatus(from) || (to === 'rejected' && isOpenStatus(from));
}
