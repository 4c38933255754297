import type { ArticleTopic } from '@/api/types';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const TOPIC_APPEARANCES: Record<ArticleTopic, { icon: IconName; tone: Tone }> = {
  heating: { icon: 'thermometer', tone: 'warning' },
  costs: { icon: 'receipt', tone: 'success' },
  safety: { icon: 'shield-checkmark', tone: 'danger' },
  living: { icon: 'home', tone: 'primary' },
  moving: { icon: 'cube', tone: 'warning' },
  ownership: { icon: 'key', tone: 'accent' },
};
