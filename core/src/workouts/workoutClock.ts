import type { Segment } from '#core/contract/plans.ts';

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

// Every sensor packet reads the position, so its cost must not grow with the workout time.
const endTimesMsBySegments = new WeakMap<readonly Segment[], number[]>();

function getEndTimesMs(segments: readonly Segment[]): number[] {
  let endTimesMs = endTimesMsBySegments.get(segments);
  if (!endTimesMs) {
    let endMs = 0;
    endTimesMs = segments.map(({ durationS }) => (endMs += durationS * 1000));
    endTimesMsBySegments.set(segments, endTimesMs);
  }
  return endTimesMs;
}

/** By binary search. */
function countEndedSegments(endTimesMs: readonly number[], elapsedMs: number): number {
  let lowIndex = 0;
  let highIndex = endTimesMs.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((endTimesMs[middleIndex] ?? Infinity) <= elapsedMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** An index beyond an end of the workout gives that end. */
function getSegmentStartMs(segments: readonly Segment[], segmentIndex: number): number {
  return getEndTimesMs(segments)[Math.min(segmentIndex, segments.length) - 1] ?? 0;
}

/** `elapsedMs` is the workout time. A segment includes its start and excludes its end. */
export function getWorkoutPosition(
  segments: readonly Segment[],
  elapsedMs: number,
): WorkoutPosition {
  const endTimesMs = getEndTimesMs(segments);
  const segmentIndex = countEndedSegments(endTimesMs, elapsedMs);
  return {
    segmentIndex,
    segmentStartMs: getSegmentStartMs(segments, segmentIndex),
    remainingS: Math.ceil(((endTimesMs[segmentIndex] ?? elapsedMs) - elapsedMs) / 1000),
  };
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
