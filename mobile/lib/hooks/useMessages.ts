import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MessageView } from '@bunchline/core/contract/messages.ts';
import { fetchViews } from '#mobile/lib/api/messages.ts';
import {
  applyMessageChanges,
  createUnsentMessage,
  type ThreadMessage,
} from '#mobile/lib/services/chat/pendingChanges.ts';
import { VIEWS_QUERY_KEY } from '#mobile/lib/services/chat/views.ts';

import { useAccount } from './useAccount.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';

/** Only a message's sender gets an event for each new viewer. */
const VIEWS_REFETCH_INTERVAL_MS = 5000;

/** The queued and failed messages of all chats, oldest first. */
export function useUnsentMessages(): ThreadMessage[] {
  const { chat, userId } = useAccount();
  const entries = useOutboxEntries(chat.sendQueue);
  return entries.map((entry) => createUnsentMessage(entry, userId));
}

/** Returns a function that applies the user's queued edits, reactions and deletions to a message. */
export function usePendingMessageChanges(): (message: ThreadMessage) => ThreadMessage {
  const { chat, userId } = useAccount();
  const entries = useOutboxEntries(chat.messageChangeQueue);
  return (message) => applyMessageChanges(message, entries, userId);
}

export function useMessageViews(messageId: string): UseQueryResult<MessageView[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...VIEWS_QUERY_KEY, messageId],
    queryFn: () => fetchViews(api, messageId),
    staleTime: 0,
    refetchInterval: VIEWS_REFETCH_INTERVAL_MS,
  });
}
