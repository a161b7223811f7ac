import type {
  NotificationContent,
  NotificationList,
} from '@bunchline/core/contract/notifications.ts';
import type { Caller } from '#server/access/sessions.ts';
import type { ServerContext } from '#server/context.ts';
import type { PushSender } from '#server/integrations/pushSender.ts';

import { hasDevice } from './deviceQueries.ts';
import { getLastSequenceNumber, listNotifications } from './queries.ts';

/** Call it from a job. The calls start together, so that `pushSender` can batch them. */
export async function sendNotification(
  pushSender: PushSender,
  userIds: readonly string[],
  { title, body, data }: NotificationContent,
): Promise<void> {
  await Promise.all(userIds.map((userId) => pushSender.send(userId, title, body, data)));
}

export async function getNotificationList(
  { database, config }: Pick<ServerContext, 'database' | 'config'>,
  caller: Caller,
  cursor: number,
): Promise<NotificationList> {
  // Read first, so that the next request includes whatever is stored between the two queries.
  const nextCursor = await getLastSequenceNumber(database, caller.teamId);
  const items = await listNotifications(database, caller.userId, cursor);
  const hasPushGateway = config.PUSH_GATEWAY_URL !== undefined;
  return {
    items,
    cursor: nextCursor,
    hasPushGateway,
    isDeviceRegistered: hasPushGateway && (await hasDevice(database, caller.sessionId)),
  };
}
