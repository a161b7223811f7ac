import type { MessageKind } from '@bunchline/core/contract/messages.ts';
import type { ServerContext } from '#server/context.ts';
import { deleteOrphanedMediaJob } from '#server/features/chat/media/jobs.ts';
import {
  emitMessageChanges,
  NO_ATTACHMENT,
  TOMBSTONE,
} from '#server/features/chat/messages/change.ts';
import {
  lockMessage,
  updateMessage,
  updateQuotes,
  type MessageChanges,
} from '#server/features/chat/messages/queries.ts';
import { enqueueJob, type Job } from '#server/jobs/job.ts';

const PERSONAL_ATTACHMENT_KINDS: MessageKind[] = ['voice', 'image', 'ride'];

const CAPTION_ONLY: MessageChanges = { ...NO_ATTACHMENT, kind: 'text' };

/** A caption remains as a text message. A message without one is deleted. */
async function eraseAttachment(
  { database, broadcaster }: Pick<ServerContext, 'database' | 'broadcaster'>,
  messageId: string,
): Promise<void> {
  const { memberIds, rows } = await database.transaction().execute(async (transaction) => {
    const { chat, message } = await lockMessage(transaction, messageId);
    const row = await updateMessage(transaction, message, message.body ? CAPTION_ONLY : TOMBSTONE);
    return { memberIds: chat.memberIds, rows: [row, ...(await updateQuotes(transaction, row))] };
  });
  emitMessageChanges({ broadcaster }, memberIds, rows);
}

/** Follows the deletion of an account. One transaction per message keeps the chats responsive. */
export const eraseAttachmentsJob: Job<{ userId: string }> = {
  name: 'erase_attachments',
  async run(context, { userId }, signal) {
    const { database } = context;
    const messages = await database
      .selectFrom('messages')
      .select('id')
      .where('senderId', '=', userId)
      .where('kind', 'in', PERSONAL_ATTACHMENT_KINDS)
      .where('deleted', '=', false)
      .execute();
    for (const { id } of messages) {
      signal.throwIfAborted();
      await eraseAttachment(context, id);
    }

    await database
      .updateTable('chatMedia')
      .set({ chatId: null })
      .where('uploaderId', '=', userId)
      .execute();
    await enqueueJob(database, deleteOrphanedMediaJob, {});
  },
};

export const accountJobs: Job[] = [eraseAttachmentsJob];
