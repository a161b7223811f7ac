import { type NotNull, sql } from 'kysely';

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

/** Replaces the rider's position, unless `share` has ended. */
export async function upsertPosition(
  database: Database,
  { shareId, userId, sessionId, teamId }: Share,
  position: LivePosition | null,
  nowMs: number,
): Promise<void> {
  const recordedAt = new Date(nowMs - (position?.ageMs ?? 0));
  await sql`
    insert into live_positions (user_id, session_id, team_id, share_id, position, recorded_at)
    select ${userId}, ${sessionId}, ${teamId}, ${shareId}, ${position}::jsonb - 'ageMs', ${recordedAt}
    where not exists (select from ended_shares where user_id = ${userId} and share_id = ${shareId})
    on conflict (user_id) do update set
      session_id = excluded.session_id,
      team_id = excluded.team_id,
      share_id = excluded.share_id,
      position = excluded.position,
      recorded_at = excluded.recorded_at
  `.execute(database);
}

export async function listLiveRiders(
  database: Database,
  teamId: string,
  nowMs: number,
): Promise<LiveRider[]> {
  const rows = await database
    .selectFrom('livePositions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'position', 'recordedAt'])
    .where('teamId', '=', teamId)
    .where('position', 'is not', null)
    .where('recordedAt', '>', new Date(nowMs - POSITION_EXPIRY_MS))
    // An upsert that runs concurrently with the end of its share can leave a row behind.
    .where(sql<boolean>`(user_id, share_id) not in (select user_id, share_id from ended_shares)`)
    .$narrowType<{ position: NotNull }>()
    .execute();
  return rows.map(({ userId, displayName, position, recordedAt }) => ({
    ...position,
    userId,
    displayName,
    ageMs: Math.max(0, nowMs - recordedAt.getTime()),
  }));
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
