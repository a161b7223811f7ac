import type { ReactNode } from 'react';

import { Avatar, IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { useChatName } from '#mobile/lib/hooks/useChats.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

export function ChatAvatar({ chat, size }: { chat: StoredChat; size: 'md' | 'lg' }): ReactNode {
  const name = useChatName(chat);
  if (chat.kind === 'team') {
    return <IconAvatar icon="bicycle" size={size} />;
  }
  return chat.peerId === null ? (
    <IconAvatar icon="people" tone="info" size={size} />
  ) : (
    <Avatar name={name} size={size} />
  );
}
