import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { getDirectChatId } from '@bunchline/core/chat/directChatId.ts';
import { buildSendRequest, createChatTeam, listChanges } from '#test/builders/chat.ts';
import { createTeam } from '#test/builders/teams.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const { admin: nonMember } = await createTeam(server);

describe('groups', async () => {
  const { team, chatId, admin, sender: owner, reader: member } = await createChatTeam(server);

  test('a group has its creator as owner and only teammates as members', async () => {
    const groupId = await owner.createGroup([member, nonMember, member]);

    expect(await member.findChat(groupId)).toMatchObject({
      kind: 'group',
      name: 'Climbers',
      ownerId: owner.id,
      memberIds: [owner.id, member.id],
    });
  });

  test('repeating the creation changes nothing', async () => {
    const path = `/chats/${randomUUID()}`;
    const first = await owner.put(path, { name: 'Sprinters', memberIds: [member.id] });

    const second = await owner.put(path, { name: 'Other', memberIds: [admin.id] });

    expect(second.body).toEqual(first.body);
  });

  test('an admin outside a group can neither read nor enter it', async () => {
    const groupId = await owner.createGroup([member]);
    const body = { name: 'Mine', memberIds: [admin.id] };

    const responses = [
      await admin.get(`/chats/${groupId}/changes`),
      await admin.put(`/chats/${groupId}`, body),
      await admin.patch(`/chats/${groupId}`, body),
      await admin.post(`/chats/${groupId}/members`, body),
    ];

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
    expect(await admin.findChat(groupId)).toBeUndefined();
  });

  test('any member may rename a group', async () => {
    const groupId = await owner.createGroup([member]);

    await member.patch(`/chats/${groupId}`, { name: ' Gravel ' });

    expect((await owner.findChat(groupId)).name).toBe('Gravel');
  });

  test('an added member gets the history as already read', async () => {
    const groupId = await owner.createGroup([member]);
    const message = await owner.sendMessage(groupId);

    await member.post(`/chats/${groupId}/members`, { memberIds: [admin.id] });

    expect(await admin.findChat(groupId)).toMatchObject({ lastMessage: message, unreadCount: 0 });
  });

  test('a member whom the owner removes loses that group only', async () => {
    const groupId = await owner.createGroup([member]);

    await owner.delete(`/chats/${groupId}/members/${member.id}`);

    expect((await member.emitMessage(buildSendRequest(groupId))).error.code).toBe('not_found');
    expect(await member.findChat(chatId)).toBeDefined();
  });

  test('only the owner may remove another member', async () => {
    const groupId = await owner.createGroup([member]);

    expect((await member.delete(`/chats/${groupId}/members/${owner.id}`)).status).toBe(403);
  });

  test('ownership passes on when the owner leaves', async () => {
    const groupId = await owner.createGroup([member, admin]);

    await owner.delete(`/chats/${groupId}/members/${owner.id}`);

    expect((await admin.findChat(groupId)).ownerId).toBe(member.id);
  });

  test("a group's messages are deleted when its last member leaves", async () => {
    const groupId = await owner.createGroup([owner]);
    await owner.sendMessage(groupId);

    await owner.delete(`/chats/${groupId}/members/${owner.id}`);

    const query = server.database.selectFrom('messages').select('id').where('chatId', '=', groupId);
    expect(await query.execute()).toEqual([]);
  });

  test('the team channel can be neither renamed nor left', async () => {
    expect((await admin.patch(`/chats/${chatId}`, { name: 'Other' })).status).toBe(403);
    expect((await member.delete(`/chats/${chatId}/members/${member.id}`)).status).toBe(403);
  });

  test('a member who leaves the team and returns is in no group', async () => {
    const rider = await team.addMember();
    await owner.createGroup([rider]);

    await rider.delete(`/teams/${team.id}/members/${rider.id}`);
    await rider.post('/memberships', { inviteCode: await team.getInviteCode() });

    expect((await rider.get('/chats')).body.items).toMatchObject([{ id: chatId }]);
  });

  test('muting applies to the caller only', async () => {
    await member.put(`/chats/${chatId}/mute`, { muted: true });

    expect((await member.findChat(chatId)).muted).toBe(true);
    expect((await owner.findChat(chatId)).muted).toBe(false);
  });
});

describe('two-person chats', () => {
  async function createPair() {
    const chatTeam = await createChatTeam(server);
    const { team, sender, reader } = chatTeam;
    return { ...chatTeam, directId: getDirectChatId(team.id, sender.id, reader.id) };
  }

  test('both people get one chat, each named after the other', async () => {
    const { sender, reader, directId } = await createPair();

    const responses = await Promise.all([
      sender.put(`/direct-chats/${reader.id}`),
      reader.put(`/direct-chats/${sender.id}`),
    ]);

    expect(responses.map((response) => response.body)).toMatchObject([
      { id: directId, name: 'Rae Reader', peerId: reader.id, ownerId: null },
      { id: directId, name: 'Sam Sender', peerId: sender.id, ownerId: null },
    ]);
  });

  test('a third person cannot be added', async () => {
    const { admin, sender, reader, directId } = await createPair();
    await sender.put(`/direct-chats/${reader.id}`);

    const response = await sender.post(`/chats/${directId}/members`, { memberIds: [admin.id] });

    expect(response.status).toBe(403);
  });

  test('a group cannot take the id of a two-person chat', async () => {
    const { admin, sender, reader, directId } = await createPair();
    const body = { name: 'Three', memberIds: [sender.id, reader.id] };

    expect((await admin.put(`/chats/${directId}`, body)).status).toBe(400);
  });

  test('the other person must be a teammate', async () => {
    const { sender } = await createPair();

    expect((await sender.put(`/direct-chats/${nonMember.id}`)).status).toBe(404);
  });

  test('a member who returns to the team gets the chat back', async () => {
    const { team, sender, reader, directId } = await createPair();
    await sender.put(`/direct-chats/${reader.id}`);
    const message = await sender.sendMessage(directId);

    await reader.delete(`/teams/${team.id}/members/${reader.id}`);
    await reader.post('/memberships', { inviteCode: await team.getInviteCode() });

    expect(await listChanges(reader, directId)).toEqual([message]);
  });
});
