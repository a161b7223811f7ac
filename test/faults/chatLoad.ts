import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { Socket } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

import type { Message, SendMessageRequest } from '@bunchline/core/contract/messages.ts';
import { buildSendRequest } from '#test/builders/chat.ts';
import { connectSocket } from '#test/support/socketClient.ts';

import { POLL_OPTIONS } from './teamServer.ts';

/** Just below the rate limit of 30 messages in 10 s. */
const SEND_INTERVAL_MS = 350;

/** Resolves with undefined after an error or a disconnection. */
function attemptSend(socket: Socket, request: SendMessageRequest): Promise<Message | undefined> {
  return new Promise((resolve) => {
    function handleResult({ message }) {
      socket.off('message:ack', handleResult).off('disconnect', handleResult);
      resolve(message);
    }
    socket.on('message:ack', handleResult).on('disconnect', handleResult);
    socket.emit('message:send', request);
  });
}

/**
 * Makes the owner of each token send continuously, like the app's outbox: one message at a time,
 * repeated until it is acknowledged. Every third message is repeated once more, as after a lost
 * acknowledgement, so that a fault always finds retries of stored messages.
 */
export async function startChatLoad(urls: string[], chatId: string, tokens: string[]) {
  const acknowledgedById = new Map<string, Message>();
  const abortController = new AbortController();
  setMaxListeners(tokens.length, abortController.signal);
  let isFinishing = false;

  /** Using the first connected socket stands in for a load balancer. */
  async function sendUntilAcknowledged(sockets: Socket[], request: SendMessageRequest) {
    let message: Message | undefined;
    while (!message) {
      await setTimeout(SEND_INTERVAL_MS, undefined, { signal: abortController.signal });
      const socket = sockets.find(({ connected }) => connected);
      message = socket && (await attemptSend(socket, request));
    }
    acknowledgedById.set(message.id, message);
    return message;
  }

  async function runSender(sockets: Socket[]) {
    while (!isFinishing) {
      const request = buildSendRequest(chatId);
      const { sequenceNumber } = await sendUntilAcknowledged(sockets, request);
      if (sequenceNumber % 3 === 0) {
        await sendUntilAcknowledged(sockets, request);
      }
    }
  }

  // Half of the senders prefer each instance.
  const socketsBySender = await Promise.all(
    tokens.map((token, index) => {
      const orderedUrls = index % 2 === 0 ? urls : urls.toReversed();
      return Promise.all(orderedUrls.map((url) => connectSocket(url, token)));
    }),
  );
  const sendersStopped = Promise.allSettled(socketsBySender.map(runSender));
  onTestFinished(() => abortController.abort());

  return {
    async waitForMessages(messageCount: number) {
      const expectedCount = acknowledgedById.size + messageCount;
      await expect
        .poll(() => acknowledgedById.size, { ...POLL_OPTIONS, interval: 1 })
        .toBeGreaterThanOrEqual(expectedCount);
    },
    /** Resolves with every message that was sent, once each is acknowledged, in sequence order. */
    async finish() {
      isFinishing = true;
      await sendersStopped;
      return [...acknowledgedById.values()].sort(
        (left, right) => left.sequenceNumber - right.sequenceNumber,
      );
    },
  };
}
