import { getMediaPath } from '@bunchline/core/contract/media.ts';
import type { ShareableCard } from '@bunchline/core/contract/messageCards.ts';
import type {
  EditMessageRequest,
  Message,
  Quote,
  SendMessageRequest,
} from '@bunchline/core/contract/messages.ts';
import type { ReportMessageRequest } from '@bunchline/core/contract/moderation.ts';
import type { Membership } from '@bunchline/core/contract/teams.ts';
import type { ChatChange } from '#mobile/lib/api/chats.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';
import { isPending } from '#mobile/lib/services/outbox/entryStatus.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

import type { StoredChat } from './replica.ts';

export interface OutgoingMessage extends Pick<
  SendMessageRequest,
  'clientId' | 'chatId' | 'body' | 'mentions'
> {
  replyTo?: (Quote & { id: string }) | null;
  mediaDraft?: MediaDraft;
  /** Shown until the message is sent. The server receives only its id. */
  card?: ShareableCard;
}

export type MessageChange = { chatId: string; messageId: string } & (
  | { type: 'edit'; edit: EditMessageRequest }
  | { type: 'react'; emoji: string | null }
  | { type: 'delete' }
  | { type: 'report'; report: ReportMessageRequest }
);

/** A stored message, or one that is still in the outbox and whose `id` is its entry's. */
export interface ThreadMessage extends Message {
  unsent?: Pick<OutboxEntry, 'errorCode'>;
}

const EMPTY_CONTENT = {
  body: '',
  mentions: [],
  replyToId: null,
  quote: null,
  mediaPath: null,
  durationS: null,
  waveform: null,
  widthPx: null,
  heightPx: null,
  card: null,
  reactions: [],
  editedAt: null,
} satisfies Partial<Message>;

function getQueuedAt(entry: OutboxEntry): string {
  return new Date(entry.queuedAtMs).toISOString();
}

export function createUnsentMessage(
  entry: OutboxEntry<OutgoingMessage>,
  senderId: string,
): ThreadMessage {
  const { replyTo = null, mediaDraft, ...request } = entry.payload;
  return {
    ...EMPTY_CONTENT,
    ...request,
    id: entry.id,
    kind: request.card?.kind ?? 'text',
    ...mediaDraft,
    mediaPath: mediaDraft ? getMediaPath(request.chatId, mediaDraft.mediaId) : null,
    senderId,
    sequenceNumber: Infinity,
    changeSequenceNumber: 0,
    replyToId: replyTo?.id ?? null,
    quote: replyTo,
    createdAt: getQueuedAt(entry),
    deleted: false,
    unsent: { errorCode: entry.errorCode },
  };
}

function applyMessageChange(
  message: Message,
  entry: OutboxEntry<MessageChange>,
  userId: string,
): Message {
  const change = entry.payload;
  if (change.messageId !== message.id || message.deleted) {
    return message;
  }
  switch (change.type) {
    case 'edit':
      return { ...message, ...change.edit, editedAt: getQueuedAt(entry) };
    case 'react': {
      const { emoji } = change;
      const others = message.reactions.filter((reaction) => reaction.userId !== userId);
      return { ...message, reactions: emoji === null ? others : [...others, { userId, emoji }] };
    }
    case 'delete':
      return { ...message, ...EMPTY_CONTENT, deleted: true };
    case 'report':
      return message;
  }
}

/** Returns `message` as it will be once the server has the user's pending changes. */
export function applyMessageChanges(
  message: Message,
  entries: OutboxEntry<MessageChange>[],
  userId: string,
): Message {
  return entries
    .filter(isPending)
    .reduce((result, entry) => applyMessageChange(result, entry, userId), message);
}

function createEmptyGroup(entry: OutboxEntry<ChatChange>, teamId: string): StoredChat {
  return {
    id: entry.payload.chatId,
    teamId,
    kind: 'group',
    name: '',
    memberIds: [],
    peerId: null,
    ownerId: null,
    createdAt: getQueuedAt(entry),
    muted: false,
    cursor: 0,
    lastMessage: null,
    lastSequenceNumber: 0,
    readSequenceNumber: 0,
    viewedSequenceNumber: 0,
    firstUnreadSequenceNumber: null,
    unreadCount: 0,
    unreadMentionCount: 0,
  };
}

function getChangedFields(
  chat: StoredChat,
  change: ChatChange,
  userId: string,
): Partial<StoredChat> {
  switch (change.type) {
    case 'createGroup':
      return { name: change.name, ownerId: userId, memberIds: [userId, ...change.memberIds] };
    case 'createDirectChat':
      return { peerId: change.peerId, memberIds: [userId, change.peerId] };
    case 'rename':
      return { name: change.name };
    case 'addMembers':
      return { memberIds: [...new Set([...chat.memberIds, ...change.memberIds])] };
    case 'removeMember':
      return { memberIds: chat.memberIds.filter((memberId) => memberId !== change.userId) };
    case 'mute':
      return { muted: change.muted };
    case 'markRead':
      return change.sequenceNumber < chat.lastSequenceNumber
        ? {}
        : { firstUnreadSequenceNumber: null, unreadCount: 0, unreadMentionCount: 0 };
  }
}

/** Returns the user's chats as they will be once the server has the pending changes. */
export function applyChatChanges(
  storedChats: Record<string, StoredChat>,
  entries: OutboxEntry<ChatChange>[],
  { teamId, userId }: Membership,
): StoredChat[] {
  const chats = { ...storedChats };
  for (const entry of entries.filter(isPending)) {
    const chat = chats[entry.payload.chatId] ?? createEmptyGroup(entry, teamId);
    chats[chat.id] = { ...chat, ...getChangedFields(chat, entry.payload, userId) };
  }
  return Object.values(chats).filter((chat) => chat.memberIds.includes(userId));
}
