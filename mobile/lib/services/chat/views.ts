import { randomUUID } from 'expo-crypto';

import type { AddViewsRequest } from '@bunchline/core/contract/messages.ts';
import { emitViews } from '#mobile/lib/api/chatSocket.ts';
import { advancePosition } from '#mobile/lib/database/chats.ts';
import { listUnviewedIds, markMessagesViewed } from '#mobile/lib/database/messages.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

import type { ChatReplica } from './replica.ts';

/** A view takes a second, so a batch holds at most one screen of messages. */
const BATCH_WINDOW_MS = 200;

export const VIEWS_QUERY_KEY = ['chats', 'views'] as const;

export type RecordView = (chatId: string, messageId: string) => void;

/** Sends the user's views in batches, and stores which of their messages others have viewed. */
export function createViewRecorder(
  { socket, database, outbox, queryClient, clock, reportError }: AccountContext,
  replica: ChatReplica,
): RecordView {
  const batchesByChatId = new Map<string, AddViewsRequest['views']>();
  const viewQueue = outbox.registerOperation<AddViewsRequest>({
    name: 'addViews',
    isTeamScoped: true,
    async send(request) {
      await emitViews(socket, request);
      void queryClient.invalidateQueries({ queryKey: VIEWS_QUERY_KEY });
    },
  });

  async function enqueueBatch(chatId: string): Promise<void> {
    const batch = batchesByChatId.get(chatId) ?? [];
    batchesByChatId.delete(chatId);
    const batchIds = batch.map((view) => view.messageId);
    const messageIds = await listUnviewedIds(database, batchIds);
    if (messageIds.length === 0) {
      return;
    }

    const payload = { chatId, views: batch.filter((view) => messageIds.includes(view.messageId)) };
    await viewQueue.enqueue({ id: randomUUID(), queueKey: 'views', payload });
    await database.runTransaction(async (transaction) => {
      await markMessagesViewed(transaction, messageIds);
      await advancePosition(transaction, 'read_sequence_number', chatId, messageIds);
    });
    await replica.publishChats(chatId);
  }

  socket.on('view:add', ({ chatId, messageIds }) => {
    void queryClient.invalidateQueries({ queryKey: VIEWS_QUERY_KEY });
    advancePosition(database, 'viewed_sequence_number', chatId, messageIds)
      .then(() => replica.publishChats(chatId))
      .catch(reportError);
  });

  return (chatId, messageId) => {
    const batch = batchesByChatId.get(chatId) ?? [];
    const viewedAt = new Date(clock.getTimeMs()).toISOString();
    batchesByChatId.set(chatId, [...batch, { messageId, viewedAt }]);
    if (batch.length === 0) {
      setTimeout(() => void enqueueBatch(chatId).catch(reportError), BATCH_WINDOW_MS);
    }
  };
}
