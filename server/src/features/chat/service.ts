import { getDirectChatId } from '@bunchline/core/chat/directChatId.ts';
import type { Chat, CreateGroupRequest } from '@bunchline/core/contract/chats.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { ForbiddenError, NotFoundError } from '#server/errors.ts';
import { lockTeammateIds } from '#server/features/teams/queries.ts';

import { getChat } from './chatList.ts';
import {
  findChat,
  getOwnerId,
  insertChat,
  lockChat,
  removeChatMember,
  requireChatMember,
  updateChat,
  type ChatRow,
} from './queries.ts';
import { advanceReadPositions } from './views/queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster'>;

/** Makes the members' apps fetch their chats again, and returns the chat as the caller sees it. */
async function publishChat(
  { database, broadcaster }: Dependencies,
  caller: TeamCaller,
  chatId: string,
): Promise<Chat> {
  const chat = await getChat(database, caller, chatId);
  broadcaster.emitDataChanged(chat.memberIds, ['chats']);
  return chat;
}

async function lockNamedGroup(
  transaction: Database,
  caller: TeamCaller,
  chatId: string,
): Promise<ChatRow> {
  const chat = requireChatMember(await lockChat(transaction, chatId), caller.userId);
  if (getOwnerId(chat) === null) {
    throw new ForbiddenError('The name and members of a team channel or two-person chat are fixed');
  }
  return chat;
}

export async function createGroup(
  dependencies: Dependencies,
  caller: TeamCaller,
  chatId: string,
  request: CreateGroupRequest,
): Promise<Chat> {
  const { teamId, userId } = caller;
  await dependencies.database.transaction().execute(async (transaction) => {
    await insertChat(transaction, {
      id: chatId,
      teamId,
      kind: 'group',
      name: request.name,
      memberIds: await lockTeammateIds(transaction, teamId, [userId, ...request.memberIds]),
      createdAt: new Date(dependencies.clock.getTimeMs()),
    });
    requireChatMember(await findChat(transaction, chatId), userId);
  });
  return publishChat(dependencies, caller, chatId);
}

export async function createDirectChat(
  dependencies: Dependencies,
  caller: TeamCaller,
  peerId: string,
): Promise<Chat> {
  const { teamId, userId } = caller;
  const chatId = getDirectChatId(teamId, userId, peerId);
  await dependencies.database.transaction().execute(async (transaction) => {
    const memberIds = await lockTeammateIds(transaction, teamId, [userId, peerId]);
    if (memberIds.length < 2) {
      throw new NotFoundError('Member');
    }
    await insertChat(transaction, {
      id: chatId,
      teamId,
      kind: 'group',
      name: '',
      memberIds,
      directUserIds: memberIds,
      createdAt: new Date(dependencies.clock.getTimeMs()),
    });
  });
  return publishChat(dependencies, caller, chatId);
}

export async function renameGroup(
  dependencies: Dependencies,
  caller: TeamCaller,
  chatId: string,
  name: string,
): Promise<Chat> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockNamedGroup(transaction, caller, chatId);
    await updateChat(transaction, chatId, { name });
  });
  return publishChat(dependencies, caller, chatId);
}

export async function addGroupMembers(
  dependencies: Dependencies,
  caller: TeamCaller,
  chatId: string,
  userIds: string[],
): Promise<Chat> {
  await dependencies.database.transaction().execute(async (transaction) => {
    // Memberships are locked before the chat, in the same order as a removal from the team.
    const teammateIds = await lockTeammateIds(transaction, caller.teamId, userIds);
    const chat = await lockNamedGroup(transaction, caller, chatId);
    const addedIds = teammateIds.filter((userId) => !chat.memberIds.includes(userId));
    if (addedIds.length > 0) {
      await updateChat(transaction, chatId, { memberIds: [...chat.memberIds, ...addedIds] });
      await advanceReadPositions(transaction, chatId, addedIds, chat.sequenceNumber);
    }
  });
  return publishChat(dependencies, caller, chatId);
}

/** Members may remove themselves and the owner may remove anyone. */
export async function removeGroupMember(
  { database, broadcaster }: Dependencies,
  caller: TeamCaller,
  chatId: string,
  userId: string,
): Promise<void> {
  const previousMemberIds = await database.transaction().execute(async (transaction) => {
    const chat = await lockNamedGroup(transaction, caller, chatId);
    if (caller.userId !== userId && caller.userId !== getOwnerId(chat)) {
      throw new ForbiddenError("Only the group's owner may remove another member");
    }
    await removeChatMember(transaction, { teamId: chat.teamId, userId, chatId });
    return chat.memberIds;
  });
  broadcaster.emitDataChanged(previousMemberIds, ['chats']);
}

export async function setChatMuted(
  { database, broadcaster }: Dependencies,
  userId: string,
  chatId: string,
  isMuted: boolean,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const chat = requireChatMember(await lockChat(transaction, chatId), userId);
    const otherIds = chat.mutedIds.filter((mutedId) => mutedId !== userId);
    await updateChat(transaction, chatId, { mutedIds: isMuted ? [...otherIds, userId] : otherIds });
  });
  broadcaster.emitDataChanged([userId], ['chats']);
}

export async function markChatRead(
  { database, broadcaster }: Dependencies,
  userId: string,
  chatId: string,
  sequenceNumber: number,
): Promise<void> {
  const chat = requireChatMember(await findChat(database, chatId), userId);
  const readSequenceNumber = Math.min(sequenceNumber, chat.sequenceNumber);
  await advanceReadPositions(database, chatId, [userId], readSequenceNumber);
  broadcaster.emitDataChanged([userId], ['chats']);
}
