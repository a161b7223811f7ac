import { expect, test } from 'vitest';

import {
  getHrZoneLowerBounds,
  getHrZoneTimesS,
  getHrZoneRanges,
  getPowerZoneIndex,
  getPowerZoneRanges,
  getPowerZoneTimesS,
} from './zones.ts';

test.each([
  [110, 0],
  [150, 1],
  [180, 2],
  [210, 3],
  [240, 4],
  [300, 5],
])('at an FTP of 200 W, %i W is the last watt of zone index %i', (powerW, zoneIndex) => {
  expect(getPowerZoneIndex(powerW, 200)).toBe(zoneIndex);
  expect(getPowerZoneIndex(powerW + 1, 200)).toBe(zoneIndex + 1);
});

test('time in power zones counts coasting as Z1', () => {
  expect(getPowerZoneTimesS([0, 0, 200, 900], 200)).toEqual([2, 0, 0, 1, 0, 0, 1]);
});

test('heart rate zones start at fractions of the reserve', () => {
  expect(getHrZoneLowerBounds(50, 190)).toEqual([120, 134, 148, 162, 176]);
});

test('a heart rate on a bound is in the higher zone', () => {
  expect(getHrZoneTimesS([133, 134, 175, 176], 50, 190)).toEqual([1, 1, 0, 1, 1]);
});

test('heart rates outside the zones count as Z1 and Z5', () => {
  expect(getHrZoneTimesS([45, 200], 50, 190)).toEqual([1, 0, 0, 0, 1]);
});

test('both ends of each power range fall in its zone, for every FTP', () => {
  for (let ftpW = 50; ftpW <= 600; ftpW += 1) {
    const ends = getPowerZoneRanges(ftpW).flatMap(({ min, max }) => [min, max ?? 2500]);
    expect(ends.map((powerW) => getPowerZoneIndex(powerW, ftpW)).join('')).toBe('00112233445566');
  }
});

test('heart rate ranges are whole beats without gaps or overlaps', () => {
  expect(getHrZoneRanges(52, 187)).toEqual([
    { min: 120, max: 132 },
    { min: 133, max: 146 },
    { min: 147, max: 159 },
    { min: 160, max: 173 },
    { min: 174, max: 187 },
  ]);
});
