import type { Topic } from '@bunchline/core/contract/socket.ts';
import type { ServerContext } from '#server/context.ts';

import { listMemberIds } from './queries.ts';

/** Makes the apps of the team's current members fetch the resources of `topics` again. */
export async function emitTeamDataChanged(
  { database, broadcaster }: Pick<ServerContext, 'database' | 'broadcaster'>,
  teamId: string,
  topics: Topic[],
): Promise<void> {
  broadcaster.emitDataChanged(await listMemberIds(database, teamId), topics);
}
