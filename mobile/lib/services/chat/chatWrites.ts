import { randomUUID } from 'expo-crypto';

import type { Message } from '@bunchline/core/contract/messages.ts';
import { sendChatChange, type ChatChange } from '#mobile/lib/api/chats.ts';
import { emitMessage, emitReaction } from '#mobile/lib/api/chatSocket.ts';
import { deleteMessage, editMessage } from '#mobile/lib/api/messages.ts';
import { sendReport } from '#mobile/lib/api/moderation.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { MediaService } from '#mobile/lib/services/media/mediaService.ts';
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
  media: MediaService,
): ChatWrites {
  const sendQueue = outbox.registerOperation<OutgoingMessage>({
    name: 'sendMessage',
    isTeamScoped: true,
    maxAttemptCount: MAX_SEND_ATTEMPT_COUNT,
    expiresAfterMs: MESSAGE_EXPIRY_MS,
    async send({ replyTo, mediaDraft, card, ...request }) {
      if (mediaDraft) {
        await media.uploadDraft(request.chatId, mediaDraft);
      }
      // The user may have deleted the message during its upload.
      if (sendQueue.listEntries().some((entry) => entry.id === request.clientId)) {
        const message = await emitMessage(socket, {
          ...request,
          kind: mediaDraft?.kind ?? card?.kind ?? 'text',
          cardId: card?.id,
          mediaId: mediaDraft?.mediaId,
          waveform: mediaDraft?.kind === 'voice' ? mediaDraft.waveform : null,
          replyToId: replyTo?.id,
        });
        await replica.storeChange(message);
      }
    },
    async discard({ mediaDraft }) {
      if (mediaDraft) {
        await media.discardDraft(mediaDraft);
      }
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

  /** A message that is in the replica is sent, even if every acknowledgement of it was lost. */
  async function completeSends(storedMessages: Message[]): Promise<void> {
    const ownMessages = storedMessages.filter((message) => message.senderId === userId);
    const sentEntries = sendQueue
      .listEntries()
      .filter((entry) => ownMessages.some((message) => message.clientId === entry.id));
    for (const { id, payload } of sentEntries) {
      await outbox.completeEntry(id);
      if (payload.mediaDraft) {
        await media.completeDraft(payload.mediaDraft);
      }
    }
  }

  replica.addListener({
    onMessagesStored: (_chatId, messages) => void completeSends(messages).catch(reportError),
    onChatRemoved: (chatId) =>
      void outbox.discardEntries(outbox.listEntries(getQueueKey(chatId))).catch(reportError),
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
