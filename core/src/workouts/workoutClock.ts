import type { Segment } from '#core/contract/plans.ts';

import { getWorkoutDurationS } from './totals.ts';

/** Later than this into a segment, going back restarts it, as in a music player. */
const RESTART_THRESHOLD_MS = 5000;

export interface WorkoutPosition {
  /** Equal to the number of segments once the workout is complete. */
  segmentIndex: number;
  /** The workout time at which that segment starts. */
  segmentStartMs: number;
  /** Of that segment, rounded up: 60 as a 60 s segment starts, and 1 in its last second. */
  remainingS: number;
}

/** `elapsedMs` is the workout time. A segment includes its start and excludes its end. */
export function getWorkoutPosition(
  segments: readonly Segment[],
  elapsedMs: number,
): WorkoutPosition {
  let segmentStartMs = 0;
  for (const [segmentIndex, { durationS }] of segments.entries()) {
    const endMs = segmentStartMs + durationS * 1000;
    if (elapsedMs < endMs) {
      return { segmentIndex, segmentStartMs, remainingS: Math.ceil((endMs - elapsedMs) / 1000) };
    }
    segmentStartMs = endMs;
  }
  return { segmentIndex: segments.length, segmentStartMs, remainingS: 0 };
}

function getSegmentStartMs(segments: readonly Segment[], segmentIndex: number): number {
  return getWorkoutDurationS(segments.slice(0, Math.max(segmentIndex, 0))) * 1000;
}

/** The workout time after Skip: the start of the next segment, or the end of the workout. */
export function getSkipTimeMs(segments: readonly Segment[], elapsedMs: number): number {
  return getSegmentStartMs(segments, getWorkoutPosition(segments, elapsedMs).segmentIndex + 1);
}

/** The workout time after Back: the start of this segment or, soon after it, of the previous one. */
export function getBackTimeMs(segments: readonly Segment[], elapsedMs: number): number {
  const { segmentIndex, segmentStartMs } = getWorkoutPosition(segments, elapsedMs);
  const restartsSegment =
    segmentIndex < segments.length && elapsedMs - segmentStartMs > RESTART_THRESHOLD_MS;
  return restartsSegment ? segmentStartMs : getSegmentStartMs(segments, segmentIndex - 1);
}
