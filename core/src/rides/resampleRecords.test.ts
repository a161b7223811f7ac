import { expect, test } from 'vitest';

import { resampleRecords, sortRecords } from './resampleRecords.ts';
import { getTimerIntervals } from './timerIntervals.ts';

/** With the timer running from the first record to the last. */
function resampleWithoutPause(...records) {
  return resampleRecords(records, getTimerIntervals(records, Infinity));
}

test('position, altitude and speed are interpolated', () => {
  const samples = resampleWithoutPause(
    { t: 100, lat: 45, lon: 6, altM: 100, speedMs: 8 },
    { t: 104, lat: 45.0004, lon: 6.0008, altM: 102, speedMs: 12 },
  );

  expect(samples[1]).toEqual({ t: 1, lat: 45.0001, lon: 6.0002, altM: 100.5, speedMs: 9 });
});

test('heart rate and cadence are held between records 30 s apart', () => {
  const samples = resampleWithoutPause({ t: 0, hr: 140, cad: 90 }, { t: 30, hr: 170, cad: 60 });

  expect(samples[29]).toEqual({ t: 29, hr: 140, cad: 90 });
});

test('power is held for 3 s', () => {
  const samples = resampleWithoutPause({ t: 0, powerW: 200 }, { t: 5, powerW: 300 });

  expect(samples.map(({ powerW }) => powerW)).toEqual([200, 200, 200, 200, undefined, 300]);
});

test('records 31 s apart give samples without readings', () => {
  const samples = resampleWithoutPause({ t: 0, hr: 140, powerW: 200 }, { t: 31, hr: 170 });

  expect(samples).toHaveLength(32);
  expect(samples[1]).toEqual({ t: 1 });
});

test('no reading is filled in across a pause', () => {
  const records = [
    { t: 0, hr: 140 },
    { t: 9, hr: 100 },
  ];
  const timerIntervals = [
    { startS: 0, endS: 2 },
    { startS: 8, endS: 10 },
  ];

  expect(resampleRecords(records, timerIntervals)).toEqual([
    records[0],
    { t: 1 },
    { t: 8 },
    records[1],
  ]);
});

test('overlapping intervals give each second once', () => {
  const timerIntervals = [
    { startS: 0, endS: 3 },
    { startS: 1, endS: 4 },
  ];

  expect(resampleRecords([], timerIntervals).map(({ t }) => t)).toEqual([0, 1, 2, 3]);
});

test('no position is interpolated the long way round the antimeridian', () => {
  const samples = resampleWithoutPause(
    { t: 0, lat: -16, lon: 179.9999 },
    { t: 2, lat: -16, lon: -179.9999 },
  );

  expect(samples[1]).toEqual({ t: 1 });
});

test('the records of one second are joined', () => {
  const samples = resampleWithoutPause({ t: 0, hr: 140 }, { t: 0, powerW: 200 });

  expect(samples).toEqual([{ t: 0, hr: 140, powerW: 200 }]);
});

test('0° N, 0° E is a missing position', () => {
  expect(resampleWithoutPause({ t: 0, lat: 0, lon: 0, hr: 140 })).toEqual([{ t: 0, hr: 140 }]);
});

test('sorting drops the records without a time', () => {
  expect(sortRecords([{ t: 2 }, { t: NaN }, { t: 1 }])).toEqual([{ t: 1 }, { t: 2 }]);
});
