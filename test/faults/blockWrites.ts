import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

const BLOCKED_PIDS_QUERY = `
  select pid from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))
`;

/** Suspends the server at its next write to `tableName`, so that a fault occurs at a known point. */
export async function blockWrites({ variables }, tableName: string) {
  const client = new pg.Client(variables.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${pg.escapeIdentifier(tableName)} in share mode`);
  const countBlockedWrites = async () => (await client.query(BLOCKED_PIDS_QUERY)).rowCount;

  return {
    async waitForWrite() {
      await expect.poll(countBlockedWrites).toBe(1);
    },
    /** Has the effect of a statement that never reached PostgreSQL. */
    async cancelWrite() {
      await client.query(`select pg_cancel_backend(pid) from (${BLOCKED_PIDS_QUERY}) blocked`);
      await expect.poll(countBlockedWrites).toBe(0);
    },
    allowWrites: () => client.query('rollback'),
  };
}
