import { sql, type SelectQueryBuilder } from 'kysely';

import {
  EVENT_PAGE_DAY_COUNT,
  type EventChanges,
  type EventFields,
  type EventPage,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';
import { addDaysToDate } from '@bunchline/core/localDate.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';

type EventKey = Pick<TeamEvent, 'id' | 'teamId'>;

const routeColumn = sql<TeamEvent['route']>`(
  select json_build_object(
    'id', id, 'name', name, 'distanceM', distance_m, 'ascentM', ascent_m, 'outline', outline
  )
  from routes
  where routes.id = events.route_id
)`.as('route');

const rsvpsColumn = sql<TeamEvent['rsvps']>`(
  select coalesce(
    json_agg(json_build_object('userId', user_id, 'status', status) order by answered_at, user_id),
    '[]'
  )
  from event_rsvps
  where event_id = events.id
)`.as('rsvps');

function selectEvents(
  database: Database,
  teamId: string,
): SelectQueryBuilder<Tables, 'events', TeamEvent> {
  return database
    .selectFrom('events')
    .selectAll()
    .select([routeColumn, rsvpsColumn])
    .where('teamId', '=', teamId);
}

/** A cursor is the date of the latest event that no earlier reply has included. */
export async function listEvents(
  database: Database,
  teamId: string,
  { today, cursor }: { today: string; cursor?: string },
): Promise<EventPage> {
  const firstDate = addDaysToDate(cursor ?? today, -EVENT_PAGE_DAY_COUNT);
  const items = await selectEvents(database, teamId)
    .where('date', '>=', firstDate)
    .where('date', '<=', cursor ?? 'infinity')
    .orderBy('date', 'desc')
    .execute();
  const earlierEvent = await database
    .selectFrom('events')
    .select('date')
    .where('teamId', '=', teamId)
    .where('date', '<', firstDate)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { items, cursor: earlierEvent?.date ?? null };
}

async function createMissingEventError(database: Database, key: EventKey): Promise<RequestError> {
  const reservedId = await database
    .selectFrom('eventIds')
    .select('id')
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  return reservedId
    ? new RequestError(410, 'event_deleted', `Event ${key.id} was deleted`)
    : new NotFoundError('Event');
}

export async function getEvent(database: Database, key: EventKey): Promise<TeamEvent> {
  const event = await selectEvents(database, key.teamId)
    .where('id', '=', key.id)
    .executeTakeFirst();
  if (!event) {
    throw await createMissingEventError(database, key);
  }
  return event;
}

/** Serializes the changes of one event until the transaction ends, and returns the event. */
export async function lockEvent(transaction: Database, key: EventKey): Promise<TeamEvent> {
  await transaction
    .selectFrom('events')
    .select('id')
    .where((builder) => builder.and(key))
    .forNoKeyUpdate()
    .execute();
  return getEvent(transaction, key);
}

/** Requires a route of the team, and keeps it from being erased until the transaction ends. */
export async function lockCourse(
  transaction: Database,
  teamId: string,
  routeId: string,
): Promise<void> {
  await transaction
    .selectFrom('routes')
    .select('id')
    .where('id', '=', routeId)
    .where('teamId', '=', teamId)
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () => new RequestError(422, 'course_not_found', `The team has no route ${routeId}`),
    );
}

/** Returns false if the id has been used before. */
export async function reserveEventId(transaction: Database, key: EventKey): Promise<boolean> {
  const row = await transaction
    .insertInto('eventIds')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertEventRow(
  transaction: Database,
  row: EventKey & EventFields,
): Promise<void> {
  await transaction.insertInto('events').values(row).execute();
}

export async function updateEventRow(
  transaction: Database,
  eventId: string,
  changes: EventChanges,
): Promise<void> {
  await transaction.updateTable('events').set(changes).where('id', '=', eventId).execute();
}

export async function deleteEventRow(transaction: Database, eventId: string): Promise<void> {
  await transaction.deleteFrom('events').where('id', '=', eventId).execute();
}

/** Returns false if the user had already given this answer. */
export async function upsertRsvp(
  transaction: Database,
  rsvp: Tables['eventRsvps'],
): Promise<boolean> {
  const { status, answeredAt } = rsvp;
  const row = await transaction
    .insertInto('eventRsvps')
    .values(rsvp)
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'userId'])
        .doUpdateSet({ status, answeredAt })
        .where('eventRsvps.status', '!=', status),
    )
    .returning('eventId')
    .executeTakeFirst();
  return row !== undefined;
}
