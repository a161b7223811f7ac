import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import type { EditMessageRequest, Message } from '@bunchline/core/contract/messages.ts';
import { AttachPhotoButton } from '#mobile/components/media/AttachPhotoButton.tsx';
import { VoiceRecordButton } from '#mobile/components/media/VoiceRecordButton.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import type { TextDraft } from '#mobile/lib/services/chat/chatService.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';

import { ComposerBanner } from './ComposerBanner.tsx';
import { MessageInput } from './MessageInput.tsx';

const EMPTY_DRAFT: TextDraft = { text: '', pickedUsers: [] };

interface ComposerProps {
  chat: StoredChat;
  replyTo: Message | null;
  onCancelReply: () => void;
  onQueued: () => void;
}

/** Writes new messages. Its text is the chat's saved draft. */
export function Composer({ chat, replyTo, onCancelReply, onQueued }: ComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const { drafts, sendMessage, notifyTyping } = useAccount().chat;
  const showError = useErrorToast();
  const inputRef = useRef<TextInput>(null);
  const chatId = chat.id;
  const draft = useStore(drafts, (draftsByChatId) => draftsByChatId[chatId] ?? EMPTY_DRAFT);

  const replyToId = replyTo?.id;
  useEffect(() => {
    if (replyToId !== undefined) {
      inputRef.current?.focus();
    }
  }, [replyToId]);

  function changeDraft(changedDraft: TextDraft): void {
    drafts.setState({ [chatId]: changedDraft });
    notifyTyping(chatId);
  }

  function sendText(content: EditMessageRequest): void {
    // Cleared first, so that a second tap cannot send the same text again.
    drafts.setState({ [chatId]: undefined });
    sendMessage({ ...content, chatId, replyTo }).then(onQueued, (error: unknown) => {
      drafts.setState({ [chatId]: draft });
      showError(error);
    });
  }

  async function sendMedia(mediaDraft: MediaDraft): Promise<void> {
    await sendMessage({ chatId, body: '', mentions: [], replyTo, mediaDraft });
    onQueued();
  }

  return (
    <MessageInput
      inputRef={inputRef}
      memberIds={chat.memberIds}
      draft={draft}
      onChange={changeDraft}
      onSubmit={sendText}
      leadingButton={<AttachPhotoButton onPicked={sendMedia} />}
      idleButton={<VoiceRecordButton onRecorded={sendMedia} />}
      banner={
        replyTo && (
          <ComposerBanner
            quote={replyTo}
            cancelLabel={t('composer.cancelReply')}
            onCancel={onCancelReply}
          />
        )
      }
    />
  );
}
