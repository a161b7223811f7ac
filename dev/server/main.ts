import { once } from 'node:events';

import { TEST_LOGINS } from '#dev/testLogins.ts';

import { startApiServer } from './apiServer.ts';
import { getDatabaseUrl } from './databaseAdmin.ts';
import { startMetro } from './metro.ts';
import { parseOptions } from './options.ts';
import { startSimulatedTeammates } from './simulatedTeammates.ts';

async function runDevServers(): Promise<number> {
  const options = parseOptions();
  const apiServer = await startApiServer(options);
  const stopTeammates = await startSimulatedTeammates(
    `http://127.0.0.1:${options.apiPort}`,
    getDatabaseUrl(),
  );
  const metro = await startMetro(options);
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, () => metro.kill());
  }

  const emails = Object.values(TEST_LOGINS).map((login) => login.email);
  console.log(`
Preview      ${options.previewUrl}
API          ${options.apiUrl}
Test logins  ${emails.join(', ')}

Pick a login in the DEV menu at the right edge of the app, or sign in with any address: its code is
printed here. Ctrl-C stops everything. "npm run dev -- --reset" erases the data and seeds it again.
`);

  await once(metro, 'exit');
  stopTeammates();
  await apiServer.close();
  return metro.exitCode ?? 0;
}

try {
  process.exit(await runDevServers());
} catch (error) {
  console.error(error);
  process.exit(1);
}
