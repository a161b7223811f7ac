import { sql } from 'kysely';

import type {
  Ride,
  RideAnalysis,
  RideRecalculationRequest,
  TrainingSettings,
} from '@bunchline/core/contract/rides.ts';
import type { Database } from '#server/database/database.ts';

import { SETTING_NAMES, type RideKey } from './queries.ts';

export type ChangedRide = Pick<Ride, 'duplicateOfId'>;

/** A ride whose settings have changed since its analysis. */
export type OutdatedRide = RideKey & TrainingSettings & Pick<RideAnalysis, 'distanceM' | 'ascentM'>;

/** Gives the user's rides the settings that they lack. */
export function fillInSettings(
  transaction: Database,
  userId: string,
  settings: TrainingSettings,
): Promise<ChangedRide[]> {
  const knownNames = SETTING_NAMES.filter((name) => settings[name] !== null);
  return transaction
    .updateTable('rides')
    .set({
      ftpW: sql`coalesce(ftp_w, ${settings.ftpW})`,
      maxHr: sql`coalesce(max_hr, ${settings.maxHr})`,
      restHr: sql`coalesce(rest_hr, ${settings.restHr})`,
      isAnalysisOutdated: true,
    })
    .where('userId', '=', userId)
    .where((builder) => builder.or(knownNames.map((name) => builder(name, 'is', null))))
    .returning('duplicateOfId')
    .execute();
}

/** A null setting keeps each ride's own value. */
export function replaceSettings(
  transaction: Database,
  { userId, fromDate, toDate }: RideRecalculationRequest & { userId: string },
  settings: TrainingSettings,
): Promise<ChangedRide[]> {
  const knownNames = SETTING_NAMES.filter((name) => settings[name] !== null);
  return transaction
    .updateTable('rides')
    .set({
      ftpW: settings.ftpW ?? undefined,
      maxHr: settings.maxHr ?? undefined,
      restHr: settings.restHr ?? undefined,
      isAnalysisOutdated: true,
    })
    .where('userId', '=', userId)
    .where((builder) => builder.between('localDate', fromDate, toDate))
    .where((builder) =>
      builder.or(knownNames.map((name) => builder(name, 'is distinct from', settings[name]))),
    )
    .returning('duplicateOfId')
    .execute();
}

/** Newest first, since recent rides weigh most in today's form. */
export function listOutdatedRides(
  database: Database,
  userId: string,
  limit: number,
): Promise<OutdatedRide[]> {
  return database
    .selectFrom('rides')
    .select(['id', 'userId', 'distanceM', 'ascentM', ...SETTING_NAMES])
    .where('userId', '=', userId)
    .where('isAnalysisOutdated', '=', true)
    .orderBy('startedAt', 'desc')
    .limit(limit)
    .execute();
}

/** Changes nothing unless the ride has the settings of `analysis`. Requires `runWithRideLock`. */
export async function replaceRideAnalysis(
  database: Database,
  rideId: string,
  analysis: RideAnalysis,
): Promise<void> {
  await database
    .updateTable('rides')
    .set({
      ...analysis,
      powerBests: JSON.stringify(analysis.powerBests),
      isAnalysisOutdated: false,
    })
    .where('id', '=', rideId)
    .where((builder) =>
      builder.and(
        SETTING_NAMES.map((name) => builder(name, 'is not distinct from', analysis[name])),
      ),
    )
    .execute();
}
