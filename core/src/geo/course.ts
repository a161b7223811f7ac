import type { Course, CoursePoint, ProfilePoint } from '#core/contract/routes.ts';

import type { Position } from './haversine.ts';

interface Interval<Point> {
  from: Point;
  to: Point;
  /** From 0 at `from` to 1 at `to`. */
  fraction: number;
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Finds the neighbours of `distanceM` by binary search. A distance beyond an end gives that end. */
function findInterval<Point extends { distanceM: number }>(
  points: readonly Point[],
  distanceM: number,
): Interval<Point> {
  let fromIndex = 0;
  let toIndex = points.length - 1;
  while (toIndex - fromIndex > 1) {
    const middleIndex = Math.floor((fromIndex + toIndex) / 2);
    if ((points[middleIndex]?.distanceM ?? 0) <= distanceM) {
      fromIndex = middleIndex;
    } else {
      toIndex = middleIndex;
    }
  }

  const from = points[fromIndex];
  const to = points[toIndex];
  if (!from || !to) {
    throw new RangeError('points must not be empty');
  }
  const lengthM = to.distanceM - from.distanceM;
  const fraction = lengthM > 0 ? (distanceM - from.distanceM) / lengthM : 0;
  return { from, to, fraction: Math.min(Math.max(fraction, 0), 1) };
}

/** The line of a course, as `TrackMap` draws it. Each segment has at least two points. */
export function getCourseSegments({
  points,
  segmentStartIndexes,
}: Pick<Course, 'points' | 'segmentStartIndexes'>): CoursePoint[][] {
  return segmentStartIndexes.map((startIndex, segmentIndex) =>
    points.slice(startIndex, segmentStartIndexes[segmentIndex + 1]),
  );
}

export function getPositionAt(points: readonly CoursePoint[], distanceM: number): Position {
  const { from, to, fraction } = findInterval(points, distanceM);
  return {
    lat: interpolateValue(from.lat, to.lat, fraction),
    lon: interpolateValue(from.lon, to.lon, fraction),
  };
}

/** The ascent to go is the course's `ascentM` minus that of the result. */
export function getProfilePointAt(
  profile: readonly ProfilePoint[],
  distanceM: number,
): ProfilePoint {
  const { from, to, fraction } = findInterval(profile, distanceM);
  return {
    distanceM: interpolateValue(from.distanceM, to.distanceM, fraction),
    elevationM: interpolateValue(from.elevationM, to.elevationM, fraction),
    gradePct: interpolateValue(from.gradePct, to.gradePct, fraction),
    ascentM: interpolateValue(from.ascentM, to.ascentM, fraction),
  };
}
