import type { Clock } from '@bunchline/core/clock.ts';

export interface FakeClock extends Clock {
  /** Stops the clock at `timeMs`, or with null makes it follow the system clock again. */
  setTimeMs: (timeMs: number | null) => void;
  /** Stops the clock `durationMs` after its current time. */
  advanceTime: (durationMs: number) => void;
}

/** Follows the system clock until a test sets it. */
export function createFakeClock(): FakeClock {
  let fixedTimeMs: number | null = null;
  const getTimeMs = () => fixedTimeMs ?? Date.now();
  return {
    getTimeMs,
    setTimeMs(timeMs) {
      fixedTimeMs = timeMs;
    },
    advanceTime(durationMs) {
      fixedTimeMs = getTimeMs() + durationMs;
    },
  };
}
