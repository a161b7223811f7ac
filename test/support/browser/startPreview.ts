import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { createTestEnvironment } from '#test/support/testEnvironment.ts';

/** The seeded group ride is under way at this hour. */
const START_HOUR = 18;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

function findTimeZoneAtHour(hour: number) {
  return Intl.supportedValuesOf('timeZone').find(
    (timeZone) =>
      Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' })) === hour,
  );
}

/** Playwright's global setup: runs what `npm run dev` runs, on free ports and a temporary database. */
export default async function startPreview() {
  // The server, the tests and the browser inherit TZ, so no run crosses local midnight.
  process.env.TZ = findTimeZoneAtHour(START_HOUR);
  const environment = await createTestEnvironment();
  const [previewPort, apiPort] = await Promise.all([findFreePort(), findFreePort()]);
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts', '--port', previewPort, '--api-port', apiPort],
    {
      cwd: fileURLToPath(new URL('../../..', import.meta.url)),
      env: { ...process.env, ...environment.variables, CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => child.kill());
  const exit = once(child, 'exit').then(environment.remove);

  process.env.API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.PREVIEW_URL = `http://localhost:${previewPort}`;
  await Promise.race([
    exit,
    expect(() => fetch(process.env.PREVIEW_URL)).toPass({ timeout: 300_000 }),
  ]);
  expect(child.exitCode, 'exit code of the development server').toBeNull();

  return async () => {
    child.kill();
    await exit;
  };
}
