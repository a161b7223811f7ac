import type { RsvpStatus, TeamEvent } from '@bunchline/core/contract/events.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import { NotFoundError } from '#server/errors.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { lockTeammateIds } from '#server/features/teams/queries.ts';

import { getEvent, lockEvent, upsertRsvp } from './queries.ts';

/** Accepts a past event too, because an answer given offline can arrive late. */
export async function setRsvp(
  dependencies: Pick<ServerContext, 'database' | 'broadcaster' | 'clock'>,
  { teamId, userId }: TeamCaller,
  eventId: string,
  status: RsvpStatus,
): Promise<TeamEvent> {
  const { database, clock } = dependencies;
  const key = { id: eventId, teamId };
  const answeredAt = new Date(clock.getTimeMs());
  const hasChanged = await database.transaction().execute(async (transaction) => {
    const memberIds = await lockTeammateIds(transaction, teamId, [userId]);
    if (memberIds.length === 0) {
      throw new NotFoundError('Event');
    }
    await lockEvent(transaction, key);
    return upsertRsvp(transaction, { eventId, userId, status, answeredAt });
  });
  if (hasChanged) {
    await emitTeamDataChanged(dependencies, teamId, ['events']);
  }
  return getEvent(database, key);
}
