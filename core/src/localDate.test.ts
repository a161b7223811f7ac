import { expect, test } from 'vitest';

import {
  addDaysToDate,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getWeekStart,
} from './localDate.ts';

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

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('the day count to an earlier date is negative', () => {
  expect(countDaysBetween('2027-04-01', '2027-03-01')).toBe(-31);
});

test.each([
  ['2026-12-28', '2026-12-28'],
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('the week of %s starts on %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});
