import { buildServer } from './app.ts';
import { parseConfig } from './config.ts';
import { createPushSender } from './features/notifications/pushSender.ts';
import { ruleBasedProvider } from './features/suggestions/ruleBasedProvider.ts';
import { createSmtpMailer } from './integrations/mailer.ts';
import { createStorage } from './integrations/storage.ts';
import { createLogger } from './logger.ts';
import { registerShutdownHandlers } from './shutdown.ts';

const config = parseConfig(process.env);

const server = await buildServer({
  config,
  clock: { getTimeMs: Date.now },
  logger: createLogger(config.LOG_LEVEL),
  mailer: createSmtpMailer(config),
  storage: await createStorage(config),
  suggestionProvider: ruleBasedProvider,
  createPushSender,
});

registerShutdownHandlers(server);
await server.listen({ host: config.HOST, port: config.PORT });
