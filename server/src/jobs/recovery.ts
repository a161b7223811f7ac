import { sql } from 'kysely';

import type { ServerContext } from '#server/context.ts';

import type { Job } from './job.ts';

const HEARTBEAT_INTERVAL_MS = 15_000;
const DEFAULT_TIMEOUT_S = 60;

/** Keeps a long job from being taken for an abandoned one. A short job writes no heartbeat. */
export async function runWithHeartbeat(
  { database, logger }: Pick<ServerContext, 'database' | 'logger'>,
  workerId: string | null,
  runJob: () => Promise<void>,
): Promise<void> {
  const timer = setInterval(() => {
    sql`
      insert into job_heartbeats (worker_id, recorded_at) values (${workerId}, now())
      on conflict (worker_id) do update set recorded_at = now()
    `
      .execute(database)
      .catch((error: unknown) => logger.warn({ err: error }, 'Job heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  try {
    await runJob();
  } finally {
    clearInterval(timer);
  }
}

/** graphile-worker leaves the jobs of a killed or disconnected instance locked for four hours. */
export const unlockAbandonedJobsJob: Job<{ timeoutS?: number }> = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async run({ database }, { timeoutS = DEFAULT_TIMEOUT_S }) {
    const expiryTime = sql`now() - make_interval(secs => ${timeoutS})`;
    await sql`delete from job_heartbeats where recorded_at < ${expiryTime}`.execute(database);
    await sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs
      where locked_at < ${expiryTime} and locked_by not in (select worker_id from job_heartbeats)
    `.execute(database);
  },
};
