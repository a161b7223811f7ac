import { getISODay } from 'date-fns/getISODay';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { subDays } from 'date-fns/subDays';

import type { User } from '@bunchline/core/contract/users.ts';
import type { Database } from '@bunchline/server/database/database.ts';
import { decryptTokens } from '@bunchline/server/features/strava/tokenCipher.ts';
import { createActivity } from '@bunchline/test/fakes/strava/activities.ts';
import type { FakeStrava } from '@bunchline/test/fakes/strava/index.ts';
import { generateId, type FakeActivity } from '@bunchline/test/fakes/strava/state.ts';
import { createRandom } from '#dev/simulation/random.ts';

const HISTORY_DAY_COUNT = 370;
const TITLES_BY_ISO_WEEKDAY = new Map([
  [3, 'Long way home'],
  [5, 'Lunch loop'],
]);

type Rider = Pick<User, 'id' | 'ftpW' | 'timeZone'>;

/** Rides that are on Strava only. A day's ride is the same after every restart. */
function generateActivities({ id, ftpW, timeZone }: Rider): FakeActivity[] {
  const activities: FakeActivity[] = [];
  for (let ageDays = HISTORY_DAY_COUNT; ageDays > 0; ageDays -= 1) {
    const start = setHours(subDays(startOfToday(), ageDays), 13);
    const title = TITLES_BY_ISO_WEEKDAY.get(getISODay(start));
    const random = createRandom(Number.parseInt(id.slice(0, 6), 16) + start.getTime() / 1000);
    if (title && random.getUniform(0, 1) < 0.75) {
      const movingS = Math.round(random.getUniform(2400, 5400));
      const avgPowerW = Math.round((ftpW ?? 200) * random.getUniform(0.55, 0.7));
      const ride = {
        title,
        startedAt: start.toISOString(),
        timeZone,
        movingS,
        distanceM: movingS * random.getUniform(6.8, 8.2),
        ascentM: movingS * random.getUniform(0.04, 0.12),
        avgPowerW,
        npW: Math.round(avgPowerW * 1.08),
        avgHr: random.getUniform(124, 146),
      };
      activities.push({ ...createActivity(generateId(), ride), device_name: 'Garmin Edge 540' });
    }
  }
  return activities;
}

async function listUploadedActivities(database: Database, userId: string): Promise<FakeActivity[]> {
  const rides = await database
    .selectFrom('rides')
    .innerJoin('stravaUploads', 'stravaUploads.rideId', 'rides.id')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  return rides.flatMap(({ activityId, startedAt, ...ride }) =>
    activityId
      ? createActivity(BigInt(activityId), { ...ride, startedAt: startedAt.toISOString() })
      : [],
  );
}

/** The fake starts empty while the database persists, so each connection needs its athlete back. */
export async function restoreStravaAthletes(
  strava: FakeStrava,
  database: Database,
  secretKey: string,
): Promise<void> {
  const riders = await database
    .selectFrom('stravaConnections')
    .innerJoin('users', 'users.id', 'stravaConnections.userId')
    .selectAll()
    .execute();
  for (const rider of riders) {
    const tokens = decryptTokens(secretKey, rider.encryptedTokens);
    const scopes = [
      rider.canRead ? ['activity:read'] : [],
      rider.canUpload ? ['activity:write'] : [],
    ];
    strava.addAthlete({
      id: BigInt(rider.athleteId),
      name: rider.athleteName,
      grant: tokens && { ...tokens, scopes: scopes.flat() },
      activities: [
        ...generateActivities(rider),
        ...(await listUploadedActivities(database, rider.id)),
      ],
    });
  }
}
