import { expect, test } from 'vitest';

import { getLocalDate, getLocalTime } from './localDate.ts';

test.each([
  ['2027-03-01T02:00:00Z', 'America/Los_Angeles', '2027-02-28'],
  ['2026-12-31T18:14:59Z', 'Asia/Kathmandu', '2026-12-31'],
  ['2026-12-31T18:15:00Z', 'Asia/Kathmandu', '2027-01-01'],
  ['2027-06-30T23:30:00Z', 'Europe/London', '2027-07-01'],
])('%s in %s is on %s', (instant, timeZone, expected) => {
  expect(getLocalDate(Date.parse(instant), timeZone)).toBe(expected);
});

test('the hour after midnight is 0', () => {
  expect(getLocalTime(Date.parse('2027-01-07T23:05:00Z'), 'Europe/Paris')).toEqual({
    date: '2027-01-08',
    hour: 0,
    time: '00:05',
  });
});
