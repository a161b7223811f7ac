import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChatTeam } from '#test/builders/chat.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { chooseMessageAction, openChat, sendText } from '#test/support/app/chat.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { waitForSocket } from '#test/support/app/sync.ts';

const server = setUpServerProcess();

let team, chatId, admin, sender, reader, phone;
beforeEach(async () => {
  ({ team, chatId, admin, sender, reader } = await createChatTeam(server));
  phone = await launchSignedIn(server, admin);
  await openTab('Chat');
  await screen.findByRole('button', { name: /^Hill Club, / });
  await waitForSocket(phone);
});

const waitForServerGroups = (user, expected) =>
  waitFor(async () =>
    expect((await user.get('/chats')).body.items.slice(1)).toMatchObject(expected),
  );

describe('the list', () => {
  beforeEach(async () => {
    await sender.sendMessage(chatId);
    await sender.sendMessage(chatId, { body: 'Ready?', mentions: [admin.id] });
  });

  test('shows the unread count, the mention and the last message', async () => {
    const name = /^Hill Club, 2 unread messages, You were mentioned, Sam Sender: Ready\?/;

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('puts the unread count on its tab', async () => {
    expect(
      await screen.findByRole('tab', { name: 'Chat', value: { text: '2' } }),
    ).toBeOnTheScreen();
  });

  test('marks a chat as read without opening it', async () => {
    fireEvent(await screen.findByRole('button', { name: /2 unread messages/ }), 'longPress');
    await pressButton('Mark as read');

    await waitFor(async () => expect((await admin.findChat(chatId)).unreadCount).toBe(0));
  });
});

test('a group created offline reaches its members with its first message', async () => {
  await pressButton('New group');
  await pressControl('checkbox', 'Sam Sender');
  await pressControl('checkbox', 'Rae Reader');
  phone.setOnline(false);
  await fillField('Group name', 'Gravel');
  await pressButton('Create group');
  await sendText('Saturday?');

  phone.setOnline(true);

  await waitForServerGroups(reader, [{ name: 'Gravel', lastMessage: { body: 'Saturday?' } }]);
});

test('picking one teammate opens a two-person chat named after them', async () => {
  await pressButton('New group');
  await pressControl('checkbox', 'Sam Sender');
  await pressButton('Open chat');

  expect(await screen.findByRole('heading', { name: 'Sam Sender' })).toBeOnTheScreen();
  await waitForServerGroups(sender, [{ peerId: admin.id }]);
});

test('tapping a notification opens its message, far from the latest', async () => {
  const groupId = await sender.createGroup([admin, reader]);
  const { notifications } = phone.native;
  await sender.sendMessage(groupId, { body: 'Bring lights', mentions: [admin.id] });
  await waitFor(() => expect(notifications.history).toHaveLength(1));
  for (let count = 0; count < 28; count += 1) {
    await Promise.all([sender, reader, admin].map((user) => user.sendMessage(groupId)));
  }
  await admin.put(`/chats/${groupId}/read-position`, { sequenceNumber: 85 });
  await (await phone.getAccount()).chat.syncChats();

  notifications.tapNotification(notifications.history[0]);

  expect(await screen.findByText('Bring lights')).toBeOnTheScreen();
});

describe("a group's details", () => {
  let groupId;
  beforeEach(async () => {
    groupId = await admin.createGroup([sender], 'Climbers');
    await openChat('Climbers');
    await pressButton('Chat details');
  });

  test('rename it', async () => {
    await pressButton('Rename group');
    await fillField('Group name', 'Sprinters');
    await pressButton('Save');

    await waitForServerGroups(sender, [{ name: 'Sprinters' }]);
  });

  test('mute it', async () => {
    await pressControl('switch', 'Mute notifications');

    await waitForServerGroups(admin, [{ muted: true }]);
  });

  test('add a member', async () => {
    await pressButton('Add members');
    await pressControl('checkbox', 'Rae Reader');
    await pressButton('Add to group');

    await waitForServerGroups(reader, [{ id: groupId }]);
  });

  test('remove a member', async () => {
    await pressButton('Sam Sender');
    await pressButton('Remove from group');
    await pressDialogButton(phone, 'Remove');

    await waitForServerGroups(sender, []);
  });

  test('leave it, which erases its messages from the phone', async () => {
    const { database } = await phone.getAccount();
    const listStoredRows = () => database.selectRows('select id from messages');
    await sender.sendMessage(groupId);
    await waitFor(async () => expect(await listStoredRows()).toHaveLength(1));

    await pressButton('Leave group');
    await pressDialogButton(phone, 'Leave group');

    await waitFor(async () => expect(await listStoredRows()).toEqual([]));
  });
});

describe('moderation', () => {
  let message;
  beforeEach(async () => {
    message = await sender.sendMessage(chatId, { body: 'Buy my wheels' });
  });

  test('a report reaches the admins with its reason', async () => {
    await openChat();
    await chooseMessageAction('Buy my wheels', 'Report');
    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    await waitFor(async () =>
      expect((await admin.get(`/teams/${team.id}/reports`)).body.items).toMatchObject([
        { reason: 'spam', message: { id: message.id } },
      ]),
    );
  });

  test('a report can also block the sender', async () => {
    await openChat();
    await chooseMessageAction('Buy my wheels', 'Report');
    await pressControl('radio', 'Spam');
    await pressControl('switch', 'Also block Sam Sender');
    await screen.findByRole('switch', { checked: true });
    await pressButton('Send report');

    await waitFor(async () =>
      expect((await admin.get('/blocks')).body.items).toEqual([{ userId: sender.id }]),
    );
  });

  test('an admin deletes a reported message', async () => {
    await reader.put(`/messages/${message.id}/report`, { reason: 'spam' });

    await pressButton('Review');
    await pressButton('Delete');
    await pressDialogButton(phone, 'Delete');

    await screen.findByText('Nothing to review');
    expect((await reader.findChat(chatId)).lastMessage.deleted).toBe(true);
  });

  test('blocking a member hides their messages', async () => {
    await openChat();
    await screen.findByText('Buy my wheels');
    await pressButton('Chat details');
    await pressButton('Sam Sender');
    await pressButton('Block Sam Sender');
    await pressDialogButton(phone, 'Block');
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
  });

  test('unblocking a member shows their messages again', async () => {
    await admin.put(`/blocks/${sender.id}`);

    await pressButton('More options');
    await pressButton('Blocked members');
    await pressButton('Unblock Sam Sender');
    await pressButton('Back');

    expect(await screen.findByText('Sam Sender: Buy my wheels')).toBeOnTheScreen();
  });
});
