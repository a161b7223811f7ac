import { z } from 'zod';

import { createPageSchema, createTextSchema, idSchema, instantSchema } from './common.ts';
import type { Membership } from './teams.ts';

export const MAX_ROUTE_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROUTE_POINT_COUNT = 50_000;
export const MAX_ROUTE_DISTANCE_M = 10_000_000;
export const MAX_ROUTE_NAME_LENGTH = 120;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

const coursePointSchema = positionSchema.extend({
  ele: z.number().nullable().describe('Metres, as in the file'),
  distanceM: z.number().describe('From the start, along every point of the file'),
});
export type CoursePoint = z.infer<typeof coursePointSchema>;

const profilePointSchema = z.object({
  distanceM: z.number(),
  elevationM: z.number(),
  gradePct: z.number(),
  ascentM: z.number().describe('From the start to this point'),
});
export type ProfilePoint = z.infer<typeof profilePointSchema>;

const climbSchema = z.object({
  startM: z.number().describe('Distance from the start of the course'),
  lengthM: z.number(),
  gainM: z.number().describe('Elevation at the top minus elevation at the bottom'),
  avgGradePct: z.number(),
  maxGradePct: z.number(),
});
export type Climb = z.infer<typeof climbSchema>;

/** Computed from every point of the file. */
const courseStatisticsSchema = z.object({
  pointCount: z.int().describe('The number of points in the file'),
  distanceM: z.number(),
  ascentM: z.number().nullable().describe('Null without elevation data'),
  maxGradePct: z.number().nullable().describe('Steepest uphill 100 m; null without elevation data'),
});

/** What a phone needs to draw a line and to follow it, for a route and for an event alike. */
const courseSchema = courseStatisticsSchema.extend({
  points: z.array(coursePointSchema).describe('The simplified line'),
  segmentStartIndexes: z
    .array(z.int())
    .describe('Indexes into points, from 0. No line, distance or ascent joins two segments.'),
  toleranceM: z.number().describe('How far the line of the file can be from the simplified line'),
  profile: z
    .array(profilePointSchema)
    .nullable()
    .describe('By ascending distance, from the start to the finish; null without elevation data'),
  climbs: z.array(climbSchema),
});
export type Course = z.infer<typeof courseSchema>;

export const routeSummarySchema = courseStatisticsSchema.extend({
  id: idSchema,
  teamId: idSchema,
  ownerId: idSchema.nullable().describe('Null for a deleted route that an event still uses'),
  name: z.string(),
  createdAt: instantSchema,
  outline: z.array(z.array(positionSchema)).describe('Segments for a thumbnail'),
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const routePageSchema = createPageSchema(routeSummarySchema);
export type RoutePage = z.infer<typeof routePageSchema>;

export const routeSchema = routeSummarySchema.extend(courseSchema.shape);
export type Route = z.infer<typeof routeSchema>;

export const importRouteQuerySchema = z.object({
  fileName: z.string().optional().describe('Replaces the file name of the multipart field'),
});

export const routeUpdateSchema = z.object({ name: createTextSchema(1, MAX_ROUTE_NAME_LENGTH) });

/** The owner and admins may rename or delete a route that is in the library. */
export function canEditRoute(
  { userId, role }: Pick<Membership, 'userId' | 'role'>,
  ownerId: string | null,
): boolean {
  return ownerId !== null && (ownerId === userId || role === 'admin');
}
