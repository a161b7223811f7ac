import type { LivePosition, LiveRider } from '@bunchline/core/contract/livePositions.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';

import { listLiveRiders, markShareEnded, type Share, upsertPosition } from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster'>;

export async function listTeammates(
  { database, clock }: Dependencies,
  { teamId, userId }: TeamCaller,
): Promise<LiveRider[]> {
  const riders = await listLiveRiders(database, teamId, clock.getTimeMs());
  return riders.filter((rider) => rider.userId !== userId);
}

/**
 * Returns the teammates' positions. No position is broadcast: the team is told only that a rider has
 * appeared or disappeared.
 */
export async function updateShare(
  dependencies: Dependencies,
  share: Share,
  position: LivePosition | null,
): Promise<LiveRider[]> {
  const { database, clock } = dependencies;
  const riders = await upsertPosition(database, share, position, clock.getTimeMs());

  const wasVisible = riders.some((rider) => rider.userId === share.userId);
  if (wasVisible !== (position !== null)) {
    await emitTeamDataChanged(dependencies, share.teamId, ['livePositions']);
  }
  return riders.filter((rider) => rider.userId !== share.userId);
}

export async function endShare(dependencies: Dependencies, share: Share): Promise<void> {
  await markShareEnded(dependencies.database, share, dependencies.clock.getTimeMs());
  await emitTeamDataChanged(dependencies, share.teamId, ['livePositions']);
}
