import type { ReportCategory, ReportStatus } from '@/api/types';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

/** The status of a report on the server, or the state of one in the outbox. */
export type DisplayedStatus = ReportStatus | 'pending' | 'refused';

export const STATUS_APPEARANCES: Record<DisplayedStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'cloud-upload', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  submitted: { icon: 'paper-plane', tone: 'primary' },
  acknowledged: { icon: 'eye', tone: 'accent' },
  in_progress: { icon: 'construct', tone: 'warning' },
  resolved: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'neutral' },
};

export const CATEGORY_ICONS = {
  water: 'water',
  heating: 'flame',
  electrical: 'flash',
  doors_locks: 'key',
  elevator: 'swap-vertical',
  common_area: 'business',
  other: 'ellipsis-horizontal',
} as const satisfies Record<ReportCategory, IconName>;
