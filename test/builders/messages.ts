import { randomUUID } from 'node:crypto';

import type { Chat } from '@bunchline/core/contract/chats.ts';
import type { Message } from '@bunchline/core/contract/messages.ts';

const CREATED_AT = '2027-03-10T10:00:00.000Z';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    chatId: randomUUID(),
    senderId: randomUUID(),
    sequenceNumber: 1,
    changeSequenceNumber: overrides.sequenceNumber ?? 1,
    kind: 'text',
    body: 'Regroup at the top of the climb',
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
    createdAt: CREATED_AT,
    editedAt: null,
    deleted: false,
    ...overrides,
  };
}

export function buildChat(overrides: Partial<Chat> = {}): Chat {
  return {
    id: randomUUID(),
    teamId: randomUUID(),
    kind: 'group',
    name: 'Climbers',
    memberIds: [],
    peerId: null,
    ownerId: null,
    createdAt: CREATED_AT,
    changeSequenceNumber: 0,
    lastMessage: null,
    muted: false,
    readSequenceNumber: 0,
    viewedSequenceNumber: 0,
    unreadCount: 0,
    unreadMentionCount: 0,
    ...overrides,
  };
}
