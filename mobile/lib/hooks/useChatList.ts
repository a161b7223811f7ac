import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { hasContent } from '#mobile/lib/services/chat/drafts.ts';
import type { ThreadMessage } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

import { useAccount } from './useAccount.ts';
import { useChats } from './useChats.ts';
import { usePendingMessageChanges, useUnsentMessages } from './useMessages.ts';

export interface ChatListItem {
  chat: StoredChat;
  /** The chat's last message, sent or not. */
  latestMessage: ThreadMessage | null;
}

function getSortKey({ chat, latestMessage }: ChatListItem): number {
  return chat.kind === 'team' ? Infinity : Date.parse((latestMessage ?? chat).createdAt);
}

/** The team channel, then the other chats by latest activity, without unused two-person chats. */
export function useChatList(): ChatListItem[] {
  const chats = useChats();
  const unsentMessages = useUnsentMessages();
  const applyChanges = usePendingMessageChanges();
  const draftChatIds = useStore(
    useAccount().chat.drafts,
    useShallow((drafts) => Object.keys(drafts).filter((chatId) => hasContent(drafts[chatId]))),
  );
  return chats
    .map((chat) => ({
      chat,
      latestMessage:
        unsentMessages.filter((message) => message.chatId === chat.id).at(-1) ??
        (chat.lastMessage && applyChanges(chat.lastMessage)),
    }))
    .filter(
      ({ chat, latestMessage }) =>
        chat.peerId === null || latestMessage !== null || draftChatIds.includes(chat.id),
    )
    .sort((first, second) => getSortKey(second) - getSortKey(first));
}
