import { type RawBuilder, sql } from 'kysely';

import {
  type LivePosition,
  type LiveRider,
  POSITION_EXPIRY_MS,
} from '@bunchline/core/contract/livePositions.ts';
import type { Database } from '#server/database/database.ts';

/** One period in which a rider shares their position. */
export interface Share {
  shareId: string;
  userId: string;
  sessionId: string;
  teamId: string;
}

/** The whole list is one JSON value, which Node reads much faster than a row for each rider. */
interface RiderListRow {
  riders: LiveRider[] | null;
}

function selectLiveRiders(teamId: string, nowMs: number): RawBuilder<RiderListRow> {
  return sql`
    select json_agg(
      position || jsonb_build_object(
        'userId', user_id,
        'displayName', (select display_name from users where id = user_id),
        'ageMs', greatest(0, ${nowMs} - (1000 * extract(epoch from recorded_at))::bigint)
      )
    ) as riders
    from live_positions
    where team_id = ${teamId}
      and position is not null
      and recorded_at > ${new Date(nowMs - POSITION_EXPIRY_MS)}
      -- An upsert that runs concurrently with the end of its share can leave a row behind.
      and (user_id, share_id) not in (select user_id, share_id from ended_shares)
  `;
}

export async function listLiveRiders(
  database: Database,
  teamId: string,
  nowMs: number,
): Promise<LiveRider[]> {
  const { rows } = await selectLiveRiders(teamId, nowMs).execute(database);
  return rows[0]?.riders ?? [];
}

/** Replaces the rider's position, unless the share has ended. Returns the team's riders before that. */
export async function upsertPosition(
  database: Database,
  { shareId, userId, sessionId, teamId }: Share,
  position: LivePosition | null,
  nowMs: number,
): Promise<LiveRider[]> {
  const recordedAt = new Date(nowMs - (position?.ageMs ?? 0));
  const { rows } = await sql<RiderListRow>`
    with upsert as (
      insert into live_positions (user_id, session_id, team_id, share_id, position, recorded_at)
      select ${userId}, ${sessionId}, ${teamId}, ${shareId}, ${position}::jsonb - 'ageMs', ${recordedAt}
      where not exists (select from ended_shares where user_id = ${userId} and share_id = ${shareId})
      on conflict (user_id) do update set
        session_id = excluded.session_id,
        team_id = excluded.team_id,
        share_id = excluded.share_id,
        position = excluded.position,
        recorded_at = excluded.recorded_at
    )
    ${selectLiveRiders(teamId, nowMs)}
  `.execute(database);
  return rows[0]?.riders ?? [];
}

export async function markShareEnded(
  database: Database,
  { shareId, userId }: Share,
  nowMs: number,
): Promise<void> {
  await database
    .insertInto('endedShares')
    .values({ userId, shareId, endedAt: new Date(nowMs) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database
    .deleteFrom('livePositions')
    .where('userId', '=', userId)
    .where('shareId', '=', shareId)
    .execute();
}
