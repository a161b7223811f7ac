import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { buildSendRequest, createChatTeam, listChanges } from '#test/builders/chat.ts';
import { waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

const createRange = (length) => Array.from({ length }, (_, index) => index + 1);

describe('delivery', () => {
  test('a new team has one empty channel', async () => {
    const { admin } = await createChatTeam(server);

    expect((await admin.get('/chats')).body.items).toMatchObject([
      { kind: 'team', name: 'Hill Club', lastMessage: null, unreadCount: 0 },
    ]);
  });

  test('the acknowledged, the live and the stored message are equal', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    const liveMessage = waitForEvent(reader.socket, 'message:new');

    const message = await sender.sendMessage(chatId, { body: `Café's "open" \\ 🚴\n$1` });

    expect(await liveMessage).toEqual(message);
    expect(await listChanges(reader, chatId)).toEqual([message]);
  });

  test('the messages of one socket keep their order without waiting for acks', async () => {
    const { chatId, sender } = await createChatTeam(server);

    const messages = await Promise.all(createRange(25).map(() => sender.sendMessage(chatId)));

    expect(messages.map((message) => message.sequenceNumber)).toEqual(createRange(25));
  });

  test('a repeated clientId acknowledges the stored message and leaves no gap', async () => {
    const { chatId, sender } = await createChatTeam(server);
    const first = await sender.sendMessage(chatId);

    expect(await sender.sendMessage(chatId, { clientId: first.clientId })).toEqual(first);
    expect((await sender.sendMessage(chatId)).sequenceNumber).toBe(2);
  });

  test('a repeat among simultaneous sends is stored once and fails none of them', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    const clientIds = createRange(5).map(() => randomUUID());

    await Promise.all(
      [...clientIds, clientIds[2]].map((clientId) => sender.sendMessage(chatId, { clientId })),
    );

    expect(await listChanges(reader, chatId)).toMatchObject(
      clientIds.map((clientId, index) => ({ clientId, sequenceNumber: index + 1 })),
    );
  });

  test("of simultaneous sends, only a non-member's are refused", async () => {
    const { chatId, sender } = await createChatTeam(server);
    const { admin: nonMember } = await createChatTeam(server);
    const users = createRange(10).flatMap(() => [sender, nonMember]);

    const acks = await Promise.all(users.map((user) => user.emitMessage(buildSendRequest(chatId))));

    expect(acks.map((ack) => ack.error?.code)).toEqual(
      users.map((user) => (user === nonMember ? 'not_found' : undefined)),
    );
  });

  test("another sender's clientId makes a separate message", async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    const { id, clientId } = await sender.sendMessage(chatId);

    expect((await reader.sendMessage(chatId, { clientId })).id).not.toBe(id);
  });

  test('mentions keep only the members of the chat, once each', async () => {
    const { admin, sender, reader } = await createChatTeam(server);
    const groupId = await sender.createGroup([reader]);
    const mentions = [admin.id, reader.id.toUpperCase(), reader.id, randomUUID(), 'nobody'];

    expect((await sender.sendMessage(groupId, { mentions })).mentions).toEqual([reader.id]);
  });

  test("a message outlives its sender's account", async () => {
    const { team, chatId, sender, reader } = await createChatTeam(server);
    const message = await sender.sendMessage(chatId);

    await sender.delete(`/teams/${team.id}/members/${sender.id}`);
    await server.database.deleteFrom('users').where('id', '=', sender.id).execute();

    expect(await listChanges(reader, chatId)).toEqual([message]);
  });
});

describe('validation', async () => {
  const { chatId, sender, reader } = await createChatTeam(server);

  test('4,000 characters are accepted', async () => {
    const body = 'é'.repeat(4000);

    expect((await sender.sendMessage(chatId, { body })).body).toBe(body);
  });

  test('4,001 characters are refused, naming the limit', async () => {
    const ack = await sender.emitMessage(buildSendRequest(chatId, { body: 'a'.repeat(4001) }));

    expect(ack.error).toEqual({ code: 'invalid_request', message: expect.stringMatching('4000') });
  });

  test.each([
    ['blank text', { body: ' \n' }],
    ['a NUL character', { body: 'a\0b' }],
    ['a photo without an upload', { kind: 'image' }],
    ['an invalid clientId', { clientId: '1' }],
  ])('%s is refused', async (_name, overrides) => {
    const ack = await sender.emitMessage(buildSendRequest(chatId, overrides));

    expect(ack.error.code).toBe('invalid_request');
  });

  test('half of a surrogate pair becomes a replacement character', async () => {
    expect((await sender.sendMessage(chatId, { body: 'cut \ud83d' })).body).toBe('cut \ufffd');
  });

  test('malformed payloads leave the socket working', async () => {
    for (const eventName of ['message:send', 'reaction:set', 'view:add', 'typing']) {
      reader.socket.emit(eventName);
      for (const payload of [null, 7, 'text', [], { clientId: {} }, Buffer.from('x'), () => {}]) {
        reader.socket.emit(eventName, payload);
        reader.socket.emit(eventName, payload, 'not a callback');
      }
    }

    expect((await reader.sendMessage(chatId)).body).toBe('hi');
  });
});

describe('limits and access', () => {
  test('the 31st message in 10 s is answered with a delay', async () => {
    const { chatId, sender } = await createChatTeam(server);

    const acks = await Promise.all(
      createRange(31).map(() => sender.emitMessage(buildSendRequest(chatId))),
    );

    expect(acks.findIndex((ack) => ack.error)).toBe(30);
    expect(acks[30].error).toMatchObject({
      code: 'rate_limited',
      retryAfterMs: expect.any(Number),
    });
  });

  test("another team's member can neither send nor read", async () => {
    const { chatId } = await createChatTeam(server);
    const { admin: nonMember } = await createChatTeam(server);

    expect((await nonMember.emitMessage(buildSendRequest(chatId))).error.code).toBe('not_found');
    expect((await nonMember.get(`/chats/${chatId}/changes`)).status).toBe(404);
    expect((await nonMember.get(`/chats/${chatId}/messages`)).status).toBe(404);
  });

  test('a removed member receives no later message', async () => {
    const { team, chatId, admin, sender, reader } = await createChatTeam(server);
    await admin.delete(`/teams/${team.id}/members/${reader.id}`);

    await Promise.all([waitForEvent(admin.socket, 'message:new'), sender.sendMessage(chatId)]);
    await reader.emitMessage(buildSendRequest(chatId));

    expect(reader.listEvents('message:new')).toEqual([]);
  });

  test.each([
    [
      'whose user was removed',
      'not_found',
      ({ team, admin, sender }) => admin.delete(`/teams/${team.id}/members/${sender.id}`),
    ],
    [
      'whose session has ended',
      'invalid_session',
      ({ sender }) =>
        server.database.deleteFrom('sessions').where('userId', '=', sender.id).execute(),
    ],
  ])('a connected socket %s can send nothing', async (_name, code, revokeAccess) => {
    const chatTeam = await createChatTeam(server);
    const { chatId, sender, reader } = chatTeam;
    const { clientId } = await sender.sendMessage(chatId);
    const message = await reader.sendMessage(chatId);

    await revokeAccess(chatTeam);

    await sender.viewMessage(message);
    const replies = [
      await sender.emitMessage(buildSendRequest(chatId)),
      await sender.emitMessage(buildSendRequest(chatId, { clientId })),
      await sender.setReaction(message, '👍'),
      await sender.socket.emitWithAck('typing', { chatId }),
    ];
    expect(replies.map((reply) => reply.error?.code)).toEqual([code, code, code, code]);
    expect((await reader.get(`/messages/${message.id}/views`)).body.items).toEqual([]);
  });

  test('message text is not logged when storing it fails', async () => {
    const { chatId, sender } = await createChatTeam(server);
    const constraint = sql`body not like 'gate code%'`;
    await server.database.schema
      .alterTable('messages')
      .addCheckConstraint('injected_failure', constraint)
      .execute();

    const ack = await sender.emitMessage(buildSendRequest(chatId, { body: 'gate code 4471' }));

    expect(ack.error.code).toBe('internal_error');
    expect(server.logLines.join('')).toContain('injected_failure');
    expect(server.logLines.join('')).not.toContain('gate code');
  });
});

test('typing reaches the other members of the chat', async () => {
  const { chatId, sender, reader } = await createChatTeam(server);

  sender.socket.emit('typing', { chatId });

  expect(await waitForEvent(reader.socket, 'typing')).toEqual({ chatId, userId: sender.id });
});
