import { sql } from 'kysely';

import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { listSessionIds } from '#server/features/auth/queries.ts';
import { deleteUnusedRoutesJob } from '#server/features/routes/jobs.ts';
import { enqueueStravaRevocation } from '#server/features/strava/revocation.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { findMembership } from '#server/features/teams/queries.ts';
import { endMembership, MEMBER_LIST_TOPICS } from '#server/features/teams/service.ts';
import { enqueueJob } from '#server/jobs/job.ts';

import { eraseAttachmentsJob } from './jobs.ts';

/** The notification of a message has its sender's name in the title. */
async function removeUserFromNotifications(transaction: Database, userId: string): Promise<void> {
  const messageIds = transaction.selectFrom('messages').select('id').where('senderId', '=', userId);
  await transaction.deleteFrom('notifications').where('sourceId', 'in', messageIds).execute();
  await transaction
    .updateTable('notifications')
    .set({ userIds: sql`array_remove(user_ids, ${userId})` })
    .where(sql<boolean>`${userId} = any (user_ids)`)
    .execute();
}

/** Foreign keys delete most of the user's data. Changes nothing for a team's last admin. */
export async function deleteAccount(
  dependencies: Pick<ServerContext, 'database' | 'broadcaster'>,
  userId: string,
): Promise<void> {
  const { database, broadcaster } = dependencies;
  const { teamId, sessionIds } = await database.transaction().execute(async (transaction) => {
    const emailQuery = transaction.selectFrom('users').select('email').where('id', '=', userId);
    // This lock also keeps a concurrent request from adding a membership or a session.
    await emailQuery.forUpdate().execute();
    const membership = await findMembership(transaction, userId);
    const deletedSessionIds = await listSessionIds(transaction, userId);

    if (membership) {
      await endMembership(transaction, membership, userId);
    }
    await removeUserFromNotifications(transaction, userId);
    await enqueueStravaRevocation(transaction, userId);
    await enqueueJob(transaction, eraseAttachmentsJob, { userId });
    await enqueueJob(transaction, deleteUnusedRoutesJob, {});
    await transaction.deleteFrom('signInCodes').where('email', '=', emailQuery).execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return { teamId: membership?.teamId, sessionIds: deletedSessionIds };
  });

  sessionIds.forEach((sessionId) => broadcaster.disconnectSession(sessionId));
  if (teamId) {
    await emitTeamDataChanged(dependencies, teamId, [...MEMBER_LIST_TOPICS, 'routes']);
  }
}
