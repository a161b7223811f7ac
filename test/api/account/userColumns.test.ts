import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createPopulatedAccount, fetchExport } from '#test/builders/accounts.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

/**
 * Every column that holds a user's id, with the file of the export that has its rows. Null is for
 * bookkeeping, and for rows that are another user's data. A new column also needs a row in
 * `createPopulatedAccount`.
 */
const EXPORT_PATHS_BY_COLUMN = {
  'blocks.blocked_id': null,
  'blocks.blocker_id': 'chat/blocks.json',
  'chat_media.uploader_id': 'chat/messages.json',
  'chats.direct_user_ids': 'chat/chats.json',
  'chats.member_ids': 'chat/chats.json',
  'chats.muted_ids': 'chat/chats.json',
  'ended_shares.user_id': null,
  'event_rsvps.user_id': 'event-answers.json',
  'live_positions.user_id': 'live-position.json',
  'memberships.user_id': 'profile.json',
  'message_views.user_id': 'chat/views.json',
  'messages.mentions': null,
  'messages.sender_id': 'chat/messages.json',
  'notifications.user_ids': null,
  'plans.coach_id': null,
  'plans.rider_id': 'plans.json',
  'power_bests.user_id': 'rides.json',
  'read_positions.user_id': null,
  'reports.reporter_id': 'chat/reports.json',
  'ride_file_hashes.user_id': null,
  'ride_ids.user_id': null,
  'ride_imports.user_id': 'ride-imports.json',
  'rides.user_id': 'rides.json',
  'routes.owner_id': 'routes.json',
  'score_checkpoints.user_id': 'badges.json',
  'sessions.user_id': 'sessions.json',
  'strava_activity_caches.user_id': 'strava.json',
  'strava_authorizations.user_id': null,
  'strava_connections.user_id': 'strava.json',
  'strava_monthly_totals.user_id': 'strava.json',
  'strava_refreshes.user_id': null,
  'suggestions.user_id': 'suggestions.json',
};
const USER_COLUMNS = Object.keys(EXPORT_PATHS_BY_COLUMN);

/** These keep the id of a deleted user, which the app shows as "former member". */
const RETAINED_COLUMNS = [
  'chats.direct_user_ids',
  'messages.mentions',
  'messages.sender_id',
  'reports.reporter_id',
];

/** Not every user id has a foreign key, so a UUID column counts as one unless it is named here. */
const OTHER_ID_COLUMN_NAMES = [
  'chat_id',
  'client_id',
  'duplicate_of_id',
  'event_id',
  'id',
  'import_id',
  'media_id',
  'message_id',
  'pushed_device_ids',
  'reply_to_id',
  'revision_id',
  'ride_id',
  'route_id',
  'session_id',
  'share_id',
  'source_id',
  'team_id',
  'workout_id',
];

const server = await startServerForFile();

async function listColumnsContaining(userId) {
  const columns = [];
  for (const column of USER_COLUMNS) {
    const [table] = column.split('.');
    const { rows } = await sql`
      select from ${sql.table(table)} where strpos(${sql.ref(column)}::text, ${userId}) > 0
    `.execute(server.database);
    if (rows.length > 0) {
      columns.push(column);
    }
  }
  return columns;
}

test('deletion and export account for every column that holds a user id', async () => {
  const { rows } = await sql<{ name: string }>`
    select table_name || '.' || column_name as name
    from information_schema.columns
    join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE'
      and udt_name in ('uuid', '_uuid') and column_name <> all (${OTHER_ID_COLUMN_NAMES})
    union
    select conrelid::regclass || '.' || attname
    from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where confrelid = 'users'::regclass
  `.execute(server.database);

  expect(rows.map(({ name }) => name).sort()).toEqual(USER_COLUMNS);
});

test('deletion removes the id from every column but the retained ones', async () => {
  const { user } = await createPopulatedAccount(server);
  expect(await listColumnsContaining(user.id)).toEqual(USER_COLUMNS);

  await requireSuccess(user.delete('/me'));
  await waitForJobs(server);

  expect(await listColumnsContaining(user.id)).toEqual(RETAINED_COLUMNS);
});

test('the export has data in the file of every exported column', async () => {
  const { user } = await createPopulatedAccount(server);

  const { readJson } = await fetchExport(user);

  const paths = Object.values(EXPORT_PATHS_BY_COLUMN).filter(Boolean);
  expect(paths.filter((path) => Object.keys(readJson(path) ?? {}).length === 0)).toEqual([]);
});
