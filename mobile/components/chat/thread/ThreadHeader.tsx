import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChatAvatar } from '#mobile/components/chat/ChatAvatar.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SIZES } from '#mobile/constants/tokens.ts';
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
        <Touchable
          aria-label={t('details.title')}
          feedback="fade"
          onPress={() => navigation.navigate('ChatDetails', { chatId: chat.id })}
          style={styles.detailsButton}
        >
          <ChatAvatar chat={chat} size="sm" />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  detailsButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.lg,
  },
});
