import { sql } from 'kysely';
import { expect } from 'vitest';

import { unlockAbandonedJobsJob } from '@bunchline/server/jobs/recovery.ts';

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

/** Makes every delayed or failed job due now. It does not wait for them. */
export async function startDelayedJobs({ database }: Pick<TestServer, 'database'>) {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now());
    notify "jobs:insert", '{"count": 1}'
  `.execute(database);
}

/** Releases the jobs of a killed instance, which the periodic recovery does only after a minute. */
export function unlockJobs({ database }: Pick<TestServer, 'database'>) {
  return unlockAbandonedJobsJob.run({ database }, { timeoutS: 0 });
}

/** Lists the jobs of one name that have not succeeded yet. */
export async function listJobs({ database }: Pick<TestServer, 'database'>, jobName: string) {
  const { rows } = await sql`
    select last_error from graphile_worker.jobs where task_identifier = ${jobName}
  `.execute(database);
  return rows;
}

/** Runs the delayed and failed jobs now, and waits for them. */
export async function runDelayedJobs(server: Pick<TestServer, 'database'>) {
  await startDelayedJobs(server);
  await waitForJobs(server);
}
