import path from 'node:path';

import { Piscina } from 'piscina';

import { RequestError } from './errors.ts';
import type { TaskRequest, TaskResult, Tasks } from './worker.ts';

/** Two, so that one long task does not hold up every other. */
const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Runs CPU-heavy functions on worker threads, so that they delay no other request. */
export interface WorkerPool {
  /** Arguments and result are structured clones, so a Buffer arrives as a Uint8Array. */
  runTask: <Name extends keyof Tasks>(
    name: Name,
    ...parameters: Parameters<Tasks[Name]>
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close: () => Promise<void>;
}

export function createWorkerPool(): WorkerPool {
  // worker.ts beside this file, or worker.js beside the bundle.
  const workerUrl = new URL(`worker${path.extname(import.meta.url)}`, import.meta.url);
  const pool = new Piscina<TaskRequest, TaskResult>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async function runTask<Name extends keyof Tasks>(
    name: Name,
    ...parameters: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const result = await pool.run({ name, parameters });
    if ('error' in result) {
      throw new RequestError(result.error.statusCode, result.error.code, result.error.message);
    }
    return result.value as Awaited<ReturnType<Tasks[Name]>>;
  }

  return { runTask, close: () => pool.close() };
}
