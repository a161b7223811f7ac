import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditMessageRequest, Message } from '@bunchline/core/contract/messages.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

import { ComposerBanner } from './ComposerBanner.tsx';
import { MessageInput } from './MessageInput.tsx';

interface MessageEditorProps {
  chat: StoredChat;
  message: Message;
  onClose: () => void;
}

/** Replaces the composer while a message is edited, and leaves the chat's draft as it is. */
export function MessageEditor({ chat, message, onClose }: MessageEditorProps): ReactNode {
  const { t } = useTranslation('chat');
  const { changeMessage } = useAccount().chat;
  const showError = useErrorToast();
  const pickedUsers = useNamedUsers(message.mentions);
  const [draft, setDraft] = useState({ text: message.body, pickedUsers });

  async function saveEdit(edit: EditMessageRequest): Promise<void> {
    if (edit.body !== message.body) {
      await changeMessage({ type: 'edit', chatId: chat.id, messageId: message.id, edit });
    }
    onClose();
  }

  return (
    <MessageInput
      isCaption={message.kind !== 'text'}
      isEditing
      memberIds={chat.memberIds}
      draft={draft}
      onChange={setDraft}
      onSubmit={(edit) => void saveEdit(edit).catch(showError)}
    >
      <ComposerBanner
        quote={message}
        title={t('composer.editing')}
        cancelLabel={t('composer.cancelEdit')}
        onCancel={onClose}
      />
    </MessageInput>
  );
}
