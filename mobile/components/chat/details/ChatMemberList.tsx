import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamedUser } from '@bunchline/core/chat/mentions.ts';
import { ActionSheet, type SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { Avatar, IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useOpenDirectChat } from '#mobile/lib/hooks/useChats.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

import { useBlockToggle } from './useBlockToggle.ts';

/** The members of the team channel or of a named group, with what the user may do about each. */
export function ChatMemberList({ chat }: { chat: StoredChat }): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const members = [
    ...useNamedUsers([account.userId]),
    ...useNamedUsers(chat.memberIds.filter((memberId) => memberId !== account.userId)),
  ];
  const openDirectChat = useOpenDirectChat();
  const getBlockToggle = useBlockToggle();
  const requestConfirmation = useConfirmation();
  const [selectedMember, setSelectedMember] = useState<NamedUser | null>(null);

  function confirmRemoval({ userId, name }: NamedUser): void {
    requestConfirmation({
      title: t('group.removeTitle', { name }),
      message: t('group.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
      onConfirm: () => account.chat.changeChat({ type: 'removeMember', chatId: chat.id, userId }),
    });
  }

  function listActions(member: NamedUser): SheetAction[] {
    const actions: SheetAction[] = [
      {
        label: t('details.sendMessage'),
        icon: 'chatbubble-outline',
        onPress: () => openDirectChat(member.userId),
      },
      getBlockToggle(member),
    ];
    if (chat.ownerId === account.userId) {
      actions.push({
        label: t('group.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      });
    }
    return actions;
  }

  return (
    <>
      <ListGroup title={t('memberCount', { count: members.length })}>
        {chat.kind === 'group' && (
          <ListRow
            title={t('group.addMembers')}
            leading={<IconAvatar icon="person-add" />}
            onPress={() => navigation.navigate('AddChatMembers', { chatId: chat.id })}
          />
        )}
        {members.map((member) => (
          <ListRow
            key={member.userId}
            title={member.userId === account.userId ? t('you') : member.name}
            leading={<Avatar name={member.name} />}
            trailing={member.userId === chat.ownerId && <StatusPill label={t('group.owner')} />}
            onPress={member.userId === account.userId ? undefined : () => setSelectedMember(member)}
          />
        ))}
      </ListGroup>
      <ActionSheet
        isVisible={selectedMember !== null}
        title={selectedMember?.name}
        actions={selectedMember ? listActions(selectedMember) : []}
        onClose={() => setSelectedMember(null)}
      />
    </>
  );
}
