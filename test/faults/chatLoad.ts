import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

import type { Message } from '@bunchline/core/contract/messages.ts';
import { buildSendRequest } from '#test/builders/chat.ts';
import type { SignedInTeam } from '#test/builders/storedTeams.ts';

/** Just below the rate limit of 30 messages in 10 s. */
const SEND_INTERVAL_MS = 350;

/** Sends like the app's outbox: one message at a time, repeated until it is acknowledged. */
function startSender(urls: string[], token: string, chatId: string) {
  const acknowledged = new Map<string, Message>();
  let request = buildSendRequest(chatId);
  let isFinishing = false;

  // Trying the instances in order stands in for a load balancer.
  const sockets = urls.map((url) =>
    io(url, { transports: ['websocket'], auth: { token }, forceNew: true }).on(
      'message:ack',
      ({ message }) => message && acknowledged.set(message.clientId, message),
    ),
  );

  const timer = setInterval(() => {
    if (acknowledged.has(request.clientId) && !isFinishing) {
      request = buildSendRequest(chatId);
    }
    if (!acknowledged.has(request.clientId)) {
      sockets.find((socket) => socket.connected)?.emit('message:send', request);
    }
  }, SEND_INTERVAL_MS);

  onTestFinished(() => {
    clearInterval(timer);
    sockets.forEach((socket) => socket.disconnect());
  });

  return {
    acknowledged,
    async finish() {
      isFinishing = true;
      await expect.poll(() => acknowledged.has(request.clientId)).toBe(true);
    },
  };
}

/** Makes every member send continuously, half of them preferring each of the two instances. */
export function startChatLoad(urls: string[], { chatId, members }: Omit<SignedInTeam, 'teamId'>) {
  const senders = members.map(({ token }, index) =>
    startSender(index % 2 === 0 ? urls : urls.toReversed(), token, chatId),
  );
  const listAcknowledged = () => senders.flatMap((sender) => [...sender.acknowledged.values()]);

  return {
    async waitForMessages(messageCount: number) {
      const expectedCount = listAcknowledged().length + messageCount;
      await expect
        .poll(() => listAcknowledged().length, { interval: 1, timeout: 60_000 })
        .toBeGreaterThanOrEqual(expectedCount);
    },
    /** Resolves with every message that was sent, once each is acknowledged, in sequence order. */
    async finish() {
      await Promise.all(senders.map((sender) => sender.finish()));
      return listAcknowledged().sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    },
  };
}
