import dayjs, { type Dayjs } from 'dayjs';

import type { ArticleStatus } from '@/api/types';

const PUBLICATION_HOUR = 9;

/** The server publishes at once for any past time. This one is past even if the phone's clock is ahead. */
export const PUBLISH_NOW = new Date(0).toISOString();

/** Returns Tuesday morning of the Monday-to-Sunday week that contains `date`. */
function getWeeklySlot(date: Dayjs): Dayjs {
  return date.subtract(1, 'day').day(2).hour(PUBLICATION_HOUR).startOf('hour');
}

/** Returns the slot of the first week after the current one that has none of `scheduledTimes`. */
export function findNextFreeSlot(scheduledTimes: string[]): string {
  const takenSlots = scheduledTimes.map((time) => getWeeklySlot(dayjs(time)).valueOf());
  let slot = getWeeklySlot(dayjs()).add(1, 'week');
  while (takenSlots.includes(slot.valueOf())) {
    slot = slot.add(1, 'week');
  }
  return slot.toISOString();
}

export function getArticleStatus(publishedAt: string | null): ArticleStatus {
  if (publishedAt === null) {
    return 'draft';
  }
  return dayjs().isBefore(publishedAt) ? 'scheduled' : 'published';
}
