import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatLoader } from '#mobile/components/chat/ChatLoader.tsx';
import { MemberPicker } from '#mobile/components/chat/MemberPicker.tsx';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';

export function AddChatMembersScreen({ route }: StaticScreenProps<{ chatId: string }>): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { changeChat } = useAccount().chat;
  const showError = useErrorToast();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { chatId } = route.params;
  const count = memberIds.length;

  function addMembers(): void {
    changeChat({ type: 'addMembers', chatId, memberIds }).then(
      () => navigation.goBack(),
      showError,
    );
  }

  return (
    <ChatLoader chatId={chatId}>
      {(chat) => (
        <Screen
          isScrollable={false}
          header={
            <Header title={t('group.addMembers')} subtitle={t('group.selectedCount', { count })} />
          }
          footer={count > 0 && <Button label={t('group.addSelected')} onPress={addMembers} />}
        >
          <MemberPicker
            hint={t('group.addHint')}
            excludedIds={chat.memberIds}
            selectedIds={memberIds}
            onChange={setMemberIds}
          />
        </Screen>
      )}
    </ChatLoader>
  );
}
