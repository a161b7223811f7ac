import { randomUUID } from 'node:crypto';

import { MAX_LIBRARY_WORKOUT_COUNT, type Workout } from '@bunchline/core/contract/plans.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { RequestError } from '#server/errors.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { lockTeam } from '#server/features/teams/queries.ts';

import { STANDARD_WORKOUTS } from './standardWorkouts.ts';

type Dependencies = Pick<ServerContext, 'database' | 'broadcaster'>;

export function listLibraryWorkouts(database: Database, teamId: string): Promise<Workout[]> {
  return database
    .selectFrom('libraryWorkouts')
    .select(['id', 'title', 'note', 'segments'])
    .where('teamId', '=', teamId)
    .orderBy('title')
    .execute();
}

async function upsertWorkouts(
  database: Database,
  teamId: string,
  workouts: Workout[],
): Promise<void> {
  await database
    .insertInto('libraryWorkouts')
    .values(
      workouts.map((workout) => ({
        ...workout,
        teamId,
        segments: JSON.stringify(workout.segments),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['teamId', 'id']).doUpdateSet((builder) => ({
        title: builder.ref('excluded.title'),
        note: builder.ref('excluded.note'),
        segments: builder.ref('excluded.segments'),
      })),
    )
    .execute();
}

export function insertStandardWorkouts(transaction: Database, teamId: string): Promise<void> {
  const workouts = STANDARD_WORKOUTS.map((workout) => ({ ...workout, id: randomUUID() }));
  return upsertWorkouts(transaction, teamId, workouts);
}

export async function saveLibraryWorkout(
  dependencies: Dependencies,
  teamId: string,
  workout: Workout,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockTeam(transaction, 'id', teamId);
    const { otherCount } = await transaction
      .selectFrom('libraryWorkouts')
      .select(({ fn }) => fn.countAll<number>().as('otherCount'))
      .where('teamId', '=', teamId)
      .where('id', '!=', workout.id)
      .executeTakeFirstOrThrow();
    if (otherCount >= MAX_LIBRARY_WORKOUT_COUNT) {
      const message = `A library has at most ${MAX_LIBRARY_WORKOUT_COUNT} workouts`;
      throw new RequestError(409, 'library_full', message);
    }
    await upsertWorkouts(transaction, teamId, [workout]);
  });
  await emitTeamDataChanged(dependencies, teamId, ['plans']);
}

/** Deleting a missing workout succeeds, so that a queued deletion can be retried. */
export async function deleteLibraryWorkout(
  dependencies: Dependencies,
  teamId: string,
  workoutId: string,
): Promise<void> {
  await dependencies.database
    .deleteFrom('libraryWorkouts')
    .where('teamId', '=', teamId)
    .where('id', '=', workoutId)
    .execute();
  await emitTeamDataChanged(dependencies, teamId, ['plans']);
}
