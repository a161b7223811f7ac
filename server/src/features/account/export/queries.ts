import { sql } from 'kysely';

import type { Database } from '#server/database/database.ts';
import { hasMember } from '#server/features/chat/queries.ts';

import type { OrderedQuery } from './json.ts';

type QueriesByPath = Record<string, OrderedQuery>;

function getTrainingQueries(database: Database, userId: string): QueriesByPath {
  return {
    'rides.json': database
      .selectFrom('rides')
      .leftJoin('stravaUploads', 'stravaUploads.rideId', 'rides.id')
      .selectAll('rides')
      .select('activityId as stravaActivityId')
      .where('userId', '=', userId)
      .orderBy('startedAt')
      .orderBy('id'),
    'ride-imports.json': database
      .selectFrom('rideImports')
      .select(['fileName', 'byteCount', 'status', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .orderBy('id'),
    'routes.json': database
      .selectFrom('routes')
      .select(['id', 'name', 'createdAt', 'distanceM', 'ascentM', 'maxGradePct'])
      .where('ownerId', '=', userId)
      .orderBy('createdAt')
      .orderBy('id'),
    'plans.json': database
      .selectFrom('plans')
      .select(['weekStart', 'publishedWorkouts as workouts'])
      .where('riderId', '=', userId)
      .where('publishedWorkouts', 'is not', null)
      .orderBy('weekStart')
      .orderBy('id'),
    'suggestions.json': database
      .selectFrom('suggestions')
      .select(['createdAt', 'date', 'title', 'text', 'basis'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber'),
    'event-answers.json': database
      .selectFrom('eventRsvps')
      .innerJoin('events', 'events.id', 'eventRsvps.eventId')
      .select(['name', 'date', 'status', 'answeredAt'])
      .where('userId', '=', userId)
      .orderBy('date')
      .orderBy('eventId'),
    'live-position.json': database
      .selectFrom('livePositions')
      .select(['position', 'recordedAt'])
      .where('userId', '=', userId),
  };
}

/** Quotes, reported texts and other members' reactions are not the user's data. */
function getChatQueries(database: Database, userId: string): QueriesByPath {
  return {
    'chat/chats.json': database
      .selectFrom('chats')
      .select(['id', 'kind', 'name', sql`${userId} = any (muted_ids)`.as('isMuted')])
      .where(hasMember(userId))
      .orderBy('id'),
    'chat/messages.json': database
      .selectFrom('messages')
      .select(['createdAt', 'kind', 'body', 'editedAt', 'id', 'chatId'])
      .select(['replyToId', 'mentions', 'mediaId', 'card'])
      .where('senderId', '=', userId)
      .where('deleted', '=', false)
      .orderBy('createdAt')
      .orderBy('id'),
    'chat/reactions.json': database
      .selectFrom(['messages', sql`jsonb_array_elements(reactions)`.as('reaction')])
      .select(['id as messageId', 'chatId', sql`reaction ->> 'emoji'`.as('emoji')])
      .where(sql<boolean>`reaction ->> 'userId' = ${userId}`)
      .orderBy('createdAt')
      .orderBy('id'),
    'chat/views.json': database
      .selectFrom('messageViews')
      .select(['messageId', 'viewedAt'])
      .where('userId', '=', userId)
      .orderBy('viewedAt')
      .orderBy('messageId'),
    'chat/blocks.json': database
      .selectFrom('blocks')
      .select('blockedId')
      .where('blockerId', '=', userId)
      .orderBy('blockedId'),
    'chat/reports.json': database
      .selectFrom('reports')
      .select(['messageId', 'reason', 'comment', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('messageId'),
  };
}

/** The rows of each JSON list in a user's export. They hold no token or hash. */
export function getExportQueries(database: Database, userId: string): QueriesByPath {
  return {
    'sessions.json': database
      .selectFrom('sessions')
      .leftJoin('devices', 'devices.sessionId', 'sessions.id')
      .select(['lastUsedAt', 'platform'])
      .where('userId', '=', userId)
      .orderBy('sessions.id')
      .orderBy('devices.id'),
    ...getTrainingQueries(database, userId),
    ...getChatQueries(database, userId),
  };
}
