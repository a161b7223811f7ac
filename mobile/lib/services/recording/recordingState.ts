import type { RideSample } from '@bunchline/core/contract/rides.ts';
import type { Position } from '@bunchline/core/geo/haversine.ts';
import type { Fix } from '@bunchline/core/recorder/fix.ts';
import { EMPTY_SELECTION, type GuideState } from '@bunchline/core/recorder/rideGuide.ts';
import { getUnpausedMs, isPaused } from '@bunchline/core/recorder/timeline.ts';
import { isReadingExpired } from '@bunchline/core/sensors/readings.ts';
import type { RideDetails } from '#mobile/lib/database/activeRide.ts';

import { type ActiveRide, canResume } from './activeRide.ts';

/** An `interrupted` ride was recovered after its process ended, and awaits the rider's choice. */
export type RecordingStatus =
  'idle' | 'recording' | 'autoPaused' | 'paused' | 'interrupted' | 'stopped';

export interface StoppedRide extends RideDetails {
  workoutId: string | null;
  startedAt: string;
  samples: RideSample[];
}

interface RideState extends GuideState {
  status: RecordingStatus;
  details: RideDetails | null;
  /** The time up to which the ride is recorded. */
  timeMs: number;
  /** Time since Start without manual pauses and interruptions. An auto-pause does not stop it. */
  unpausedMs: number;
  durationS: number;
  distanceM: number;
  /** From the wheel sensor or GPS. The other live readings are in the sensor service. */
  speedMs: number | null;
  /** The mean of the last 3 s, which is steady enough to compare with a target. */
  recentPowerW: number | null;
  startPosition: Position | null;
  /** The most recent accurate fix, also during a pause. */
  latestFix: Fix | null;
  /** Set while `status` is `stopped`. */
  stoppedRide: StoppedRide | null;
  canResume: boolean;
}

export interface RecordingState extends RideState {
  /** The last write failed. The ride is kept in memory, and the write is retried. */
  hasStorageError: boolean;
  /** Nothing keeps the process running while the screen is off. */
  isBackgroundBlocked: boolean;
}

export const IDLE_STATE: RecordingState = {
  ...EMPTY_SELECTION,
  routeProgress: null,
  workoutProgress: null,
  status: 'idle',
  details: null,
  timeMs: 0,
  unpausedMs: 0,
  durationS: 0,
  distanceM: 0,
  speedMs: null,
  recentPowerW: null,
  startPosition: null,
  latestFix: null,
  stoppedRide: null,
  canResume: false,
  hasStorageError: false,
  isBackgroundBlocked: false,
};

/** Whether the ride is between Start and Stop, paused or not. */
export function isRideInProgress(status: RecordingStatus): boolean {
  return status === 'recording' || status === 'autoPaused' || status === 'paused';
}

function getStatus({ phase, recorder }: ActiveRide): RecordingStatus {
  if (phase !== 'running') {
    return phase === 'interrupted' ? 'interrupted' : 'stopped';
  }
  if (isPaused(recorder.getTimeline())) {
    return 'paused';
  }
  return recorder.isAutoPaused() ? 'autoPaused' : 'recording';
}

export function getStoppedRide({ details, guide, recorder }: ActiveRide): StoppedRide {
  const startedAt = new Date(recorder.getTimeline().startedAtMs).toISOString();
  const workoutId = guide.getSelection().workout?.id ?? null;
  return { ...details, workoutId, startedAt, samples: recorder.getSamples() };
}

/**
 * The speed of a fix expires by its time of arrival. Its timestamp trails the phone's clock by the
 * delivery delay and, on Android, by that clock's offset from GPS time.
 */
function getLiveSpeedMs({ recorder, latestFix, latestFixReceivedAtMs }: ActiveRide): number | null {
  const { timeMs } = recorder.getTimeline();
  const { speedMs } = recorder.getSampleAt(timeMs);
  if (speedMs === undefined && latestFix && !isReadingExpired(latestFixReceivedAtMs, timeMs)) {
    return recorder.getSampleAt(latestFix.timeMs).speedMs ?? null;
  }
  return speedMs ?? null;
}

export function getRideState(ride: ActiveRide): RideState {
  const { recorder, guide, details, startPosition, latestFix } = ride;
  const status = getStatus(ride);
  const timeline = recorder.getTimeline();
  const { durationS, distanceM } = recorder.getTotals();
  const unpausedMs = getUnpausedMs(timeline);
  return {
    ...guide.getState(unpausedMs),
    status,
    details,
    timeMs: timeline.timeMs,
    unpausedMs,
    durationS,
    distanceM,
    speedMs: getLiveSpeedMs(ride),
    recentPowerW: recorder.getRecentPowerW(),
    startPosition,
    latestFix,
    stoppedRide: status === 'stopped' ? getStoppedRide(ride) : null,
    canResume: canResume(ride),
  };
}
