import type { Insertable } from 'kysely';

import type { Block, Report } from '@bunchline/core/contract/moderation.ts';
import type { Database } from '#server/database/database.ts';
import type { Tables } from '#server/database/tables/index.ts';
import { convertToMessage } from '#server/features/chat/messages/queries.ts';

type BlockRow = Tables['blocks'];

/** Does nothing if the reporter has an open report of this message. */
export async function insertReport(
  database: Database,
  report: Insertable<Tables['reports']>,
): Promise<void> {
  await database
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listReports(database: Database, teamId: string): Promise<Report[]> {
  const rows = await database
    .selectFrom('reports')
    .innerJoin('messages', 'messages.id', 'reports.messageId')
    .selectAll('messages')
    .select(['reports.id as reportId', 'reports.createdAt as reportedAt'])
    .select(['reporterId', 'reason', 'comment', 'reportedBody'])
    .where('teamId', '=', teamId)
    .orderBy('reports.createdAt')
    .execute();
  return rows.map(
    ({ reportId, reportedAt, reporterId, reason, comment, reportedBody, ...row }) => ({
      id: reportId,
      reporterId,
      reason,
      comment,
      createdAt: reportedAt.toISOString(),
      // A report discloses one message, and a quote would disclose another.
      message: convertToMessage({
        ...row,
        body: reportedBody,
        replyToId: null,
        quote: null,
        reactions: [],
      }),
    }),
  );
}

export async function deleteReport(
  database: Database,
  teamId: string,
  reportId: string,
): Promise<void> {
  await database
    .deleteFrom('reports')
    .where('id', '=', reportId)
    .where('teamId', '=', teamId)
    .execute();
}

/** Returns whether the message had a report. */
export async function deleteReportsOfMessage(
  database: Database,
  messageId: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('reports')
    .where('messageId', '=', messageId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export function listBlocks(database: Database, blockerId: string): Promise<Block[]> {
  return database
    .selectFrom('blocks')
    .select('blockedId as userId')
    .where('blockerId', '=', blockerId)
    .orderBy('blockedId')
    .execute();
}

export async function insertBlock(database: Database, block: BlockRow): Promise<void> {
  await database
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(database: Database, block: BlockRow): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where((builder) => builder.and(block))
    .execute();
}
