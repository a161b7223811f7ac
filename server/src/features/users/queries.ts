import type { ProfileUpdate, User } from '@bunchline/core/contract/users.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError } from '#server/errors.ts';
import { getScore } from '#server/features/scoring/queries.ts';
import { findMembership } from '#server/features/teams/queries.ts';

/** Returns the id of the user with this address, creating the user if there is none. */
export async function upsertUser(database: Database, email: string, now: Date): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await database
    .selectFrom('users')
    .selectAll()
    .select((builder) =>
      builder
        .exists(
          builder
            .selectFrom('stravaConnections')
            .select('userId')
            .where('userId', '=', userId)
            .where('encryptedTokens', 'is not', null),
        )
        .$castTo<boolean>()
        .as('stravaConnected'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('User'));
  const membership = await findMembership(database, userId);
  const score = await getScore(database, userId);
  return {
    ...user,
    ...score,
    createdAt: user.createdAt.toISOString(),
    membership: membership ?? null,
  };
}

/** Serializes the transactions that call it for this user. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}

export async function updateUser(
  database: Database,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  if (Object.keys(update).length > 0) {
    await database.updateTable('users').set(update).where('id', '=', userId).execute();
  }
}
