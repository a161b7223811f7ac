import { createHash, randomBytes } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import type { Clock } from '@bunchline/core/clock.ts';
import type { Role } from '@bunchline/core/contract/teams.ts';
import type { Database } from '#server/database/database.ts';

export const SESSION_IDLE_TIMEOUT_MS = milliseconds({ days: 90 });
const LAST_USED_UPDATE_INTERVAL_MS = milliseconds({ hours: 1 });

export interface Caller {
  userId: string;
  sessionId: string;
  teamId: string | null;
  role: Role | null;
}

interface Dependencies {
  database: Database;
  clock: Clock;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token of the new session. Only its hash is stored. */
export async function createSession(
  { database, clock }: Dependencies,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), lastUsedAt: new Date(clock.getTimeMs()) })
    .execute();
  return token;
}

/** The membership is read on every call, so a removal takes effect at once on every instance. */
export async function authenticateToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<Caller | undefined> {
  const nowMs = clock.getTimeMs();
  const session = await database
    .selectFrom('sessions')
    .leftJoin('memberships', 'memberships.userId', 'sessions.userId')
    .select(['sessions.id as sessionId', 'sessions.userId', 'lastUsedAt', 'teamId', 'role'])
    .where('tokenHash', '=', hashToken(token))
    .where('lastUsedAt', '>', new Date(nowMs - SESSION_IDLE_TIMEOUT_MS))
    .executeTakeFirst();
  if (!session) {
    return undefined;
  }

  const { lastUsedAt, ...caller } = session;
  if (nowMs - lastUsedAt.getTime() > LAST_USED_UPDATE_INTERVAL_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: new Date(nowMs) })
      .where('id', '=', caller.sessionId)
      .execute();
  }
  return caller;
}
