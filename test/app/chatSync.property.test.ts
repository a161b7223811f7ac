import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { listMessagesInRange } from '@bunchline/mobile/lib/database/messages.ts';
import { createChatTeam } from '#test/builders/chat.ts';
import { startChatAccount } from '#test/support/app/chatAccount.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { waitForEmptyOutbox, waitForSocket } from '#test/support/app/sync.ts';

const server = setUpServerProcess();

const EMOJIS = ['👍', '🔥', null];

/** Returns a function that hides the next message event from the app, which stays connected. */
function createEventDropper(socket) {
  let dropsNextEvent = false;
  for (const eventName of ['message:new', 'message:changed', 'reaction:set']) {
    const listeners = socket.listeners(eventName);
    socket.off(eventName).on(eventName, (message) => {
      if (!dropsNextEvent) {
        listeners.forEach((listener) => listener(message));
      }
      dropsNextEvent = false;
    });
  }
  return () => {
    dropsNextEvent = true;
  };
}

/** Each action takes a number that selects its target. One without a target does nothing. */
async function createScenario() {
  const { chatId, sender: peer, reader } = await createChatTeam(server);
  const { phone, account, stopAccount } = await startChatAccount(server, reader);
  const { chat, database } = account;
  const sentClientIds = new Set();
  account.outbox.store.subscribe(() =>
    chat.sendQueue.listEntries().forEach((entry) => sentClientIds.add(entry.id)),
  );

  const listStoredMessages = () => listMessagesInRange(database, chatId, { first: 1, last: 500 });
  const fetchMessages = async () =>
    (await reader.get(`/chats/${chatId}/messages?limit=500`)).body.items;

  const withTarget = (listMessages, senderId, runAction) => async (number) => {
    const candidates = (await listMessages()).filter(
      (message) => !message.deleted && message.senderId === (senderId ?? message.senderId),
    );
    if (candidates.length > 0) {
      await runAction(candidates[number % candidates.length], number);
    }
  };
  const deletedIds = new Set();
  const listEditableMessages = async () =>
    (await listStoredMessages()).filter((message) => !deletedIds.has(message.id));
  const changeMessage = ({ id }, change) =>
    chat.changeMessage({ chatId, messageId: id, ...change });

  const actions = {
    send: (number) => chat.sendMessage({ chatId, body: `Own ${number}`, mentions: [] }),
    reply: withTarget(listStoredMessages, null, (replyTo) =>
      chat.sendMessage({ chatId, body: 'Reply', mentions: [], replyTo }),
    ),
    edit: withTarget(listEditableMessages, reader.id, (message, number) =>
      changeMessage(message, { type: 'edit', edit: { body: `Edit ${number}`, mentions: [] } }),
    ),
    react: withTarget(listStoredMessages, null, (message, number) =>
      changeMessage(message, { type: 'react', emoji: EMOJIS[number % EMOJIS.length] }),
    ),
    delete: withTarget(listEditableMessages, reader.id, (message) => {
      deletedIds.add(message.id);
      return changeMessage(message, { type: 'delete' });
    }),
    peerSend: (number) => peer.sendMessage(chatId, { mentions: number % 2 ? [reader.id] : [] }),
    peerEdit: withTarget(fetchMessages, peer.id, ({ id }, number) =>
      peer.patch(`/messages/${id}`, { body: `Edit ${number}` }),
    ),
    peerReact: withTarget(fetchMessages, null, (message, number) =>
      peer.setReaction(message, EMOJIS[number % EMOJIS.length]),
    ),
    peerDelete: withTarget(fetchMessages, peer.id, ({ id }) => peer.delete(`/messages/${id}`)),
    dropNextEvent: createEventDropper(account.socket),
    dropReplies: () => phone.dropReplies(),
    disconnect: () => phone.setOnline(false),
    async reconnect() {
      const { socket } = account;
      const disconnection =
        socket.connected && new Promise((resolve) => socket.once('disconnect', resolve));
      phone.setOnline(false);
      await disconnection;
      phone.setOnline(true);
      await waitForSocket(phone);
    },
  };

  return {
    phone,
    actions,
    stopAccount,
    async expectConvergence() {
      const messages = await fetchMessages();
      const { changeSequenceNumber, ...serverChat } = await reader.findChat(chatId);
      const ownMessages = messages.filter((message) => message.senderId === reader.id);

      expect(await listStoredMessages()).toEqual(messages);
      expect(chat.replica.findChat(chatId)).toMatchObject({
        ...serverChat,
        cursor: changeSequenceNumber,
      });
      expect(ownMessages.map((message) => message.clientId)).toEqual([...sentClientIds]);
    },
  };
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['send', 'reply', 'edit', 'react', 'delete'],
    ...['peerSend', 'peerEdit', 'peerReact', 'peerDelete'],
    ...['dropNextEvent', 'dropReplies', 'disconnect', 'reconnect'],
  ),
  number: fc.nat(99),
});

test("after any changes, lost events, lost replies and disconnections, the phone's copy equals a fresh fetch", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (steps) => {
      const { phone, actions, expectConvergence, stopAccount } = await createScenario();
      try {
        for (const { action, number } of steps) {
          await actions[action](number);
        }
        await actions.reconnect();

        await waitForEmptyOutbox(phone);
        await waitFor(expectConvergence);
      } finally {
        stopAccount();
      }
    },
  );
  await fc.assert(property, { numRuns: 20, endOnFailure: true });
});
