import simplify from 'simplify-js';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position } from './haversine.ts';

export const MAX_TRACK_POINT_COUNT = 2000;

const INITIAL_TOLERANCE_M = 2;
/** Douglas-Peucker is recursive and quadratic on laps and zigzags, so it runs on chunks. */
export const CHUNK_SIZE = 256;

interface ProjectedPoint {
  x: number;
  y: number;
  position: Position;
}

export function countPoints(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** A line needs two points, which limits the number of segments. The order is kept. */
export function selectLargestSegments<Point>(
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
function projectSegment(segment: readonly Position[]): ProjectedPoint[] {
  const longitudeScale = Math.cos((segment[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  return segment.map((position) => ({
    x: position.lon * longitudeScale * METRES_PER_DEGREE,
    y: position.lat * METRES_PER_DEGREE,
    position,
  }));
}

function simplifyLine(line: readonly ProjectedPoint[], toleranceM: number): ProjectedPoint[] {
  const keptPoints = line.slice(0, 1);
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += CHUNK_SIZE) {
    // Each chunk starts with the last point of the previous one.
    const chunk = line.slice(startIndex, startIndex + CHUNK_SIZE + 1);
    // simplify-js returns a subset of its input objects, which its types do not express.
    keptPoints.push(...(simplify(chunk, toleranceM).slice(1) as ProjectedPoint[]));
  }
  return keptPoints;
}

/** Reduces the segments of a track to at most `maxPointCount` points in all, for display. */
export function simplifyTrack(
  segments: readonly (readonly Position[])[],
  maxPointCount = MAX_TRACK_POINT_COUNT,
): Position[][] {
  let lines = selectLargestSegments(segments, maxPointCount).map(projectSegment);

  let toleranceM = INITIAL_TOLERANCE_M;
  do {
    lines = lines.map((line) => simplifyLine(line, toleranceM));
    toleranceM *= 2;
  } while (countPoints(lines) > maxPointCount);

  return lines.map((line) => line.map(({ position: { lat, lon } }) => ({ lat, lon })));
}
