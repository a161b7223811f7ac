import { expect, test } from 'vitest';

import { buildLivePosition } from '@bunchline/test/builders/livePositions.ts';

import { advanceAges, getRiderStatus, listGaps } from './liveRiders.ts';

function buildRider(userId, offsetM, overrides = {}) {
  const position = buildLivePosition(offsetM, { routeId: 'circuit', ...overrides });
  return { ...position, userId, displayName: userId };
}

function getGaps(riders, userId) {
  return listGaps(riders, userId).gaps.map(({ rider, gapM }) => [rider.userId, gapM]);
}

test.each([
  [{ speedMs: 8, ageMs: 5000 }, 'moving'],
  [{ speedMs: null, ageMs: 5000 }, 'moving'],
  [{ speedMs: 0, ageMs: 5000 }, 'stopped'],
  [{ speedMs: 0, ageMs: 26_000 }, 'signalLost'],
])('a position with %o has the status %s', (overrides, expected) => {
  expect(getRiderStatus(buildLivePosition(0, overrides))).toBe(expected);
});

test("a rider's gaps are measured from that rider", () => {
  const riders = [buildRider('ana', 1000), buildRider('ben', 400), buildRider('cai', 1200)];

  expect(getGaps(riders, 'ana')).toEqual([
    ['cai', 200],
    ['ana', 0],
    ['ben', -600],
  ]);
});

test("a spectator's gaps are measured from the leader", () => {
  expect(getGaps([buildRider('ana', 1000), buildRider('cai', 1200)], 'spectator')).toEqual([
    ['cai', 0],
    ['ana', -200],
  ]);
});

test('riders side by side have no gap, whatever the age of their positions', () => {
  const riders = [buildRider('ana', 1000), buildRider('ben', 920, { ageMs: 8000, speedMs: 10 })];

  expect(getGaps(riders, 'ana')).toContainEqual(['ben', 0]);
});

test.each([{ ageMs: 60_000 }, { routeDistanceM: null }])('a rider with %o has no gap', (change) => {
  const riders = [buildRider('ana', 1000), buildRider('ben', 400, change)];

  expect(getGaps(riders, 'ana')).toContainEqual(['ben', null]);
});

test('a position expires on a phone that cannot reach the server', () => {
  const riders = [buildRider('ana', 0), buildRider('ben', 0, { ageMs: 60_000 })];

  expect(advanceAges(riders, 540_000)).toMatchObject([{ userId: 'ana', ageMs: 540_000 }]);
});
