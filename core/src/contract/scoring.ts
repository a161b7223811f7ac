import { z } from 'zod';

import { BADGE_CODES } from '#core/scoring/badges.ts';

import { createListSchema, idSchema } from './common.ts';
import { powerCurveSchema } from './performance.ts';

const badgeCodeSchema = z.enum(BADGE_CODES);

const userBadgeSchema = z.object({
  code: badgeCodeSchema,
  earnedAt: z.iso.date().nullable().describe('The date of the ride that earned the badge'),
  progress: z
    .number()
    .optional()
    .describe('The value that the rule measures; sent to the user, coaches and admins only'),
});
export type UserBadge = z.infer<typeof userBadgeSchema>;

export const userBadgesSchema = createListSchema(userBadgeSchema).extend({
  points: z.int(),
  level: z.int(),
});
export type UserBadges = z.infer<typeof userBadgesSchema>;

const newPowerBestSchema = z.object({
  durationS: z.int(),
  watts: z.int(),
  period: powerCurveSchema.keyof(),
  previousWatts: z.int().nullable().describe('The best of the other rides in that period'),
});
export type NewPowerBest = z.infer<typeof newPowerBestSchema>;

export const rideAchievementsSchema = z.object({
  badgeCodes: z.array(badgeCodeSchema),
  level: z.int().nullable().describe('The level that the ride reached, if it was a new one'),
  powerBests: z.array(newPowerBestSchema),
});
export type RideAchievements = z.infer<typeof rideAchievementsSchema>;

export const monthSchema = z
  .string()
  .regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM');

export const leaderboardQuerySchema = z.object({
  month: monthSchema
    .optional()
    .describe("The default is the current month in the team's time zone"),
});

const pointsEntrySchema = z.object({
  userId: idSchema,
  displayName: z.string().nullable(),
  rank: z.int().describe('Equal points share a rank, and the next ranks are skipped'),
  points: z.int(),
  rideCount: z.int(),
  distanceM: z.number(),
  durationS: z.int(),
  ascentM: z.number(),
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;

export const pointsLeaderboardSchema = createListSchema(pointsEntrySchema).extend({
  month: monthSchema,
});
export type PointsLeaderboard = z.infer<typeof pointsLeaderboardSchema>;
