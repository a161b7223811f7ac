import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';

import type { Chat } from '@bunchline/core/contract/chats.ts';
import type { UploadMediaQuery } from '@bunchline/core/contract/media.ts';
import type { Message, SendMessageRequest } from '@bunchline/core/contract/messages.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { connectSocket } from '#test/support/socketClient.ts';

import { createTeam } from './teams.ts';
import type { ServerHandle, TestUser } from './users.ts';

type SendOverrides = Partial<SendMessageRequest>;

export function buildSendRequest(
  chatId: string,
  overrides: SendOverrides = {},
): SendMessageRequest {
  return { clientId: randomUUID(), chatId, kind: 'text', body: 'hi', mentions: [], ...overrides };
}

async function listChats(user: Pick<TestUser, 'get'>): Promise<Chat[]> {
  return (await requireSuccess(user.get('/chats'))).items;
}

/** Returns the current state of every message of the chat, in order of change. */
export async function listChanges(user: Pick<TestUser, 'get'>, chatId: string, cursor = 0) {
  const page = await requireSuccess(user.get(`/chats/${chatId}/changes?cursor=${cursor}`));
  const laterItems: Message[] = page.hasMore ? await listChanges(user, chatId, page.cursor) : [];
  return [...page.items, ...laterItems] as Message[];
}

/** Adds a socket, a record of the events that it receives, and the chat actions to `user`. */
export async function connectChatUser(server: Pick<ServerHandle, 'url'>, user: TestUser) {
  const socket = await connectSocket(server.url, user.token);
  const events: { name: string; payload: any }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  /** Resolves with the acknowledgement, whether it has a message or an error. */
  function emitMessage(request: SendMessageRequest): Promise<any> {
    return new Promise((resolve) => {
      socket.on('message:ack', function handleAck(ack) {
        if (ack.clientId === request.clientId) {
          socket.off('message:ack', handleAck);
          resolve(ack);
        }
      });
      socket.emit('message:send', request);
    });
  }

  async function sendMessage(chatId: string, overrides?: SendOverrides): Promise<Message> {
    const ack = await emitMessage(buildSendRequest(chatId, overrides));
    if (ack.error) {
      throw new Error(`message:send failed: ${JSON.stringify(ack.error)}`);
    }
    return ack.message;
  }

  function uploadMedia(
    chatId: string,
    bytes: Buffer,
    { mediaId = randomUUID(), ...query }: UploadMediaQuery & { mediaId?: string },
  ) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), 'upload');
    return user.put(`/chats/${chatId}/media/${mediaId}?${stringify(query)}`, form);
  }

  return {
    ...user,
    socket,
    emitMessage,
    sendMessage,
    uploadMedia,
    listEvents: (name: string) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
    async sendMedia(chatId: string, kind: UploadMediaQuery['kind'], bytes: Buffer) {
      const media = await requireSuccess(uploadMedia(chatId, bytes, { kind }));
      return sendMessage(chatId, { kind, body: '', mediaId: media.id });
    },
    setReaction: (message: Message, emoji: string | null) =>
      socket.emitWithAck('reaction:set', { messageId: message.id, emoji }),
    viewMessage: ({ chatId, id }: Message, viewedAt = new Date().toISOString()) =>
      socket.emitWithAck('view:add', { chatId, views: [{ messageId: id, viewedAt }] }),
    async createGroup(members: { id: string }[], name = 'Climbers'): Promise<string> {
      const body = { name, memberIds: members.map((member) => member.id) };
      return (await requireSuccess(user.put(`/chats/${randomUUID()}`, body))).id;
    },
    async findChat(chatId: string): Promise<Chat | undefined> {
      return (await listChats(user)).find((chat) => chat.id === chatId);
    },
  };
}

export type ChatUser = Awaited<ReturnType<typeof connectChatUser>>;

export async function getTeamChatId(user: Pick<TestUser, 'get'>): Promise<string> {
  const teamChat = (await listChats(user)).find((chat) => chat.kind === 'team');
  assert(teamChat, 'user is not in a team');
  return teamChat.id;
}

/** Creates a team whose admin and two riders are connected. `chatId` is the team channel. */
export async function createChatTeam(server: ServerHandle) {
  const team = await createTeam(server);
  return {
    team,
    chatId: await getTeamChatId(team.admin),
    admin: await connectChatUser(server, team.admin),
    sender: await connectChatUser(server, await team.addMember({ displayName: 'Sam Sender' })),
    reader: await connectChatUser(server, await team.addMember({ displayName: 'Rae Reader' })),
  };
}
