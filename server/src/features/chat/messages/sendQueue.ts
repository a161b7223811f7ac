import type { Message } from '@bunchline/core/contract/messages.ts';
import type { ServerContext } from '#server/context.ts';

import { sendMessage, sendMessageBatch, type Send } from './send.ts';

const MAX_BATCH_SIZE = 50;

interface QueuedSend extends Send {
  resolve: (message: Message) => void;
  reject: (error: unknown) => void;
}

/**
 * Sends each chat's messages in order of arrival. They wait here, because waiting for the chat's row
 * lock would hold a connection, and those that have waited together share a commit.
 */
export function createSendQueue(context: ServerContext): (send: Send) => Promise<Message> {
  const queuesByChatId = new Map<string, QueuedSend[]>();

  async function drainQueue(chatId: string, queue: QueuedSend[]): Promise<void> {
    queuesByChatId.set(chatId, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      const messages = await sendMessageBatch(context, batch);
      for (const [index, send] of batch.entries()) {
        try {
          send.resolve(messages[index] ?? (await sendMessage(context, send)));
        } catch (error) {
          send.reject(error);
        }
      }
    }
    queuesByChatId.delete(chatId);
  }

  return ({ sender, request }) =>
    new Promise((resolve, reject) => {
      const send = { sender, request, resolve, reject };
      const queue = queuesByChatId.get(request.chatId);
      if (queue) {
        queue.push(send);
      } else {
        void drainQueue(request.chatId, [send]);
      }
    });
}
