import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';

import { i18n } from '.';

// Without a timeZone, these functions use the phone's. They use Intl because dayjs's timezone
// plugin returns wrong dates on Hermes.

type Instant = string | Date;

// Creating a formatter is slow on Hermes.
const getFormatter = memoize(
  ({ locale, ...options }: Intl.DateTimeFormatOptions & { locale: string }) =>
    new Intl.DateTimeFormat(locale, options),
  { getCacheKey: (options) => JSON.stringify(options) },
);

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const locale = i18n.language === 'de' ? 'de-DE' : 'en-GB';
  return getFormatter({ locale, ...options }).format(new Date(instant));
}

/** Returns the calendar date as "YYYY-MM-DD". */
export function getCalendarDate(instant: Instant, timeZone?: string): string {
  const formatter = getFormatter({
    locale: 'en-GB',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  return formatter.format(new Date(instant)).split('/').reverse().join('-');
}

/** Returns 0 for today, 1 for tomorrow and -1 for yesterday. */
export function countDaysFromToday(instant: Instant, timeZone?: string): number {
  return dayjs(getCalendarDate(instant, timeZone)).diff(
    getCalendarDate(new Date(), timeZone),
    'day',
  );
}

/** "9:00" */
export function formatTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, { hour: 'numeric', minute: '2-digit', timeZone });
}

/** "12 Jan", with the year unless it is the current one. */
export function formatDate(instant: Instant, timeZone?: string): string {
  const year = dayjs(instant).isSame(dayjs(), 'year') ? undefined : 'numeric';
  return formatInstant(instant, { day: 'numeric', month: 'short', year, timeZone });
}

/** "Today", "Yesterday", "Tomorrow" or "Tue, 12 Jan". */
export function formatDay(instant: Instant, timeZone?: string): string {
  switch (countDaysFromToday(instant, timeZone)) {
    case -1:
      return i18n.t('common.yesterday');
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.tomorrow');
    default:
      return `${formatInstant(instant, { weekday: 'short', timeZone })}, ${formatDate(instant, timeZone)}`;
  }
}

/** "Today", "Yesterday", "Tomorrow" or "12 Jan". */
export function formatShortDay(instant: Instant, timeZone?: string): string {
  const isNearToday = Math.abs(countDaysFromToday(instant, timeZone)) <= 1;
  return isNearToday ? formatDay(instant, timeZone) : formatDate(instant, timeZone);
}

/** "Today, 8:14" */
export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Tue, 12 Jan, 9:00–12:00" */
export function formatTimeRange(start: Instant, end: Instant, timeZone?: string): string {
  return getCalendarDate(start, timeZone) === getCalendarDate(end, timeZone)
    ? `${formatDateTime(start, timeZone)}–${formatTime(end, timeZone)}`
    : `${formatDateTime(start, timeZone)} – ${formatDateTime(end, timeZone)}`;
}

/** The age of a past instant: "just now", "4 min ago", "yesterday", and after a week the date. */
export function formatRelativeTime(instant: Instant): string {
  const minuteCount = dayjs().diff(instant, 'minute');
  const dayCount = -countDaysFromToday(instant);
  if (minuteCount < 1) {
    return i18n.t('common.justNow');
  }
  if (minuteCount < 60) {
    return i18n.t('common.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0) {
    return i18n.t('common.hoursAgo', { count: dayjs().diff(instant, 'hour') });
  }
  return dayCount < 7 ? i18n.t('common.daysAgo', { count: dayCount }) : formatDate(instant);
}

/** "184 kB" */
export function formatFileSize(sizeBytes: number): string {
  return prettyBytes(sizeBytes, { locale: i18n.language });
}

/** Joins the parts of a caption with " · ", and skips absent ones. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
