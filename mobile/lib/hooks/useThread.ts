import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';
import {
  buildThreadRows,
  type ThreadRow,
  type UnreadDivider,
} from '#mobile/lib/services/chat/threadRows.ts';
import { ThreadWindow, type WindowState } from '#mobile/lib/services/chat/threadWindow.ts';

import { useAccount } from './useAccount.ts';
import { useErrorToast } from './useErrorToast.ts';
import { usePendingMessageChanges, useUnsentMessages } from './useMessages.ts';
import { useBlockedIds } from './useModeration.ts';
import { useUnreadDivider } from './useUnreadDivider.ts';

export interface Thread extends Omit<WindowState, 'messages'> {
  threadWindow: ThreadWindow;
  rows: ThreadRow[];
  divider: UnreadDivider;
}

/**
 * Opens the chat at `messageId`, or else at its first unread or latest message. The caller must be
 * keyed by the chat's id.
 */
export function useThread(chat: StoredChat, messageId: string | undefined): Thread {
  const account = useAccount();
  const showError = useErrorToast();
  const blockedIds = useBlockedIds();
  const allUnsentMessages = useUnsentMessages();
  const applyChanges = usePendingMessageChanges();
  const [threadWindow] = useState(() => new ThreadWindow(account, account.chat.replica, chat.id));
  const { messages, ...windowState } = useStore(threadWindow.store);

  async function openWindow(): Promise<void> {
    if (messageId !== undefined && (await threadWindow.focusStoredMessage(messageId))) {
      return;
    }
    await threadWindow.openRecent(chat.firstUnreadSequenceNumber ?? undefined);
    if (messageId !== undefined) {
      // A notification can reach the phone before its message does.
      await account.chat.syncChats();
      await threadWindow.focusStoredMessage(messageId);
    }
  }

  const handleOpen = useEffectEvent(() => void openWindow().catch(showError));
  useEffect(() => threadWindow.subscribeToChanges(), [threadWindow]);
  useEffect(() => handleOpen(), [messageId]);

  const storedMessages = messages
    .filter((message) => !blockedIds.includes(message.senderId))
    .map(applyChanges);
  const unsentMessages = windowState.hasNewer
    ? []
    : allUnsentMessages.filter((message) => message.chatId === chat.id);
  const divider = useUnreadDivider(chat, storedMessages);
  const rows = buildThreadRows(storedMessages, unsentMessages, divider);
  // The first row's day separator and sender name depend on the message before it, so loading that
  // message would change the row's height and shift the list.
  const isFirstRowHidden =
    windowState.hasOlder && rows[0]?.message.sequenceNumber !== windowState.focus?.sequenceNumber;
  return { ...windowState, threadWindow, divider, rows: isFirstRowHidden ? rows.slice(1) : rows };
}
