import { randomUUID } from 'node:crypto';

import {
  getChatPath,
  type NotificationContent,
  type NotificationData,
} from '@bunchline/core/contract/notifications.ts';

type Overrides = Partial<NotificationData & { chatId: string; title: string; body: string }>;

export function buildNotification({
  title = 'Hill Club',
  body = 'Ada: Coffee at nine',
  chatId = randomUUID(),
  sourceId = randomUUID(),
  ...data
}: Overrides = {}): NotificationContent {
  const path = getChatPath(chatId, sourceId);
  return { title, body, data: { kind: 'message', sourceId, teamId: randomUUID(), path, ...data } };
}
