import type { AxiosRequestConfig } from 'axios';

import { chatSchema, type Chat, type CreateGroupRequest } from '@bunchline/core/contract/chats.ts';
import { createListSchema } from '@bunchline/core/contract/common.ts';

import type { ApiClient } from './client.ts';

export type ChatChange = { chatId: string } & (
  | ({ type: 'createGroup' } & CreateGroupRequest)
  | { type: 'createDirectChat'; peerId: string }
  | { type: 'rename'; name: string }
  | { type: 'addMembers'; memberIds: string[] }
  | { type: 'removeMember'; userId: string }
  | { type: 'mute'; muted: boolean }
  | { type: 'markRead'; sequenceNumber: number }
);

const chatListSchema = createListSchema(chatSchema);

export async function fetchChats(api: ApiClient): Promise<Chat[]> {
  return (await api.requestJson('/chats', chatListSchema)).items;
}

function createRequest(change: ChatChange): [path: string, config: AxiosRequestConfig] {
  const { type, chatId, ...data } = change;
  const chatPath = `/chats/${chatId}`;
  switch (change.type) {
    case 'createGroup':
      return [chatPath, { method: 'PUT', data }];
    case 'createDirectChat':
      return [`/direct-chats/${change.peerId}`, { method: 'PUT', data: {} }];
    case 'rename':
      return [chatPath, { method: 'PATCH', data }];
    case 'addMembers':
      return [`${chatPath}/members`, { method: 'POST', data }];
    case 'removeMember':
      return [`${chatPath}/members/${change.userId}`, { method: 'DELETE' }];
    case 'mute':
      return [`${chatPath}/mute`, { method: 'PUT', data }];
    case 'markRead':
      return [`${chatPath}/read-position`, { method: 'PUT', data }];
  }
}

export function sendChatChange(api: ApiClient, change: ChatChange): Promise<void> {
  return api.sendRequest(...createRequest(change));
}
