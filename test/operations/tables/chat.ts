import { randomUUID } from 'node:crypto';

import { buildSendRequest, connectChatUser, type ChatUser } from '#test/builders/chat.ts';
import { buildImage, buildWav } from '#test/builders/media.ts';
import { saveRide } from '#test/builders/rides.ts';
import type { OperationTable, RequestContext } from '#test/operations/operation.ts';
import type { ScenarioUser } from '#test/operations/scenario.ts';
import {
  allowAdmins,
  allowMembers,
  allowMembersOfAnyTeam,
  allowOwner,
  allowOwnerAndAdmins,
  allowSignedIn,
} from '#test/operations/statuses.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

const IMAGE_BYTES = await buildImage().toBuffer();

async function runConnected<Result>(
  { server }: RequestContext,
  user: ScenarioUser,
  action: (chatUser: ChatUser) => Promise<Result>,
) {
  const chatUser = await connectChatUser(server, user);
  return action(chatUser).finally(() => chatUser.socket.close());
}

function postMessage(context: RequestContext, chatId: string, sender = context.owner) {
  return runConnected(context, sender, (chatUser) => chatUser.sendMessage(chatId));
}

/** A group of the owner, the removed member and `otherMembers`. */
async function createGroup(context: RequestContext, ...otherMembers: ScenarioUser[]) {
  const memberIds = [context.removedMember, ...otherMembers].map(({ id }) => id);
  const chatId = randomUUID();
  await requireSuccess(context.owner.put(`/chats/${chatId}`, { name: 'Climbers', memberIds }));
  return chatId;
}

/** The owner reports a message in a group that the admin is not in. */
async function createReport(context: RequestContext) {
  const { id } = await postMessage(context, await createGroup(context));
  await requireSuccess(context.owner.put(`/messages/${id}/report`, { reason: 'spam' }));
  const { items } = await requireSuccess(context.admin.get(`/teams/${context.teamId}/reports`));
  return items.find((report) => report.message.id === id);
}

/** The requests that every member of a chat may send, and nobody else. */
const CHAT_MEMBER_REQUESTS = {
  'GET /chats/:chatId/messages': {
    status: 200,
    prepare: (_context, chatId) => ({ params: { chatId }, query: { before: 10_000, limit: 50 } }),
  },
  'GET /chats/:chatId/changes': {
    status: 200,
    prepare: (_context, chatId) => ({ params: { chatId }, query: { cursor: 0 } }),
  },
  'PUT /chats/:chatId/mute': {
    status: 204,
    prepare: (_context, chatId) => ({ params: { chatId }, body: { muted: true } }),
  },
  'PUT /chats/:chatId/read-position': {
    status: 204,
    prepare: (_context, chatId) => ({ params: { chatId }, body: { sequenceNumber: 1 } }),
  },
  'PUT /chats/:chatId/media/:mediaId': {
    status: 200,
    prepare: (_context, chatId) => ({
      params: { chatId, mediaId: randomUUID() },
      query: { kind: 'image' },
      file: { name: 'photo.jpg', bytes: IMAGE_BYTES },
    }),
  },
  'GET /chats/:chatId/media/:mediaId': {
    status: 200,
    async prepare(context, chatId) {
      const { mediaPath } = await runConnected(context, context.owner, (owner) =>
        owner.sendMedia(chatId, 'image', IMAGE_BYTES),
      );
      return { params: { chatId, mediaId: mediaPath.split('/').at(-1) } };
    },
  },
  'GET /messages/:messageId/views': {
    status: 200,
    prepare: async (context, chatId) => ({
      params: { messageId: (await postMessage(context, chatId)).id },
    }),
  },
  'PUT /messages/:messageId/report': {
    status: 204,
    prepare: async (context, chatId) => ({
      params: { messageId: (await postMessage(context, chatId)).id },
      body: { reason: 'spam', comment: 'Adverts' },
    }),
  },
  'EMIT message:send': {
    status: 200,
    async prepare(context, chatId) {
      const { id: replyToId } = await postMessage(context, chatId);
      return { body: buildSendRequest(chatId, { replyToId, mentions: [context.coach.id] }) };
    },
  },
  'EMIT reaction:set': {
    status: 200,
    prepare: async (context, chatId) => ({
      body: { messageId: (await postMessage(context, chatId)).id, emoji: '👍' },
    }),
  },
  'EMIT typing': { status: 200, prepare: (_context, chatId) => ({ body: { chatId } }) },
};

/** Gives each request one row for the team channel and one for a group. */
function buildChatMemberRows() {
  const table: OperationTable = {};
  for (const [name, { status, prepare }] of Object.entries(CHAT_MEMBER_REQUESTS)) {
    table[name] = {
      expected: allowMembers(status),
      prepare: (context) => prepare(context, context.chatId),
    };
    table[`${name} in a group`] = {
      expected: allowOwner(status),
      prepare: async (context) => prepare(context, await createGroup(context)),
    };
  }
  return table;
}

export const CHAT_OPERATIONS: OperationTable = {
  'GET /chats': { expected: allowSignedIn(200) },
  'GET /notifications': {
    expected: allowSignedIn(200),
    async prepare(context) {
      await postMessage(context, context.chatId);
      return { query: { cursor: 0 } };
    },
  },
  ...buildChatMemberRows(),

  'PUT /chats/:chatId': {
    expected: allowMembersOfAnyTeam(200),
    prepare: ({ owner, rider }) => ({
      params: { chatId: randomUUID() },
      body: { name: 'Climbers', memberIds: [owner.id, rider.id] },
    }),
  },
  'PUT /direct-chats/:userId': {
    expected: allowMembers(200),
    prepare: ({ caller, owner, rider }) => ({
      params: { userId: caller === owner ? rider.id : owner.id },
    }),
  },
  'PATCH /chats/:chatId': {
    expected: allowOwner(200),
    prepare: async (context) => ({
      params: { chatId: await createGroup(context) },
      body: { name: 'Sprinters' },
    }),
  },
  'POST /chats/:chatId/members': {
    expected: allowOwner(200),
    prepare: async (context) => ({
      params: { chatId: await createGroup(context) },
      body: { memberIds: [context.rider.id, context.caller.id] },
    }),
  },
  'DELETE /chats/:chatId/members/:userId': {
    // The rider leaves. The coach is in the group too, but does not own it.
    expected: { ...allowOwner(204), rider: 204, coach: 403 },
    async prepare(context) {
      const { rider, coach } = context;
      return { params: { chatId: await createGroup(context, rider, coach), userId: rider.id } };
    },
  },

  'PUT /chats/:chatId/media/:mediaId with a voice file': {
    expected: allowMembers(200),
    prepare: ({ chatId }) => ({
      params: { chatId, mediaId: randomUUID() },
      query: { kind: 'voice', durationS: 1 },
      file: { name: 'voice.wav', bytes: buildWav(1) },
    }),
  },
  'EMIT message:send with a voice file': {
    expected: allowMembers(200),
    async prepare(context) {
      const { author, chatId } = context;
      const { id: mediaId } = await runConnected(context, author, (chatUser) =>
        requireSuccess(chatUser.uploadMedia(chatId, buildWav(1), { kind: 'voice' })),
      );
      return { body: buildSendRequest(chatId, { kind: 'voice', mediaId, waveform: [50] }) };
    },
  },
  'EMIT message:send with a ride card': {
    expected: allowMembers(200),
    prepare: async ({ caller, chatId }) => ({
      body: buildSendRequest(chatId, { kind: 'ride', cardId: (await saveRide(caller)).id }),
    }),
  },
  'EMIT view:add': {
    // A batch is acknowledged as a whole, and the views of a chat's non-members are dropped from it.
    expected: allowSignedIn(200),
    async prepare(context) {
      const {
        id: messageId,
        chatId,
        createdAt,
      } = await postMessage(context, context.chatId, context.admin);
      return { body: { chatId, views: [{ messageId, viewedAt: createdAt }] } };
    },
  },
  'PATCH /messages/:messageId': {
    expected: { ...allowOwnerAndAdmins(200), admin: 403 },
    prepare: async (context) => ({
      params: { messageId: (await postMessage(context, context.chatId)).id },
      body: { body: 'Coffee at nine', mentions: [context.coach.id] },
    }),
  },
  'DELETE /messages/:messageId': {
    expected: allowOwnerAndAdmins(204),
    prepare: async (context) => ({
      params: { messageId: (await postMessage(context, context.chatId)).id },
    }),
  },
  'DELETE /messages/:messageId of the caller': {
    expected: allowMembers(204),
    prepare: async (context) => ({
      params: { messageId: (await postMessage(context, context.chatId, context.author)).id },
    }),
  },
  'DELETE /messages/:messageId in a group': {
    expected: allowOwner(204),
    prepare: async (context) => ({
      params: { messageId: (await postMessage(context, await createGroup(context))).id },
    }),
  },
  'DELETE /messages/:messageId reported in a group': {
    expected: { ...allowOwner(204), admin: 204 },
    prepare: async (context) => ({
      params: { messageId: (await createReport(context)).message.id },
    }),
  },

  'GET /teams/:teamId/reports': {
    expected: allowAdmins(200),
    prepare: ({ teamId }) => ({ params: { teamId } }),
  },
  'DELETE /teams/:teamId/reports/:reportId': {
    expected: allowAdmins(204),
    prepare: async (context) => ({
      params: { teamId: context.teamId, reportId: (await createReport(context)).id },
    }),
  },
  'GET /blocks': { expected: allowSignedIn(200) },
  'PUT /blocks/:userId': {
    // Nobody can block themselves.
    expected: { ...allowMembers(204), rider: 400 },
    prepare: ({ rider }) => ({ params: { userId: rider.id } }),
  },
  'DELETE /blocks/:userId': {
    expected: allowSignedIn(204),
    prepare: ({ rider }) => ({ params: { userId: rider.id } }),
  },
};
