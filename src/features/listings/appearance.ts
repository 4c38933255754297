import type { ListingCategory, ListingKind, ListingSubscription } from '@/api/types';
import type { IconName } from '@/components';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme';

export const KINDS_IN_DISPLAY_ORDER: ListingKind[] = ['offered', 'wanted'];

export const KIND_TONES: Record<ListingKind, Tone> = { offered: 'success', wanted: 'accent' };

export const CATEGORY_APPEARANCES: Record<ListingCategory, { icon: IconName; tone: Tone }> = {
  services: { icon: 'people', tone: 'accent' },
  parking: { icon: 'car', tone: 'primary' },
  items: { icon: 'cube', tone: 'success' },
  other: { icon: 'sparkles', tone: 'warning' },
};

/** "Offered parking" */
export function formatTopic({ kind, category }: ListingSubscription): string {
  return i18n.t(`listings.topics.${kind}.${category}`);
}
