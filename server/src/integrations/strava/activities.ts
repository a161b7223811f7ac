import { z } from 'zod';

import { instantSchema } from '@bunchline/core/contract/common.ts';
import type { StravaRide } from '@bunchline/core/contract/strava.ts';
import { addDaysToDate } from '@bunchline/core/localDate.ts';

import { parseStravaBody, StravaError, stravaIdSchema, type AthleteRequester } from './http.ts';

const PAGE_SIZE = 200;
const MAX_PAGE_COUNT = 20;
/** Omits EBikeRide and EMountainBikeRide. */
const CYCLING_SPORT_TYPES = new Set([
  'Ride',
  'MountainBikeRide',
  'GravelRide',
  'VirtualRide',
  'Handcycle',
  'Velomobile',
]);

/** Local dates. `endDate` is exclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface CyclingActivity {
  ride: StravaRide;
  /** False for a private, manual or flagged activity. */
  isRankable: boolean;
}

const activitySchema = z.object({
  id: stravaIdSchema,
  name: z.string().nullish(),
  sport_type: z.string(),
  start_date: instantSchema,
  start_date_local: z.iso.datetime({ offset: true, local: true }),
  distance: z.number().nullish(),
  moving_time: z.int().nullish(),
  total_elevation_gain: z.number().nullish(),
  private: z.boolean().nullish(),
  visibility: z.string().nullish(),
  manual: z.boolean().nullish(),
  flagged: z.boolean().nullish(),
  device_watts: z.boolean().nullish(),
  average_watts: z.number().nullish(),
  weighted_average_watts: z.number().nullish(),
  average_heartrate: z.number().nullish(),
  device_name: z.string().nullish(),
});
type Activity = z.infer<typeof activitySchema>;

function convertActivity(activity: Activity): CyclingActivity {
  const isPrivate = activity.private === true || activity.visibility === 'only_me';
  return {
    isRankable: !isPrivate && !activity.manual && !activity.flagged,
    ride: {
      id: activity.id,
      name: activity.name ?? '',
      startedAt: new Date(activity.start_date).toISOString(),
      // This is wall-clock time, although it ends in Z.
      localDate: activity.start_date_local.slice(0, 10),
      distanceM: activity.distance ?? 0,
      movingS: activity.moving_time ?? 0,
      elevM: activity.total_elevation_gain ?? 0,
      avgPowerW: activity.device_watts ? (activity.average_watts ?? null) : null,
      weightedPowerW: activity.weighted_average_watts ?? null,
      avgHr: activity.average_heartrate ?? null,
      deviceName: activity.device_name ?? null,
    },
  };
}

/** Strava filters by UTC time, so the query is a day wider on each side. */
async function fetchActivities(
  sendRequest: AthleteRequester,
  { startDate, endDate }: DateRange,
): Promise<Activity[]> {
  const afterS = Date.parse(addDaysToDate(startDate, -1)) / 1000;
  const beforeS = Date.parse(addDaysToDate(endDate, 1)) / 1000;
  const path = `/athlete/activities?after=${afterS}&before=${beforeS}&per_page=${PAGE_SIZE}`;

  // An activity that is added between two requests repeats another on the next page.
  const activitiesById = new Map<string, Activity>();
  for (let page = 1; page <= MAX_PAGE_COUNT; page += 1) {
    const body = await sendRequest(`${path}&page=${page}`);
    const activities = parseStravaBody(z.array(activitySchema), body);
    // A short page need not be the last.
    if (activities.length === 0) {
      return [...activitiesById.values()];
    }
    activities.forEach((activity) => activitiesById.set(activity.id, activity));
  }
  throw new StravaError('strava_rejected', `The activity list exceeds ${MAX_PAGE_COUNT} pages`);
}

/** The athlete's rides that start in the range by their local date, in no particular order. */
export async function fetchCyclingActivities(
  sendRequest: AthleteRequester,
  range: DateRange,
): Promise<CyclingActivity[]> {
  return (await fetchActivities(sendRequest, range))
    .filter((activity) => CYCLING_SPORT_TYPES.has(activity.sport_type))
    .map(convertActivity)
    .filter(({ ride }) => ride.localDate >= range.startDate && ride.localDate < range.endDate);
}
