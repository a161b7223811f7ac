import { describe, expect, test } from 'vitest';

import { buildSendRequest, createChatTeam, listChanges } from '#test/builders/chat.ts';
import { insertMessageHistory } from '#test/builders/messageHistory.ts';
import { waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

async function createThread() {
  const chatTeam = await createChatTeam(server);
  const { chatId, sender, reader } = chatTeam;
  const original = await sender.sendMessage(chatId, { body: 'Meet at nine' });
  const reply = await reader.sendMessage(chatId, { body: 'Fine', replyToId: original.id });
  return { ...chatTeam, original, reply, originalPath: `/messages/${original.id}` };
}

describe('paging', async () => {
  const { chatId, sender, reader } = await createChatTeam(server);
  await insertMessageHistory(server.database, chatId, 1050);
  const getPage = async (query = '') =>
    (await reader.get(`/chats/${chatId}/messages${query}`)).body;
  const listSequenceNumbers = (messages) => messages.map((message) => message.sequenceNumber);

  test('the first page has the latest messages, oldest first', async () => {
    const page = await getPage('?limit=3');

    expect(listSequenceNumbers(page.items)).toEqual([1048, 1049, 1050]);
    expect(page.hasMore).toBe(true);
  });

  test('paging backwards ends at the first message', async () => {
    const page = await getPage('?before=4&limit=3');

    expect(listSequenceNumbers(page.items)).toEqual([1, 2, 3]);
    expect(page.hasMore).toBe(false);
  });

  test('the changes from cursor 0 span pages and have every message once', async () => {
    const expected = Array.from({ length: 1050 }, (_, index) => index + 1);

    expect(listSequenceNumbers(await listChanges(reader, chatId))).toEqual(expected);
  });

  test("the changes from a page's cursor are those made after it", async () => {
    const { items, cursor } = await getPage();

    const { message } = await sender.setReaction(items[0], '👍');

    expect(await listChanges(reader, chatId, cursor)).toEqual([message]);
  });
});

describe('replies', () => {
  test('a reply quotes its original', async () => {
    const { sender, reply } = await createThread();

    expect(reply.quote).toEqual({
      sequenceNumber: 1,
      senderId: sender.id,
      kind: 'text',
      body: 'Meet at nine',
      deleted: false,
    });
  });

  test('a long original is cut between characters', async () => {
    const { chatId, sender } = await createChatTeam(server);
    const original = await sender.sendMessage(chatId, { body: `a${'🚴'.repeat(300)}` });

    const reply = await sender.sendMessage(chatId, { replyToId: original.id });

    expect(reply.quote.body).toBe(`a${'🚴'.repeat(199)}`);
  });

  test('a reply cannot quote another chat', async () => {
    const { sender, reader, original } = await createThread();
    const groupId = await sender.createGroup([reader]);

    const ack = await sender.emitMessage(buildSendRequest(groupId, { replyToId: original.id }));

    expect(ack.error.code).toBe('invalid_reply');
  });

  test('replies that race a deletion keep none of its text', async () => {
    const { chatId, sender, reader, original, originalPath } = await createThread();

    await Promise.all([
      ...Array.from({ length: 20 }, () => reader.sendMessage(chatId, { replyToId: original.id })),
      sender.delete(originalPath),
    ]);

    expect(JSON.stringify(await listChanges(reader, chatId))).not.toContain(original.body);
  });
});

describe('editing', () => {
  test('an edit reaches the message and its quotes, live and on resync', async () => {
    const { chatId, sender, reader, reply, originalPath } = await createThread();

    await sender.patch(originalPath, { body: 'Meet at ten' });

    const changes = await listChanges(reader, chatId, reply.changeSequenceNumber);
    expect(changes).toMatchObject([
      { sequenceNumber: 1, body: 'Meet at ten', editedAt: expect.any(String) },
      { sequenceNumber: 2, quote: { body: 'Meet at ten' }, editedAt: null },
    ]);
    await expect
      .poll(() => new Set(reader.listEvents('message:changed')))
      .toEqual(new Set(changes));
  });

  test("not even an admin may edit another member's message", async () => {
    const { admin, originalPath } = await createThread();

    expect((await admin.patch(originalPath, { body: 'Cancelled' })).status).toBe(403);
  });

  test('text cannot be edited to nothing', async () => {
    const { sender, originalPath } = await createThread();

    expect((await sender.patch(originalPath, { body: ' ' })).status).toBe(400);
  });

  test('an edit cannot restore a deleted message', async () => {
    const { sender, originalPath } = await createThread();
    await sender.delete(originalPath);

    expect((await sender.patch(originalPath, { body: 'Back' })).body.code).toBe('message_deleted');
  });
});

describe('deleting', () => {
  test('a deletion erases the body and reactions, also in quotes', async () => {
    const { chatId, sender, reader, original, originalPath } = await createThread();
    await reader.setReaction(original, '👍');

    await sender.delete(originalPath);

    expect(await listChanges(reader, chatId)).toMatchObject([
      { id: original.id, deleted: true, body: '', reactions: [] },
      { body: 'Fine', quote: { deleted: true, body: '' } },
    ]);
  });

  test("a deletion erases the chat's preview", async () => {
    const { chatId, sender, reader, reply } = await createThread();

    await reader.delete(`/messages/${reply.id}`);

    const { lastMessage } = await sender.findChat(chatId);
    expect(lastMessage).toMatchObject({ deleted: true, body: '', quote: null });
  });

  test('a repeated send does not restore a deleted message', async () => {
    const { chatId, sender, original, originalPath } = await createThread();
    await sender.delete(originalPath);

    expect((await sender.sendMessage(chatId, { clientId: original.clientId })).deleted).toBe(true);
  });

  test.each([
    ['admin', 204],
    ['reader', 403],
  ])("deleting another's team channel message as %s gives %i", async (name, status) => {
    const thread = await createThread();

    expect((await thread[name].delete(thread.originalPath)).status).toBe(status);
  });

  test('an admin cannot delete an unreported message of a group', async () => {
    const { admin, sender } = await createChatTeam(server);
    const message = await sender.sendMessage(await sender.createGroup([admin]));

    expect((await admin.delete(`/messages/${message.id}`)).status).toBe(403);
  });
});

describe('reactions', () => {
  test("a reaction reaches the chat's members", async () => {
    const { sender, reader, original } = await createThread();
    const liveMessage = waitForEvent(sender.socket, 'reaction:set');

    await reader.setReaction(original, '🚴🏽‍♀️');

    expect((await liveMessage).reactions).toEqual([{ userId: reader.id, emoji: '🚴🏽‍♀️' }]);
  });

  test("a second reaction replaces the user's first", async () => {
    const { admin, reader, original } = await createThread();
    await Promise.all([reader.setReaction(original, '👍'), admin.setReaction(original, '🔥')]);

    expect((await reader.setReaction(original, '❤️')).message.reactions).toEqual([
      { userId: admin.id, emoji: '🔥' },
      { userId: reader.id, emoji: '❤️' },
    ]);
  });

  test('null removes the reaction', async () => {
    const { reader, original } = await createThread();
    await reader.setReaction(original, '👍');

    expect((await reader.setReaction(original, null)).message.reactions).toEqual([]);
  });

  test('text is not a reaction', async () => {
    const { reader, original } = await createThread();

    expect((await reader.setReaction(original, 'yes')).error.code).toBe('invalid_request');
  });

  test('a deleted message takes no reaction', async () => {
    const { sender, reader, original, originalPath } = await createThread();
    await sender.delete(originalPath);

    expect((await reader.setReaction(original, '👍')).message.reactions).toEqual([]);
  });
});
