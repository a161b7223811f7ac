import { milliseconds } from 'date-fns';

import { createChatTeam } from '#test/builders/chat.ts';
import { startChatAccount } from '#test/support/app/chatAccount.ts';
import { freezeTimers } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let chatId, account, stopAccount;

beforeEach(async () => {
  const chatTeam = await createChatTeam(server);
  chatId = chatTeam.chatId;
  ({ account, stopAccount } = await startChatAccount(server, chatTeam.reader));
  freezeTimers();
});

afterEach(() => stopAccount());

async function sendAndWait() {
  await account.chat.sendMessage({ chatId, body: 'Puncture', mentions: [] });
  await jest.advanceTimersByTimeAsync(milliseconds({ minutes: 5 }));
}

test('a message fails after exactly 5 unacknowledged attempts while connected', async () => {
  const emit = jest.spyOn(account.socket, 'emit').mockReturnThis();

  await sendAndWait();

  expect(emit.mock.calls.filter(([eventName]) => eventName === 'message:send')).toHaveLength(5);
  expect(account.chat.sendQueue.listEntries()).toMatchObject([{ errorCode: 'timeout' }]);
});

test('attempts without a connection do not fail a message', async () => {
  account.socket.disconnect();

  await sendAndWait();

  expect(account.chat.sendQueue.listEntries()).toMatchObject([{ errorCode: null }]);
});
