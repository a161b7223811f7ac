import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { EventMessageCard } from '@bunchline/core/contract/messageCards.ts';
import type { Message } from '@bunchline/core/contract/messages.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { Database } from '#server/database/database.ts';
import { NotFoundError } from '#server/errors.ts';
import type { ChatRow } from '#server/features/chat/queries.ts';

import { appendMessage, createDraft } from './append.ts';
import { convertToMessage, updateMessage, updateQuotes } from './queries.ts';

/** A socket event to emit once the transaction has committed. */
export interface MessageBroadcast {
  userIds: string[];
  name: 'message:new' | 'message:changed';
  message: Message;
}

function lockTeamChat(transaction: Database, teamId: string): Promise<ChatRow> {
  return transaction
    .selectFrom('chats')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('kind', '=', 'team')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Chat'));
}

/** Posts `card` in the team channel as a message of the caller. */
export async function postEventCard(
  transaction: Database,
  { teamId, userId }: TeamCaller,
  card: EventMessageCard,
  createdAt: Date,
): Promise<MessageBroadcast[]> {
  const chat = await lockTeamChat(transaction, teamId);
  const draft = createDraft(
    userId,
    { clientId: randomUUID(), chatId: chat.id, kind: 'event', body: '', mentions: [] },
    createdAt,
  );
  const { row, memberIds } = await appendMessage(transaction, { userId }, { ...draft, card });
  return [{ userIds: memberIds, name: 'message:new', message: convertToMessage(row) }];
}

/** Does nothing if the event has no card, or if the card's message has been deleted. */
export async function replaceEventCard(
  transaction: Database,
  teamId: string,
  card: EventMessageCard,
): Promise<MessageBroadcast[]> {
  const chat = await lockTeamChat(transaction, teamId);
  const message = await transaction
    .selectFrom('messages')
    .select(['id', 'chatId'])
    .where(sql<boolean>`kind = 'event' and card ->> 'id' = ${card.id}`)
    .executeTakeFirst();
  if (!message) {
    return [];
  }
  const updatedMessage = await updateMessage(transaction, message, { card });
  const replies = await updateQuotes(transaction, updatedMessage);
  return [updatedMessage, ...replies].map((row) => ({
    userIds: chat.memberIds,
    name: 'message:changed',
    message: convertToMessage(row),
  }));
}
