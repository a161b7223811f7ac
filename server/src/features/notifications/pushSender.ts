import DataLoader from 'dataloader';

import type { NotificationContent } from '@bunchline/core/contract/notifications.ts';
import type { PushSender, PushSenderDependencies } from '#server/integrations/pushSender.ts';
import { enqueueJob } from '#server/jobs/job.ts';

import { pushToGatewayJob } from './gatewayJob.ts';
import { insertNotification } from './queries.ts';

// APNs and FCM reject a payload above 4 KB.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 300;

interface SendCall {
  userId: string;
  content: NotificationContent;
}

/** Counts code points, so that no surrogate pair is split. */
function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

function storeNotification(
  { database, config }: PushSenderDependencies,
  userIds: string[],
  content: NotificationContent,
  createdAt: Date,
): ReturnType<typeof insertNotification> {
  if (!config.PUSH_GATEWAY_URL) {
    return insertNotification(database, userIds, content, createdAt);
  }
  return database.transaction().execute(async (transaction) => {
    const inserted = await insertNotification(transaction, userIds, content, createdAt);
    if (inserted) {
      const { sourceId, kind } = content.data;
      await enqueueJob(transaction, pushToGatewayJob, { sourceId, kind });
    }
    return inserted;
  });
}

async function deliverNotification(
  dependencies: PushSenderDependencies,
  userIds: string[],
  { title, body, data }: NotificationContent,
): Promise<void> {
  const content = {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    data,
  };
  const createdAt = new Date(dependencies.clock.getTimeMs());
  const stored = await storeNotification(dependencies, userIds, content, createdAt);
  if (stored) {
    dependencies.broadcaster.emitToUsers(stored.addedUserIds, 'notification:new', {
      ...content,
      sequenceNumber: stored.sequenceNumber,
      createdAt: createdAt.toISOString(),
    });
  }
}

/**
 * Stores each notification, emits it to the recipients' sockets and queues it for the gateway.
 * The calls of one tick that share a notification share its query, its broadcast and its job.
 */
export function createPushSender(dependencies: PushSenderDependencies): PushSender {
  async function deliverBatch(calls: readonly SendCall[]): Promise<void[]> {
    const groups = new Map<string, { content: NotificationContent; userIds: string[] }>();
    for (const { userId, content } of calls) {
      const key = `${content.data.kind}:${content.data.sourceId}`;
      const group = groups.get(key) ?? { content, userIds: [] };
      group.userIds.push(userId);
      groups.set(key, group);
    }
    for (const { content, userIds } of groups.values()) {
      await deliverNotification(dependencies, userIds, content);
    }
    return calls.map(() => undefined);
  }

  const loader = new DataLoader(deliverBatch, { cache: false });
  return {
    send: (userId, title, body, data) => loader.load({ userId, content: { title, body, data } }),
  };
}
