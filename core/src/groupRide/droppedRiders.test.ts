import { describe, expect, test } from 'vitest';

import { buildLivePosition } from '@bunchline/test/builders/livePositions.ts';
import { LAP_LENGTH_M, simulateGroupRide } from '@bunchline/test/support/groupSimulation.ts';

import { detectDroppedRiders } from './droppedRiders.ts';

/** `speedsMs` maps a second of the ride to the rider's speed from then on. */
function buildScript(speedsMs: Record<number, number>) {
  return {
    getSpeedMs: (timeS) =>
      Object.entries(speedsMs).findLast(([startS]) => Number(startS) <= timeS)[1],
  };
}

/** Allows one interval for sending and one for fetching. */
function matchTimeS(expectedS: number) {
  return expect.toSatisfy((timeS) => Math.abs(timeS - expectedS) <= 10);
}

const steadyScript = buildScript({ 0: 8 });

describe.each([1, 2])('on laps with a puncture, a tunnel and a café (seed %i)', (seed) => {
  const tunnelStartM = LAP_LENGTH_M + 100;
  const hasSignal = (_timeS, riddenM) => riddenM < tunnelStartM || riddenM > tunnelStartM + 700;
  /** The riders reach and leave the café a few seconds apart. */
  const buildCafeScript = (delayS) => ({
    ...buildScript({ 0: 8, [700 + delayS]: 0, [1600 + delayS]: 8 }),
    hasSignal,
  });
  const scripts = {
    ana: buildCafeScript(0),
    ben: buildCafeScript(4),
    cai: buildCafeScript(8),
    dev: buildCafeScript(12),
    // The repair takes longer than a lap, so the group passes this rider again.
    eva: { ...buildScript({ 0: 8, 706: 0, 1606: 8, 1900: 0, 2300: 7 }), hasSignal },
  };

  test.each(['ana', 'ben', 'cai', 'dev'])('%s gets exactly one alert', (userId) => {
    const alerts = simulateGroupRide(
      { [userId]: scripts[userId], ...scripts },
      { durationS: 3200, seed },
    );

    expect(alerts).toEqual([{ userId: 'eva', reason: 'stopped', timeS: matchTimeS(1965) }]);
  });

  test('the rider with the puncture gets none', () => {
    const alerts = simulateGroupRide({ eva: scripts.eva, ...scripts }, { durationS: 3200, seed });

    expect(alerts).toEqual([]);
  });
});

test('a rider who falls 500 m behind raises one alert', () => {
  const eva = buildScript({ 0: 8, 100: 6 });

  const alerts = simulateGroupRide({ ana: steadyScript, ben: steadyScript, eva });

  expect(alerts).toEqual([{ userId: 'eva', reason: 'behind', timeS: matchTimeS(355) }]);
});

test('a stop of a minute raises an alert before the gap is 500 m', () => {
  const climbingScript = buildScript({ 0: 4 });

  const alerts = simulateGroupRide({ ana: climbingScript, eva: buildScript({ 0: 4, 100: 0 }) });

  expect(alerts).toEqual([{ userId: 'eva', reason: 'stopped', timeS: matchTimeS(165) }]);
});

test('a stop of 45 s raises no alert', () => {
  const eva = buildScript({ 0: 8, 100: 0, 145: 10, 325: 8 });

  expect(simulateGroupRide({ ana: steadyScript, eva })).toEqual([]);
});

test('a stop raises an alert on a ride without a route', () => {
  const scripts = { ana: steadyScript, eva: buildScript({ 0: 8, 45: 0 }) };

  const alerts = simulateGroupRide(scripts, { hasRoute: false });

  expect(alerts).toMatchObject([{ userId: 'eva', reason: 'stopped' }]);
});

test('a rider who loses their signal at a standstill raises no alert', () => {
  const trafficLightScript = buildScript({ 0: 8, 100: 0, 130: 8 });
  const eva = { ...trafficLightScript, hasSignal: (timeS) => timeS < 120 || timeS > 400 };

  expect(simulateGroupRide({ ana: trafficLightScript, eva })).toEqual([]);
});

test('a rider who was dropped without a signal raises the alert when it returns', () => {
  const eva = { ...buildScript({ 0: 8, 100: 4 }), hasSignal: (timeS) => timeS < 90 || timeS > 300 };

  const alerts = simulateGroupRide({ ana: steadyScript, eva });

  expect(alerts).toEqual([{ userId: 'eva', reason: 'behind', timeS: 305 }]);
});

test('a teammate who was never with the group raises no alert', () => {
  const eva = buildScript({ 0: 0, 200: 8, 300: 0 });

  expect(simulateGroupRide({ ana: steadyScript, eva })).toEqual([]);
});

test('a rider who goes ahead and waits raises no alert', () => {
  const eva = buildScript({ 0: 8, 100: 12, 300: 0, 400: 8 });

  expect(simulateGroupRide({ ana: steadyScript, ben: steadyScript, eva })).toEqual([]);
});

test('a rider who attacks gets no alert about the group behind', () => {
  const ana = buildScript({ 0: 8, 100: 11 });

  expect(simulateGroupRide({ ana, ben: steadyScript, cai: steadyScript })).toEqual([]);
});

test('a rider who is left at the café raises an alert a minute after the group leaves', () => {
  const cafeScript = buildScript({ 0: 8, 100: 0, 400: 6 });
  const eva = buildScript({ 0: 8, 100: 0 });

  const alerts = simulateGroupRide({ ana: cafeScript, ben: cafeScript, eva });

  expect(alerts).toEqual([{ userId: 'eva', reason: 'stopped', timeS: matchTimeS(465) }]);
});

test('a rider who rejoins and is dropped again raises a second alert', () => {
  const eva = buildScript({ 0: 8, 60: 0, 140: 12, 300: 8, 400: 0 });

  expect(simulateGroupRide({ ana: steadyScript, eva })).toHaveLength(2);
});

test.each(['ana', 'dev'])(
  'two groups that leave one meeting point raise no alert for %s',
  (userId) => {
    const firstGroup = buildScript({ 0: 0, 120: 9 });
    const secondGroup = buildScript({ 0: 0, 300: 7 });
    const scripts = {
      ana: firstGroup,
      ben: firstGroup,
      cai: firstGroup,
      dev: secondGroup,
      eva: secondGroup,
    };

    expect(simulateGroupRide({ [userId]: scripts[userId], ...scripts })).toEqual([]);
  },
);

test('a rider who stops to help gets no alert about the rider next to them', () => {
  const stopScript = buildScript({ 0: 8, 100: 0 });
  const group = { ben: steadyScript, cai: steadyScript, dev: steadyScript };

  expect(simulateGroupRide({ ana: stopScript, eva: stopScript, ...group })).toEqual([]);
});

test.each([true, false])(
  'a rider who turns off for home raises no alert (hasRoute: %s)',
  (hasRoute) => {
    const eva = { ...buildScript({ 0: 8, 75: 6, 165: 0 }), path: '0,0 0,600 -3000,600' };
    const ana = { ...steadyScript, path: hasRoute ? undefined : '0,0 0,6000' };

    expect(simulateGroupRide({ ana, eva }, { hasRoute })).toEqual([]);
  },
);

test('a strung-out group that rejoins the route after a shortcut raises no alert', () => {
  const path = '0,0 0,450 300,450 300,0 0,0 0,900';
  const ana = { ...steadyScript, path };
  const eva = { ...buildScript({ 0: 8, 45: 2, 75: 8 }), path };

  expect(simulateGroupRide({ ana, eva }, { durationS: 250 })).toEqual([]);
});

test('a rider who loses their signal on a fast descent without a route raises no alert', () => {
  const path = '0,0 0,9000';
  const ana = { ...buildScript({ 0: 18 }), path };
  const eva = {
    ...buildScript({ 0: 18, 60: 13, 90: 18 }),
    path,
    hasSignal: (timeS) => timeS < 100,
  };

  expect(simulateGroupRide({ ana, eva }, { durationS: 200, hasRoute: false })).toEqual([]);
});

test('a rider whose route restarts raises no alert', () => {
  const buildSnapshot = (timeS, ownOffsetM, offsetM, overrides = {}) => ({
    timeMs: timeS * 1000,
    ownPosition: buildLivePosition(ownOffsetM, { routeId: 'loop' }),
    teammates: [
      {
        ...buildLivePosition(offsetM, { routeId: 'loop', ...overrides }),
        userId: 'eva',
        displayName: 'Eva',
      },
    ],
  });
  const afterMeeting = detectDroppedRiders({}, buildSnapshot(0, 9000, 9000));
  const afterJoining = detectDroppedRiders(
    afterMeeting.trackedRiders,
    buildSnapshot(60, 9600, 9700),
  );

  const { alerts } = detectDroppedRiders(
    afterJoining.trackedRiders,
    buildSnapshot(80, 9800, 10_000, { routeDistanceM: 0 }),
  );

  expect(alerts).toEqual([]);
});
