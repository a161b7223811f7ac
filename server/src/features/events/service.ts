import {
  getEventChanges,
  type EventChanges,
  type EventFields,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { MessageBroadcast } from '#server/features/chat/messages/eventCards.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';

import { announceCreation, announceDeletion, announceUpdate } from './announcements.ts';
import {
  deleteEventRow,
  getEvent,
  insertEventRow,
  lockCourse,
  lockEvent,
  reserveEventId,
  updateEventRow,
} from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'broadcaster' | 'clock'>;

async function emitEventChange(
  dependencies: Dependencies,
  teamId: string,
  broadcasts: MessageBroadcast[],
): Promise<void> {
  for (const { userIds, name, message } of broadcasts) {
    dependencies.broadcaster.emitToUsers(userIds, name, message);
  }
  await emitTeamDataChanged(dependencies, teamId, ['events']);
}

/** Returns the stored event, which a repeated request leaves unchanged. */
export async function createEvent(
  dependencies: Dependencies,
  caller: TeamCaller,
  eventId: string,
  fields: EventFields,
): Promise<TeamEvent> {
  const key = { id: eventId, teamId: caller.teamId };
  const nowMs = dependencies.clock.getTimeMs();
  const result = await dependencies.database.transaction().execute(async (transaction) => {
    const isNew = await reserveEventId(transaction, key);
    if (!isNew) {
      return { event: await getEvent(transaction, key), broadcasts: [] };
    }
    if (fields.routeId) {
      await lockCourse(transaction, caller.teamId, fields.routeId);
    }
    await insertEventRow(transaction, { ...fields, ...key });

    const event = await getEvent(transaction, key);
    return { event, broadcasts: await announceCreation({ transaction, caller, nowMs }, event) };
  });
  await emitEventChange(dependencies, caller.teamId, result.broadcasts);
  return result.event;
}

/** A request that changes no value notifies nobody. */
export async function updateEvent(
  dependencies: Dependencies,
  caller: TeamCaller,
  eventId: string,
  requestedChanges: EventChanges,
): Promise<TeamEvent> {
  const key = { id: eventId, teamId: caller.teamId };
  const nowMs = dependencies.clock.getTimeMs();
  const result = await dependencies.database.transaction().execute(async (transaction) => {
    const previousEvent = await lockEvent(transaction, key);
    const changes = getEventChanges(previousEvent, { ...previousEvent, ...requestedChanges });
    if (Object.keys(changes).length === 0) {
      return { event: previousEvent, broadcasts: [] };
    }
    if (changes.routeId) {
      await lockCourse(transaction, caller.teamId, changes.routeId);
    }
    await updateEventRow(transaction, eventId, changes);

    const event = await getEvent(transaction, key);
    const cause = { transaction, caller, nowMs };
    return { event, broadcasts: await announceUpdate(cause, previousEvent, event, changes) };
  });
  await emitEventChange(dependencies, caller.teamId, result.broadcasts);
  return result.event;
}

export async function deleteEvent(
  dependencies: Dependencies,
  caller: TeamCaller,
  eventId: string,
): Promise<void> {
  const nowMs = dependencies.clock.getTimeMs();
  const broadcasts = await dependencies.database.transaction().execute(async (transaction) => {
    const event = await lockEvent(transaction, { id: eventId, teamId: caller.teamId });
    await deleteEventRow(transaction, eventId);
    return announceDeletion({ transaction, caller, nowMs }, event);
  });
  await emitEventChange(dependencies, caller.teamId, broadcasts);
}
