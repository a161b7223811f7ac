import { type Fix, isAccurateFix } from '@bunchline/core/recorder/fix.ts';
import { Recorder } from '@bunchline/core/recorder/recorder.ts';
import { RideGuide, type RideSelection } from '@bunchline/core/recorder/rideGuide.ts';
import { createTimeline, getUnpausedMs, isPaused } from '@bunchline/core/recorder/timeline.ts';
import { getBackTimeMs, getSkipTimeMs } from '@bunchline/core/workouts/workoutClock.ts';
import type { RideDetails, StoredRide } from '#mobile/lib/database/activeRide.ts';

/** After a longer interruption the rider may be at home, and decides for themselves. */
const MAX_AUTOMATIC_RESUME_DELAY_MS = 5 * 60_000;
/** Android can end a background process between two deliveries, which is no pause. */
const MAX_DELIVERY_GAP_MS = 10_000;

export type SeekDirection = 'back' | 'skip';

/** A ride between Start and Save or Discard. */
export interface ActiveRide extends Pick<
  StoredRide,
  'details' | 'phase' | 'isInterruptionNotified' | 'startPosition'
> {
  recorder: Recorder;
  guide: RideGuide;
  /** The selection that SQLite holds. */
  storedSelection: RideSelection | null;
  latestFix: Fix | null;
  latestFixReceivedAtMs: number;
  /** Whether the timer was running when the previous process ended. */
  wasRunning: boolean;
}

export function createActiveRide(
  details: RideDetails,
  selection: RideSelection,
  startedAtMs: number,
): ActiveRide {
  return {
    details,
    phase: 'running',
    isInterruptionNotified: false,
    startPosition: null,
    recorder: new Recorder(createTimeline(startedAtMs), details.isIndoor),
    guide: new RideGuide(selection),
    storedSelection: null,
    latestFix: null,
    latestFixReceivedAtMs: 0,
    wasRunning: false,
  };
}

/** The time since the last write is a pause. */
export function restoreActiveRide({
  timeline,
  observations,
  selection,
  guideProgress,
  ...ride
}: StoredRide): ActiveRide {
  const recorder = new Recorder(timeline, ride.details.isIndoor, observations);
  recorder.pauseAt(timeline.timeMs);
  return {
    ...ride,
    phase: ride.phase === 'running' ? 'interrupted' : ride.phase,
    recorder,
    guide: new RideGuide(selection, guideProgress),
    storedSelection: selection,
    latestFix: null,
    latestFixReceivedAtMs: 0,
    wasRunning: ride.phase === 'running' && !isPaused(timeline),
  };
}

export function canResume({ phase, recorder }: ActiveRide): boolean {
  return phase !== 'saving' && !recorder.isFull();
}

export function addFixes(ride: ActiveRide, fixes: Fix[], receivedAtMs: number): void {
  for (const fix of fixes) {
    ride.recorder.addFix(fix);
    const latestTimeMs = ride.latestFix?.timeMs ?? ride.recorder.getTimeline().startedAtMs;
    if (isAccurateFix(fix) && fix.timeMs >= latestTimeMs) {
      ride.startPosition ??= { lat: fix.lat, lon: fix.lon };
      ride.latestFix = fix;
      ride.latestFixReceivedAtMs = receivedAtMs;
      ride.guide.addFix(fix);
    }
  }
}

export function changeSelection(
  { guide, recorder }: ActiveRide,
  { route, workout }: Partial<RideSelection>,
  timeMs: number,
): void {
  recorder.advanceTo(timeMs);
  if (route !== undefined) {
    guide.setRoute(route);
  }
  if (workout !== undefined) {
    guide.setWorkout(workout, getUnpausedMs(recorder.getTimeline()));
  }
}

export function seekWorkout(
  { guide, recorder }: ActiveRide,
  direction: SeekDirection,
  timeMs: number,
): void {
  recorder.advanceTo(timeMs);
  const unpausedMs = getUnpausedMs(recorder.getTimeline());
  const { workout, workoutProgress } = guide.getState(unpausedMs);
  if (workout && workoutProgress) {
    const getSeekTimeMs = direction === 'skip' ? getSkipTimeMs : getBackTimeMs;
    guide.setWorkoutTime(getSeekTimeMs(workout.segments, workoutProgress.elapsedMs), unpausedMs);
  }
}

/** Continues an interrupted ride whose process the system has restarted to deliver `fixes`. */
export function resumeAfterRestart(ride: ActiveRide, fixes: Fix[], timeMs: number): void {
  const interruptedAtMs = ride.recorder.getTimeline().timeMs;
  if (!ride.wasRunning || timeMs - interruptedAtMs > MAX_AUTOMATIC_RESUME_DELAY_MS) {
    return;
  }
  const newFixTimesMs = fixes.map((fix) => fix.timeMs).filter((fixMs) => fixMs > interruptedAtMs);
  const gapMs = Math.min(timeMs, ...newFixTimesMs) - interruptedAtMs;
  ride.recorder.resumeAt(interruptedAtMs + (gapMs > MAX_DELIVERY_GAP_MS ? gapMs : 0));
  ride.phase = 'running';
}
