interface Pause {
  startMs: number;
  /** Null while the pause lasts. */
  endMs: number | null;
}

/** A ride's start and manual pauses. Auto-pauses follow from the observations instead. */
export interface Timeline {
  startedAtMs: number;
  /** The time up to which the ride is recorded. It never decreases, even if the clock does. */
  timeMs: number;
  /** Latest first. */
  pauses: readonly Pause[];
}

export function createTimeline(startedAtMs: number): Timeline {
  return { startedAtMs, timeMs: startedAtMs, pauses: [] };
}

export function isPaused({ pauses }: Timeline): boolean {
  return pauses[0]?.endMs === null;
}

/** Starts a pause at `timeline.timeMs`, unless one is open. */
export function startPause(timeline: Timeline): Timeline {
  const pause = { startMs: timeline.timeMs, endMs: null };
  return isPaused(timeline) ? timeline : { ...timeline, pauses: [pause, ...timeline.pauses] };
}

/** Ends the open pause, if there is one, at `timeline.timeMs`. */
export function endPause(timeline: Timeline): Timeline {
  const pauses = timeline.pauses
    .map(({ startMs, endMs }) => ({ startMs, endMs: endMs ?? timeline.timeMs }))
    .filter(({ startMs, endMs }) => endMs > startMs);
  return { ...timeline, pauses };
}

/** The `t` of the second that contains `timeMs`. */
export function getSecond({ startedAtMs }: Timeline, timeMs: number): number {
  return Math.floor((timeMs - startedAtMs) / 1000);
}

/** A second belongs to the pause, if any, in which it ends. */
export function isSecondPaused(timeline: Timeline, t: number): boolean {
  const pause = timeline.pauses.find(({ startMs }) => getSecond(timeline, startMs) <= t);
  return pause !== undefined && t < getSecond(timeline, pause.endMs ?? Infinity);
}

/** The time since the start without manual pauses. An auto-pause does not stop it. */
export function getUnpausedMs({ startedAtMs, timeMs, pauses }: Timeline): number {
  const pausedMs = pauses.reduce((sum, { startMs, endMs }) => sum + (endMs ?? timeMs) - startMs, 0);
  return timeMs - startedAtMs - pausedMs;
}
