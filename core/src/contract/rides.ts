import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, timeZoneSchema } from './common.ts';

export const MAX_RIDE_SAMPLE_COUNT = 172_800;
/** The sample at `t` covers the second from `t` to `t + 1`, so the largest `t` is one less. */
export const MAX_RIDE_ELAPSED_S = 7 * 24 * 3600;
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
  samples: z
    .array(rawSampleSchema)
    .min(1)
    .max(MAX_RIDE_SAMPLE_COUNT)
    .refine(hasIncreasingTimes, 't must be strictly increasing'),
});
export type SaveRideRequest = z.infer<typeof saveRideRequestSchema>;
