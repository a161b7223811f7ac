import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import {
  buildSendRequest,
  connectChatUser,
  createChatTeam,
  listChanges,
} from '#test/builders/chat.ts';
import { buildWav } from '#test/builders/media.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { listPushes } from '#test/support/pushes.ts';
import { waitForEvent } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

describe('push', () => {
  test('a message notifies the other members', async () => {
    const { team, chatId, sender, reader } = await createChatTeam(server);

    const { id } = await sender.sendMessage(chatId);

    expect(await listPushes(server, reader)).toEqual([
      {
        userId: reader.id,
        title: 'Sam Sender in Hill Club',
        body: 'hi',
        data: {
          kind: 'message',
          sourceId: id,
          teamId: team.id,
          path: `chats/${chatId}?messageId=${id}`,
        },
      },
    ]);
    expect(await listPushes(server, sender)).toEqual([]);
  });

  test('a voice message in a two-person chat names only its sender and kind', async () => {
    const { sender, reader } = await createChatTeam(server);
    const { body: chat } = await sender.put(`/direct-chats/${reader.id}`);

    await sender.sendMedia(chat.id, 'voice', buildWav(2));

    expect(await listPushes(server, reader)).toMatchObject([
      { title: 'Sam Sender', body: 'Voice message' },
    ]);
  });

  test('a muted chat notifies of mentions only', async () => {
    const { sender, reader } = await createChatTeam(server);
    const groupId = await sender.createGroup([reader]);
    await reader.put(`/chats/${groupId}/mute`, { muted: true });

    await sender.sendMessage(groupId);
    await sender.sendMessage(groupId, { mentions: [reader.id] });

    expect(await listPushes(server, reader)).toMatchObject([
      { title: 'Sam Sender mentioned you in Climbers', data: { kind: 'mention' } },
    ]);
  });

  test("one member's mute leaves the others notified", async () => {
    const { chatId, admin, sender, reader } = await createChatTeam(server);
    await reader.put(`/chats/${chatId}/mute`, { muted: true });

    await sender.sendMessage(chatId);

    expect(await listPushes(server, admin)).toHaveLength(1);
    expect(await listPushes(server, reader)).toEqual([]);
  });

  test('not even a mention by a blocked member notifies', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    await reader.put(`/blocks/${sender.id}`);

    await sender.sendMessage(chatId, { mentions: [reader.id] });

    expect(await listPushes(server, reader)).toEqual([]);
  });

  test('an edit notifies only the newly mentioned', async () => {
    const { chatId, admin, sender, reader } = await createChatTeam(server);
    await reader.put(`/chats/${chatId}/mute`, { muted: true });
    const { id } = await sender.sendMessage(chatId, { mentions: [admin.id] });
    await waitForJobs(server);

    await sender.patch(`/messages/${id}`, { body: 'Both', mentions: [admin.id, reader.id] });

    expect(await listPushes(server, admin)).toMatchObject([{ body: 'hi' }]);
    expect(await listPushes(server, reader)).toMatchObject([{ body: 'Both' }]);
  });

  test('a retry after a lost ack and a restart gives one message and one notification', async () => {
    const { chatId, sender, reader } = await createChatTeam(server);
    const request = buildSendRequest(chatId, { body: 'Puncture, carry on', mentions: [reader.id] });
    sender.socket.emit('message:send', request);
    await waitForEvent(reader.socket, 'message:new');
    sender.socket.disconnect();

    const restartedSender = await connectChatUser(server, sender);
    const ack = await restartedSender.emitMessage(request);

    expect(await listChanges(reader, chatId)).toEqual([ack.message]);
    expect(await listPushes(server, reader)).toHaveLength(1);
  });
});

describe('mention email', () => {
  async function createMention() {
    const chatTeam = await createChatTeam(server);
    const { chatId, sender, reader } = chatTeam;
    const message = await sender.sendMessage(chatId, {
      body: 'Bring tubes',
      mentions: [reader.id],
    });
    await waitForJobs(server);
    return { ...chatTeam, message };
  }

  /** Runs the jobs that are due within `minutes`, then lists the user's mention mails. */
  async function listMailsAfter(minutes, user) {
    await sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs
      where run_at <= now() + make_interval(mins => ${minutes})
    `.execute(server.database);
    await waitForJobs(server);
    return server.mailer.listMails(user.email).filter((mail) => mail.subject.includes('mentioned'));
  }

  test('an unread mention is emailed after 10 minutes', async () => {
    const { reader } = await createMention();

    expect(await listMailsAfter(9, reader)).toEqual([]);
    expect(await listMailsAfter(10, reader)).toMatchObject([
      {
        subject: 'Sam Sender mentioned you in Hill Club',
        text: expect.stringContaining('Bring tubes'),
      },
    ]);
  });

  test.each([
    ['the mention is read', ({ reader, message }) => reader.viewMessage(message)],
    ['the rider turns them off', ({ reader }) => reader.patch('/me', { mentionEmails: false })],
    ['the message is deleted', ({ sender, message }) => sender.delete(`/messages/${message.id}`)],
    ['the sender is blocked', ({ reader, sender }) => reader.put(`/blocks/${sender.id}`)],
    [
      'the rider is removed',
      ({ team, admin, reader }) => admin.delete(`/teams/${team.id}/members/${reader.id}`),
    ],
  ])('no email is sent once %s', async (_name, cancelEmail) => {
    const mention = await createMention();

    await cancelEmail(mention);

    expect(await listMailsAfter(10, mention.reader)).toEqual([]);
  });
});
