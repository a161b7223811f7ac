import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { useChatName } from '#mobile/lib/hooks/useChats.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

interface ChatAvatarProps {
  chat: StoredChat;
  size: 'sm' | 'md' | 'lg';
}

/** A person is a circle. The team and its groups are rounded squares. */
export function ChatAvatar({ chat, size }: ChatAvatarProps): ReactNode {
  const name = useChatName(chat);
  return chat.kind === 'team' ? (
    <IconAvatar icon="bicycle" size={size} style={styles.square} />
  ) : (
    <Avatar name={name} size={size} style={chat.peerId === null && styles.square} />
  );
}

const styles = StyleSheet.create({ square: { borderRadius: '32%', borderCurve: 'continuous' } });
