import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

interface ChatActionSheetProps {
  /** Null hides the sheet. */
  chat: StoredChat | null;
  onClose: () => void;
}

export function ChatActionSheet({ chat, onClose }: ChatActionSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { changeChat } = useAccount().chat;
  const showError = useErrorToast();

  function listActions({
    id: chatId,
    muted,
    unreadCount,
    lastSequenceNumber: sequenceNumber,
  }: StoredChat): SheetAction[] {
    return [
      {
        label: t('list.markRead'),
        icon: 'checkmark-done-outline',
        isDisabled: unreadCount === 0,
        onPress: () =>
          void changeChat({ type: 'markRead', chatId, sequenceNumber }).catch(showError),
      },
      {
        label: t(muted ? 'list.unmute' : 'list.mute'),
        icon: muted ? 'notifications-outline' : 'notifications-off-outline',
        onPress: () => void changeChat({ type: 'mute', chatId, muted: !muted }).catch(showError),
      },
      {
        label: t('details.title'),
        icon: 'information-circle-outline',
        onPress: () => navigation.navigate('ChatDetails', { chatId }),
      },
    ];
  }

  return (
    <ActionSheet
      isVisible={chat !== null}
      title={chat?.name || t('details.privateChat')}
      actions={chat ? listActions(chat) : []}
      onClose={onClose}
    />
  );
}
