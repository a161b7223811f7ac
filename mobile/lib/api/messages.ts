import { createListSchema } from '@bunchline/core/contract/common.ts';
import {
  messagePageSchema,
  messageSchema,
  messageViewSchema,
  type EditMessageRequest,
  type Message,
  type MessagePage,
  type MessagePageQuery,
  type MessageView,
} from '@bunchline/core/contract/messages.ts';

import type { ApiClient } from './client.ts';

const viewListSchema = createListSchema(messageViewSchema);

export function fetchMessagePage(
  api: ApiClient,
  chatId: string,
  params: Partial<MessagePageQuery> = {},
): Promise<MessagePage> {
  return api.requestJson(`/chats/${chatId}/messages`, messagePageSchema, { params });
}

export function fetchChangePage(
  api: ApiClient,
  chatId: string,
  cursor: number,
): Promise<MessagePage> {
  return api.requestJson(`/chats/${chatId}/changes`, messagePageSchema, { params: { cursor } });
}

export function editMessage(
  api: ApiClient,
  messageId: string,
  data: EditMessageRequest,
): Promise<Message> {
  return api.requestJson(`/messages/${messageId}`, messageSchema, { method: 'PATCH', data });
}

export function deleteMessage(api: ApiClient, messageId: string): Promise<void> {
  return api.sendRequest(`/messages/${messageId}`, { method: 'DELETE' });
}

export async function fetchViews(api: ApiClient, messageId: string): Promise<MessageView[]> {
  return (await api.requestJson(`/messages/${messageId}/views`, viewListSchema)).items;
}
