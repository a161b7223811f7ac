import { sql } from 'kysely';

import { waitForJobs } from './jobs.ts';
import type { TestServer } from './testServer.ts';

/** Runs the jobs that were queued with a delay now, and waits for them. */
export async function runDelayedJobs(server: Pick<TestServer, 'database'>) {
  await sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs
  `.execute(server.database);
  // Otherwise the runner notices them only at its next poll.
  await sql`notify "jobs:insert"`.execute(server.database);
  await waitForJobs(server);
}
