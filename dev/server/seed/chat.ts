import assert from 'node:assert';

import { addMilliseconds } from 'date-fns/addMilliseconds';

import { listMentionedIds, type NamedUser } from '@bunchline/core/chat/mentions.ts';
import { chatSchema } from '@bunchline/core/contract/chats.ts';
import { mediaSchema, type MediaKind } from '@bunchline/core/contract/media.ts';
import type { Message, SendMessageRequest } from '@bunchline/core/contract/messages.ts';
import { ridePageSchema } from '@bunchline/core/contract/rides.ts';
import { connectChatUser, getTeamChatId, type ChatUser } from '@bunchline/test/builders/chat.ts';
import { requireSuccess } from '@bunchline/test/support/httpClient.ts';

import { drawPhoto, synthesizeVoiceMessage } from './chatMedia.ts';
import {
  DIRECT_CHAT_SCRIPT,
  GROUP_SCRIPTS,
  TEAM_CHANNEL_SCRIPT,
  type ChatScript,
  type ScriptedMessage,
} from './chatScripts.ts';
import type { SeedContext, SeedMember, SeedTeam } from './context.ts';
import { getPastTimeMs } from './pastTime.ts';
import { getRouteId } from './routes.ts';

const MESSAGE_INTERVAL_MS = 170_000;
const VIEW_INTERVAL_MS = 140_000;
/** Long enough that no message or view is in the future. */
const MIN_CONVERSATION_AGE_MS = 3_600_000;

type Member = ChatUser & NamedUser & { firstName: string };

interface ScriptedChat {
  chatId: string;
  members: Member[];
  script: ChatScript;
}

async function connectMember(url: string, { user, token, client }: SeedMember): Promise<Member> {
  const { id, email } = user;
  const name = user.displayName ?? '';
  const chatUser = await connectChatUser({ url }, { ...client, id, email, token });
  return { ...chatUser, userId: id, name, firstName: name.replace(/ .*/, '') };
}

function getMember(members: Member[], firstName: string): Member {
  const member = members.find((candidate) => candidate.firstName === firstName);
  assert(member, `No member has the first name ${firstName}`);
  return member;
}

async function uploadAttachment(
  sender: Member,
  chatId: string,
  kind: MediaKind,
): Promise<Partial<SendMessageRequest>> {
  const { bytes, ...fields } =
    kind === 'image' ? { bytes: await drawPhoto() } : synthesizeVoiceMessage();
  const upload = sender.uploadMedia(chatId, bytes, { kind });
  return { ...fields, kind, mediaId: mediaSchema.parse(await requireSuccess(upload)).id };
}

async function getLatestRideId(sender: Member, nowMs: number): Promise<string | undefined> {
  const { items } = ridePageSchema.parse(await requireSuccess(sender.get('/rides')));
  return items.find(({ startedAt }) => Date.parse(startedAt) < nowMs)?.id;
}

async function sendScriptedMessage(
  { clock }: SeedContext,
  { chatId, members }: ScriptedChat,
  { body = '', kind, reactions = {}, ...scripted }: ScriptedMessage,
  replyToId: string | undefined,
): Promise<Message> {
  const sender = getMember(members, scripted.sender);
  const message = await sender.sendMessage(chatId, {
    body,
    mentions: listMentionedIds(body, members),
    replyToId,
    ...(kind && (await uploadAttachment(sender, chatId, kind))),
    ...(scripted.routeName && {
      kind: 'route',
      cardId: await getRouteId(sender, scripted.routeName),
    }),
    ...(scripted.sharesRide && {
      kind: 'ride',
      cardId: await getLatestRideId(sender, clock.getTimeMs()),
    }),
  });

  const path = `/messages/${message.id}`;
  for (const [firstName, emoji] of Object.entries(reactions)) {
    await getMember(members, firstName).setReaction(message, emoji);
  }
  if (scripted.editedBody) {
    await requireSuccess(sender.patch(path, { body: scripted.editedBody }));
  }
  if (scripted.isDeleted) {
    await requireSuccess(sender.delete(path));
  }
  if (scripted.report) {
    const { reporter, ...request } = scripted.report;
    await requireSuccess(getMember(members, reporter).put(`${path}/report`, request));
  }
  return message;
}

async function sendConversations(context: SeedContext, chat: ScriptedChat): Promise<Message[]> {
  const { clock } = context;
  const messages: Message[] = [];
  for (const conversation of chat.script.conversations) {
    clock.setTimeMs(
      getPastTimeMs(conversation.ageDays, conversation.startHour, MIN_CONVERSATION_AGE_MS),
    );
    for (const scripted of conversation.messages) {
      clock.advanceTime(MESSAGE_INTERVAL_MS);
      const original = scripted.replyOffset ? messages.at(-scripted.replyOffset) : undefined;
      messages.push(await sendScriptedMessage(context, chat, scripted, original?.id));
    }
  }
  return messages;
}

async function viewMessages(
  { chatId, members, script }: ScriptedChat,
  messages: Message[],
): Promise<void> {
  await Promise.all(
    members.map(({ firstName, socket }, memberIndex) => {
      const viewedCount = messages.length - (script.unreadCounts[firstName] ?? 0);
      const views = messages.slice(0, viewedCount).map(({ id, createdAt }) => ({
        messageId: id,
        viewedAt: addMilliseconds(createdAt, (memberIndex + 1) * VIEW_INTERVAL_MS).toISOString(),
      }));
      return socket.emitWithAck('view:add', { chatId, views });
    }),
  );
}

async function createChats(team: SeedTeam, members: Member[]): Promise<ScriptedChat[]> {
  const chats = [
    { chatId: await getTeamChatId(team.admin.client), members, script: TEAM_CHANNEL_SCRIPT },
  ];
  for (const script of GROUP_SCRIPTS) {
    const groupMembers = script.members.map((firstName) => getMember(members, firstName));
    const owner = getMember(members, script.members[0]);
    const chatId = await owner.createGroup(groupMembers, script.name);
    chats.push({ chatId, members: groupMembers, script });
  }

  const directChat = chatSchema.parse(
    await requireSuccess(team.coach.client.put(`/direct-chats/${team.rider.user.id}`)),
  );
  chats.push({
    chatId: directChat.id,
    members: members.filter(({ userId }) => directChat.memberIds.includes(userId)),
    script: DIRECT_CHAT_SCRIPT,
  });
  return chats;
}

export async function seedChat(context: SeedContext, team: SeedTeam): Promise<void> {
  const members = await Promise.all(
    team.members.map((member) => connectMember(context.apiUrl, member)),
  );
  const messagesByChat = new Map<ScriptedChat, Message[]>();
  for (const chat of await createChats(team, members)) {
    messagesByChat.set(chat, await sendConversations(context, chat));
  }

  // The server limits a view's time to its clock.
  context.clock.setTimeMs(null);
  await Promise.all([...messagesByChat].map(([chat, messages]) => viewMessages(chat, messages)));
  for (const { socket } of members) {
    socket.close();
  }
}
