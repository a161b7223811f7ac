import { randomUUID } from 'expo-crypto';

import { sendChatChange, type ChatChange } from '#mobile/lib/api/chats.ts';
import { emitMessage, emitReaction } from '#mobile/lib/api/chatSocket.ts';
import { deleteMessage, editMessage } from '#mobile/lib/api/messages.ts';
import { sendReport } from '#mobile/lib/api/moderation.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import type { ChatSync } from './chatSync.ts';
import type { MessageChange, OutgoingMessage } from './pendingChanges.ts';
import type { ChatReplica } from './replica.ts';

const MAX_SEND_ATTEMPT_COUNT = 5;
const MESSAGE_EXPIRY_MS = 60 * 60_000;

/** Each write resolves once it is queued, also offline. The writes of one chat are sent in order. */
export interface ChatWrites {
  sendQueue: OperationQueue<OutgoingMessage>;
  messageChangeQueue: OperationQueue<MessageChange>;
  chatChangeQueue: OperationQueue<ChatChange>;
  sendMessage: (message: Omit<OutgoingMessage, 'clientId'>) => Promise<void>;
  changeMessage: (change: MessageChange) => Promise<void>;
  changeChat: (change: ChatChange) => Promise<void>;
}

function getQueueKey(chatId: string): string {
  return `chat:${chatId}`;
}

function enqueueWrite<Payload extends { chatId: string }>(
  queue: OperationQueue<Payload>,
  payload: Payload,
  id = randomUUID(),
): Promise<void> {
  return queue.enqueue({ id, queueKey: getQueueKey(payload.chatId), payload });
}

export function createChatWrites(
  { api, socket, outbox, userId, reportError }: AccountContext,
  replica: ChatReplica,
  { syncChats }: ChatSync,
): ChatWrites {
  const sendQueue = outbox.registerOperation<OutgoingMessage>({
    name: 'sendMessage',
    isTeamScoped: true,
    maxAttemptCount: MAX_SEND_ATTEMPT_COUNT,
    expiresAfterMs: MESSAGE_EXPIRY_MS,
    async send({ replyTo, ...request }) {
      const message = await emitMessage(socket, {
        ...request,
        kind: 'text',
        replyToId: replyTo?.id,
      });
      await replica.storeChange(message);
    },
  });

  const messageChangeQueue = outbox.registerOperation<MessageChange>({
    name: 'changeMessage',
    isTeamScoped: true,
    async send(change) {
      const { messageId } = change;
      switch (change.type) {
        case 'edit':
          return replica.storeChange(await editMessage(api, messageId, change.edit));
        case 'react':
          return replica.storeChange(
            await emitReaction(socket, { messageId, emoji: change.emoji }),
          );
        case 'delete':
          await deleteMessage(api, messageId);
          return syncChats();
        case 'report':
          return sendReport(api, messageId, change.report);
      }
    },
  });

  const chatChangeQueue = outbox.registerOperation<ChatChange>({
    name: 'changeChat',
    isTeamScoped: true,
    async send(change) {
      await sendChatChange(api, change);
      await syncChats();
    },
  });

  function discardEntries(isMatch: (entry: OutboxEntry) => boolean): void {
    for (const entry of outbox.store.getState().entries.filter(isMatch)) {
      outbox.discardEntry(entry.id).catch(reportError);
    }
  }

  replica.addListener({
    // A message that the server has is sent, even if every acknowledgement of it was lost.
    onMessagesStored(_chatId, messages) {
      const ownMessages = messages.filter((message) => message.senderId === userId);
      discardEntries((entry) => ownMessages.some((message) => message.clientId === entry.id));
    },
    onChatRemoved: (chatId) => discardEntries((entry) => entry.queueKey === getQueueKey(chatId)),
  });

  return {
    sendQueue,
    messageChangeQueue,
    chatChangeQueue,
    sendMessage(message) {
      const clientId = randomUUID();
      return enqueueWrite(sendQueue, { ...message, clientId }, clientId);
    },
    changeMessage: (change) => enqueueWrite(messageChangeQueue, change),
    changeChat: (change) => enqueueWrite(chatChangeQueue, change),
  };
}
