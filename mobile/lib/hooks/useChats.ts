import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getDirectChatId } from '@bunchline/core/chat/directChatId.ts';
import { EMPTY_DRAFT, type ChatDraft } from '#mobile/lib/services/chat/drafts.ts';
import { applyChatChanges } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

import { useAccount } from './useAccount.ts';
import { useErrorToast } from './useErrorToast.ts';
import { useMemberNames } from './useMemberNames.ts';
import { useMembership } from './useMembership.ts';
import { useBlockedIds } from './useModeration.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';

/** The user's chats, in no particular order. It is empty only until the first sync. */
export function useChats(): StoredChat[] {
  const { replica, chatChangeQueue } = useAccount().chat;
  const storedChats = useStore(replica.chats);
  const entries = useOutboxEntries(chatChangeQueue);
  const membership = useMembership();
  return applyChatChanges(storedChats, entries, membership);
}

export function useChatName({ name, peerId }: StoredChat): string {
  const getName = useMemberNames();
  return peerId !== null && name === '' ? getName(peerId) : name;
}

export function useDraft(chatId: string): ChatDraft {
  return useStore(useAccount().chat.drafts, (drafts) => drafts[chatId] ?? EMPTY_DRAFT);
}

/** Says who is typing in the chat, if anyone is. */
export function useTypingText({ id, peerId }: StoredChat): string | undefined {
  const { t } = useTranslation('chat');
  const getName = useMemberNames();
  const blockedIds = useBlockedIds();
  const typists = useStore(
    useAccount().chat.typists,
    useShallow((allTypists) =>
      allTypists.filter(({ chatId, userId }) => chatId === id && !blockedIds.includes(userId)),
    ),
  );
  if (!typists[0]) {
    return undefined;
  }
  return peerId === null
    ? t('typing.members', { count: typists.length, name: getName(typists[0].userId) })
    : t('typing.peer');
}

/** Returns a function that starts the two-person chat with a teammate, if needed, and gives its id. */
export function useStartDirectChat(): (peerId: string) => Promise<string> {
  const { replica, changeChat } = useAccount().chat;
  const { teamId, userId } = useMembership();
  return async (peerId) => {
    const chatId = getDirectChatId(teamId, userId, peerId);
    if (!replica.findChat(chatId)?.memberIds.includes(peerId)) {
      await changeChat({ type: 'createDirectChat', chatId, peerId });
    }
    return chatId;
  };
}

/** Returns a function that opens the two-person chat with a teammate. It also works offline. */
export function useOpenDirectChat(): (peerId: string) => void {
  const navigation = useNavigation();
  const startDirectChat = useStartDirectChat();
  const showError = useErrorToast();
  return (peerId) => {
    startDirectChat(peerId)
      .then((chatId) => navigation.navigate('ChatThread', { chatId }))
      .catch(showError);
  };
}
