import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useChats } from '#mobile/lib/hooks/useChats.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

/** Syncs, and shows the loading, offline or error state until that has succeeded. */
export function SyncFallback({ children }: { children?: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const { mutate, error, isSuccess } = useMutation({ mutationFn: useAccount().chat.syncChats });
  useEffect(() => {
    if (isOnline) {
      mutate();
    }
  }, [isOnline, mutate]);
  return isSuccess ? (
    children
  ) : (
    <QueryFallback query={{ error, isPaused: !isOnline, refetch: mutate }} />
  );
}

interface ChatLoaderProps {
  chatId: string;
  children: (chat: StoredChat) => ReactNode;
}

/** Renders the screen of a chat. A link can name one that is not stored yet, or no longer. */
export function ChatLoader({ chatId, children }: ChatLoaderProps): ReactNode {
  const { t } = useTranslation('chat');
  const chat = useChats().find((candidate) => candidate.id === chatId);
  if (chat) {
    return children(chat);
  }
  return (
    <Screen header={<Header />}>
      <SyncFallback key={chatId}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('thread.missingTitle')}
          message={t('thread.missingMessage')}
        />
      </SyncFallback>
    </Screen>
  );
}
