import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from './common.ts';
import { messageSchema, sequenceNumberSchema } from './messages.ts';
import { MAX_MEMBER_COUNT } from './teams.ts';

export const MAX_GROUP_NAME_LENGTH = 40;
/** Unread counts cover this many of a chat's latest messages, which bounds their cost. */
export const MAX_UNREAD_COUNT = 999;

/**
 * An item of `GET /chats`, as the caller sees it. `lastMessage` and the counts leave out senders
 * whom the caller has blocked; the counts also leave out deleted messages and the caller's own.
 */
export const chatSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  kind: z.enum(['team', 'group']),
  name: z.string().describe("In a two-person chat, the peer's name; empty for a former member"),
  memberIds: z.array(idSchema),
  peerId: idSchema.nullable().describe('The other person of a two-person chat, of kind group'),
  ownerId: idSchema.nullable().describe("A named group's earliest member, who may remove others"),
  createdAt: instantSchema,
  changeSequenceNumber: sequenceNumberSchema.describe('A copy with a lower cursor is out of date'),
  lastMessage: messageSchema.nullable(),
  muted: z.boolean(),
  readSequenceNumber: sequenceNumberSchema.describe("The caller's read position"),
  viewedSequenceNumber: sequenceNumberSchema.describe('The highest that another member has viewed'),
  unreadCount: z.int(),
  unreadMentionCount: z.int(),
});
export type Chat = z.infer<typeof chatSchema>;

export const chatParamsSchema = z.object({ chatId: idSchema });
export const chatMemberParamsSchema = chatParamsSchema.extend({ userId: idSchema });

/** A group's id has UUID version 4, so it cannot take the id of a two-person chat. */
export const createGroupParamsSchema = z.object({ chatId: z.uuidv4().toLowerCase() });

/** Body of `PATCH /chats/:chatId`, for any member of a named group. */
export const renameGroupRequestSchema = z.object({
  name: createTextSchema(1, MAX_GROUP_NAME_LENGTH),
});

/**
 * Body of `POST /chats/:chatId/members`, for any member of a named group. The server drops the ids
 * of users who are not in the team. New members can read the group's history.
 */
export const addGroupMembersRequestSchema = z.object({
  memberIds: z.array(idSchema).min(1).max(MAX_MEMBER_COUNT),
});

/** Body of `PUT /chats/:chatId`. The caller is always a member. */
export const createGroupRequestSchema = renameGroupRequestSchema.extend(
  addGroupMembersRequestSchema.shape,
);
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;

/** `PUT /direct-chats/:userId` creates the chat whose id is `getDirectChatId`, and replies with it. */
export const directChatParamsSchema = z.object({ userId: idSchema });

/** Body of `PUT /chats/:chatId/mute`. */
export const muteChatRequestSchema = z.object({ muted: z.boolean() });

/** Body of `PUT /chats/:chatId/read-position`, which records no views and never moves back. */
export const readPositionRequestSchema = z.object({ sequenceNumber: sequenceNumberSchema });
