import { randomUUID } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';

import { idSchema } from '@bunchline/core/contract/common.ts';
import type { Message, SendMessageRequest } from '@bunchline/core/contract/messages.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError } from '#server/errors.ts';
import { notifyOfMessageJob } from '#server/features/chat/notifications/jobs.ts';

import type { MessageRow } from './queries.ts';

export interface Sender {
  userId: string;
  /** The session of a socket, which may have ended since the socket connected. */
  sessionId?: string;
}

export type Draft = Omit<MessageRow, 'sequenceNumber' | 'changeSequenceNumber'>;

/** The return value of the SQL function append_message. */
interface AppendResult {
  sequenceNumber: number;
  changeSequenceNumber: number;
  mentions: string[];
  memberIds: string[];
}

export interface AppendedMessage {
  row: MessageRow;
  /** The chat's members at the moment of the insert. */
  memberIds: string[];
}

export function createDraft(
  senderId: string,
  request: Omit<SendMessageRequest, 'kind'> & Pick<Message, 'kind'>,
  createdAt: Date,
): Draft {
  return {
    id: randomUUID(),
    clientId: request.clientId,
    chatId: request.chatId,
    senderId,
    kind: request.kind,
    body: request.body,
    mentions: [...new Set(request.mentions)].filter((id) => idSchema.safeParse(id).success),
    replyToId: request.replyToId ?? null,
    quote: null,
    mediaId: request.mediaId ?? null,
    durationS: null,
    waveform: request.waveform ?? null,
    widthPx: null,
    heightPx: null,
    card: null,
    reactions: [],
    createdAt,
    editedAt: null,
    deleted: false,
  };
}

function createAppendCall({ sessionId }: Sender, draft: Draft): RawBuilder<unknown> {
  const columns = {
    id: draft.id,
    client_id: draft.clientId,
    chat_id: draft.chatId,
    sender_id: draft.senderId,
    kind: draft.kind,
    body: draft.body,
    mentions: draft.mentions,
    reply_to_id: draft.replyToId,
    quote: draft.quote,
    media_id: draft.mediaId,
    duration_s: draft.durationS,
    waveform: draft.waveform,
    width_px: draft.widthPx,
    height_px: draft.heightPx,
    card: draft.card,
    reactions: draft.reactions,
    created_at: draft.createdAt,
    deleted: draft.deleted,
  };
  return sql`append_message(${columns}, ${sessionId ?? null}, ${notifyOfMessageJob.name})`;
}

/** Appends in order, in one statement. A result is null if its sender has no access to the chat. */
export async function appendMessages(
  database: Database,
  items: { sender: Sender; draft: Draft }[],
): Promise<(AppendedMessage | null)[]> {
  const calls = items.map(({ sender, draft }) => sql`(${createAppendCall(sender, draft)})`);
  const { rows } = await sql<{ column1: AppendResult | null }>`
    values ${sql.join(calls)}
  `.execute(database);
  return items.map(({ draft }, index) => {
    const result = rows[index]?.column1;
    if (!result) {
      return null;
    }
    const { sequenceNumber, changeSequenceNumber, mentions, memberIds } = result;
    return { row: { sequenceNumber, changeSequenceNumber, ...draft, mentions }, memberIds };
  });
}

export async function appendMessage(
  database: Database,
  sender: Sender,
  draft: Draft,
): Promise<AppendedMessage> {
  const [appendedMessage] = await appendMessages(database, [{ sender, draft }]);
  if (!appendedMessage) {
    throw new NotFoundError('Chat');
  }
  return appendedMessage;
}
