import { sql } from 'kysely';
import { expect } from 'vitest';

import type { TestServer } from './testServer.ts';

/** Waits until no job is running or due. */
export async function waitForJobs({ database }: Pick<TestServer, 'database'>) {
  const listDueJobs = async () =>
    (
      await sql`select task_identifier, last_error from graphile_worker.jobs where run_at <= now()`.execute(
        database,
      )
    ).rows;
  await expect.poll(listDueJobs).toEqual([]);
}

/** Runs a periodic job now and waits for it. */
export async function runPeriodicJob(server: Pick<TestServer, 'database'>, jobName: string) {
  await sql`select graphile_worker.add_job(${jobName})`.execute(server.database);
  await waitForJobs(server);
}
