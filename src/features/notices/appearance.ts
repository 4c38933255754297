import type { NoticeType } from '@/api/types';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const NOTICE_TYPE_APPEARANCES: Record<NoticeType, { icon: IconName; tone: Tone }> = {
  announcement: { icon: 'megaphone', tone: 'success' },
  appointment: { icon: 'calendar', tone: 'accent' },
  document: { icon: 'document-text', tone: 'primary' },
  change: { icon: 'swap-horizontal', tone: 'warning' },
};
