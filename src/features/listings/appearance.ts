import type { ListingCategory, ListingKind } from '@/api/types';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const KINDS_IN_DISPLAY_ORDER: ListingKind[] = ['offered', 'wanted'];

export const KIND_TONES: Record<ListingKind, Tone> = { offered: 'success', wanted: 'accent' };

export const CATEGORY_APPEARANCE: Record<ListingCategory, { icon: IconName; tone: Tone }> = {
  services: { icon: 'hand-left', tone: 'accent' },
  parking: { icon: 'car', tone: 'primary' },
  items: { icon: 'cube', tone: 'success' },
  other: { icon: 'sparkles', tone: 'warning' },
};
