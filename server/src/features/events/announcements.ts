import {
  findRsvpStatus,
  type EventChanges,
  type TeamEvent,
} from '@bunchline/core/contract/events.ts';
import { createEventCard } from '@bunchline/core/contract/messageCards.ts';
import { getLocalDate } from '@bunchline/core/localDate.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { Database } from '#server/database/database.ts';
import {
  postEventCard,
  replaceEventCard,
  type MessageBroadcast,
} from '#server/features/chat/messages/eventCards.ts';
import { enqueueNotification } from '#server/features/notifications/jobs.ts';
import { getTeam, listMemberIds } from '#server/features/teams/queries.ts';

import {
  describeCreation,
  describeDeletion,
  describeUpdate,
  type EventNotification,
} from './notifications.ts';

/** The change that is announced. */
interface Cause {
  transaction: Database;
  caller: TeamCaller;
  nowMs: number;
}

/** An event is upcoming until its day ends in the team's time zone. */
async function isUpcoming(
  { transaction, caller, nowMs }: Cause,
  event: TeamEvent,
): Promise<boolean> {
  const { timeZone } = await getTeam(transaction, caller);
  return event.date >= getLocalDate(nowMs, timeZone);
}

function hasDeclined(event: TeamEvent, userId: string): boolean {
  return findRsvpStatus(event, userId) === 'no';
}

async function notifyTeammates(
  { transaction, caller }: Cause,
  notification: EventNotification,
  isRecipient: (userId: string) => boolean = () => true,
): Promise<void> {
  const memberIds = await listMemberIds(transaction, caller.teamId);
  await enqueueNotification(transaction, {
    ...notification,
    kind: 'event',
    teamId: caller.teamId,
    userIds: memberIds.filter((userId) => userId !== caller.userId && isRecipient(userId)),
  });
}

/** A past event gets neither a notification nor a card. */
export async function announceCreation(
  cause: Cause,
  event: TeamEvent,
): Promise<MessageBroadcast[]> {
  if (!(await isUpcoming(cause, event))) {
    return [];
  }
  await notifyTeammates(cause, describeCreation(event));
  const card = createEventCard(event, 'created');
  return postEventCard(cause.transaction, cause.caller, card, new Date(cause.nowMs));
}

export async function announceUpdate(
  cause: Cause,
  previousEvent: TeamEvent,
  event: TeamEvent,
  changes: EventChanges,
): Promise<MessageBroadcast[]> {
  if ((await isUpcoming(cause, event)) || (await isUpcoming(cause, previousEvent))) {
    // A rider who declined may be free at the new time.
    const isRescheduled = 'date' in changes || 'startTime' in changes;
    await notifyTeammates(
      cause,
      describeUpdate(event, changes),
      (userId) => isRescheduled || !hasDeclined(event, userId),
    );
  }
  return replaceEventCard(cause.transaction, event.teamId, createEventCard(event, 'updated'));
}

export async function announceDeletion(
  cause: Cause,
  event: TeamEvent,
): Promise<MessageBroadcast[]> {
  if (await isUpcoming(cause, event)) {
    await notifyTeammates(cause, describeDeletion(event), (userId) => !hasDeclined(event, userId));
  }
  return replaceEventCard(cause.transaction, event.teamId, createEventCard(event, 'deleted'));
}
