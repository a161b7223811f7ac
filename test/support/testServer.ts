import { buildServer } from '@bunchline/server/app.ts';
import { parseConfig } from '@bunchline/server/config.ts';
import type { ServerDependencies } from '@bunchline/server/context.ts';
import { createDatabase } from '@bunchline/server/database/database.ts';
import { createPool } from '@bunchline/server/database/pool.ts';
import { createPushSender } from '@bunchline/server/features/notifications/pushSender.ts';
import { createStorage } from '@bunchline/server/integrations/storage.ts';
import { createLogger } from '@bunchline/server/logger.ts';
import { createFakeClock } from '#test/fakes/clock.ts';
import { FakeMailer } from '#test/fakes/mailer.ts';
import { FakePushSender } from '#test/fakes/pushSender.ts';
import { startFakeStrava } from '#test/fakes/strava/index.ts';
import { FakeSuggestionProvider } from '#test/fakes/suggestionProvider.ts';

import { createTestEnvironment } from './testEnvironment.ts';

interface TestServerOptions {
  environment?: NodeJS.ProcessEnv;
  dependencies?: Partial<ServerDependencies>;
}

/** Starts the real server on a loopback port, with in-memory fakes and a temporary database. */
export async function startTestServer({ environment, dependencies }: TestServerOptions = {}) {
  const testEnvironment = await createTestEnvironment();
  const clock = createFakeClock();
  const strava = await startFakeStrava(clock);
  const config = parseConfig({
    ...testEnvironment.variables,
    ...strava.environment,
    ...environment,
  });

  const logLines: string[] = [];
  const logger = createLogger(config.LOG_LEVEL, {
    write(line) {
      logLines.push(line);
      if (process.env.PRINT_SERVER_LOG) {
        process.stderr.write(line);
      }
    },
  });

  const fakes = {
    clock,
    mailer: new FakeMailer(),
    suggestionProvider: new FakeSuggestionProvider(),
  };
  const pushSender = new FakePushSender();
  const storage = await createStorage(config);
  const httpServer = await buildServer({
    config,
    logger,
    storage,
    ...fakes,
    createPushSender: (context) => pushSender.forwardTo(createPushSender(context)),
    ...dependencies,
  });
  const url = await httpServer.listen({ host: config.HOST, port: config.PORT });
  const database = createDatabase(createPool({ config, logger }, 1));

  return {
    ...fakes,
    pushSender,
    strava,
    url,
    config,
    storage,
    database,
    logLines,
    getSignInCode: (email: string) => fakes.mailer.getSignInCode(email),
    async stop() {
      strava.stop();
      const closed = httpServer.close();
      httpServer.server.closeAllConnections();
      await closed;
      await database.destroy();
      await testEnvironment.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
