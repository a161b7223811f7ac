import type { Database } from '#server/database/database.ts';

/** What the server stores from the user's Strava account, without tokens. Null if not connected. */
export async function exportStravaData(database: Database, userId: string): Promise<object | null> {
  const connection = await database
    .selectFrom('stravaConnections')
    .leftJoin('stravaActivityCaches', 'stravaActivityCaches.userId', 'stravaConnections.userId')
    .select(['athleteId', 'athleteName', 'canUpload', 'canRead', 'sharesTotals'])
    .select('rides as cachedRides')
    .where('stravaConnections.userId', '=', userId)
    .executeTakeFirst();
  const monthlyTotals = await database
    .selectFrom('stravaMonthlyTotals')
    .select(['month', 'rideCount', 'distanceM', 'movingS', 'elevM', 'fetchedAt'])
    .where('userId', '=', userId)
    .orderBy('month')
    .execute();
  return connection ? { ...connection, monthlyTotals } : null;
}
