import dayjs from 'dayjs';

import type { SharedReport } from '@/api/types';
import { i18n } from '@/i18n';
import { formatDay } from '@/i18n/formatters';

import { isOpenStatus } from '../status/statusRules';
import type { TimelineEntry } from '../status/StatusTimeline';

type RepairPlan = Pick<SharedReport, 'status' | 'expectedRepairDate'>;

/** Converts "YYYY-MM-DD" to an instant on that day in the phone's time zone. */
export function toLocalNoon(date: string): string {
  return dayjs(date).hour(12).toISOString();
}

/** "Repair expected: Thu, 14 Jan". Undefined without a date, and for a closed report. */
export function formatRepairDate({ status, expectedRepairDate }: RepairPlan): string | undefined {
  return expectedRepairDate !== null && isOpenStatus(status)
    ? i18n.t('reports.repairExpected', { day: formatDay(toLocalNoon(expectedRepairDate)) })
    : undefined;
}

/** Shows the expected repair date, if there is one, at the timeline's last step. */
export function listRepairDateEntries(plan: RepairPlan): TimelineEntry[] {
  const caption = formatRepairDate(plan);
  return caption ? [{ status: 'resolved', caption }] : [];
}
