import {
  getEventChanges,
  type EventChanges,
  type EventFields,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';
import { getLocalDate } from '@bunchline/core/localDate.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { enqueueNotification } from '#server/features/notifications/jobs.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { getTeam, listMemberIds } from '#server/features/teams/queries.ts';

import {
  describeCreation,
  describeDeletion,
  describeUpdate,
  type EventNotification,
} from './notifications.ts';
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

interface NotificationCause {
  caller: TeamCaller;
  /** The event's dates before and after the change. */
  dates: string[];
  nowMs: number;
}

/** Notifies the caller's teammates, unless all of `dates` are past in the team's time zone. */
async function notifyTeammates(
  transaction: Database,
  notification: EventNotification,
  { caller, dates, nowMs }: NotificationCause,
): Promise<void> {
  const team = await getTeam(transaction, caller);
  const today = getLocalDate(nowMs, team.timeZone);
  if (dates.every((date) => date < today)) {
    return;
  }
  const memberIds = await listMemberIds(transaction, team.id);
  await enqueueNotification(transaction, {
    ...notification,
    kind: 'event',
    teamId: team.id,
    userIds: memberIds.filter((userId) => userId !== caller.userId),
  });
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
  const storedEvent = await dependencies.database.transaction().execute(async (transaction) => {
    const isNew = await reserveEventId(transaction, key);
    if (!isNew) {
      return getEvent(transaction, key);
    }
    if (fields.routeId) {
      await lockCourse(transaction, caller.teamId, fields.routeId);
    }
    await insertEventRow(transaction, { ...fields, ...key });

    const event = await getEvent(transaction, key);
    const dates = [event.date];
    await notifyTeammates(transaction, describeCreation(event), { caller, dates, nowMs });
    return event;
  });
  await emitTeamDataChanged(dependencies, caller.teamId, ['events']);
  return storedEvent;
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
  const storedEvent = await dependencies.database.transaction().execute(async (transaction) => {
    const previousEvent = await lockEvent(transaction, key);
    const changes = getEventChanges(previousEvent, { ...previousEvent, ...requestedChanges });
    if (Object.keys(changes).length === 0) {
      return previousEvent;
    }
    if (changes.routeId) {
      await lockCourse(transaction, caller.teamId, changes.routeId);
    }
    await updateEventRow(transaction, eventId, changes);

    const event = await getEvent(transaction, key);
    const dates = [previousEvent.date, event.date];
    await notifyTeammates(transaction, describeUpdate(event, changes), { caller, dates, nowMs });
    return event;
  });
  await emitTeamDataChanged(dependencies, caller.teamId, ['events']);
  return storedEvent;
}

export async function deleteEvent(
  dependencies: Dependencies,
  caller: TeamCaller,
  eventId: string,
): Promise<void> {
  const nowMs = dependencies.clock.getTimeMs();
  await dependencies.database.transaction().execute(async (transaction) => {
    const event = await lockEvent(transaction, { id: eventId, teamId: caller.teamId });
    await deleteEventRow(transaction, eventId);

    const dates = [event.date];
    await notifyTeammates(transaction, describeDeletion(event), { caller, dates, nowMs });
  });
  await emitTeamDataChanged(dependencies, caller.teamId, ['events']);
}
