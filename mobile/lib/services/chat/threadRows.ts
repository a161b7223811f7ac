import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ThreadMessage } from './pendingChanges.ts';
import type { StoredChat } from './replica.ts';

const MAX_GROUP_GAP_MINUTES = 5;

export type UnreadDivider = Pick<StoredChat, 'firstUnreadSequenceNumber' | 'unreadCount'>;

export interface ThreadRow {
  /** The same before and after the message is sent. */
  key: string;
  message: ThreadMessage;
  startsDay: boolean;
  /** Above zero on the row that follows the unread divider. */
  unreadCount: number;
  /** A group is a run of one sender's messages. */
  startsGroup: boolean;
  endsGroup: boolean;
}

export function getRowKey({ senderId, clientId }: ThreadMessage): string {
  return `${senderId}:${clientId}`;
}

export function buildThreadRows(
  storedMessages: ThreadMessage[],
  unsentMessages: ThreadMessage[],
  unread: UnreadDivider,
): ThreadRow[] {
  // A message is stored a moment before it leaves the outbox.
  const storedKeys = new Set(storedMessages.map(getRowKey));
  const messages = [
    ...storedMessages,
    ...unsentMessages.filter((message) => !storedKeys.has(getRowKey(message))),
  ];

  function isFirstUnread(message: ThreadMessage): boolean {
    return message.sequenceNumber === unread.firstUnreadSequenceNumber;
  }

  function isSameGroup(earlier?: ThreadMessage, later?: ThreadMessage): boolean {
    return (
      earlier !== undefined &&
      earlier.senderId === later?.senderId &&
      isSameDay(earlier.createdAt, later.createdAt) &&
      differenceInMinutes(later.createdAt, earlier.createdAt) < MAX_GROUP_GAP_MINUTES &&
      !isFirstUnread(later)
    );
  }

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      key: getRowKey(message),
      message,
      startsDay: !previous || !isSameDay(previous.createdAt, message.createdAt),
      unreadCount: isFirstUnread(message) ? unread.unreadCount : 0,
      startsGroup: !isSameGroup(previous, message),
      endsGroup: !isSameGroup(message, messages[index + 1]),
    };
  });
}
