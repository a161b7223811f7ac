import { getDistanceM, type Position } from '#core/geo/haversine.ts';
import { MAX_TRACK_POINT_COUNT } from '#core/geo/simplifyTrack.ts';
import { MAX_SPEED_MS } from '#core/rides/samples.ts';

/** The map follows the rider, so the last five minutes are drawn in full. */
const RECENT_POINT_COUNT = 300;
const MIN_GAP_M = 200;

/**
 * The segments of a growing track, split where it jumps. Unlike `simplifyTrack` it visits only the
 * points that it returns, so its cost does not grow with `positions`.
 */
export function getLiveTrack(positions: readonly Position[]): Position[][] {
  const olderCount = positions.length - RECENT_POINT_COUNT;
  const stride = Math.ceil(olderCount / (MAX_TRACK_POINT_COUNT - RECENT_POINT_COUNT));
  const segments: Position[][] = [];
  let segment: Position[] = [];
  let index = 0;
  let stepCount = 1;
  for (let position = positions[0]; position; position = positions[index]) {
    const previous = segment.at(-1);
    if (!previous || getDistanceM(previous, position) > MIN_GAP_M + stepCount * MAX_SPEED_MS) {
      segment = [];
      segments.push(segment);
    }
    segment.push(position);
    stepCount = index < olderCount ? Math.min(stride, olderCount - index) : 1;
    index += stepCount;
  }
  return segments;
}
