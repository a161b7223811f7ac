import { z } from 'zod';

import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from './common.ts';

export const MAX_RIDE_SAMPLE_COUNT = 172_800;
/** The sample at `t` covers the second from `t` to `t + 1`, so the largest `t` is one less. */
export const MAX_RIDE_ELAPSED_S = 7 * 24 * 3600;
export const MAX_RIDE_START_AHEAD_MS = 24 * 3600 * 1000;
export const MAX_RIDE_BODY_BYTES = 32 * 1024 * 1024;
export const MAX_RIDE_TITLE_LENGTH = 80;

/** One second in which the timer ran. A gap in `t` is a pause, and a missing reading is never 0. */
export interface RideSample {
  /** Whole seconds since the ride's start, strictly increasing. */
  t: number;
  lat?: number;
  lon?: number;
  altM?: number;
  speedMs?: number;
  powerW?: number;
  hr?: number;
  cad?: number;
}

const readingSchema = z.number().nullish();

/** Readings have no range here: `sanitizeSample` drops an implausible one and keeps the ride. */
const rawSampleSchema = z.object({
  t: z
    .int()
    .min(0)
    .lt(MAX_RIDE_ELAPSED_S, 'A ride must not exceed 7 days of elapsed time')
    .describe('Seconds since startedAt, strictly increasing; a gap is a pause'),
  lat: readingSchema,
  lon: readingSchema,
  altM: readingSchema,
  speedMs: readingSchema,
  powerW: readingSchema,
  hr: readingSchema,
  cad: readingSchema,
});
export type RawSample = z.infer<typeof rawSampleSchema>;

function hasIncreasingTimes(samples: RawSample[]): boolean {
  return samples.every((sample, index) => sample.t > (samples[index - 1]?.t ?? -1));
}

export const rideTitleSchema = createTextSchema(1, MAX_RIDE_TITLE_LENGTH);

export const saveRideRequestSchema = z.object({
  startedAt: instantSchema,
  timeZone: timeZoneSchema,
  title: rideTitleSchema.nullish(),
  workoutId: idSchema.nullish(),
  uploadToStrava: z.boolean().optional().describe("The default is the user's autoUpload"),
  samples: z
    .array(rawSampleSchema)
    .min(1)
    .max(MAX_RIDE_SAMPLE_COUNT)
    .refine(hasIncreasingTimes, 't must be strictly increasing'),
});
export type SaveRideRequest = z.infer<typeof saveRideRequestSchema>;

export const rideUpdateSchema = z.object({ title: rideTitleSchema.nullable() });

export const rideRecalculationRequestSchema = z
  .object({ fromDate: z.iso.date(), toDate: z.iso.date().describe('Inclusive') })
  .refine(({ fromDate }) => fromDate >= '1970', 'fromDate must not be before 1970')
  .refine(({ fromDate, toDate }) => fromDate <= toDate, 'fromDate must not be after toDate');
export type RideRecalculationRequest = z.infer<typeof rideRecalculationRequestSchema>;

export const rideRecalculationSchema = z.object({
  rideCount: z.int().describe('The rides whose settings differed from the profile'),
  isPending: z.boolean().describe('A job is still recalculating the older ones'),
});
export type RideRecalculation = z.infer<typeof rideRecalculationSchema>;

const trainingSettingsSchema = z.object({
  ftpW: z.int().nullable(),
  maxHr: z.int().nullable(),
  restHr: z.int().nullable(),
});
export type TrainingSettings = z.infer<typeof trainingSettingsSchema>;

const ridePowerBestSchema = z.object({ durationS: z.int(), watts: z.int() });
export type RidePowerBest = z.infer<typeof ridePowerBestSchema>;

/** What `analyzeRide` computes, with the settings that it used. Null means no data. */
export const rideAnalysisSchema = trainingSettingsSchema.extend({
  durationS: z.int().describe('Timer time, without pauses'),
  movingS: z.int().describe('Seconds of movement or pedalling'),
  elapsedS: z.int().describe('Includes pauses'),
  distanceM: z.number(),
  ascentM: z.number(),
  maxSpeedMs: z.number().nullable(),
  avgPowerW: z.number().nullable(),
  maxPowerW: z.number().nullable(),
  npW: z.number().nullable(),
  avgHr: z.number().nullable(),
  peakHr: z.number().nullable().describe('The highest reading; maxHr is the setting'),
  avgCad: z.number().nullable().describe('Over the seconds of pedalling'),
  intensityFactor: z.number().nullable(),
  tss: z.number().nullable(),
  tssMethod: z.enum(['power', 'heart_rate', 'partial_power']).nullable(),
  powerZoneTimesS: z.array(z.int()).nullable().describe('Seconds in Z1 to Z7'),
  hrZoneTimesS: z.array(z.int()).nullable().describe('Seconds in Z1 to Z5'),
  powerBests: z.array(ridePowerBestSchema).describe('Best mean power, by ascending duration'),
  points: z.int(),
});
export type RideAnalysis = z.infer<typeof rideAnalysisSchema>;

const lineSchema = z.array(z.object({ lat: z.number(), lon: z.number() }));

/** Overlapping recordings of one ride share these values. */
const rideUploadSchema = z.object({
  uploadState: z.enum(['none', 'pending', 'done', 'failed']).describe('Of the upload to Strava'),
  uploadErrorCode: z.string().nullable().describe('Why the upload failed'),
  stravaActivityId: z
    .string()
    .nullable()
    .describe('Also null for a duplicate that Strava did not identify'),
});
export type RideUploadFields = z.infer<typeof rideUploadSchema>;

/** For the ride's owner only, since `outline` holds positions. */
export const rideSchema = rideAnalysisSchema.extend({
  ...rideUploadSchema.shape,
  id: idSchema,
  userId: idSchema,
  status: z.literal('saved'),
  source: z.enum(['recorded', 'imported']),
  duplicateOfId: idSchema
    .nullable()
    .describe('The overlapping ride that is listed and counted instead of this one'),
  isScored: z
    .boolean()
    .describe('False for an import older than the account, which earns no points or badges'),
  title: z.string().nullable().describe('Null until the rider names the ride'),
  workoutId: idSchema.nullable(),
  startedAt: instantSchema,
  timeZone: z.string(),
  localDate: z.iso.date().describe('The date of startedAt in timeZone'),
  outline: lineSchema.describe('The track in at most 50 points, for a thumbnail'),
});
export type Ride = z.infer<typeof rideSchema>;

export const ridePageSchema = createPageSchema(rideSchema);
export type RidePage = z.infer<typeof ridePageSchema>;

const chartValuesSchema = z
  .array(z.number().nullable())
  .nullable()
  .describe('The mean of each interval; null for an interval, or a ride, without the reading');

/** The samples of a ride, reduced for display. */
export const rideSeriesSchema = z.object({
  track: z
    .array(lineSchema)
    .describe('Simplified segments, split at pauses; at most 2,000 points in all'),
  intervalS: z.int().describe('The timer time that each chart value covers'),
  powerW: chartValuesSchema,
  hr: chartValuesSchema,
  altM: chartValuesSchema,
  speedMs: chartValuesSchema,
});
export type RideSeries = z.infer<typeof rideSeriesSchema>;
