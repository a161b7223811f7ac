import {
  MAX_ROUTE_DISTANCE_M,
  type Course,
  type CoursePoint,
  type ProfilePoint,
} from '#core/contract/routes.ts';
import type { Range } from '#core/contract/users.ts';
import { READING_FORMATS } from '#core/rides/samples.ts';
import { getMaximum, getMean, getSum } from '#core/statistics.ts';

import { findClimbs } from './climbs.ts';
import { createElevationSeries, type ElevationSeries } from './elevationSeries.ts';
import { getDistanceM, type Position } from './haversine.ts';
import { simplifyCourse } from './simplifyCourse.ts';

const MIN_SEGMENT_LENGTH_M = 1;
const MAX_PROFILE_POINT_COUNT = 600;

/** A point as a file states it. `ele` is NaN when it is missing. */
export interface RawPoint extends Position {
  ele: number;
}

export class InvalidCourseError extends Error {
  constructor(
    readonly code: 'invalid_coordinates' | 'no_distance' | 'route_too_long',
    message: string,
  ) {
    super(message);
  }
}

function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Shortens the JSON that phones download and store. */
function roundValue(value: number, fractionDigits = 1): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

/** Adds the distance from the start to each point, and omits the segments that have no length. */
function measureSegments(rawSegments: readonly (readonly RawPoint[])[]): CoursePoint[][] {
  const segments: CoursePoint[][] = [];
  let startM = 0;
  for (const rawSegment of rawSegments) {
    let distanceM = startM;
    let previousPoint: RawPoint | undefined;
    const segment = rawSegment.map((point) => {
      const { lat, lon, ele } = point;
      if (!isInRange(lat, READING_FORMATS.lat) || !isInRange(lon, READING_FORMATS.lon)) {
        throw new InvalidCourseError(
          'invalid_coordinates',
          `Invalid point: lat ${lat}, lon ${lon}`,
        );
      }
      distanceM += getDistanceM(previousPoint ?? point, point);
      previousPoint = point;
      return { lat, lon, ele: isInRange(ele, READING_FORMATS.altM) ? ele : null, distanceM };
    });
    if (distanceM - startM >= MIN_SEGMENT_LENGTH_M) {
      segments.push(segment);
      startM = distanceM;
    }
  }
  return segments;
}

function createLine(
  fullSegments: CoursePoint[][],
): Pick<Course, 'points' | 'segmentStartIndexes' | 'toleranceM'> {
  const { segments, toleranceM } = simplifyCourse(fullSegments);
  const points: CoursePoint[] = [];
  const segmentStartIndexes: number[] = [];
  for (const segment of segments) {
    segmentStartIndexes.push(points.length);
    for (const { lat, lon, ele, distanceM } of segment) {
      points.push({
        lat: roundValue(lat, 6),
        lon: roundValue(lon, 6),
        ele: ele === null ? null : roundValue(ele),
        distanceM: roundValue(distanceM),
      });
    }
  }
  return { points, segmentStartIndexes, toleranceM };
}

/** Selects evenly spaced samples. Each has the mean gradient of the samples that it stands for. */
function createProfile(series: ElevationSeries): ProfilePoint[] {
  const pointCount = Math.min(series.distancesM.length, MAX_PROFILE_POINT_COUNT);
  const stride = (series.distancesM.length - 1) / (pointCount - 1);
  const radius = Math.floor(stride / 2);
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const index = Math.round(pointIndex * stride);
    const gradesPct = series.gradesPct.slice(Math.max(index - radius, 0), index + radius + 1);
    return {
      distanceM: roundValue(series.distancesM[index] ?? 0),
      elevationM: roundValue(series.elevationsM[index] ?? 0),
      gradePct: roundValue(getMean(gradesPct) ?? 0),
      ascentM: roundValue(series.ascentsM[index] ?? 0),
    };
  });
}

function analyzeElevation(
  series: ElevationSeries | null,
): Pick<Course, 'ascentM' | 'maxGradePct' | 'profile' | 'climbs'> {
  if (!series) {
    return { ascentM: null, maxGradePct: null, profile: null, climbs: [] };
  }
  return {
    ascentM: roundValue(series.ascentsM.at(-1) ?? 0),
    maxGradePct: roundValue(Math.max(getMaximum(series.gradesPct) ?? 0, 0)),
    profile: createProfile(series),
    climbs: findClimbs(series),
  };
}

/** Computes the statistics from every point, and reduces the line and the profile for phones. */
export function analyzeCourse(rawSegments: readonly (readonly RawPoint[])[]): Course {
  const segments = measureSegments(rawSegments);
  const distanceM = segments.at(-1)?.at(-1)?.distanceM;
  if (distanceM === undefined) {
    throw new InvalidCourseError('no_distance', 'The points cover no distance');
  }
  if (distanceM > MAX_ROUTE_DISTANCE_M) {
    throw new InvalidCourseError('route_too_long', `distanceM exceeds ${MAX_ROUTE_DISTANCE_M}`);
  }
  return {
    pointCount: getSum(rawSegments.map((segment) => segment.length)),
    distanceM: roundValue(distanceM),
    ...createLine(segments),
    ...analyzeElevation(createElevationSeries(segments, distanceM)),
  };
}
