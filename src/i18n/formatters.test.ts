import { formatDay, formatRelativeTime, formatTimeRange } from './formatters';

jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });

it('names the day in the given time zone', () => {
  expect(formatDay('2027-01-08T23:30:00Z', 'Europe/Berlin')).toBe('Tomorrow');
});

it.each([
  ['start', '2027-03-28T00:30:00Z', '2027-03-28T01:30:00Z', 'Sun, 28 Mar, 1:30–3:30'],
  ['end', '2027-10-30T23:30:00Z', '2027-10-31T02:30:00Z', 'Sun, 31 Oct, 1:30–3:30'],
])('formats a range across the %s of daylight saving time', (_name, start, end, expected) => {
  expect(formatTimeRange(start, end, 'Europe/Berlin')).toBe(expected);
});

it.each([
  ['2027-01-08T09:00:30Z', 'just now'],
  ['2027-01-08T08:56:00Z', '4 min ago'],
  ['2027-01-07T09:00:00Z', 'yesterday'],
  ['2027-01-05T09:00:00Z', '3 days ago'],
])('formats the age of %s as "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant)).toBe(expected);
});
