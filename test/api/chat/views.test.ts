import { describe, expect, test } from 'vitest';

import { connectChatUser, createChatTeam, listChanges } from '#test/builders/chat.ts';
import { insertMessageHistory } from '#test/builders/messageHistory.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

const listViews = async (user, message) =>
  (await user.get(`/messages/${message.id}/views`)).body.items;
const getTimeAfter = (message, offsetMs) =>
  new Date(Date.parse(message.createdAt) + offsetMs).toISOString();

describe('viewers', async () => {
  const { chatId, admin, sender, reader } = await createChatTeam(server);

  test('the list keeps the first time of each viewer and leaves out the sender', async () => {
    const message = await sender.sendMessage(chatId);
    server.clock.advanceTime(60_000);

    await Promise.all([
      sender.viewMessage(message),
      admin.viewMessage(message, getTimeAfter(message, 9000)),
      reader.viewMessage(message, getTimeAfter(message, 2000)),
    ]);
    await reader.viewMessage(message, getTimeAfter(message, 30_000));

    expect(await listViews(sender, message)).toEqual([
      { messageId: message.id, userId: reader.id, viewedAt: getTimeAfter(message, 2000) },
      { messageId: message.id, userId: admin.id, viewedAt: getTimeAfter(message, 9000) },
    ]);
  });

  test("a wrong clock's time is moved between the message and now", async () => {
    const message = await sender.sendMessage(chatId);
    server.clock.setTimeMs(Date.parse(getTimeAfter(message, 5000)));

    await Promise.all([
      reader.viewMessage(message, '0000-01-01T00:00:00Z'),
      admin.viewMessage(message, '9999-01-01T00:00:00Z'),
    ]);

    const times = (await listViews(sender, message)).map((view) => view.viewedAt);
    expect(times).toEqual([message.createdAt, getTimeAfter(message, 5000)]);
  });

  test('the sender is told of a view', async () => {
    const message = await sender.sendMessage(chatId);

    await reader.viewMessage(message);

    await expect
      .poll(() => sender.listEvents('view:add'))
      .toContainEqual({ chatId, messageIds: [message.id] });
    expect((await sender.findChat(chatId)).viewedSequenceNumber).toBe(message.sequenceNumber);
  });

  test('a view is not a change to resync', async () => {
    const message = await sender.sendMessage(chatId);

    await reader.viewMessage(message);

    expect(await listChanges(sender, chatId, message.changeSequenceNumber)).toEqual([]);
  });

  test('a teammate outside a group can neither add nor list views', async () => {
    const message = await sender.sendMessage(await sender.createGroup([reader]));

    await admin.viewMessage({ ...message, chatId });

    expect(await listViews(sender, message)).toEqual([]);
    expect((await admin.get(`/messages/${message.id}/views`)).status).toBe(404);
  });
});

describe('unread counts', () => {
  test('own and deleted messages do not count', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    await sender.sendMessage(chatId);
    await sender.sendMessage(chatId, { mentions: [reader.id] });
    await reader.sendMessage(chatId);
    const deleted = await sender.sendMessage(chatId, { mentions: [reader.id] });
    await sender.delete(`/messages/${deleted.id}`);

    expect(await reader.findChat(chatId)).toMatchObject({ unreadCount: 2, unreadMentionCount: 1 });
  });

  test('downloading a message does not read it', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    await sender.sendMessage(chatId);

    await listChanges(reader, chatId);

    expect((await reader.findChat(chatId)).unreadCount).toBe(1);
  });

  test('viewing a message reads the earlier ones without viewing them', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    const skipped = await sender.sendMessage(chatId);
    const viewed = await sender.sendMessage(chatId);
    await sender.sendMessage(chatId);

    await reader.viewMessage(viewed);

    expect(await reader.findChat(chatId)).toMatchObject({ readSequenceNumber: 2, unreadCount: 1 });
    expect(await listViews(sender, skipped)).toEqual([]);
  });

  test('the read position moves neither back nor past the last message', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    await sender.sendMessage(chatId);

    await reader.put(`/chats/${chatId}/read-position`, { sequenceNumber: 50 });
    await reader.put(`/chats/${chatId}/read-position`, { sequenceNumber: 0 });

    expect((await reader.findChat(chatId)).readSequenceNumber).toBe(1);
  });

  test('messages from before joining are not unread', async () => {
    const { team, chatId, sender } = await createChatTeam(server);
    await sender.sendMessage(chatId);

    const newMember = await connectChatUser(server, await team.addMember());

    expect((await newMember.findChat(chatId)).unreadCount).toBe(0);
  });

  test('only the latest 999 messages are counted', async () => {
    const { chatId, reader } = await createChatTeam(server);

    await insertMessageHistory(server.database, chatId, 3000);

    const ownMessageCount = 333;
    expect((await reader.findChat(chatId)).unreadCount).toBe(999 - ownMessageCount);
  });
});
