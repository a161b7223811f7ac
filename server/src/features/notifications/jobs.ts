import { randomUUID } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import type {
  NotificationContent,
  NotificationData,
} from '@bunchline/core/contract/notifications.ts';
import type { Database } from '#server/database/database.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

import { pushToGatewayJob } from './gatewayJob.ts';
import { sendNotification } from './service.ts';

const RETENTION_MS = milliseconds({ days: 7 });

interface NotificationRequest extends Omit<NotificationData, 'sourceId'> {
  userIds: readonly string[];
  title: string;
  body: string;
}

const notifyUsersJob: Job<{ userIds: readonly string[]; content: NotificationContent }> = {
  name: 'notify_users',
  run: ({ pushSender }, { userIds, content }) => sendNotification(pushSender, userIds, content),
};

const deleteExpiredNotificationsJob: Job = {
  name: 'delete_expired_notifications',
  schedule: '20 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('notifications')
      .where('createdAt', '<', new Date(clock.getTimeMs() - RETENTION_MS))
      .execute();
  },
};

/** Notifies those of `userIds` who are in the team, once `transaction` has committed. */
export function enqueueNotification(
  transaction: Database,
  { userIds, title, body, kind, teamId, path }: NotificationRequest,
): Promise<void> {
  const data = { kind, sourceId: randomUUID(), teamId, path };
  return enqueueJob(transaction, notifyUsersJob, { userIds, content: { title, body, data } });
}

export const notificationJobs: Job[] = [
  notifyUsersJob,
  pushToGatewayJob,
  deleteExpiredNotificationsJob,
];
