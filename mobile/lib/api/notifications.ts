import {
  notificationListSchema,
  type Device,
  type NotificationList,
} from '@bunchline/core/contract/notifications.ts';

import type { ApiClient } from './client.ts';

export function fetchNotifications(api: ApiClient, cursor: number): Promise<NotificationList> {
  return api.requestJson('/notifications', notificationListSchema, { params: { cursor } });
}

export function registerDevice(api: ApiClient, data: Device): Promise<void> {
  return api.sendRequest('/devices', { method: 'POST', data });
}
