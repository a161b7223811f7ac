import type { Clock } from '@bunchline/core/clock.ts';
import type { NotificationData } from '@bunchline/core/contract/notifications.ts';
import type { Config } from '#server/config.ts';
import type { Database } from '#server/database/database.ts';
import type { Broadcaster } from '#server/realtime/broadcaster.ts';

export interface PushSender {
  /**
   * Call it from a job. `data.kind` and `data.sourceId` identify the notification: its recipients
   * share one title and body, and a repeated call for a user sends nothing.
   */
  send: (userId: string, title: string, body: string, data: NotificationData) => Promise<void>;
}

export interface PushSenderDependencies {
  config: Config;
  clock: Clock;
  database: Database;
  broadcaster: Broadcaster;
}
