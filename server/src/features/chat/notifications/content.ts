import { APP_URL_PREFIX } from '@bunchline/core/contract/links.ts';
import type { MessageKind } from '@bunchline/core/contract/messages.ts';
import { getChatPath, type NotificationContent } from '@bunchline/core/contract/notifications.ts';
import type { Mail } from '#server/integrations/mailer.ts';

import type { NotifiableMessage } from './queries.ts';

const KIND_LABELS: Record<MessageKind, string> = {
  text: '',
  voice: 'Voice message',
  image: 'Photo',
  event: 'Event',
  ride: 'Ride',
  route: 'Route',
};

export function createMessageNotification(
  message: NotifiableMessage,
  kind: 'message' | 'mention',
): NotificationContent {
  const { id, chatId, teamId, chatName } = message;
  const senderName = message.senderName ?? 'A teammate';
  const subject = kind === 'mention' ? `${senderName} mentioned you` : senderName;
  return {
    title: chatName ? `${subject} in ${chatName}` : subject,
    body: [KIND_LABELS[message.kind], message.body || message.card?.title]
      .filter(Boolean)
      .join(': '),
    data: { kind, sourceId: id, teamId, path: getChatPath(chatId, id) },
  };
}

export function createMentionMail(message: NotifiableMessage, email: string): Mail {
  const { title, body, data } = createMessageNotification(message, 'mention');
  const paragraphs = [
    `${title}:`,
    body,
    `Reply in Bunchline: ${APP_URL_PREFIX}${data.path}`,
    'You can turn these emails off in the app, under Settings.',
  ];
  return { to: email, subject: title, text: paragraphs.join('\n\n') };
}
