import type { Database } from '#server/database/database.ts';

interface SignInCode {
  email: string;
  codeHash: Buffer;
  expiresAt: Date;
}

/** Replaces the address's previous code, if there is one. */
export async function upsertSignInCode(database: Database, code: SignInCode): Promise<void> {
  const row = { ...code, attemptCount: 0 };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();
}

/** Counts an attempt and returns the new count, in one statement so that concurrent attempts differ. */
export async function incrementAttemptCount(database: Database, email: string): Promise<number> {
  const row = await database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .returning('attemptCount')
    .executeTakeFirst();
  return row?.attemptCount ?? 0;
}

/** Returns whether an unexpired code matched. Of concurrent calls, only one gets true. */
export async function deleteMatchingCode(
  database: Database,
  email: string,
  codeHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function listSessionIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  return rows.map((row) => row.id);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
