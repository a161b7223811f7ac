import { describe, expect, it } from 'vitest';

import { getBackTimeMs, getSkipTimeMs, getWorkoutPosition } from './workoutClock.ts';

const segments = [60, 30, 120].map((durationS) => ({ label: '', durationS, targetPctFtp: 75 }));

describe('getWorkoutPosition', () => {
  it.each([
    [0, 0, 60],
    [59_999, 0, 1],
    [60_000, 1, 30],
    [61_000, 1, 29],
    [209_500, 2, 1],
  ])('at %i ms is in segment index %i with %i s left', (elapsedMs, segmentIndex, remainingS) => {
    expect(getWorkoutPosition(segments, elapsedMs)).toMatchObject({ segmentIndex, remainingS });
  });

  it('is past the last segment from the end of the workout', () => {
    expect(getWorkoutPosition(segments, 210_000)).toMatchObject({ segmentIndex: 3, remainingS: 0 });
  });
});

describe('getSkipTimeMs', () => {
  it('goes to the start of the next segment', () => {
    expect(getSkipTimeMs(segments, 60_000)).toBe(90_000);
  });

  it('completes the workout from the last segment', () => {
    expect(getSkipTimeMs(segments, 100_000)).toBe(210_000);
  });
});

describe('getBackTimeMs', () => {
  it('restarts a segment that has run for more than 5 s', () => {
    expect(getBackTimeMs(segments, 95_001)).toBe(90_000);
  });

  it('goes to the previous segment in the first 5 s', () => {
    expect(getBackTimeMs(segments, 95_000)).toBe(60_000);
  });

  it('stays at the start in the first segment', () => {
    expect(getBackTimeMs(segments, 1000)).toBe(0);
  });

  it('repeats the last segment of a completed workout', () => {
    expect(getBackTimeMs(segments, 900_000)).toBe(90_000);
  });
});
