import { useEffect, type ReactNode } from 'react';

import { useAccount } from '#mobile/lib/hooks/useAccount.ts';

const MIN_VIEW_DURATION_MS = 1000;

function ViewTimer({ chatId, messageId }: { chatId: string; messageId: string }): null {
  const { recordView } = useAccount().chat;
  useEffect(() => {
    const timer = setTimeout(() => recordView(chatId, messageId), MIN_VIEW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [chatId, messageId, recordView]);
  return null;
}

interface ViewTimersProps {
  chatId: string;
  visibleMessageIds: string[];
}

/** Records a view of each message that stays visible for a second. Unmount it to cancel. */
export function ViewTimers({ chatId, visibleMessageIds }: ViewTimersProps): ReactNode {
  return visibleMessageIds.map((messageId) => (
    <ViewTimer key={messageId} chatId={chatId} messageId={messageId} />
  ));
}
