import fc from 'fast-check';
import { expect, it } from 'vitest';

import { generateCourse } from '@bunchline/dev/simulation/generateCourse.ts';
import {
  buildFlatCourse,
  followCourse,
  getMaxErrorM,
  getStatusChanges,
  simulatePositions,
} from '@bunchline/test/builders/routeRides.ts';

import { RouteIndex } from './routeIndex.ts';
import { advanceRouteProgress } from './routeProgress.ts';

const MAX_ERROR_M = 80;

const arbitraryLoop = fc
  .record({ seed: fc.nat(), distanceM: fc.integer({ min: 1000, max: 4000 }) })
  .map((options) => generateCourse(options));

/** Two loops through one start, ridden in any order and direction: laps, eights, out-and-backs. */
const arbitraryLine = fc.tuple(arbitraryLoop, arbitraryLoop).chain((loops) => {
  const directedLoops = loops.flatMap((loop) => [loop, loop.toReversed()]);
  return fc
    .array(fc.constantFrom(...directedLoops), { minLength: 1, maxLength: 4 })
    .map((parts) => parts.flat());
});

const arbitraryRide = fc
  .tuple(
    arbitraryLine,
    fc.record({
      seed: fc.nat(),
      speedMs: fc.integer({ min: 3, max: 20 }),
      noiseM: fc.integer({ min: 0, max: 8 }),
    }),
  )
  .map(([line, options]) => ({
    course: buildFlatCourse(line),
    positions: simulatePositions(line, options),
  }));

it('stays near the true distance of a rider who follows the route', () => {
  fc.assert(
    fc.property(arbitraryRide, ({ course, positions }) => {
      expect(getMaxErrorM(followCourse(course, positions))).toBeLessThan(MAX_ERROR_M);
    }),
  );
});

it('never warns a rider who follows the route', () => {
  fc.assert(
    fc.property(arbitraryRide, ({ course, positions }) => {
      expect(getStatusChanges(followCourse(course, positions))).toEqual(['onRoute', 'finished']);
    }),
  );
});

it('is correct again within 400 m of a tunnel', () => {
  const arbitraryTunnel = fc.record({
    startM: fc.integer({ min: 100, max: 3000 }),
    lengthM: fc.integer({ min: 50, max: 500 }),
  });
  fc.assert(
    fc.property(arbitraryRide, arbitraryTunnel, ({ course, positions }, { startM, lengthM }) => {
      const endM = startM + lengthM;
      const received = positions.filter(({ riddenM }) => riddenM < startM || riddenM > endM);
      const history = followCourse(course, received).filter(({ riddenM }) => riddenM > endM + 400);
      expect(getMaxErrorM(history)).toBeLessThan(MAX_ERROR_M);
    }),
  );
});

it('continues identically from stored progress, wherever the rider goes', () => {
  fc.assert(
    fc.property(arbitraryRide, arbitraryRide, fc.nat(), ({ course }, { positions }, number) => {
      const history = followCourse(course, positions);
      const storedIndex = number % (positions.length - 1);
      const stored = JSON.parse(JSON.stringify(history[storedIndex]));

      const next = advanceRouteProgress(new RouteIndex(course), stored, positions[storedIndex + 1]);

      expect({ ...next, riddenM: 0 }).toEqual({ ...history[storedIndex + 1], riddenM: 0 });
    }),
  );
});
