import type { Clock } from '@bunchline/core/clock.ts';
import type { RideSample } from '@bunchline/core/contract/rides.ts';
import type { Unsubscribe } from '@bunchline/mobile/lib/native/subscription.ts';

const TICK_INTERVAL_MS = 200;
/** Frames that are further overdue, as after the computer has slept, are skipped. */
const MAX_FRAME_DELAY_MS = 60_000;
/** The server rejects a ride that starts more than a day ahead of its own clock. */
const MAX_CLOCK_OFFSET_MS = 20 * 3_600_000;

type FrameListener = (sample: RideSample, timeMs: number) => void;

/** `warmingUp` pedals at the start position, so that sensors show values before a ride. */
type RiderMode = 'warmingUp' | 'riding' | 'standing';

export interface RidePlayer {
  /** Runs `speed` times as fast as the system clock while the mode is `riding`. */
  clock: Clock;
  /** Calls `listener` once for each second of `clock`. */
  subscribe: (listener: FrameListener) => Unsubscribe;
  setSamples: (samples: RideSample[]) => void;
  setSpeed: (speed: number) => void;
  setMode: (mode: RiderMode) => void;
  /** Continues from the sample at `t`. */
  seekTo: (t: number) => void;
  /** Does nothing if `clock` has passed `timeMs`: it never runs backwards. */
  advanceClockTo: (timeMs: number) => void;
}

export function createRidePlayer(initialSamples: RideSample[]): RidePlayer {
  const listeners = new Set<FrameListener>();
  let samples = initialSamples;
  let speed = 1;
  let mode: RiderMode = 'warmingUp';
  let clockOffsetMs = 0;
  let nextFrameMs = 0;
  let nextT = 0;
  let sampleIndex = 0;
  let interval: ReturnType<typeof setInterval> | undefined;

  const getTimeMs = (): number => Date.now() + clockOffsetMs;

  function advanceClockTo(timeMs: number): void {
    clockOffsetMs = Math.max(clockOffsetMs, timeMs - Date.now());
  }

  function readNextSample(): RideSample {
    const t = nextT;
    while ((samples[sampleIndex + 1]?.t ?? Infinity) <= t) {
      sampleIndex += 1;
    }
    const sample = samples[sampleIndex] ?? { t };
    nextT += mode === 'standing' ? 0 : 1;
    if (mode === 'warmingUp') {
      return { ...sample, lat: samples[0]?.lat, lon: samples[0]?.lon };
    }
    // A gap in `t`, or the end of the samples, is played as a standstill.
    const isMoving = mode === 'riding' && sample.t === t;
    return isMoving ? sample : { ...sample, t, speedMs: 0, powerW: 0, cad: 0 };
  }

  function emitDueFrames(): void {
    const isSpedUp = mode === 'riding' && clockOffsetMs < MAX_CLOCK_OFFSET_MS;
    const endMs = getTimeMs() + (isSpedUp ? (speed - 1) * TICK_INTERVAL_MS : 0);
    nextFrameMs = Math.max(nextFrameMs, getTimeMs() - MAX_FRAME_DELAY_MS);
    for (; nextFrameMs <= endMs; nextFrameMs += 1000) {
      advanceClockTo(nextFrameMs);
      const sample = readNextSample();
      listeners.forEach((listener) => listener(sample, nextFrameMs));
    }
    advanceClockTo(endMs);
  }

  return {
    clock: { getTimeMs },
    subscribe(listener) {
      if (listeners.size === 0) {
        nextFrameMs = getTimeMs();
        interval = setInterval(emitDueFrames, TICK_INTERVAL_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(interval);
        }
      };
    },
    setSamples(newSamples) {
      samples = newSamples;
      sampleIndex = 0;
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
    },
    setMode(newMode) {
      mode = newMode;
    },
    advanceClockTo,
    seekTo(t) {
      nextT = t;
      sampleIndex = 0;
      // Half a second in, so that timer jitter cannot move a frame into the neighbouring second.
      nextFrameMs = getTimeMs() + 500;
    },
  };
}
