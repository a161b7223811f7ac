import { afterAll, afterEach } from 'vitest';

import { startTestServer } from './testServer.ts';

/** Starts a test server that the tests of one Vitest file share. */
export async function startServerForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterEach(async () => {
    server.clock.setTimeMs(null);
    await server.database.deleteFrom('rateLimits').execute();
  });
  afterAll(server.stop);
  return server;
}
