import simplify from 'simplify-js';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position } from './haversine.ts';

export const MAX_TRACK_POINT_COUNT = 2000;

const INITIAL_TOLERANCE_M = 2;
/** Douglas-Peucker is recursive and quadratic on laps and zigzags, so it runs on chunks. */
const CHUNK_SIZE = 256;

interface Projected<Point> {
  x: number;
  y: number;
  position: Point;
}

function countPoints(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** A line needs two points, which limits the number of segments. The order is kept. */
function selectLargestSegments<Point>(
  segments: readonly (readonly Point[])[],
  maxPointCount: number,
): (readonly Point[])[] {
  const largestSegments = new Set(
    segments
      .filter((segment) => segment.length >= 2)
      .sort((a, b) => b.length - a.length)
      .slice(0, Math.floor(maxPointCount / 2)),
  );
  return segments.filter((segment) => largestSegments.has(segment));
}

/** Projects the positions to metres on a plane. */
function projectSegment<Point extends Position>(segment: readonly Point[]): Projected<Point>[] {
  const longitudeScale = Math.cos((segment[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  return segment.map((position) => ({
    x: position.lon * longitudeScale * METRES_PER_DEGREE,
    y: position.lat * METRES_PER_DEGREE,
    position,
  }));
}

function simplifyLine<Point>(
  line: readonly Projected<Point>[],
  toleranceM: number,
): Projected<Point>[] {
  const keptPoints = line.slice(0, 1);
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += CHUNK_SIZE) {
    // Each chunk starts with the last point of the previous one.
    const chunk = line.slice(startIndex, startIndex + CHUNK_SIZE + 1);
    // simplify-js returns a subset of its input objects, which its types do not express.
    keptPoints.push(...(simplify(chunk, toleranceM).slice(1) as Projected<Point>[]));
  }
  return keptPoints;
}

/** Keeps at most `maxPointCount` points in all. No other point is beyond `maxErrorM` from the line. */
export function simplifySegments<Point extends Position>(
  segments: readonly (readonly Point[])[],
  maxPointCount: number,
): { segments: Point[][]; maxErrorM: number } {
  let lines = selectLargestSegments(segments, maxPointCount).map(projectSegment);

  let toleranceM = INITIAL_TOLERANCE_M;
  let maxErrorM = 0;
  do {
    lines = lines.map((line) => simplifyLine(line, toleranceM));
    // simplify-js applies the tolerance twice: by radial distance, then by Douglas-Peucker.
    maxErrorM += 2 * toleranceM;
    toleranceM *= 2;
  } while (countPoints(lines) > maxPointCount);

  return { segments: lines.map((line) => line.map(({ position }) => position)), maxErrorM };
}

/** Reduces the segments of a track to at most `maxPointCount` positions in all, for display. */
export function simplifyTrack(
  segments: readonly (readonly Position[])[],
  maxPointCount = MAX_TRACK_POINT_COUNT,
): Position[][] {
  return simplifySegments(segments, maxPointCount).segments.map((segment) =>
    segment.map(({ lat, lon }) => ({ lat, lon })),
  );
}
