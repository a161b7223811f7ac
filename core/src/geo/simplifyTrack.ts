import simplify from 'simplify-js';

import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Position } from './haversine.ts';

export const MAX_TRACK_POINT_COUNT = 2000;

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const INITIAL_TOLERANCE_M = 2;
/** Douglas-Peucker is recursive and quadratic on laps and zigzags, so its input is bounded. */
const MAX_INPUT_POINT_COUNT = 6000;

interface ProjectedPoint {
  x: number;
  y: number;
  position: Position;
}

function countPoints(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** A line needs two points, which limits the number of segments. The order is kept. */
function selectLargestSegments(
  segments: readonly (readonly Position[])[],
  maxPointCount: number,
): (readonly Position[])[] {
  const largestSegments = new Set(
    segments
      .filter((segment) => segment.length >= 2)
      .sort((a, b) => b.length - a.length)
      .slice(0, Math.floor(maxPointCount / 2)),
  );
  return segments.filter((segment) => largestSegments.has(segment));
}

/** Projects every `stride`-th position, and the last, to metres on a plane. */
function projectSegment(segment: readonly Position[], stride: number): ProjectedPoint[] {
  const longitudeScale = Math.cos((segment[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  return segment
    .filter((_, index) => index % stride === 0 || index === segment.length - 1)
    .map(({ lat, lon }) => ({
      x: lon * longitudeScale * METRES_PER_DEGREE,
      y: lat * METRES_PER_DEGREE,
      position: { lat, lon },
    }));
}

/** Reduces the segments of a track to at most `maxPointCount` points in all, for display. */
export function simplifyTrack(
  segments: readonly (readonly Position[])[],
  maxPointCount = MAX_TRACK_POINT_COUNT,
): Position[][] {
  const selectedSegments = selectLargestSegments(segments, maxPointCount);
  const stride = Math.ceil(countPoints(selectedSegments) / MAX_INPUT_POINT_COUNT);
  let lines = selectedSegments.map((segment) => projectSegment(segment, stride));

  let toleranceM = INITIAL_TOLERANCE_M;
  do {
    // simplify-js returns a subset of its input objects, which its types do not express.
    lines = lines.map((line) => simplify(line, toleranceM) as ProjectedPoint[]);
    toleranceM *= 2;
  } while (countPoints(lines) > maxPointCount);

  return lines.map((line) => line.map((point) => point.position));
}
