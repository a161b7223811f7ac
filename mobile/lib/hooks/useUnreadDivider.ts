import { useState } from 'react';

import type { Message } from '@bunchline/core/contract/messages.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';
import type { UnreadDivider } from '#mobile/lib/services/chat/threadRows.ts';

import { useAccount } from './useAccount.ts';
import { useIsScreenVisible } from './useIsScreenVisible.ts';

const MIN_BACKLOG_LENGTH = 3;

/**
 * The divider stays where it was when the chat opened. Only a backlog moves it: several messages that
 * arrive in one sync, or while the screen is not visible.
 */
export function useUnreadDivider(chat: StoredChat, messages: Message[]): UnreadDivider {
  const { userId } = useAccount();
  const isScreenVisible = useIsScreenVisible();
  const [divider, setDivider] = useState<UnreadDivider>(chat);
  const [shownSequenceNumber, setShownSequenceNumber] = useState(chat.lastSequenceNumber);

  const newMessages = messages.filter((message) => message.sequenceNumber > shownSequenceNumber);
  const latestMessage = newMessages.at(-1);
  if (isScreenVisible && latestMessage) {
    setShownSequenceNumber(latestMessage.sequenceNumber);
    const unreadMessages = messages.filter(
      ({ sequenceNumber, senderId, deleted }) =>
        sequenceNumber > chat.readSequenceNumber && senderId !== userId && !deleted,
    );
    if (newMessages.length >= MIN_BACKLOG_LENGTH && unreadMessages[0]) {
      setDivider({
        firstUnreadSequenceNumber: unreadMessages[0].sequenceNumber,
        unreadCount: unreadMessages.length,
      });
    }
  }
  return divider;
}
