import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteBlock } from '#mobile/components/chat/message/QuoteBlock.tsx';
import { ActionSheet } from '#mobile/components/ui/ActionSheet.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { translateErrorCode } from '#mobile/lib/i18n/errorMessages.ts';
import type { ThreadMessage } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

import { ReactionList } from './ReactionList.tsx';
import { ReactionPicker } from './ReactionPicker.tsx';
import { ReportSheet } from './ReportSheet.tsx';
import { useMessageActions, type FollowUpAction } from './useMessageActions.ts';
import { ViewerList } from './ViewerList.tsx';

export interface SheetTarget {
  sheet: 'actions' | 'reactions' | 'viewers' | 'report';
  message: ThreadMessage;
}

interface MessageSheetsProps {
  chat: StoredChat;
  target: SheetTarget | null;
  onFollowUp: (action: FollowUpAction, message: ThreadMessage) => void;
  onClose: () => void;
}

/** The sheets about one message. At most one of them is open. */
export function MessageSheets({
  chat,
  target,
  onFollowUp,
  onClose,
}: MessageSheetsProps): ReactNode {
  const { t } = useTranslation('chat');
  const { chat: chatService, userId } = useAccount();
  const showError = useErrorToast();
  const listActions = useMessageActions(chat, onFollowUp);
  const { sheet, message } = target ?? {};

  function setReaction({ id, chatId }: ThreadMessage, emoji: string | null): void {
    chatService.changeMessage({ type: 'react', chatId, messageId: id, emoji }).catch(showError);
    onClose();
  }

  return (
    <>
      <ActionSheet
        isVisible={sheet === 'actions'}
        actions={message ? listActions(message) : []}
        onClose={onClose}
      >
        {message && <QuoteBlock quote={message} />}
        {message?.unsent?.errorCode && (
          <Notice tone="error" message={translateErrorCode(message.unsent.errorCode)} />
        )}
        {message && !message.unsent && (
          <ReactionPicker
            selectedEmoji={message.reactions.find((reaction) => reaction.userId === userId)?.emoji}
            onPick={(emoji) => setReaction(message, emoji)}
          />
        )}
      </ActionSheet>
      <Sheet
        isVisible={sheet === 'reactions'}
        title={t('reactions.title')}
        isPadded={false}
        onClose={onClose}
      >
        {message && (
          <ReactionList
            reactions={message.reactions}
            onRemoveOwn={() => setReaction(message, null)}
          />
        )}
      </Sheet>
      <Sheet isVisible={sheet === 'viewers'} title={t('viewers.title')} onClose={onClose}>
        {message && <ViewerList message={message} memberIds={chat.memberIds} />}
      </Sheet>
      <ReportSheet
        memberIds={chat.memberIds}
        message={sheet === 'report' ? message : undefined}
        onClose={onClose}
      />
    </>
  );
}
