import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Message } from '@bunchline/core/contract/messages.ts';
import { AttachPhotoButton } from '#mobile/components/media/AttachPhotoButton.tsx';
import { VoiceRecordButton } from '#mobile/components/media/VoiceRecordButton.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useDraft } from '#mobile/lib/hooks/useChats.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { EMPTY_DRAFT, type ChatDraft, type TextDraft } from '#mobile/lib/services/chat/drafts.ts';
import type { OutgoingMessage } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';
import type { MediaDraft } from '#mobile/lib/services/media/mediaFiles.ts';

import { ComposerBanner } from './ComposerBanner.tsx';
import { DraftPhotos } from './DraftPhotos.tsx';
import { MessageInput } from './MessageInput.tsx';

type MessageContent = Pick<OutgoingMessage, 'body' | 'mentions' | 'replyTo'>;

const NO_TEXT: MessageContent = { body: '', mentions: [] };

interface ComposerProps {
  chat: StoredChat;
  replyTo: Message | null;
  onCancelReply: () => void;
  onQueued: () => void;
}

/** Writes new messages. Its text and photos are the chat's saved draft. */
export function Composer({ chat, replyTo, onCancelReply, onQueued }: ComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const { chat: chatService, media } = useAccount();
  const { updateDraft, sendMessage, notifyTyping } = chatService;
  const showError = useErrorToast();
  const inputRef = useRef<TextInput>(null);
  const chatId = chat.id;
  const draft = useDraft(chatId);
  const hasPhotos = draft.photos.length > 0;

  const replyToId = replyTo?.id;
  useEffect(() => {
    if (replyToId !== undefined) {
      inputRef.current?.focus();
    }
  }, [replyToId]);

  function changeText(textDraft: TextDraft): void {
    updateDraft(chatId, () => textDraft);
    notifyTyping(chatId);
  }

  function addPhoto(photo: MediaDraft): void {
    updateDraft(chatId, ({ photos }) => ({ photos: [...photos, photo] }));
  }

  function removePhoto(photo: MediaDraft): void {
    updateDraft(chatId, ({ photos }) => ({ photos: photos.filter((other) => other !== photo) }));
    media.discardDraft(photo).catch(showError);
  }

  /** Each photo is one message, and `content` goes with the first. A failure restores the unsent part. */
  async function enqueueDraft(unsentDraft: ChatDraft, content: MessageContent): Promise<void> {
    const [mediaDraft, ...photos] = unsentDraft.photos;
    await sendMessage({ ...content, chatId, mediaDraft }).catch((error: unknown) => {
      updateDraft(chatId, () => unsentDraft);
      throw error;
    });
    if (photos.length > 0) {
      await enqueueDraft({ ...EMPTY_DRAFT, photos }, NO_TEXT);
    }
  }

  function sendDraft(content: MessageContent): void {
    // Cleared first, so that a second tap cannot send the same draft again.
    updateDraft(chatId, () => EMPTY_DRAFT);
    enqueueDraft(draft, { ...content, replyTo }).then(onQueued, showError);
  }

  async function sendVoiceMessage(mediaDraft: MediaDraft): Promise<void> {
    await sendMessage({ ...NO_TEXT, chatId, replyTo, mediaDraft });
    onQueued();
  }

  return (
    <MessageInput
      inputRef={inputRef}
      isCaption={hasPhotos}
      memberIds={chat.memberIds}
      draft={draft}
      onChange={changeText}
      onSubmit={sendDraft}
      leadingButton={<AttachPhotoButton onPicked={addPhoto} />}
      idleButton={!hasPhotos && <VoiceRecordButton onRecorded={sendVoiceMessage} />}
    >
      {replyTo && (
        <ComposerBanner
          quote={replyTo}
          cancelLabel={t('composer.cancelReply')}
          onCancel={onCancelReply}
        />
      )}
      {hasPhotos && <DraftPhotos chatId={chatId} photos={draft.photos} onRemove={removePhoto} />}
    </MessageInput>
  );
}
