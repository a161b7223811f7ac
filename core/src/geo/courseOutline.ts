import type { Course } from '#core/contract/routes.ts';
import { getMaximum } from '#core/statistics.ts';

import { getCourseSegments, getPositionAt } from './course.ts';
import { getDistanceM, type Position } from './haversine.ts';
import { simplifyTrack } from './simplifyTrack.ts';

const POINT_COUNT_PER_EXTENT = 30;
const MAX_POINT_COUNT = 400;

/** The line for a thumbnail. Laps cover the same extent many times, so they get more points. */
export function createCourseOutline(course: Course): Position[][] {
  const start = getPositionAt(course.points, 0);
  const extentM = getMaximum(course.points.map((point) => getDistanceM(start, point))) ?? 0;
  const pointCount = POINT_COUNT_PER_EXTENT * Math.max(course.distanceM / extentM, 1);
  const segmentEndCount = 2 * course.segmentStartIndexes.length;
  return simplifyTrack(
    getCourseSegments(course),
    Math.min(pointCount + segmentEndCount, MAX_POINT_COUNT),
  );
}
