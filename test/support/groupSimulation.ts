import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { getPositionAt } from '@bunchline/core/geo/course.ts';
import { METRES_PER_DEGREE } from '@bunchline/core/geo/haversine.ts';
import { RouteIndex } from '@bunchline/core/geo/routeIndex.ts';
import {
  advanceRouteProgress,
  getConfirmedDistanceM,
  INITIAL_ROUTE_PROGRESS,
} from '@bunchline/core/geo/routeProgress.ts';
import { detectDroppedRiders } from '@bunchline/core/groupRide/droppedRiders.ts';
import { advanceAges } from '@bunchline/core/groupRide/liveRiders.ts';
import { createDriftingNoise, createRandom } from '@bunchline/dev/simulation/random.ts';
import { buildFlatCourse, buildLine } from '#test/builders/routeRides.ts';

export const LAP_LENGTH_M = 2400;
const LAP_COUNT = 8;
const GPS_NOISE_M = 4;
const SEND_INTERVAL_S = 5;
const START_SPACING_M = 5;

const course = buildFlatCourse(buildLine(`${'0,0 0,900 300,900 300,0 '.repeat(LAP_COUNT)}0,0`));
const routeIndex = new RouteIndex(course);

interface RiderScript {
  /** The road that the rider takes instead of the circuit, in the format of `buildLine`. */
  path?: string;
  getSpeedMs: (timeS: number, riddenM: number) => number;
  /** False leaves the phone without GPS and network. */
  hasSignal?: (timeS: number, riddenM: number) => boolean;
}

/** Returns a function that rides one second and returns the phone's position, if it has a signal. */
function createRider(userId: string, script: RiderScript, { startM, seed, hasRoute }) {
  const random = createRandom(seed);
  const getNorthNoiseM = createDriftingNoise(random, GPS_NOISE_M, 10);
  const getEastNoiseM = createDriftingNoise(random, GPS_NOISE_M, 10);
  const road = script.path ? buildFlatCourse(buildLine(script.path)) : course;
  let riddenM = startM;
  let progress = INITIAL_ROUTE_PROGRESS;

  return function rideSecond(timeS: number): LiveRider | null {
    const speedMs = script.getSpeedMs(timeS, riddenM);
    riddenM += speedMs;
    if (script.hasSignal?.(timeS, riddenM) === false) {
      return null;
    }
    const { lat, lon } = getPositionAt(road.points, riddenM);
    const position = {
      lat: lat + getNorthNoiseM() / METRES_PER_DEGREE,
      lon: lon + getEastNoiseM() / METRES_PER_DEGREE,
    };
    progress = advanceRouteProgress(routeIndex, progress, { ...position, timeMs: timeS * 1000 });
    return {
      ...position,
      userId,
      displayName: userId,
      ageMs: 0,
      speedMs: Math.abs(speedMs + 0.4 * random.getNormal()),
      eventId: null,
      routeId: hasRoute ? 'circuit' : null,
      routeDistanceM: hasRoute ? getConfirmedDistanceM(progress) : null,
    };
  };
}

/**
 * Rides laps of a circuit with noisy GPS, each phone sending at its own second of the interval.
 * Returns the alerts on the phone of the first rider in `scripts`.
 */
export function simulateGroupRide(
  scripts: Record<string, RiderScript>,
  { durationS = 600, hasRoute = true, seed = 1 } = {},
) {
  const riders = Object.entries(scripts).map(([userId, script], index) =>
    createRider(userId, script, {
      startM: index * START_SPACING_M,
      seed: seed * 100 + index,
      hasRoute,
    }),
  );
  const sentPositions = new Map<string, { rider: LiveRider; timeS: number }>();
  const alerts = [];
  let trackedRiders = {};

  function detectAlerts(ownPosition: LiveRider, timeS: number) {
    const teammates = [...sentPositions.values()].flatMap((sent) =>
      advanceAges([sent.rider], (timeS - sent.timeS) * 1000),
    );
    const snapshot = { timeMs: timeS * 1000, ownPosition, teammates };
    const result = detectDroppedRiders(trackedRiders, snapshot);
    trackedRiders = result.trackedRiders;
    return result.alerts.map(({ rider, reason }) => ({ userId: rider.userId, reason, timeS }));
  }

  for (let timeS = 0; timeS < durationS; timeS += 1) {
    for (const [index, rideSecond] of riders.entries()) {
      const rider = rideSecond(timeS);
      if (!rider || (timeS + index) % SEND_INTERVAL_S !== 0) {
        continue;
      }
      if (index === 0) {
        alerts.push(...detectAlerts(rider, timeS));
      } else {
        sentPositions.set(rider.userId, { rider, timeS });
      }
    }
  }
  return alerts;
}
