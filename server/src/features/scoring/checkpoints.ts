import { addDaysToDate, getMonth } from '@bunchline/core/localDate.ts';
import { BADGE_RULES } from '@bunchline/core/scoring/badges.ts';
import {
  addRideToScoreAggregate,
  EMPTY_SCORE_AGGREGATE,
  type ScoreAggregate,
} from '@bunchline/core/scoring/scoreAggregate.ts';
import type { Database } from '#server/database/database.ts';
import { runWithRideLock } from '#server/features/rides/queries.ts';

import { listScoredRides } from './queries.ts';

/** A checkpoint leaves out the recent days, so that saving or deleting a new ride keeps it valid. */
const MIN_RECENT_DAY_COUNT = 14;
/** A release with other badge rules ignores the stored checkpoints. */
const SERIALIZED_RULES = JSON.stringify(BADGE_RULES);

async function findCheckpoint(
  database: Database,
  userId: string,
  endDate: string,
): Promise<ScoreAggregate | undefined> {
  const row = await database
    .selectFrom('scoreCheckpoints')
    .select('aggregate')
    .where('userId', '=', userId)
    .where('endDate', '=', endDate)
    .where('badgeRules', '=', SERIALIZED_RULES)
    .executeTakeFirst();
  return row?.aggregate;
}

/** Requires `runWithRideLock`. A trigger deletes the checkpoint when one of its rides changes. */
async function createCheckpoint(
  transaction: Database,
  userId: string,
  endDate: string,
): Promise<ScoreAggregate> {
  const rides = await listScoredRides(transaction, userId, '<', endDate);
  const aggregate = rides.reduce(addRideToScoreAggregate, EMPTY_SCORE_AGGREGATE);
  const columns = { endDate, badgeRules: SERIALIZED_RULES, aggregate: JSON.stringify(aggregate) };
  await transaction
    .insertInto('scoreCheckpoints')
    .values({ userId, ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
  return aggregate;
}

/** Continues the stored aggregate of the older rides, which is built again about once a month. */
export async function loadScoreAggregate(
  database: Database,
  userId: string,
  today: string,
): Promise<ScoreAggregate> {
  const endDate = `${getMonth(addDaysToDate(today, -MIN_RECENT_DAY_COUNT))}-01`;

  async function addRecentRides(
    transaction: Database,
    checkpoint: ScoreAggregate,
  ): Promise<ScoreAggregate> {
    const recentRides = await listScoredRides(transaction, userId, '>=', endDate);
    return recentRides.reduce(addRideToScoreAggregate, checkpoint);
  }

  // Both reads need one snapshot: a second recording can move a ride across endDate.
  const aggregate = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const checkpoint = await findCheckpoint(transaction, userId, endDate);
      return checkpoint && addRecentRides(transaction, checkpoint);
    });
  return (
    aggregate ??
    runWithRideLock(database, userId, async (transaction) =>
      addRecentRides(transaction, await createCheckpoint(transaction, userId, endDate)),
    )
  );
}
