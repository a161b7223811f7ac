import { z } from 'zod';

import { getSum } from '#core/statistics.ts';

import { createTextSchema, idSchema } from './common.ts';

export const MAX_SEGMENT_COUNT = 200;
export const MAX_WORKOUT_DURATION_S = 12 * 3600;
export const MAX_SEGMENT_LABEL_LENGTH = 40;
export const MAX_WORKOUT_TITLE_LENGTH = 80;
export const MAX_WORKOUT_NOTE_LENGTH = 1000;
export const TARGET_PCT_FTP_RANGE = { min: 20, max: 400 };

export const segmentSchema = z.object({
  label: createTextSchema(0, MAX_SEGMENT_LABEL_LENGTH).describe('May be empty'),
  durationS: z.int().min(1).max(MAX_WORKOUT_DURATION_S),
  targetPctFtp: z.int().min(TARGET_PCT_FTP_RANGE.min).max(TARGET_PCT_FTP_RANGE.max),
});
export type Segment = z.infer<typeof segmentSchema>;

/** Repeats are stored expanded: 10 × (40 s, 20 s) is 20 segments. */
const segmentsSchema = z
  .array(segmentSchema)
  .min(1)
  .max(MAX_SEGMENT_COUNT, `A workout must not exceed ${MAX_SEGMENT_COUNT} segments`)
  .refine(
    (segments) => getSum(segments.map(({ durationS }) => durationS)) <= MAX_WORKOUT_DURATION_S,
    'A workout must not exceed 12 hours',
  );

/** A workout without a date, as the team's library holds it. */
export const workoutSchema = z.object({
  id: idSchema,
  title: createTextSchema(1, MAX_WORKOUT_TITLE_LENGTH),
  note: createTextSchema(0, MAX_WORKOUT_NOTE_LENGTH).describe('May be empty'),
  segments: segmentsSchema,
});
export type Workout = z.infer<typeof workoutSchema>;

const plannedWorkoutSchema = workoutSchema.extend({
  day: z.int().min(0).max(6).describe('0 is Monday'),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;
