import { randomUUID } from 'node:crypto';

import { listMessagesInRange } from '@bunchline/mobile/lib/database/messages.ts';
import { createChatTeam } from '#test/builders/chat.ts';
import { startChatAccount } from '#test/support/app/chatAccount.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let chatId, message, account, stopAccount;

beforeEach(async () => {
  const chatTeam = await createChatTeam(server);
  chatId = chatTeam.chatId;
  message = await chatTeam.sender.sendMessage(chatId);
  ({ account, stopAccount } = await startChatAccount(server, chatTeam.reader));
});

afterEach(() => stopAccount());

/** Leaves the phone as far behind as the restore commands in docs/server.md do, and syncs. */
async function syncAfterRestore() {
  await account.database.executeStatement('update chats set cursor = cursor - ?', [1_000_000]);
  await account.chat.replica.publishChats();
  await account.chat.syncChats();
}

test('a message that is not in the restored backup leaves the phone', async () => {
  const lostMessage = { ...message, id: randomUUID(), sequenceNumber: 2, changeSequenceNumber: 2 };
  await account.chat.replica.storeChange(lostMessage);

  await syncAfterRestore();

  expect(await listMessagesInRange(account.database, chatId, { first: 1, last: 2 })).toEqual([
    message,
  ]);
});

test('an unsent message survives a restore', async () => {
  account.outbox.sender.stop();
  await account.chat.sendMessage({ chatId, body: 'Unsent', mentions: [] });

  await syncAfterRestore();

  expect(account.chat.sendQueue.listEntries()).toHaveLength(1);
});
