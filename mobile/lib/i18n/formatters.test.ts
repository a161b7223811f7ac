import { getCalendars } from 'expo-localization';

import { createFormatters } from './formatters.ts';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

const metric = createFormatters('metric');
const imperial = createFormatters('imperial');

describe('measurements', () => {
  it.each([
    ['formatDistance', 42_195, '42.2 km', '26.2 mi'],
    ['formatElevation', 1250, '1,250 m', '4,101 ft'],
    ['formatSpeed', 10, '36.0 km/h', '22.4 mph'],
    ['formatWeight', 72.5, '72.5 kg', '159.8 lb'],
  ])("%s uses the rider's units", (name, storedValue, metricText, imperialText) => {
    expect(metric[name](storedValue).text).toBe(metricText);
    expect(imperial[name](storedValue).text).toBe(imperialText);
  });

  it('shows a missing value as a dash, not as zero', () => {
    expect(metric.formatPower(null)).toEqual({ value: '—', unit: 'W', text: '—' });
  });

  it('shows a minus sign only when the rounded number is negative', () => {
    expect([-10, -0.2].map((value) => metric.formatNumber(value))).toEqual(['−10', '0']);
  });
});

describe('durations', () => {
  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [245, '4:05'],
    [3845, '1:04:05'],
    [90_000, '25:00:00'],
  ])('shows %d s on a clock as %s', (durationS, expected) => {
    expect(metric.formatClock(durationS)).toBe(expected);
  });

  it.each([
    [0, '0 min'],
    [45, '45 s'],
    [90, '1 min 30 s'],
    [3590, '1 h'],
    [4810, '1 h 20 min'],
  ])('shows %d s in words as %s', (durationS, expected) => {
    expect(metric.formatDuration(durationS)).toBe(expected);
  });
});

describe('dates', () => {
  const nowMs = new Date(2027, 2, 10, 18, 30).getTime();

  it.each([
    ['2027-03-09', 'Yesterday'],
    ['2027-03-10', 'Today'],
    ['2027-03-11', 'Tomorrow'],
    ['2027-03-13', 'Sat 13 Mar'],
    ['2026-12-31', '31 Dec 2026'],
  ])('names %s relative to today as %s', (date, expected) => {
    expect(metric.formatRelativeDay(date, nowMs)).toBe(expected);
  });

  it('names a calendar month', () => {
    expect(metric.formatMonth('2027-03')).toBe('March 2027');
  });

  it.each([
    [true, '18:30'],
    [false, '6:30 PM'],
  ])('shows the time with uses24hourClock %s as %s', (uses24hourClock, expected) => {
    jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock }]);
    expect(createFormatters('metric').formatTime(nowMs)).toBe(expected);
  });
});
