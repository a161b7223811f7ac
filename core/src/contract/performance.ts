import { z } from 'zod';

import { createListSchema, idSchema } from './common.ts';
import { rideAnalysisSchema, rideSchema } from './rides.ts';

export const userParamsSchema = z.object({ userId: idSchema });

const formDaySchema = z.object({
  date: z.iso.date(),
  tss: z.number().describe("The total of the day's rides"),
  ctl: z.number().describe('Fitness at the end of the day'),
  atl: z.number().describe('Fatigue at the end of the day'),
  tsb: z.number().describe("Form: the previous day's CTL minus its ATL"),
});
export type FormDay = z.infer<typeof formDaySchema>;

const isProvisionalSchema = z.boolean().describe('Too little history for advice on fatigue');

export const currentFormSchema = formDaySchema.extend({ isProvisional: isProvisionalSchema });
export type CurrentForm = z.infer<typeof currentFormSchema>;

export const formHistorySchema = createListSchema(formDaySchema).extend({
  isProvisional: isProvisionalSchema,
});
export type FormHistory = z.infer<typeof formHistorySchema>;

const powerBestSchema = z.object({
  userId: idSchema,
  durationS: z.int(),
  watts: z.int(),
  rideId: idSchema,
  date: z.iso.date(),
});
export type PowerBest = z.infer<typeof powerBestSchema>;

export const powerCurveSchema = z
  .object({ last90Days: z.array(powerBestSchema), allTime: z.array(powerBestSchema) })
  .describe('By ascending duration. The earliest ride holds a tied best.');
export type PowerCurve = z.infer<typeof powerCurveSchema>;

export const weekLoadSchema = z.object({
  weekStart: z.iso.date().describe('A Monday'),
  rideCount: z.int(),
  tss: z.number(),
  durationS: z.int(),
  distanceM: z.number(),
});
export type WeekLoad = z.infer<typeof weekLoadSchema>;

/** What a coach sees of a ride. A field that is added to `rideSchema` stays private. */
export const rideStatisticsSchema = rideAnalysisSchema.extend(
  rideSchema.pick({ id: true, userId: true, startedAt: true, timeZone: true }).shape,
);
export type RideStatistics = z.infer<typeof rideStatisticsSchema>;
