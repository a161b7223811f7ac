import type { Disk } from 'flydrive';
import type { Logger } from 'pino';

import type { Clock } from '@bunchline/core/clock.ts';

import type { RateLimiter } from './access/rateLimiter.ts';
import type { Config } from './config.ts';
import type { Database } from './database/database.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { PushSender, PushSenderDependencies } from './integrations/pushSender.ts';
import type { SuggestionProvider } from './integrations/suggestionProvider.ts';
import type { Broadcaster } from './realtime/broadcaster.ts';
import type { WorkerPool } from './workerPool.ts';

/** What an entry point passes to `buildServer`. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  storage: Disk;
  suggestionProvider: SuggestionProvider;
  createPushSender: (dependencies: PushSenderDependencies) => PushSender;
}

/** What features work with. A service takes a `Pick` of the members that it uses. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  broadcaster: Broadcaster;
  rateLimiter: RateLimiter;
  pushSender: PushSender;
  workerPool: WorkerPool;
}
