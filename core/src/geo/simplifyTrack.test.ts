import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildPosition } from '@bunchline/test/builders/samples.ts';

import { simplifyTrack } from './simplifyTrack.ts';

test('a straight road keeps its ends and a corner is kept', () => {
  const road = Array.from({ length: 101 }, (_, index) => buildPosition(index * 10));
  const sideRoadEnd = { ...road[100], lon: 6.01 };

  expect(simplifyTrack([[...road, sideRoadEnd]])).toEqual([[road[0], road[100], sideRoadEnd]]);
});

test('segments stay separate and a single point is omitted', () => {
  const first = [buildPosition(0), buildPosition(100)];
  const second = [buildPosition(500), buildPosition(600)];

  expect(simplifyTrack([first, [buildPosition(300)], second])).toEqual([first, second]);
});

test('a zigzag of 172,800 points is reduced to the limit', () => {
  const zigzag = Array.from({ length: 172_800 }, (_, index) => ({
    ...buildPosition((index % 2) * 30),
    lon: 6 + index * 1e-6,
  }));

  expect(simplifyTrack([zigzag]).flat().length).toBeLessThanOrEqual(2000);
});

test('any segments are reduced to at most maxPointCount points', () => {
  const position = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(position)),
      fc.integer({ min: 2, max: 30 }),
      (segments, maxPointCount) => {
        expect(simplifyTrack(segments, maxPointCount).flat().length).toBeLessThanOrEqual(
          maxPointCount,
        );
      },
    ),
  );
});
