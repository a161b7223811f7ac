import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { parseConfig } from '@bunchline/server/config.ts';
import { createDatabase } from '@bunchline/server/database/database.ts';
import { createPool } from '@bunchline/server/database/pool.ts';
import { createLogger } from '@bunchline/server/logger.ts';

import { createTestEnvironment } from './testEnvironment.ts';

const checkoutDirectory = path.join(import.meta.dirname, '../..');

/** Starts Node with `args` and resolves once the process prints the URL that it listens at. */
export async function startListeningProcess(args: string[], environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, args, {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (process.env.PRINT_SERVER_LOG) {
        console.error(line);
      }
      const match = line.match(/listening at (http:\/\/[\d.:]+)/);
      if (match) {
        resolve(match[1]);
      }
    });
    exited.then(([code]) => reject(new Error(`${args.at(-1)} exited with code ${code}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    /** Sends `signal` and resolves once the process has exited. */
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exited;
      return { exitCode };
    },
  };
}

export async function buildProductionServer() {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: checkoutDirectory });
}

/** Runs any number of processes of an existing build on one temporary database. */
export async function createClusterFromBuild(releaseDirectory = checkoutDirectory) {
  const { variables, remove } = await createTestEnvironment();
  const pool = createPool({ config: parseConfig(variables), logger: createLogger('silent') }, 1);
  const database = createDatabase(pool);
  const instances: ListeningProcess[] = [];

  return {
    database,
    variables,
    instances,
    async startInstance(environment: NodeJS.ProcessEnv = {}) {
      const args = ['--enable-source-maps', path.join(releaseDirectory, 'server/dist/main.js')];
      const instance = await startListeningProcess(args, { ...variables, ...environment });
      instances.push(instance);
      return instance;
    },
    async stop() {
      await Promise.all(instances.map((instance) => instance.kill()));
      await database.destroy();
      await remove();
    },
  };
}

export async function createServerCluster() {
  await buildProductionServer();
  return createClusterFromBuild();
}

export type ListeningProcess = Awaited<ReturnType<typeof startListeningProcess>>;
