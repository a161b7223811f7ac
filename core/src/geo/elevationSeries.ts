import type { CoursePoint } from '#core/contract/routes.ts';

import { accumulateAscentM } from './ascent.ts';
import { interpolateValue } from './course.ts';

const SAMPLE_STEP_M = 10;
/** The length of both the smoothing window and the gradient window. */
const WINDOW_M = 100;
const WINDOW_STEP_COUNT = WINDOW_M / SAMPLE_STEP_M;
const ASCENT_THRESHOLD_M = 3;
const MAX_GRADE_PCT = 30;

/** The smoothed elevation of a course about every 10 m, as columns of equal length. */
export interface ElevationSeries {
  distancesM: number[];
  elevationsM: number[];
  /** The elevation relative to the start, without the differences between segments. */
  netGainsM: number[];
  gradesPct: number[];
  ascentsM: number[];
}

type ElevationPoint = CoursePoint & { ele: number };

function hasElevation(point: CoursePoint): point is ElevationPoint {
  return point.ele !== null;
}

/** Interpolates between `points`, and holds the elevations of the first and the last beyond them. */
function resampleElevations(
  points: readonly ElevationPoint[],
  distancesM: readonly number[],
  defaultElevationM: number,
): number[] {
  let nextIndex = 0;
  return distancesM.map((distanceM) => {
    while ((points[nextIndex]?.distanceM ?? Infinity) <= distanceM) {
      nextIndex += 1;
    }
    const from = points[nextIndex - 1];
    const to = points[nextIndex];
    if (!from || !to) {
      return (from ?? to)?.ele ?? defaultElevationM;
    }
    const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
    return interpolateValue(from.ele, to.ele, fraction);
  });
}

/** A centred mean. Narrowing it symmetrically at the ends leaves a constant slope unchanged. */
function smoothElevations(elevationsM: readonly number[]): number[] {
  const prefixSumsM = new Float64Array(elevationsM.length + 1);
  elevationsM.forEach((elevationM, index) => {
    prefixSumsM[index + 1] = (prefixSumsM[index] ?? 0) + elevationM;
  });
  return elevationsM.map((_, index) => {
    const radius = Math.min(WINDOW_STEP_COUNT / 2, index, elevationsM.length - 1 - index);
    const sumM = (prefixSumsM[index + radius + 1] ?? 0) - (prefixSumsM[index - radius] ?? 0);
    return sumM / (2 * radius + 1);
  });
}

/** Each window is centred, or shifted as far as is needed to stay inside the segment. */
function getGrades(elevationsM: readonly number[], windowM: number): number[] {
  const stepCount = Math.min(WINDOW_STEP_COUNT, elevationsM.length - 1);
  const lastStartIndex = elevationsM.length - 1 - stepCount;
  return elevationsM.map((_, index) => {
    const startIndex = Math.min(Math.max(index - WINDOW_STEP_COUNT / 2, 0), lastStartIndex);
    const riseM = (elevationsM[startIndex + stepCount] ?? 0) - (elevationsM[startIndex] ?? 0);
    return Math.min(Math.max((100 * riseM) / windowM, -MAX_GRADE_PCT), MAX_GRADE_PCT);
  });
}

function appendSegment(
  series: ElevationSeries,
  segment: readonly CoursePoint[],
  course: { distanceM: number; firstElevationM: number },
): void {
  const startM = segment[0]?.distanceM ?? 0;
  const lengthM = (segment.at(-1)?.distanceM ?? 0) - startM;
  // The step is adjusted so that the last sample is the end of the segment.
  const stepCount = Math.max(Math.round(lengthM / SAMPLE_STEP_M), 1);
  const stepM = lengthM / stepCount;
  const distancesM = Array.from({ length: stepCount + 1 }, (_, index) => startM + index * stepM);

  // A segment without any elevation is level with its neighbour.
  const defaultElevationM = series.elevationsM.at(-1) ?? course.firstElevationM;
  const elevationsM = smoothElevations(
    resampleElevations(segment.filter(hasElevation), distancesM, defaultElevationM),
  );
  // Only a short course narrows the window, so that noise in a short segment is not the maximum.
  const windowM =
    stepCount < WINDOW_STEP_COUNT
      ? Math.min(WINDOW_M, course.distanceM)
      : WINDOW_STEP_COUNT * stepM;
  const gradesPct = getGrades(elevationsM, windowM);
  const ascentsM = accumulateAscentM(elevationsM, ASCENT_THRESHOLD_M);

  const netGainOffsetM = (series.netGainsM.at(-1) ?? 0) - (elevationsM[0] ?? 0);
  const ascentOffsetM = series.ascentsM.at(-1) ?? 0;
  elevationsM.forEach((elevationM, index) => {
    series.distancesM.push(distancesM[index] ?? 0);
    series.elevationsM.push(elevationM);
    series.netGainsM.push(elevationM + netGainOffsetM);
    series.gradesPct.push(gradesPct[index] ?? 0);
    series.ascentsM.push((ascentsM[index] ?? 0) + ascentOffsetM);
  });
}

/** Returns null for fewer than two elevations. Every segment must have a length. */
export function createElevationSeries(
  segments: readonly (readonly CoursePoint[])[],
  distanceM: number,
): ElevationSeries | null {
  const [firstPoint, secondPoint] = segments.flatMap((segment) =>
    segment.filter(hasElevation).slice(0, 2),
  );
  if (!firstPoint || !secondPoint) {
    return null;
  }

  const series = { distancesM: [], elevationsM: [], netGainsM: [], gradesPct: [], ascentsM: [] };
  for (const segment of segments) {
    appendSegment(series, segment, { distanceM, firstElevationM: firstPoint.ele });
  }
  return series;
}
