import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, vi } from 'vitest';

import { createStorage } from '@bunchline/server/integrations/storage.ts';

const WEED_PATH = process.env.WEED_PATH || 'weed';
const BUCKET_NAME = 'bunchline';
const ACCESS_KEY_ID = 'test-access-key';
const SECRET_ACCESS_KEY = 'test-secret-key';
const PORT_OPTIONS = ['master', 'volume', 'filer', 's3'].flatMap((component) => [
  `${component}.port`,
  `${component}.port.grpc`,
]);

/** Maps each of `names` to a different unused loopback port. */
async function findFreePorts(names: string[]) {
  const servers = names.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const entries = servers.map((server, index) => [names[index], server.address().port]);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return Object.fromEntries(entries);
}

async function spawnSeaweedFs(directory: string, ports: Record<string, number>) {
  const options = {
    ...ports,
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const args = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(WEED_PATH, ['-logtostderr=true', 'server', ...args], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: ACCESS_KEY_ID,
      AWS_SECRET_ACCESS_KEY: SECRET_ACCESS_KEY,
    },
    stdio: process.env.PRINT_SERVER_LOG ? 'inherit' : 'ignore',
  });
  await once(child, 'spawn').catch((error) => {
    const message = `Cannot run ${WEED_PATH}. Install SeaweedFS (conda-forge package seaweedfs), then put weed on PATH or set WEED_PATH.`;
    throw new Error(message, { cause: error });
  });
  return child;
}

/** Starts SeaweedFS with one bucket for a Vitest file. `environment` has the server's settings. */
export async function startS3ServerForFile() {
  const directory = await mkdtemp(path.join(tmpdir(), 'bunchline-s3-'));
  const ports = await findFreePorts(PORT_OPTIONS);
  const child = await spawnSeaweedFs(directory, ports);
  const exited = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true, force: true });
  }
  afterAll(stop);

  const environment = {
    MEDIA_DIRECTORY: '',
    S3_ENDPOINT: `http://127.0.0.1:${ports['s3.port']}`,
    S3_REGION: 'us-east-1',
    S3_BUCKET: BUCKET_NAME,
    S3_ACCESS_KEY_ID: ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: SECRET_ACCESS_KEY,
  };
  const storage = await createStorage(environment);
  async function createBucket() {
    // In SeaweedFS, a bucket is a directory of the filer.
    const bucketUrl = `http://127.0.0.1:${ports['filer.port']}/buckets/${BUCKET_NAME}/`;
    await fetch(bucketUrl, { method: 'POST' });
    await storage.put('ready', 'ready');
  }
  await vi.waitFor(createBucket, { interval: 500, timeout: 60_000 }).catch(async (error) => {
    await stop();
    throw error;
  });
  return { environment, storage };
}
