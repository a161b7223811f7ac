import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ShareableCard } from '@bunchline/core/contract/messageCards.ts';
import { editMessageRequestSchema, MAX_MESSAGE_LENGTH } from '@bunchline/core/contract/messages.ts';
import { ChatAvatar } from '#mobile/components/chat/ChatAvatar.tsx';
import { Button } from '#mobile/components/ui/Button.tsx';
import { Card } from '#mobile/components/ui/Card.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { ListRow } from '#mobile/components/ui/ListRow.tsx';
import { Sheet } from '#mobile/components/ui/Sheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useChatList } from '#mobile/lib/hooks/useChatList.ts';
import { useChatName } from '#mobile/lib/hooks/useChats.ts';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';
import { useBlockedIds } from '#mobile/lib/hooks/useModeration.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';

import { RideCardContent } from './RideCardContent.tsx';
import { RouteCardContent } from './RouteCardContent.tsx';

const formSchema = editMessageRequestSchema.pick({ body: true });

/** The chat list, without the two-person chats whose peer has left or is blocked. */
function useWritableChats(): StoredChat[] {
  const blockedIds = useBlockedIds();
  return useChatList()
    .map(({ chat }) => chat)
    .filter(
      ({ peerId, memberIds }) =>
        peerId === null || (memberIds.includes(peerId) && !blockedIds.includes(peerId)),
    );
}

interface ChatOptionProps {
  chat: StoredChat;
  isSelected: boolean;
  onPress: () => void;
}

function ChatOption({ chat, isSelected, onPress }: ChatOptionProps): ReactNode {
  const name = useChatName(chat);
  return (
    <ListRow
      title={name}
      accessibilityLabel={name}
      leading={<ChatAvatar chat={chat} size="sm" />}
      accessory="radio"
      isChecked={isSelected}
      onPress={onPress}
    />
  );
}

interface SendButtonProps {
  chat: StoredChat;
  isLoading: boolean;
  onPress: () => void;
}

function SendButton({ chat, ...buttonProps }: SendButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  return <Button {...buttonProps} label={t('share.send', { name: useChatName(chat) })} />;
}

interface ShareCardSheetProps {
  card: ShareableCard;
  isVisible: boolean;
  onClose: () => void;
}

/** Queues `card` for one chat, and then opens that chat. */
export function ShareCardSheet({ card, isVisible, onClose }: ShareCardSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { sendMessage } = useAccount().chat;
  const chats = useWritableChats();
  const [chatId, setChatId] = useState<string>();
  const sentChatIdRef = useRef<string>(undefined);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { body: '' } });

  const { isSubmitting, submitForm } = useFormSubmit(form, 'body', async ({ body }) => {
    if (chatId) {
      await sendMessage({ chatId, body, mentions: [], card });
      sentChatIdRef.current = chatId;
      onClose();
    }
  });

  function openSentChat(): void {
    if (sentChatIdRef.current) {
      navigation.navigate('ChatThread', { chatId: sentChatIdRef.current });
      sentChatIdRef.current = undefined;
      form.reset();
      setChatId(undefined);
    }
  }

  const selectedChat = chats.find(({ id }) => id === chatId);
  const footer = selectedChat && (
    <>
      <FormTextField
        control={form.control}
        name="body"
        label={t('composer.caption')}
        invalidMessage={t('share.captionInvalid', { maxLength: MAX_MESSAGE_LENGTH })}
      />
      <SendButton chat={selectedChat} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t('share.title')}
      subtitle={t(`share.hints.${card.kind}`)}
      footer={footer}
      onClose={onClose}
      onDismissed={openSentChat}
    >
      <Card>
        {card.kind === 'ride' ? <RideCardContent card={card} /> : <RouteCardContent card={card} />}
      </Card>
      <ListGroup title={t('share.chats')}>
        {chats.map((chat) => (
          <ChatOption
            key={chat.id}
            chat={chat}
            isSelected={chat.id === chatId}
            onPress={() => setChatId(chat.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
