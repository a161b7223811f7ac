import { z } from 'zod';

import { getWeekStart } from '#core/localDate.ts';
import { getSum } from '#core/statistics.ts';

import { createListSchema, createTextSchema, idSchema } from './common.ts';
import { currentFormSchema } from './performance.ts';
import { rideSchema } from './rides.ts';
import { MAX_MEMBER_COUNT } from './teams.ts';

export const MAX_SEGMENT_COUNT = 200;
export const MAX_WORKOUT_DURATION_S = 12 * 3600;
export const MAX_SEGMENT_LABEL_LENGTH = 40;
export const MAX_WORKOUT_TITLE_LENGTH = 80;
export const MAX_WORKOUT_NOTE_LENGTH = 1000;
export const TARGET_PCT_FTP_RANGE = { min: 20, max: 400 };
export const MAX_PLAN_WORKOUT_COUNT = 21;
export const MAX_LIBRARY_WORKOUT_COUNT = 200;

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

export const workoutLibrarySchema = createListSchema(workoutSchema);

const plannedWorkoutSchema = workoutSchema.extend({
  day: z.int().min(0).max(6).describe('0 is Monday'),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;

function hasNoDuplicates(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

const plannedWorkoutsSchema = z
  .array(plannedWorkoutSchema)
  .max(MAX_PLAN_WORKOUT_COUNT, `A plan must not exceed ${MAX_PLAN_WORKOUT_COUNT} workouts`)
  .refine((workouts) => hasNoDuplicates(workouts.map(({ id }) => id)), 'Each id must be unique');

export const weekStartSchema = z.iso
  .date({ abort: true })
  .startsWith('20', { error: 'Expected a year from 2000 to 2099', abort: true })
  .refine((date) => getWeekStart(date) === date, 'Expected a Monday');

const weekRideSchema = rideSchema.pick({
  id: true,
  workoutId: true,
  localDate: true,
  durationS: true,
  tss: true,
});
export type WeekRide = z.infer<typeof weekRideSchema>;

const scheduledWorkoutSchema = plannedWorkoutSchema.extend({
  date: z.iso.date(),
  ride: weekRideSchema.nullable().describe('The ride that matches the workout'),
});
export type ScheduledWorkout = z.infer<typeof scheduledWorkoutSchema>;

/** The last published version of a plan, with the rides of its week. */
export const riderWeekSchema = z.object({
  weekStart: z.iso.date(),
  isPublished: z.boolean(),
  workouts: z.array(scheduledWorkoutSchema).describe('By day; empty unless isPublished'),
  unmatchedRides: z.array(weekRideSchema).describe("The week's other rides"),
});
export type RiderWeek = z.infer<typeof riderWeekSchema>;

const planStatusSchema = z.enum(['draft', 'published']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

const planRevisionSchema = z.object({
  riderId: idSchema,
  revisionId: idSchema.nullable().describe('The id of the last change; null before the first'),
});
export type PlanRevision = z.infer<typeof planRevisionSchema>;

const planHeaderSchema = planRevisionSchema.extend({
  displayName: z.string().nullable(),
  form: currentFormSchema,
});

/** What a coach edits: both versions of one rider's week, and their context. */
export const editablePlanSchema = planHeaderSchema.extend({
  ftpW: z.int().nullable(),
  draftWorkouts: plannedWorkoutsSchema.nullable().describe('Null without unpublished changes'),
  publishedWorkouts: plannedWorkoutsSchema.nullable(),
  previousWorkouts: plannedWorkoutsSchema.nullable().describe('Published for the week before'),
  week: riderWeekSchema,
  interveningLoads: z
    .array(z.object({ date: z.iso.date(), tss: z.number() }))
    .describe('The planned TSS of each workout from today until the week starts'),
});
export type EditablePlan = z.infer<typeof editablePlanSchema>;

const daySummarySchema = z.object({
  date: z.iso.date(),
  status: z.enum(['rest', 'unplanned', 'planned', 'completed', 'partial', 'missed']),
  plannedDurationS: z.int(),
  plannedTss: z.number(),
  isHard: z.boolean().describe('Whether the workouts are too hard for the day before a race'),
  riddenDurationS: z.int(),
  riddenTss: z.number(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

const gridRowSchema = planHeaderSchema.extend({
  status: planStatusSchema.nullable().describe('Of the latest version; null without a plan'),
  isPublished: z.boolean().describe('Whether the rider sees any version'),
  hasPreviousPlan: z.boolean().describe('Whether the week before has a published plan'),
  hasHighFatigue: z.boolean(),
  missedCount: z.int(),
  days: z.array(daySummarySchema).describe('Of the published version, otherwise of the draft'),
});
export type GridRow = z.infer<typeof gridRowSchema>;

export const weekGridSchema = createListSchema(gridRowSchema);

const planActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('set'), status: planStatusSchema, workouts: plannedWorkoutsSchema }),
  z.object({ kind: z.literal('copy_previous_week'), status: planStatusSchema }),
  z.object({ kind: z.literal('publish_draft') }),
  z.object({ kind: z.literal('discard_draft') }),
]);
export type PlanAction = z.infer<typeof planActionSchema>;

/** One action on the plans of one or more riders. It applies to all of them or to none. */
export const planChangeSchema = z.object({
  weekStart: weekStartSchema,
  action: planActionSchema,
  plans: z
    .array(planRevisionSchema)
    .min(1)
    .max(MAX_MEMBER_COUNT)
    .refine(
      (plans) => hasNoDuplicates(plans.map(({ riderId }) => riderId)),
      'Each riderId must be unique',
    )
    .describe('The revisions that the change is based on'),
});
export type PlanChange = z.infer<typeof planChangeSchema>;
