import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildServer } from '@bunchline/server/app.ts';
import { parseConfig } from '@bunchline/server/config.ts';
import { createDatabase } from '@bunchline/server/database/database.ts';
import { createPool } from '@bunchline/server/database/pool.ts';
import { createPushSender } from '@bunchline/server/features/notifications/pushSender.ts';
import { ruleBasedProvider } from '@bunchline/server/features/suggestions/ruleBasedProvider.ts';
import type { HttpServer } from '@bunchline/server/http/httpServer.ts';
import { createSmtpMailer } from '@bunchline/server/integrations/mailer.ts';
import { createStorage } from '@bunchline/server/integrations/storage.ts';
import { createLogger } from '@bunchline/server/logger.ts';
import { createFakeClock } from '@bunchline/test/fakes/clock.ts';
import { startFakeStrava } from '@bunchline/test/fakes/strava/index.ts';

import {
  createEmptyDatabase,
  dropDatabase,
  findDatabase,
  getDatabaseUrl,
  setDatabaseComment,
} from './databaseAdmin.ts';
import { allowOrigin, registerDevEndpoints } from './devEndpoints.ts';
import { startMailCatcher } from './mailCatcher.ts';
import type { DevOptions } from './options.ts';
import { seedDatabase } from './seed/index.ts';
import { restoreStravaAthletes } from './stravaAthletes.ts';

/** The database's comment while it is seeded. The next start repeats an interrupted seed. */
const INCOMPLETE_SEED_COMMENT = 'Bunchline: incomplete seed';

const databaseName = decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
const mediaDirectory = path.join(import.meta.dirname, '../.data', databaseName);

async function prepareDatabase(shouldReset: boolean): Promise<void> {
  if (shouldReset || (await findDatabase(databaseName))?.comment === INCOMPLETE_SEED_COMMENT) {
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  if (!(await findDatabase(databaseName))) {
    await createEmptyDatabase(databaseName);
  }
}

/** Starts the real server with stand-ins for mail and Strava, and seeds a database without users. */
export async function startApiServer(options: DevOptions): Promise<HttpServer> {
  await prepareDatabase(options.shouldReset);
  const mailCatcher = await startMailCatcher();
  // The seed sets this clock back to create a history. Afterwards it follows the system clock.
  const clock = createFakeClock();
  // On the API's address, so that with --lan a phone reaches the consent page.
  const strava = await startFakeStrava(clock, new URL(options.apiUrl).hostname);
  const config = parseConfig({
    ...strava.environment,
    DATABASE_URL: getDatabaseUrl(),
    MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY ?? mediaDirectory,
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Bunchline <bunchline@example.test>',
    PUBLIC_URL: options.apiUrl,
    SECRET_KEY: 'development-secret-key-of-32-characters',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
    TERMS_URL: 'https://example.com/terms',
    CONTACT_EMAIL: 'help@example.test',
  });

  const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
  const server = await buildServer({
    config,
    clock,
    logger,
    mailer: createSmtpMailer(config),
    storage: await createStorage(config),
    suggestionProvider: ruleBasedProvider,
    createPushSender,
  });

  const database = createDatabase(createPool({ config, logger }, 1));
  registerDevEndpoints(server, { database, clock, mailCatcher });
  allowOrigin(server, options.previewUrl);
  await server.listen({ host: options.isLan ? '0.0.0.0' : '127.0.0.1', port: options.apiPort });

  if (!(await database.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    console.log('Seeding the database…');
    await setDatabaseComment(databaseName, INCOMPLETE_SEED_COMMENT);
    await seedDatabase({ apiUrl: `http://127.0.0.1:${options.apiPort}`, config, database, clock });
    await setDatabaseComment(databaseName, '');
  }
  await restoreStravaAthletes(strava, database, config.SECRET_KEY);
  return server;
}
