import type { ReportMessageRequest } from '@bunchline/core/contract/moderation.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import { NotFoundError, RequestError } from '#server/errors.ts';
import { lockMessage } from '#server/features/chat/messages/queries.ts';
import { requireChatMember } from '#server/features/chat/queries.ts';
import { findMembership, listMembers } from '#server/features/teams/queries.ts';

import { deleteBlock, deleteReport, insertBlock, insertReport } from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'broadcaster'>;

/** Reaches the admins only, so that the sender of a message does not learn of its report. */
export async function emitReportsChanged(
  { database, broadcaster }: Dependencies,
  caller: TeamCaller,
): Promise<void> {
  const members = await listMembers(database, caller);
  const adminIds = members.filter(({ role }) => role === 'admin').map(({ userId }) => userId);
  broadcaster.emitDataChanged(adminIds, ['moderation']);
}

/** A deleted message leaves nothing to review, so its report is not stored. */
export async function reportMessage(
  dependencies: Dependencies,
  caller: TeamCaller,
  messageId: string,
  request: ReportMessageRequest,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { chat, message } = await lockMessage(transaction, messageId);
    requireChatMember(chat, caller.userId);
    if (!message.deleted) {
      await insertReport(transaction, {
        ...request,
        teamId: chat.teamId,
        messageId,
        reporterId: caller.userId,
        reportedBody: message.body,
        createdAt: new Date(dependencies.clock.getTimeMs()),
      });
    }
  });
  await emitReportsChanged(dependencies, caller);
}

export async function dismissReport(
  dependencies: Dependencies,
  caller: TeamCaller,
  reportId: string,
): Promise<void> {
  await deleteReport(dependencies.database, caller.teamId, reportId);
  await emitReportsChanged(dependencies, caller);
}

export async function blockMember(
  { database, broadcaster }: Dependencies,
  caller: TeamCaller,
  userId: string,
): Promise<void> {
  if (userId === caller.userId) {
    throw new RequestError(400, 'invalid_request', "userId must not be the caller's own id");
  }
  if ((await findMembership(database, userId))?.teamId !== caller.teamId) {
    throw new NotFoundError('Member');
  }
  await insertBlock(database, { blockerId: caller.userId, blockedId: userId });
  broadcaster.emitDataChanged([caller.userId], ['moderation', 'chats']);
}

export async function unblockMember(
  { database, broadcaster }: Dependencies,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await deleteBlock(database, { blockerId, blockedId });
  broadcaster.emitDataChanged([blockerId], ['moderation', 'chats']);
}
