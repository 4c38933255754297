import { findNextFreeSlot } from './schedule';

// The times have no offset, so they are local. 11 January 2027 is a Monday.
it.each([
  ['a Friday', '2027-01-08T10:00', [], '2027-01-12T09:00'],
  ['a Sunday', '2027-01-10T23:00', [], '2027-01-12T09:00'],
  ['a Monday', '2027-01-11T00:30', [], '2027-01-19T09:00'],
  [
    'a gap in the schedule',
    '2027-01-08T10:00',
    ['2027-01-17T20:00', '2027-01-25T08:00'],
    '2027-01-19T09:00',
  ],
  ['the start of summer time', '2027-03-19T10:00', ['2027-03-23T09:00'], '2027-03-30T09:00'],
])('finds the next free week for %s', (_name, now, scheduledTimes, expected) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(findNextFreeSlot(scheduledTimes)).toBe(new Date(expected).toISOString());
});
