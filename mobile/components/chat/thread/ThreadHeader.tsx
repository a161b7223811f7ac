import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '#mobile/components/layout/Header.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { useChatName, useTypingText } from '#mobile/lib/hooks/useChats.ts';
import { useIsOnline } from '#mobile/lib/hooks/useIsOnline.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

export function ThreadHeader({ chat }: { chat: StoredChat }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const name = useChatName(chat);
  const typingText = useTypingText(chat);
  const description =
    chat.peerId === null
      ? t('memberCount', { count: chat.memberIds.length })
      : t('details.privateChat');
  return (
    <Header
      title={name}
      subtitle={isOnline ? (typingText ?? description) : t('thread.offline')}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('details.title')}
          onPress={() => navigation.navigate('ChatDetails', { chatId: chat.id })}
        />
      }
    />
  );
}
