import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@bunchline/core/contract/messages.ts';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { useChatName } from '#mobile/lib/hooks/useChats.ts';
import { useBlockActions, useBlockedIds } from '#mobile/lib/hooks/useModeration.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

import { Composer } from './Composer.tsx';
import { MessageEditor } from './MessageEditor.tsx';

export interface ComposerTarget {
  action: 'reply' | 'edit';
  message: Message;
}

interface ComposerAreaProps {
  chat: StoredChat;
  target: ComposerTarget | null;
  onClearTarget: () => void;
  onQueued: () => void;
}

/** The composer, the editor, or the reason why the user cannot write in this chat. */
export function ComposerArea({
  chat,
  target,
  onClearTarget,
  onQueued,
}: ComposerAreaProps): ReactNode {
  const { t } = useTranslation('chat');
  const name = useChatName(chat);
  const blockedIds = useBlockedIds();
  const { unblockUser } = useBlockActions();
  const { peerId } = chat;

  if (peerId !== null && blockedIds.includes(peerId)) {
    return (
      <Notice
        tone="neutral"
        message={t('thread.peerBlocked', { name })}
        action={{ label: t('blocks.unblock'), onPress: () => unblockUser(peerId) }}
      />
    );
  }
  if (peerId !== null && !chat.memberIds.includes(peerId)) {
    return <Notice tone="neutral" message={t('thread.peerLeft')} />;
  }
  if (target?.action === 'edit') {
    return (
      <MessageEditor
        key={target.message.id}
        chat={chat}
        message={target.message}
        onClose={onClearTarget}
      />
    );
  }
  return (
    <Composer
      chat={chat}
      replyTo={target?.message ?? null}
      onCancelReply={onClearTarget}
      onQueued={onQueued}
    />
  );
}
