import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';

import type { ServerContext } from '#server/context.ts';

import type { Job } from './job.ts';

const CONCURRENT_JOB_COUNT = 4;

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export async function startJobRunner(
  context: ServerContext,
  pool: pg.Pool,
  jobs: Job[],
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.run(context, payload);
  }
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );

  return run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    // The metadata argument is dropped because it holds job payloads.
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  });
}
