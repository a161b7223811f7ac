import { describe, expect, test } from 'vitest';

import { createChatTeam, listChanges } from '#test/builders/chat.ts';
import { createTeam } from '#test/builders/teams.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

describe('reports', () => {
  /** A reported reply in a group that the admin is not in. */
  async function createReport() {
    const chatTeam = await createChatTeam(server);
    const { team, admin, sender, reader } = chatTeam;
    const groupId = await sender.createGroup([reader]);
    const original = await reader.sendMessage(groupId, { body: 'Private' });
    const message = await sender.sendMessage(groupId, { body: 'Rude', replyToId: original.id });
    const messagePath = `/messages/${message.id}`;
    await reader.put(`${messagePath}/report`, { reason: 'harassment', comment: 'Again' });

    const reportsPath = `/teams/${team.id}/reports`;
    const listReports = async () => (await admin.get(reportsPath)).body.items;
    return { ...chatTeam, groupId, messagePath, reportsPath, listReports };
  }

  test('a report discloses the message but not the one that it quotes', async () => {
    const { reader, listReports } = await createReport();

    expect(await listReports()).toMatchObject([
      {
        reporterId: reader.id,
        reason: 'harassment',
        comment: 'Again',
        message: { body: 'Rude', quote: null },
      },
    ]);
  });

  test('an edit does not change what the admins review', async () => {
    const { sender, messagePath, listReports } = await createReport();

    await sender.patch(messagePath, { body: 'Polite' });

    expect(await listReports()).toMatchObject([{ message: { body: 'Rude' } }]);
  });

  test('a repeated report is stored once', async () => {
    const { reader, messagePath, listReports } = await createReport();

    await reader.put(`${messagePath}/report`, { reason: 'spam' });

    expect(await listReports()).toHaveLength(1);
  });

  test('an admin deletes a reported message, which closes the report', async () => {
    const { admin, reader, groupId, messagePath, listReports } = await createReport();

    await admin.delete(messagePath);

    expect((await listChanges(reader, groupId)).at(-1).deleted).toBe(true);
    expect(await listReports()).toEqual([]);
  });

  test("dismissing a report ends the admin's access", async () => {
    const { admin, messagePath, reportsPath, listReports } = await createReport();

    await admin.delete(`${reportsPath}/${(await listReports())[0].id}`);

    expect((await admin.delete(messagePath)).status).toBe(404);
  });

  test("another team's admin can neither delete the message nor close its report", async () => {
    const { messagePath, listReports } = await createReport();
    const other = await createTeam(server);

    await other.admin.delete(`/teams/${other.id}/reports/${(await listReports())[0].id}`);

    expect((await other.admin.delete(messagePath)).status).toBe(404);
    expect(await listReports()).toHaveLength(1);
  });

  test('a rider cannot list reports', async () => {
    const { reader, reportsPath } = await createReport();

    expect((await reader.get(reportsPath)).status).toBe(403);
  });

  test("only a chat's members can report its messages", async () => {
    const { admin, messagePath } = await createReport();

    expect((await admin.put(`${messagePath}/report`, { reason: 'spam' })).status).toBe(404);
  });
});

describe('blocks', () => {
  test("a blocked member's messages are neither unread nor the preview", async () => {
    const { chatId, admin, sender, reader } = await createChatTeam(server);
    const visibleMessage = await admin.sendMessage(chatId);
    await sender.sendMessage(chatId, { mentions: [reader.id] });

    await reader.put(`/blocks/${sender.id}`);

    expect(await reader.findChat(chatId)).toMatchObject({
      lastMessage: visibleMessage,
      unreadCount: 1,
      unreadMentionCount: 0,
    });
  });

  test('the list has the members who are still blocked', async () => {
    const { admin, sender, reader } = await createChatTeam(server);
    await reader.put(`/blocks/${sender.id}`);
    await reader.put(`/blocks/${admin.id}`);

    await reader.delete(`/blocks/${admin.id}`);

    expect((await reader.get('/blocks')).body.items).toEqual([{ userId: sender.id }]);
  });

  test('only another teammate can be blocked', async () => {
    const { admin } = await createTeam(server);
    const other = await createTeam(server);

    expect((await admin.put(`/blocks/${admin.id}`)).status).toBe(400);
    expect((await admin.put(`/blocks/${other.admin.id}`)).status).toBe(404);
  });
});
