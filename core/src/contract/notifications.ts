import { z } from 'zod';

import { createListSchema, idSchema, instantSchema } from './common.ts';

const MAX_DEVICE_TOKEN_LENGTH = 1024;

export const deviceSchema = z.object({
  token: z
    .string()
    .trim()
    .max(MAX_DEVICE_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'Expected printable ASCII characters')
    .describe('The APNs or FCM token'),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;

const notificationKindSchema = z.enum(['message', 'mention', 'plan', 'event']);
/** Also the id of the notification's Android channel. */
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const notificationDataSchema = z.object({
  kind: notificationKindSchema,
  sourceId: idSchema.describe(
    'Identifies the cause: the message, or one change of a plan or event',
  ),
  teamId: idSchema,
  path: z.string().describe('The linking path of the screen that a tap opens'),
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

const notificationSchema = z.object({
  sequenceNumber: z.int(),
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationContent = Pick<Notification, 'title' | 'body' | 'data'>;

export const notificationQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).default(0),
});

export const notificationListSchema = createListSchema(notificationSchema).extend({
  cursor: z.int().describe('The cursor of the next request'),
  hasPushGateway: z.boolean().describe('Whether the server uses device tokens'),
  isDeviceRegistered: z.boolean().describe('Whether the gateway delivers to this session'),
});
export type NotificationList = z.infer<typeof notificationListSchema>;

export interface NotificationServerEvents {
  'notification:new': (notification: Notification) => void;
}

/** The linking path of a chat, or of one message in it. */
export function getChatPath(chatId: string, messageId?: string): string {
  return messageId ? `chats/${chatId}?messageId=${messageId}` : `chats/${chatId}`;
}

/** `path` without its query. The notifications of one chat share it. */
export function getScreenPath(path: string): string {
  return path.replace(/\?.*/, '');
}
