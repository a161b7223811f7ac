import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, timeZoneSchema } from './common.ts';
import { membershipSchema } from './teams.ts';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export interface Range {
  min: number;
  max: number;
}

export const PROFILE_RANGES = {
  ftpW: { min: 50, max: 600 },
  maxHr: { min: 120, max: 230 },
  // Ends below the minimum of maxHr, so a valid restHr is always below a valid maxHr.
  restHr: { min: 25, max: 110 },
  weightKg: { min: 30, max: 200 },
  weeklyHours: { min: 0, max: 40 },
} satisfies Record<string, Range>;

function createRangeSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const profileSchema = z.object({
  displayName: createTextSchema(1, MAX_DISPLAY_NAME_LENGTH),
  ftpW: createRangeSchema(PROFILE_RANGES.ftpW).int().nullable(),
  maxHr: createRangeSchema(PROFILE_RANGES.maxHr).int().nullable(),
  restHr: createRangeSchema(PROFILE_RANGES.restHr).int().nullable(),
  weightKg: createRangeSchema(PROFILE_RANGES.weightKg).nullable(),
  weeklyHours: createRangeSchema(PROFILE_RANGES.weeklyHours)
    .nullable()
    .describe('Usual riding hours per week; sets the initial CTL and ATL'),
  units: unitsSchema,
  timeZone: timeZoneSchema,
  autoUpload: z.boolean().describe('Upload saved rides to Strava'),
  mentionEmails: z.boolean().describe('Email a mention that stays unread'),
});

export const profileUpdateSchema = profileSchema.partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable().describe('Null until profile setup'),
  timeZone: z.string(),
  createdAt: instantSchema,
  stravaConnected: z.boolean(),
  points: z.int(),
  level: z.int(),
  membership: membershipSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;
