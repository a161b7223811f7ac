import { useTranslation } from 'react-i18next';

import type { SheetAction } from '#mobile/components/ui/ActionSheet.tsx';
import { useToast } from '#mobile/components/ui/Toast.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useMembership } from '#mobile/lib/hooks/useMembership.ts';
import type { ThreadMessage } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

/** An action that continues in the composer or in another sheet. */
export type FollowUpAction = 'reply' | 'edit' | 'viewers' | 'report';

/** Returns a function that lists what the user may do with a message. */
export function useMessageActions(
  chat: StoredChat,
  onFollowUp: (action: FollowUpAction, message: ThreadMessage) => void,
): (message: ThreadMessage) => SheetAction[] {
  const { t } = useTranslation('chat');
  const { chat: chatService, outbox, native } = useAccount();
  const { userId, role } = useMembership();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const requestConfirmation = useConfirmation();

  async function copyText(text: string): Promise<void> {
    await native.system.copyText(text);
    showToast(t('actions.copied'), 'success');
  }

  function confirmDeletion({ id, chatId, unsent }: ThreadMessage): void {
    requestConfirmation({
      title: t('actions.deleteTitle'),
      message: t(unsent ? 'actions.discardMessage' : 'actions.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
      onConfirm: () =>
        unsent
          ? outbox.discardEntry(id)
          : chatService.changeMessage({ type: 'delete', chatId, messageId: id }),
    });
  }

  return (message) => {
    const isOwn = message.senderId === userId;
    const isSent = !message.unsent;
    const actions: (SheetAction | false)[] = [
      Boolean(message.unsent?.errorCode) && {
        label: t('actions.retry'),
        icon: 'refresh-outline',
        onPress: () => void outbox.retryEntry(message.id).catch(showError),
      },
      isSent && {
        label: t('actions.reply'),
        icon: 'arrow-undo-outline',
        onPress: () => onFollowUp('reply', message),
      },
      isSent && {
        label: t('actions.viewers'),
        icon: 'checkmark-done-outline',
        onPress: () => onFollowUp('viewers', message),
      },
      message.body !== '' && {
        label: t('actions.copy'),
        icon: 'copy-outline',
        onPress: () => void copyText(message.body).catch(showError),
      },
      isSent &&
        isOwn &&
        message.body !== '' && {
          label: t('actions.edit'),
          icon: 'pencil-outline',
          onPress: () => onFollowUp('edit', message),
        },
      !isOwn && {
        label: t('actions.report'),
        icon: 'flag-outline',
        onPress: () => onFollowUp('report', message),
      },
      (isOwn || (role === 'admin' && chat.kind === 'team')) && {
        label: t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(message),
      },
    ];
    return actions.filter((action) => action !== false);
  };
}
