import type { Generated, JSONColumnType } from 'kysely';

import type { MediaKind } from '@bunchline/core/contract/media.ts';
import type { MessageCard } from '@bunchline/core/contract/messageCards.ts';
import type { MessageKind, Quote, Reaction } from '@bunchline/core/contract/messages.ts';
import type { ReportReason } from '@bunchline/core/contract/moderation.ts';

export interface ChatTables {
  chats: {
    id: Generated<string>;
    teamId: string;
    kind: 'team' | 'group';
    name: string;
    /** That of the latest message. */
    sequenceNumber: Generated<number>;
    changeSequenceNumber: Generated<number>;
    /** In joining order. */
    memberIds: string[];
    mutedIds: Generated<string[]>;
    /** Both people of a two-person chat, also while one of them is not in the team. */
    directUserIds: string[] | null;
    createdAt: Date;
  };
  chatMedia: {
    id: string;
    /** Null once the file awaits deletion. */
    chatId: string | null;
    uploaderId: string;
    kind: MediaKind;
    contentType: string;
    durationS: number | null;
    widthPx: number | null;
    heightPx: number | null;
    createdAt: Date;
  };
  messages: {
    id: string;
    clientId: string;
    chatId: string;
    senderId: string;
    sequenceNumber: number;
    changeSequenceNumber: number;
    kind: MessageKind;
    body: string;
    mentions: string[];
    replyToId: string | null;
    quote: Quote | null;
    mediaId: string | null;
    durationS: number | null;
    waveform: number[] | null;
    widthPx: number | null;
    heightPx: number | null;
    card: MessageCard | null;
    reactions: JSONColumnType<Reaction[]>;
    createdAt: Date;
    editedAt: Date | null;
    deleted: boolean;
  };
  messageViews: {
    messageId: string;
    userId: string;
    viewedAt: Date;
  };
  readPositions: {
    chatId: string;
    userId: string;
    readSequenceNumber: number;
    viewedSequenceNumber: Generated<number>;
  };
  blocks: {
    blockerId: string;
    blockedId: string;
  };
  reports: {
    id: Generated<string>;
    teamId: string;
    messageId: string;
    reporterId: string;
    reason: ReportReason;
    comment: string;
    /** A later edit does not change what the admins review. */
    reportedBody: string;
    createdAt: Date;
  };
}
