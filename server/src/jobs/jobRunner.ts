import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';

import type { ServerContext } from '#server/context.ts';

import type { Job } from './job.ts';
import { runWithHeartbeat, unlockAbandonedJobsJob } from './recovery.ts';

const CONCURRENT_JOB_COUNT = 4;
const RESULT_BATCH_DELAY_MS = 20;
/** A new job starts at once, but one that waited in a named queue starts at the next poll. */
const POLL_INTERVAL_MS = 500;
const RESTART_DELAY_MS = 1000;

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

function createRunnerOptions(context: ServerContext, pool: pg.Pool, jobs: Job[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) =>
      runWithHeartbeat(context, helpers.job.locked_by, () =>
        job.run(context, payload, helpers.abortSignal),
      );
  }
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );

  return {
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection that ends the
    // process. With batching it only stops the runner.
    preset: {
      worker: {
        completeJobBatchDelay: RESULT_BATCH_DELAY_MS,
        failJobBatchDelay: RESULT_BATCH_DELAY_MS,
      },
    },
    // The metadata argument is dropped because it holds job payloads.
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
}

/** Runs `jobs` until `stop` is called. A runner that stops after a database failure is replaced. */
export async function startJobRunner(
  context: ServerContext,
  pool: pg.Pool,
  jobs: Job[],
): Promise<Pick<Runner, 'stop'>> {
  let activeRunner: Promise<Runner | void> | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function startRunner(): Promise<Runner> {
    const runner = await run(createRunnerOptions(context, pool, [...jobs, unlockAbandonedJobsJob]));
    runner.events.once('stop', scheduleRestart);
    return runner;
  }

  function scheduleRestart(): void {
    activeRunner = undefined;
    if (!isStopped) {
      context.logger.warn(`The job runner is not running; restarting in ${RESTART_DELAY_MS} ms`);
      restartTimer = setTimeout(() => {
        activeRunner = startRunner().catch(scheduleRestart);
      }, RESTART_DELAY_MS);
    }
  }

  activeRunner = startRunner();
  await activeRunner;
  return {
    async stop() {
      isStopped = true;
      clearTimeout(restartTimer);
      await (await activeRunner)?.stop();
    },
  };
}
