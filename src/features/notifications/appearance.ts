import type { Notification, NotificationCategory } from '@/api/types';
import type { IconName } from '@/components';
import { NOTICE_TYPE_APPEARANCES } from '@/features/notices/appearance';
import type { Tone } from '@/theme';

type Appearance = { icon: IconName; tone: Tone };

export const CATEGORY_APPEARANCES: Record<NotificationCategory, Appearance> = {
  ...NOTICE_TYPE_APPEARANCES,
  message: { icon: 'chatbubbles', tone: 'primary' },
  report: { icon: 'construct', tone: 'warning' },
  listing: { icon: 'pricetag', tone: 'success' },
  article: { icon: 'book', tone: 'warning' },
  system: { icon: 'notifications', tone: 'neutral' },
};

const KIND_APPEARANCES: Record<string, Appearance> = {
  'appointment.cancelled': { icon: 'close-circle', tone: 'danger' },
  'appointment.reminder': { icon: 'alarm', tone: 'accent' },
  'deletion.requested': { icon: 'person-remove', tone: 'danger' },
  'flag.created': { icon: 'flag', tone: 'danger' },
  'listing.expired': { icon: 'time', tone: 'neutral' },
  'listing.expiring': { icon: 'time', tone: 'neutral' },
  'listing.removed': { icon: 'eye-off', tone: 'danger' },
};

const URGENT_APPEARANCE: Appearance = { icon: 'warning', tone: 'danger' };

export function getAppearance({ urgent, kind, category }: Notification): Appearance {
  return urgent ? URGENT_APPEARANCE : (KIND_APPEARANCES[kind] ?? CATEGORY_APPEARANCES[category]);
}
