import type { ServerContext } from '#server/context.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { findMembership } from '#server/features/teams/queries.ts';

/** Makes the apps of the user and their team fetch what depends on the user's connection again. */
export async function emitConnectionChanged(
  dependencies: Pick<ServerContext, 'database' | 'broadcaster'>,
  userId: string,
): Promise<void> {
  dependencies.broadcaster.emitDataChanged([userId], ['strava', 'me', 'rides']);
  const membership = await findMembership(dependencies.database, userId);
  if (membership) {
    await emitTeamDataChanged(dependencies, membership.teamId, ['leaderboards']);
  }
}
