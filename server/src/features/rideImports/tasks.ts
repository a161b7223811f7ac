import {
  MAX_RIDE_ELAPSED_S,
  MAX_RIDE_SAMPLE_COUNT,
  MAX_RIDE_START_AHEAD_MS,
  MAX_RIDE_TITLE_LENGTH,
  type Ride,
  type TrainingSettings,
} from '@bunchline/core/contract/rides.ts';
import { analyzeRide, type KnownTotals } from '@bunchline/core/rides/analyzeRide.ts';
import { createRide } from '@bunchline/core/rides/createRide.ts';
import { resampleRecords } from '@bunchline/core/rides/resampleRecords.ts';
import { getRideTrack } from '@bunchline/core/rides/rideSeries.ts';
import { MAX_SPEED_MS } from '@bunchline/core/rides/samples.ts';
import { getTotalDurationS } from '@bunchline/core/rides/timerIntervals.ts';
import { prepareRide, type PreparedRide } from '#server/features/rides/prepareRide.ts';
import { ImportError, type Activity } from '#server/formats/activities/activity.ts';
import { readActivity } from '#server/formats/activities/readActivity.ts';
import { normalizeName } from '#server/formats/normalizeName.ts';

/** A device whose clock was never set counts from 1970 or 1989. */
const MIN_START_MS = Date.UTC(2000, 0, 1);
const MAX_CLIMBING_SPEED_MS = 3;

interface ActivityFile extends Pick<Ride, 'id' | 'userId' | 'timeZone'> {
  /** Decompressed. */
  content: Uint8Array<ArrayBuffer>;
  settings: TrainingSettings;
  accountCreatedAtMs: number;
  nowMs: number;
}

/** Applies the limits of a ride before any sample is created. */
function getValidatedStartMs({ timerIntervals }: Activity, nowMs: number): number {
  const [firstInterval] = timerIntervals;
  const durationS = getTotalDurationS(timerIntervals);
  if (!firstInterval || durationS < 2) {
    throw new ImportError('no_records', 'The activity has fewer than 2 seconds of timer time');
  }
  const startMs = firstInterval.startS * 1000;
  if (startMs < MIN_START_MS || startMs > nowMs + MAX_RIDE_START_AHEAD_MS) {
    throw new ImportError('invalid_start_time', 'The start must be between 2000 and tomorrow');
  }
  const maxEndS = firstInterval.startS + MAX_RIDE_ELAPSED_S;
  if (durationS > MAX_RIDE_SAMPLE_COUNT || timerIntervals.some(({ endS }) => endS > maxEndS)) {
    throw new ImportError('ride_too_long', 'A ride must not exceed 48 hours in 7 days');
  }
  return startMs;
}

/** Exporters write a distance of 0 for an unknown one. */
function getPlausibleTotals(
  { distanceM = NaN, ascentM = NaN }: Activity,
  durationS: number,
): KnownTotals {
  return {
    distanceM: distanceM > 0 && distanceM <= MAX_SPEED_MS * durationS ? distanceM : undefined,
    ascentM: ascentM >= 0 && ascentM <= MAX_CLIMBING_SPEED_MS * durationS ? ascentM : undefined,
  };
}

async function processActivityFile({
  content,
  settings,
  accountCreatedAtMs,
  nowMs,
  ...metadata
}: ActivityFile): Promise<PreparedRide> {
  const activity = await readActivity(content);
  const startMs = getValidatedStartMs(activity, nowMs);
  const samples = resampleRecords(activity.records, activity.timerIntervals);
  const title = normalizeName(activity.name ?? '', MAX_RIDE_TITLE_LENGTH) || null;
  const ride = createRide(
    { ...metadata, startedAt: new Date(startMs).toISOString(), title },
    analyzeRide(samples, settings, getPlausibleTotals(activity, samples.length)),
    getRideTrack(samples),
  );
  return prepareRide(
    { ...ride, source: 'imported', isScored: startMs >= accountCreatedAtMs },
    samples,
  );
}

export const rideImportTasks = { processActivityFile };
