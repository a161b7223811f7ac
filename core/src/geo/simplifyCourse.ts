import type { CoursePoint } from '#core/contract/routes.ts';

import { interpolateValue } from './course.ts';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './haversine.ts';
import { CHUNK_SIZE, countPoints, selectLargestSegments } from './simplifyTrack.ts';

const MAX_POINT_COUNT = 5000;
/** The ends of segments and of chunks are always kept, and must fit in `MAX_POINT_COUNT`. */
const MAX_SEGMENT_END_COUNT = 2000;
const INITIAL_TOLERANCE_M = 4;

/** The index of the point that is furthest from where the chord puts its `distanceM`, if too far. */
function findSplitIndex(points: readonly CoursePoint[], toleranceM: number): number | undefined {
  const from = points[0];
  const to = points.at(-1);
  if (!from || !to || to.distanceM === from.distanceM) {
    return undefined;
  }

  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE);
  let maxSquaredError = (toleranceM / METRES_PER_DEGREE) ** 2;
  let splitIndex: number | undefined;
  points.forEach(({ lat, lon, distanceM }, index) => {
    const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
    const northError = lat - interpolateValue(from.lat, to.lat, fraction);
    const eastError = (lon - interpolateValue(from.lon, to.lon, fraction)) * longitudeScale;
    const squaredError = northError * northError + eastError * eastError;
    if (squaredError > maxSquaredError) {
      maxSquaredError = squaredError;
      splitIndex = index;
    }
  });
  return splitIndex;
}

function simplifySegment(segment: readonly CoursePoint[], toleranceM: number): CoursePoint[] {
  const keptPoints = segment.slice(0, 1);

  /** The first of `points` is already kept. */
  function appendSpan(points: readonly CoursePoint[]): void {
    const splitIndex = findSplitIndex(points, toleranceM);
    if (splitIndex === undefined) {
      keptPoints.push(...points.slice(-1));
    } else {
      appendSpan(points.slice(0, splitIndex + 1));
      appendSpan(points.slice(splitIndex));
    }
  }

  for (let startIndex = 0; startIndex < segment.length - 1; startIndex += CHUNK_SIZE) {
    appendSpan(segment.slice(startIndex, startIndex + CHUNK_SIZE + 1));
  }
  return keptPoints;
}

/**
 * Douglas-Peucker with the error measured at equal distances from the start, so the position at any
 * distance stays within `toleranceM`. `simplifyTrack` would merge hill repeats into one edge.
 */
export function simplifyCourse(
  fullSegments: readonly (readonly CoursePoint[])[],
  toleranceM = INITIAL_TOLERANCE_M,
): { segments: CoursePoint[][]; toleranceM: number } {
  const segments = selectLargestSegments(fullSegments, MAX_SEGMENT_END_COUNT).map((segment) =>
    simplifySegment(segment, toleranceM),
  );
  return countPoints(segments) <= MAX_POINT_COUNT
    ? { segments, toleranceM }
    : simplifyCourse(fullSegments, 2 * toleranceM);
}
