import type { ServerContext } from '#server/context.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { findMembership } from '#server/features/teams/queries.ts';

/** Makes the user's apps fetch their rides and points again, and the team's apps its leaderboards. */
export async function emitRidesChanged(
  dependencies: Pick<ServerContext, 'database' | 'broadcaster'>,
  userId: string,
): Promise<void> {
  dependencies.broadcaster.emitDataChanged([userId], ['rides', 'me']);
  const membership = await findMembership(dependencies.database, userId);
  if (membership) {
    await emitTeamDataChanged(dependencies, membership.teamId, ['leaderboards']);
  }
}
