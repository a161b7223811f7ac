import type { CoursePoint } from '#core/contract/routes.ts';
import { getSum } from '#core/statistics.ts';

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
  distancesM: Float64Array;
  elevationsM: Float64Array;
  /** The elevation relative to the start, without the differences between segments. */
  netGainsM: Float64Array;
  gradesPct: Float64Array;
  ascentsM: Float64Array;
}

type ElevationPoint = CoursePoint & { ele: number };

interface SampledSegment {
  points: ElevationPoint[];
  /** The distance of each sample from the start of the course. */
  distancesM: Float64Array;
}

function hasElevation(point: CoursePoint): point is ElevationPoint {
  return point.ele !== null;
}

/** The step is adjusted so that the last sample is the end of the segment. */
function getSampleDistancesM(segment: readonly CoursePoint[]): Float64Array {
  const startM = segment[0]?.distanceM ?? 0;
  const lengthM = (segment.at(-1)?.distanceM ?? 0) - startM;
  const stepCount = Math.max(Math.round(lengthM / SAMPLE_STEP_M), 1);
  const distancesM = new Float64Array(stepCount + 1);
  for (let index = 0; index <= stepCount; index += 1) {
    distancesM[index] = startM + index * (lengthM / stepCount);
  }
  return distancesM;
}

/** Interpolates between `points`, and holds the elevations of the first and the last beyond them. */
function resampleElevations(
  points: readonly ElevationPoint[],
  distancesM: Float64Array,
  defaultElevationM: number,
): Float64Array {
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
function smoothElevations(elevationsM: Float64Array): Float64Array {
  const { length } = elevationsM;
  const prefixSumsM = new Float64Array(length + 1);
  for (let index = 0; index < length; index += 1) {
    prefixSumsM[index + 1] = (prefixSumsM[index] ?? 0) + (elevationsM[index] ?? 0);
  }
  const meansM = new Float64Array(length);
  for (let index = 0; index < length; index += 1) {
    const radius = Math.min(WINDOW_STEP_COUNT / 2, index, length - 1 - index);
    const sumM = (prefixSumsM[index + radius + 1] ?? 0) - (prefixSumsM[index - radius] ?? 0);
    meansM[index] = sumM / (2 * radius + 1);
  }
  return meansM;
}

/** Each window is centred, or shifted as far as is needed to stay inside the segment. */
function getGrades(elevationsM: Float64Array, windowM: number): Float64Array {
  const stepCount = Math.min(WINDOW_STEP_COUNT, elevationsM.length - 1);
  const lastStartIndex = elevationsM.length - 1 - stepCount;
  const gradesPct = new Float64Array(elevationsM.length);
  for (let index = 0; index < gradesPct.length; index += 1) {
    const startIndex = Math.min(Math.max(index - WINDOW_STEP_COUNT / 2, 0), lastStartIndex);
    const riseM = (elevationsM[startIndex + stepCount] ?? 0) - (elevationsM[startIndex] ?? 0);
    gradesPct[index] = Math.min(Math.max((100 * riseM) / windowM, -MAX_GRADE_PCT), MAX_GRADE_PCT);
  }
  return gradesPct;
}

function addOffset(valuesM: Float64Array, offsetM: number): Float64Array {
  const sumsM = new Float64Array(valuesM.length);
  for (let index = 0; index < sumsM.length; index += 1) {
    sumsM[index] = (valuesM[index] ?? 0) + offsetM;
  }
  return sumsM;
}

/** Writes the samples of one segment at `startIndex`, and continues the totals before it. */
function writeSegment(
  series: ElevationSeries,
  startIndex: number,
  { points, distancesM }: SampledSegment,
  course: { distanceM: number; firstElevationM: number },
): void {
  // A segment without any elevation is level with its neighbour.
  const defaultElevationM = series.elevationsM[startIndex - 1] ?? course.firstElevationM;
  const elevationsM = smoothElevations(resampleElevations(points, distancesM, defaultElevationM));
  // Only a short course narrows the window, so that noise in a short segment is not the maximum.
  const windowEndM = distancesM[WINDOW_STEP_COUNT];
  const windowM =
    windowEndM === undefined
      ? Math.min(WINDOW_M, course.distanceM)
      : windowEndM - (distancesM[0] ?? 0);
  const ascentsM = accumulateAscentM(elevationsM, ASCENT_THRESHOLD_M);
  const netGainOffsetM = (series.netGainsM[startIndex - 1] ?? 0) - (elevationsM[0] ?? 0);

  series.distancesM.set(distancesM, startIndex);
  series.elevationsM.set(elevationsM, startIndex);
  series.netGainsM.set(addOffset(elevationsM, netGainOffsetM), startIndex);
  series.gradesPct.set(getGrades(elevationsM, windowM), startIndex);
  series.ascentsM.set(addOffset(ascentsM, series.ascentsM[startIndex - 1] ?? 0), startIndex);
}

/** Returns null for fewer than two elevations. Every segment must have a length. */
export function createElevationSeries(
  segments: readonly (readonly CoursePoint[])[],
  distanceM: number,
): ElevationSeries | null {
  const sampledSegments = segments.map((segment) => ({
    points: segment.filter(hasElevation),
    distancesM: getSampleDistancesM(segment),
  }));
  const [firstPoint, secondPoint] = sampledSegments.flatMap(({ points }) => points.slice(0, 2));
  if (!firstPoint || !secondPoint) {
    return null;
  }

  const sampleCount = getSum(sampledSegments.map(({ distancesM }) => distancesM.length));
  const series = {
    distancesM: new Float64Array(sampleCount),
    elevationsM: new Float64Array(sampleCount),
    netGainsM: new Float64Array(sampleCount),
    gradesPct: new Float64Array(sampleCount),
    ascentsM: new Float64Array(sampleCount),
  };
  let startIndex = 0;
  for (const segment of sampledSegments) {
    writeSegment(series, startIndex, segment, { distanceM, firstElevationM: firstPoint.ele });
    startIndex += segment.distancesM.length;
  }
  return series;
}
