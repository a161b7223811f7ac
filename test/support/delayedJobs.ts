import { startDelayedJobs, waitForJobs } from './jobs.ts';
import type { TestServer } from './testServer.ts';

/** Runs the jobs that were queued with a delay now, and waits for them. */
export async function runDelayedJobs(server: Pick<TestServer, 'database'>) {
  await startDelayedJobs(server);
  await waitForJobs(server);
}
