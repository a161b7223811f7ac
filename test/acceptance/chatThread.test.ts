import { setTimeout } from 'node:timers/promises';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChatTeam, listChanges } from '#test/builders/chat.ts';
import { fillField, pressButton, pressDialogButton } from '#test/support/app/actions.ts';
import {
  chooseMessageAction,
  findDeliveryStatus,
  openChat,
  sendText,
} from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { waitForEmptyOutbox, waitForSocket } from '#test/support/app/sync.ts';

const server = setUpServerProcess();

let team, chatId, sender, reader, phone;
beforeEach(async () => {
  ({ team, chatId, sender, reader } = await createChatTeam(server));
  phone = await launchSignedIn(server, reader);
  await openChat();
  await waitForSocket(phone);
});

const waitForServerMessages = (expected) =>
  waitFor(async () => expect(await listChanges(sender, chatId)).toMatchObject(expected));

describe('a message that arrives while the phone is locked', () => {
  let message;
  const listViews = async () => (await sender.get(`/messages/${message.id}/views`)).body.items;
  const getUnreadCount = async () =>
    (await phone.getAccount()).chat.replica.findChat(chatId).unreadCount;

  beforeEach(async () => {
    phone.native.appState.setForeground(false);
    message = await sender.sendMessage(chatId, { body: 'Meet at the bridge' });
    await screen.findByText('Meet at the bridge');
  });

  test('stays unread and unviewed', async () => {
    // Nothing may happen here, so there is no condition to wait for.
    await setTimeout(2000);

    expect(await listViews()).toEqual([]);
    expect(await getUnreadCount()).toBe(1);
  });

  test('is viewed and read after a second on the unlocked screen', async () => {
    const unlockedAtMs = Date.now();
    phone.native.appState.setForeground(true);

    await waitFor(async () => expect(await listViews()).toMatchObject([{ userId: reader.id }]));
    const [{ viewedAt }] = await listViews();
    expect(Date.parse(viewedAt) - unlockedAtMs).toBeGreaterThan(990);
    expect(await getUnreadCount()).toBe(0);
  });
});

test('a send whose acknowledgement is lost before a restart gives one message, notification and bubble', async () => {
  await fillField('Message', 'Puncture, carry on @sa');
  await pressButton('Mention Sam Sender');
  await screen.findByDisplayValue('Puncture, carry on @Sam Sender ');
  phone.dropReplies();
  await pressButton('Send');
  await findDeliveryStatus('Sending');
  await waitForServerMessages([{ mentions: [sender.id] }]);

  phone.setOnline(false);
  phone.killApp();
  phone.setOnline(true);
  phone.launchApp();
  await openChat();

  await findDeliveryStatus('Sent');
  await waitForEmptyOutbox(phone);
  expect(screen.getAllByText(/^Puncture, carry on/)).toHaveLength(1);
  expect(await listChanges(sender, chatId)).toHaveLength(1);
  await waitFor(async () =>
    expect(await server.callFake('pushSender', 'listCalls', sender.id)).toHaveLength(1),
  );
});

test('a message that waited an hour offline fails, and a tap sends it', async () => {
  phone.setOnline(false);
  await sendText('Running late');
  await findDeliveryStatus('Sending');
  phone.clock.advanceTime(3_600_000);
  phone.setOnline(true);

  await pressButton('Not sent. Tap to retry');

  await waitForServerMessages([{ body: 'Running late' }]);
});

test('the history and the draft are there offline after a restart', async () => {
  await sender.sendMessage(chatId, { body: 'Café at ten' });
  await screen.findByText('Café at ten');
  await fillField('Message', 'See you');
  const { accountStorage } = await phone.getAccount();
  await waitFor(async () =>
    expect(await accountStorage.getItem('chatDrafts')).toContain('See you'),
  );

  phone.setOnline(false);
  phone.restartApp();
  await openChat();

  expect(await screen.findByText('Café at ten')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('See you')).toBeOnTheScreen();
});

test('an own message shows that a teammate has seen it', async () => {
  const message = await reader.sendMessage(chatId);
  await findDeliveryStatus('Sent');

  await sender.viewMessage(message);

  expect(await findDeliveryStatus('Seen')).toBeOnTheScreen();
});

test('a reply quotes the chosen message', async () => {
  const original = await sender.sendMessage(chatId, { body: 'Who leads?' });

  await chooseMessageAction('Who leads?', 'Reply');
  await screen.findByRole('button', { name: 'Cancel reply' });
  await sendText('Me');

  await waitForServerMessages([{}, { body: 'Me', replyToId: original.id }]);
});

test('a reaction made offline shows at once and is sent later', async () => {
  await sender.sendMessage(chatId, { body: 'New best' });
  await screen.findByText('New best');
  phone.setOnline(false);

  await chooseMessageAction('New best', 'React with 🔥');
  await screen.findByRole('button', { name: 'Reactions: 🔥' });
  phone.setOnline(true);

  await waitForServerMessages([{ reactions: [{ userId: reader.id, emoji: '🔥' }] }]);
});

test('editing replaces the text of an own message', async () => {
  await reader.sendMessage(chatId, { body: 'Start at 8' });

  await chooseMessageAction('Start at 8', 'Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Start at 8'), 'Start at 9');
  await pressButton('Save changes');

  await waitForServerMessages([{ body: 'Start at 9' }]);
});

test('a deleted message reads "Message deleted"', async () => {
  await reader.sendMessage(chatId, { body: 'Wrong chat' });

  await chooseMessageAction('Wrong chat', 'Delete');
  await pressDialogButton(phone, 'Delete');

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  await waitForServerMessages([{ deleted: true }]);
});

test('an edit that the server rejects is reported', async () => {
  const message = await reader.sendMessage(chatId, { body: 'Start at 8' });
  await chooseMessageAction('Start at 8', 'Edit');
  phone.setOnline(false);
  fireEvent.changeText(await screen.findByDisplayValue('Start at 8'), 'Start at 9');
  await pressButton('Save changes');

  await team.admin.delete(`/messages/${message.id}`);
  phone.setOnline(true);

  expect(await screen.findByText('Your edit wasn’t saved')).toBeOnTheScreen();
});

test('copying a message puts its text on the clipboard', async () => {
  await sender.sendMessage(chatId, { body: 'Gate code 4821' });

  await chooseMessageAction('Gate code 4821', 'Copy');

  await waitFor(() => expect(phone.native.system.clipboardText).toBe('Gate code 4821'));
});

test('a text above the limit stays in the composer, which names the limit', async () => {
  await fillField('Message', 'a'.repeat(4001));

  expect(await screen.findByText(/can have 4,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an emoji counts as one character towards the limit', async () => {
  await fillField('Message', '🚴'.repeat(4000));

  expect(await screen.findByRole('button', { name: 'Send' })).toBeEnabled();
});

test('returning to the foreground fetches a message whose broadcast was lost', async () => {
  const { socket, chat } = await phone.getAccount();
  await chat.syncChats();
  phone.native.appState.setForeground(false);
  socket.off('message:new');
  await sender.sendMessage(chatId, { body: 'Start moved to nine' });

  phone.native.appState.setForeground(true);

  expect(await screen.findByText('Start moved to nine')).toBeOnTheScreen();
});

test('messages that a reconnection brings to an open chat get the unread divider', async () => {
  phone.setOnline(false);
  for (let count = 0; count < 5; count += 1) {
    await sender.sendMessage(chatId);
  }

  phone.setOnline(true);

  expect(await screen.findByRole('heading', { name: '5 unread messages' })).toBeOnTheScreen();
});

test('tapping a link opens it', async () => {
  await sender.sendMessage(chatId, { body: 'Entries: example.org/race.' });

  fireEvent.press(await screen.findByText('example.org/race'));

  expect(phone.native.system.openedUrls).toEqual(['https://example.org/race']);
});

test('the header says who is typing', async () => {
  sender.socket.emit('typing', { chatId });

  expect(await screen.findByText('Sam Sender is typing…')).toBeOnTheScreen();
});

test('the messages of a removed member are labelled "Former member"', async () => {
  await sender.sendMessage(chatId);

  await team.removeMember(sender);

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});
