import { sql } from 'kysely';

import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';

/** A background job. It is retried with backoff when it throws, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron pattern in UTC, for a periodic job. */
  schedule?: string;
  /** A job with a higher number waits for the due jobs with a lower one. The default is 0. */
  priority?: number;
  /** `signal` aborts when the server shuts down. A long job then throws, and runs again later. */
  run(context: ServerContext, payload: Payload, signal: AbortSignal): Promise<void>;
}

interface EnqueueOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** The jobs of one queue run one at a time. */
  queueName?: string;
  delayS?: number;
}

/** Pass a transaction to queue the job atomically with its cause. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { jobKey, queueName, delayS = 0 }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      job_key => ${jobKey ?? null},
      queue_name => ${queueName ?? null},
      priority => ${job.priority ?? 0},
      run_at => now() + make_interval(secs => ${delayS})
    )
  `.execute(database);
}
