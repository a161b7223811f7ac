import type {
  EditMessageRequest,
  Message,
  SetReactionRequest,
} from '@bunchline/core/contract/messages.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import { ForbiddenError, RequestError } from '#server/errors.ts';
import { discardMedia } from '#server/features/chat/media/jobs.ts';
import { deleteReportsOfMessage } from '#server/features/chat/moderation/queries.ts';
import { emitReportsChanged } from '#server/features/chat/moderation/service.ts';
import { notifyOfMessageJob } from '#server/features/chat/notifications/jobs.ts';
import { requireChatMember } from '#server/features/chat/queries.ts';
import { eraseMessageNotifications } from '#server/features/notifications/queries.ts';
import { enqueueJob } from '#server/jobs/job.ts';

import {
  lockMessage,
  convertToMessage,
  updateMessage,
  updateQuotes,
  type ChatMessage,
  type MessageChanges,
  type MessageRow,
} from './queries.ts';

export const NO_ATTACHMENT: MessageChanges = {
  mediaId: null,
  durationS: null,
  waveform: null,
  widthPx: null,
  heightPx: null,
  card: null,
};

export const TOMBSTONE: MessageChanges = {
  deleted: true,
  body: '',
  mentions: [],
  replyToId: null,
  quote: null,
  ...NO_ATTACHMENT,
  reactions: '[]',
  editedAt: null,
};

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster'>;

export function emitMessageChanges(
  { broadcaster }: Pick<ServerContext, 'broadcaster'>,
  userIds: string[],
  rows: MessageRow[],
): void {
  for (const row of rows) {
    broadcaster.emitToUsers(userIds, 'message:changed', convertToMessage(row));
  }
}

function requireEditable({ chat, message }: ChatMessage, userId: string, body: string): void {
  requireChatMember(chat, userId);
  if (message.senderId !== userId) {
    throw new ForbiddenError('Only its sender may edit a message');
  }
  if (message.deleted) {
    throw new RequestError(409, 'message_deleted', 'A deleted message cannot be edited');
  }
  if (message.kind === 'text' && body === '') {
    throw new RequestError(400, 'invalid_request', 'body is required when kind is text');
  }
}

export async function editMessage(
  dependencies: Dependencies,
  userId: string,
  messageId: string,
  { body, mentions: requestedMentions }: EditMessageRequest,
): Promise<Message> {
  const { database, clock } = dependencies;
  const result = await database.transaction().execute(async (transaction) => {
    const { chat, message } = await lockMessage(transaction, messageId);
    requireEditable({ chat, message }, userId, body);

    const mentions = [...new Set(requestedMentions)].filter((id) => chat.memberIds.includes(id));
    const addedMentions = mentions.filter((id) => !message.mentions.includes(id));
    if (addedMentions.length > 0) {
      await enqueueJob(transaction, notifyOfMessageJob, { messageId, userIds: addedMentions });
    }

    const editedAt = body === message.body ? message.editedAt : new Date(clock.getTimeMs());
    const edited = await updateMessage(transaction, message, { body, mentions, editedAt });
    return { chat, edited, replies: await updateQuotes(transaction, edited) };
  });

  emitMessageChanges(dependencies, result.chat.memberIds, [result.edited, ...result.replies]);
  return convertToMessage(result.edited);
}

function requireDeletable(
  { chat, message }: ChatMessage,
  caller: TeamCaller,
  isReported: boolean,
): void {
  const isTeamAdmin = caller.role === 'admin' && caller.teamId === chat.teamId;
  if (isTeamAdmin && (chat.kind === 'team' || isReported)) {
    return;
  }
  requireChatMember(chat, caller.userId);
  if (message.senderId !== caller.userId) {
    throw new ForbiddenError('Only its sender may delete this message');
  }
}

/** Senders delete their own messages. Admins delete team channel messages and reported ones. */
export async function deleteMessage(
  dependencies: Dependencies,
  caller: TeamCaller,
  messageId: string,
): Promise<void> {
  const result = await dependencies.database.transaction().execute(async (transaction) => {
    const { chat, message } = await lockMessage(transaction, messageId);
    const isReported = await deleteReportsOfMessage(transaction, messageId);
    requireDeletable({ chat, message }, caller, isReported);

    const tombstone = await updateMessage(transaction, message, TOMBSTONE);
    const replies = await updateQuotes(transaction, tombstone);
    await eraseMessageNotifications(transaction, messageId);
    if (message.mediaId) {
      await discardMedia(transaction, message.mediaId);
    }
    return { chat, changedRows: [tombstone, ...replies], isReported };
  });

  emitMessageChanges(dependencies, result.chat.memberIds, result.changedRows);
  if (result.isReported) {
    await emitReportsChanged(dependencies, caller);
  }
}

/** A reaction to a deleted message changes nothing. */
export async function setReaction(
  { database, broadcaster }: Dependencies,
  userId: string,
  { messageId, emoji }: SetReactionRequest,
): Promise<Message> {
  const result = await database.transaction().execute(async (transaction) => {
    const { chat, message } = await lockMessage(transaction, messageId);
    requireChatMember(chat, userId);
    if (message.deleted) {
      return { chat, message };
    }
    const others = message.reactions.filter((reaction) => reaction.userId !== userId);
    const reactions = JSON.stringify(emoji === null ? others : [...others, { userId, emoji }]);
    return { chat, message: await updateMessage(transaction, message, { reactions }) };
  });

  const message = convertToMessage(result.message);
  broadcaster.emitToUsers(result.chat.memberIds, 'reaction:set', message);
  return message;
}
