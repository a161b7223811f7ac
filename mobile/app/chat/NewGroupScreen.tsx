import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupNameField, useGroupNameForm } from '#mobile/components/chat/GroupNameField.tsx';
import { MemberPicker } from '#mobile/components/chat/MemberPicker.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useStartDirectChat } from '#mobile/lib/hooks/useChats.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { chat, userId } = useAccount();
  const startDirectChat = useStartDirectChat();
  const showError = useErrorToast();
  // One id for the screen, so that a second tap cannot create a second group.
  const [groupId] = useState(() => randomUUID());
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [peerId] = memberIds;

  function openThread(chatId: string): void {
    navigation.dispatch(StackActions.replace('ChatThread', { chatId }));
  }

  const form = useGroupNameForm('', async (name) => {
    await chat.changeChat({ type: 'createGroup', chatId: groupId, name, memberIds });
    openThread(groupId);
  });

  const groupFooter = (
    <>
      <GroupNameField form={form} />
      <Button label={t('group.create')} onPress={form.submitForm} />
    </>
  );
  const directChatFooter = peerId !== undefined && (
    <Button
      label={t('group.openChat')}
      onPress={() => void startDirectChat(peerId).then(openThread, showError)}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('group.newTitle')}
          subtitle={t('group.selectedCount', { count: memberIds.length })}
        />
      }
      footer={memberIds.length > 1 ? groupFooter : directChatFooter}
    >
      <MemberPicker
        hint={t('group.newHint')}
        excludedIds={[userId]}
        selectedIds={memberIds}
        onChange={setMemberIds}
      />
    </Screen>
  );
}
