import { randomUUID } from 'node:crypto';

import type { Course, Route } from '@bunchline/core/contract/routes.ts';
import { analyzeCourse } from '@bunchline/core/geo/analyzeCourse.ts';
import { getPositionAt } from '@bunchline/core/geo/course.ts';
import {
  getDistanceM,
  METRES_PER_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from '@bunchline/core/geo/haversine.ts';
import { RouteIndex } from '@bunchline/core/geo/routeIndex.ts';
import { advanceRouteProgress, INITIAL_ROUTE_PROGRESS } from '@bunchline/core/geo/routeProgress.ts';
import { createDriftingNoise, createRandom } from '@bunchline/dev/simulation/random.ts';

/** Metres from the start of the road of `buildFix`, which runs north. */
type Vertex = [eastM: number, northM: number];

function movePosition({ lat, lon }: Position, [eastM, northM]: Vertex): Position {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / (METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}

/** `path` lists vertices as "east,north" in metres, such as "0,0 0,1000 500,1000". */
export function buildLine(path: string): Position[] {
  return path
    .split(' ')
    .map((vertex) => movePosition({ lat: 45, lon: 6 }, vertex.split(',').map(Number) as Vertex));
}

export function buildFlatCourse(...lines: Position[][]): Course {
  return analyzeCourse(lines.map((line) => line.map(({ lat, lon }) => ({ lat, lon, ele: 400 }))));
}

/** A route that no server knows. */
export function buildRoute(course: Course): Route {
  const ids = { id: randomUUID(), teamId: randomUUID(), ownerId: null };
  return { ...course, ...ids, name: 'Circuit', createdAt: '2027-03-10T10:00:00Z', outline: [] };
}

/** One position a second along `line`, each with the true distance ridden. */
export function simulatePositions(line: Position[], { speedMs = 10, noiseM = 0, seed = 1 } = {}) {
  let lengthM = 0;
  const points = line.map((point, index) => {
    lengthM += getDistanceM(line[index - 1] ?? point, point);
    return { ...point, ele: null, distanceM: lengthM };
  });
  const random = createRandom(seed);
  const getEastNoiseM = createDriftingNoise(random, noiseM, 10);
  const getNorthNoiseM = createDriftingNoise(random, noiseM, 10);
  return Array.from({ length: Math.ceil(lengthM / speedMs) + 1 }, (_, second) => {
    const riddenM = Math.min(second * speedMs, lengthM);
    const noise: Vertex = [getEastNoiseM(), getNorthNoiseM()];
    return {
      ...movePosition(getPositionAt(points, riddenM), noise),
      timeMs: second * 1000,
      riddenM,
    };
  });
}

/** Returns the progress after each of `positions`, with its `riddenM`. */
export function followCourse(course: Course, positions: ReturnType<typeof simulatePositions>) {
  const index = new RouteIndex(course);
  let progress = INITIAL_ROUTE_PROGRESS;
  return positions.map((position) => {
    progress = advanceRouteProgress(index, progress, position);
    return { ...progress, riddenM: position.riddenM };
  });
}

type History = ReturnType<typeof followCourse>;

/** For a rider who followed the course from its start. */
export function getMaxErrorM(history: History): number {
  return history.reduce((maxM, step) => Math.max(maxM, Math.abs(step.distanceM - step.riddenM)), 0);
}

export function getStatusChanges(history: History): string[] {
  return history
    .filter(({ status }, index) => status !== history[index - 1]?.status)
    .map(({ status }) => status);
}
