import { z } from 'zod';

import { createListSchema, createTextSchema, idSchema, instantSchema } from './common.ts';
import { formHistorySchema, weekLoadSchema } from './performance.ts';
import { monthSchema } from './scoring.ts';

/** The linking path of the screen to which the OAuth callback redirects. */
export const STRAVA_SCREEN_PATH = 'strava';

const stravaConnectionSchema = z.object({
  athleteName: z.string(),
  canUpload: z.boolean().describe('The rider granted activity:write'),
  canRead: z.boolean().describe('The rider granted activity:read'),
  sharesTotals: z.boolean().describe('The rider opted in to the monthly leaderboard'),
  needsReconnect: z.boolean().describe('The server has no valid tokens'),
});
export type StravaConnection = z.infer<typeof stravaConnectionSchema>;

export const stravaStatusSchema = z.object({
  isEnabled: z.boolean().describe('The server has a Strava client id and secret'),
  isLeaderboardEnabled: z.boolean(),
  connection: stravaConnectionSchema.nullable(),
});
export type StravaStatus = z.infer<typeof stravaStatusSchema>;

export const stravaAuthorizationSchema = z.object({
  authorizationUrl: z.string().describe("Strava's consent page"),
  clientId: z.string(),
  state: z.string().describe('Valid once, for the caller only'),
});
export type StravaAuthorization = z.infer<typeof stravaAuthorizationSchema>;

export const connectStravaRequestSchema = z.object({
  code: createTextSchema(1, 500),
  state: createTextSchema(1, 500),
  scope: createTextSchema(0, 500).optional().describe('The scope parameter of the callback'),
});
export type ConnectStravaRequest = z.infer<typeof connectStravaRequestSchema>;

export const stravaCallbackSchema = z
  .object({ code: z.string(), state: z.string(), scope: z.string(), error: z.string() })
  .partial();
export type StravaCallback = z.infer<typeof stravaCallbackSchema>;

export const stravaConnectionUpdateSchema = stravaConnectionSchema.pick({ sharesTotals: true });

const cacheStateSchema = z.object({
  fetchedAt: instantSchema.nullable().describe('When the oldest data was read from Strava'),
  isRefreshing: z.boolean().describe('A job is reading from Strava; data:changed follows'),
  refreshErrorCode: z.string().nullable().describe('Why the last refresh failed'),
});
export type StravaCacheState = z.infer<typeof cacheStateSchema>;

const stravaEntrySchema = z
  .object({
    userId: idSchema,
    displayName: z.string().nullable(),
    status: z.enum(['sharing', 'not_sharing', 'not_connected']),
    rank: z.int().nullable().describe('By distance; null without a ride'),
    rideCount: z.int().nullable(),
    distanceM: z.number().nullable(),
    movingS: z.int().nullable(),
    elevM: z.number().nullable(),
    fetchedAt: instantSchema.nullable(),
  })
  .describe('The totals are null unless the member shares them and they have been fetched');
export type StravaEntry = z.infer<typeof stravaEntrySchema>;

export const stravaLeaderboardSchema = createListSchema(stravaEntrySchema).extend({
  ...cacheStateSchema.shape,
  month: monthSchema,
});
export type StravaLeaderboard = z.infer<typeof stravaLeaderboardSchema>;

const stravaRideSchema = z.object({
  id: z.string(),
  name: z.string(),
  startedAt: instantSchema,
  localDate: z.iso.date(),
  distanceM: z.number(),
  movingS: z.int(),
  elevM: z.number(),
  avgPowerW: z.number().nullable().describe("From a power meter, never Strava's estimate"),
  weightedPowerW: z.number().nullable().describe("Strava's counterpart of NP"),
  avgHr: z.number().nullable(),
  deviceName: z.string().nullable(),
});
export type StravaRide = z.infer<typeof stravaRideSchema>;

export const stravaPerformanceSchema = cacheStateSchema.extend({
  recentRides: z.array(stravaRideSchema).describe('Newest first'),
  weeks: z.array(weekLoadSchema),
  form: formHistorySchema,
});
export type StravaPerformance = z.infer<typeof stravaPerformanceSchema>;
