import { waitFor } from '@testing-library/react-native';

import { ThreadWindow } from '@bunchline/mobile/lib/services/chat/threadWindow.ts';
import { connectChatUser, createChatTeam } from '#test/builders/chat.ts';
import { startChatAccount } from '#test/support/app/chatAccount.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let chatId, admin, sender, reader, firstMessage;
let phone, account, stopAccount, threadWindow;

// Five senders, to stay below the rate limit. `reader` has read all 150 messages and `admin` none.
beforeAll(async () => {
  const chatTeam = await createChatTeam(server);
  ({ chatId, admin, sender, reader } = chatTeam);
  for (let senderCount = 0; senderCount < 5; senderCount += 1) {
    const user = await connectChatUser(server, await chatTeam.team.addMember());
    const messages = await Promise.all(Array.from({ length: 30 }, () => user.sendMessage(chatId)));
    firstMessage ??= messages[0];
  }
  await reader.put(`/chats/${chatId}/read-position`, { sequenceNumber: 150 });
});

afterEach(() => stopAccount());

async function openWindowAs(user) {
  ({ phone, account, stopAccount } = await startChatAccount(server, user));
  threadWindow = new ThreadWindow(account, account.chat.replica, chatId);
  threadWindow.subscribeToChanges();
  await threadWindow.openRecent();
}

function expectRange(first, last) {
  expect(threadWindow.store.getState().messages.map((message) => message.sequenceNumber)).toEqual(
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
}

test('older pages are fetched until the first message', async () => {
  await openWindowAs(reader);
  expectRange(101, 150);

  await threadWindow.loadOlder();
  await threadWindow.loadOlder();

  expectRange(1, 150);
  expect(threadWindow.store.getState().hasOlder).toBe(false);
});

test('an older page that is not stored fails offline and leaves the window as it is', async () => {
  await openWindowAs(reader);
  phone.setOnline(false);

  await expect(threadWindow.loadOlder()).rejects.toMatchObject({ code: 'network_error' });
  expectRange(101, 150);
});

test('focusing a distant message loads only the messages around it', async () => {
  await openWindowAs(reader);

  await threadWindow.focusMessage(30);

  expectRange(5, 80);
});

test('newer pages lead from a distant message back to the latest', async () => {
  await openWindowAs(reader);
  await threadWindow.focusMessage(30);

  await threadWindow.loadNewer();
  await threadWindow.loadNewer();

  expectRange(5, 150);
  expect(threadWindow.store.getState().hasNewer).toBe(false);
});

test('a change to a message outside the window does not add it', async () => {
  await openWindowAs(reader);

  const { message } = await sender.setReaction(firstMessage, '👍');

  await waitFor(() =>
    expect(account.chat.replica.findChat(chatId).cursor).toBe(message.changeSequenceNumber),
  );
  expectRange(101, 150);
});

test('the first sync stores every unread message, so the chat opens at the first one offline', async () => {
  await openWindowAs(admin);
  phone.setOnline(false);

  await threadWindow.openRecent(account.chat.replica.findChat(chatId).firstUnreadSequenceNumber);

  expectRange(1, 51);
});
