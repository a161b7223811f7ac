import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatAvatar } from '#mobile/components/chat/ChatAvatar.tsx';
import { ChatLoader } from '#mobile/components/chat/ChatLoader.tsx';
import { ChatMemberList } from '#mobile/components/chat/details/ChatMemberList.tsx';
import { RenameGroupSheet } from '#mobile/components/chat/details/RenameGroupSheet.tsx';
import { useBlockToggle } from '#mobile/components/chat/details/useBlockToggle.ts';
import { FailedChangeNotice } from '#mobile/components/chat/FailedChangeNotice.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useChatName } from '#mobile/lib/hooks/useChats.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

interface ChatProps {
  chat: StoredChat;
}

function GroupActions({ chat }: ChatProps): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { chat: chatService, userId } = useAccount();
  const requestConfirmation = useConfirmation();
  const [isRenaming, setIsRenaming] = useState(false);

  function confirmLeaving(): void {
    requestConfirmation({
      title: t('group.leaveTitle', { name: chat.name }),
      message: t('group.leaveMessage'),
      confirmLabel: t('group.leave'),
      isDestructive: true,
      onConfirm: () => {
        navigation.dispatch(StackActions.popToTop());
        return chatService.changeChat({ type: 'removeMember', chatId: chat.id, userId });
      },
    });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('group.rename')}
          icon="pencil-outline"
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          title={t('group.leave')}
          icon="exit-outline"
          isDestructive
          onPress={confirmLeaving}
        />
      </ListGroup>
      <RenameGroupSheet chat={chat} isVisible={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}

function ChatDetails({ chat }: ChatProps): ReactNode {
  const { t } = useTranslation('chat');
  const { changeChat } = useAccount().chat;
  const showError = useErrorToast();
  const name = useChatName(chat);
  const getBlockToggle = useBlockToggle();
  const { id: chatId, peerId, muted } = chat;
  const chatType = peerId === null ? chat.kind : 'direct';
  const blockToggle = peerId === null ? null : getBlockToggle({ userId: peerId, name });

  return (
    <Screen header={<Header title={t('details.title')} />}>
      <View style={styles.identity}>
        <ChatAvatar chat={chat} size="lg" />
        <Text variant="title" align="center">
          {name}
        </Text>
        <Text variant="bodySmall" color="onSurfaceTertiary" align="center">
          {t(`details.audience.${chatType}`)}
        </Text>
      </View>
      <FailedChangeNotice />
      <ListGroup footer={t('details.muteHint')}>
        <ListRow
          title={t('details.mute')}
          icon="notifications-off-outline"
          accessory="switch"
          isChecked={muted}
          onPress={() => void changeChat({ type: 'mute', chatId, muted: !muted }).catch(showError)}
        />
      </ListGroup>
      {blockToggle ? (
        <ListGroup>
          <ListRow {...blockToggle} title={blockToggle.label} accessory="none" />
        </ListGroup>
      ) : (
        <ChatMemberList chat={chat} />
      )}
      {chatType === 'group' && <GroupActions chat={chat} />}
    </Screen>
  );
}

export function ChatDetailsScreen({ route }: StaticScreenProps<{ chatId: string }>): ReactNode {
  return (
    <ChatLoader chatId={route.params.chatId}>{(chat) => <ChatDetails chat={chat} />}</ChatLoader>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
