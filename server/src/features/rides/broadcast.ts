import type { ServerContext } from '#server/context.ts';
import { emitPlansChanged } from '#server/features/plans/broadcast.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { findMembership } from '#server/features/teams/queries.ts';

/** Makes the apps of the user and their team fetch what derives from the user's rides again. */
export async function emitRidesChanged(
  dependencies: Pick<ServerContext, 'database' | 'broadcaster'>,
  userId: string,
): Promise<void> {
  dependencies.broadcaster.emitDataChanged([userId], ['rides', 'me']);
  const membership = await findMembership(dependencies.database, userId);
  if (membership) {
    await emitTeamDataChanged(dependencies, membership.teamId, ['leaderboards']);
    await emitPlansChanged(dependencies, membership.teamId, [userId]);
  }
}
