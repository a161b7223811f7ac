import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDeliveryStatus } from '#mobile/components/chat/message/DeliveryIcon.tsx';
import { MessageBubble } from '#mobile/components/chat/message/MessageBubble.tsx';
import { ReactionPill } from '#mobile/components/chat/message/ReactionPill.tsx';
import { SwipeToReply } from '#mobile/components/chat/message/SwipeToReply.tsx';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import type { ThreadMessage } from '#mobile/lib/services/chat/pendingChanges.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';
import type { ThreadRow } from '#mobile/lib/services/chat/threadRows.ts';

import { DaySeparator, UnreadDivider } from './Separators.tsx';

const AVATAR_COLUMN_WIDTH = 34;

export interface MessageHandlers {
  onOpenActions: (message: ThreadMessage) => void;
  onOpenReactions: (message: ThreadMessage) => void;
  onReply: (message: ThreadMessage) => void;
  onPressQuote: (sequenceNumber: number) => void;
}

function RetryButton({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { outbox } = useAccount();
  const showError = useErrorToast();
  return (
    <Touchable
      feedback="fade"
      onPress={() => void outbox.retryEntry(entryId).catch(showError)}
      style={styles.retry}
    >
      <Icon name="refresh" size="xs" color="error" />
      <Text variant="captionStrong" color="error">
        {t('message.retry')}
      </Text>
    </Touchable>
  );
}

interface MessageRowProps {
  chat: StoredChat;
  row: ThreadRow;
  isHighlighted: boolean;
  handlers: MessageHandlers;
}

export function MessageRow({ chat, row, isHighlighted, handlers }: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { userId } = useAccount();
  const getName = useMemberNames();
  const { message, startsDay, unreadCount, startsGroup, endsGroup } = row;
  const isOwn = message.senderId === userId;
  const status = isOwn ? getDeliveryStatus(message, chat) : undefined;
  const showsSender = !isOwn && chat.peerId === null;
  const senderName = getName(message.senderId);

  return (
    <View>
      {startsDay && <DaySeparator instant={message.createdAt} />}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      <View
        style={[styles.row, startsGroup && styles.groupStart, isHighlighted && styles.highlighted]}
      >
        <SwipeToReply
          isEnabled={!message.deleted && !message.unsent}
          onReply={() => handlers.onReply(message)}
        >
          <View style={[isOwn ? styles.own : styles.received, showsSender && styles.indented]}>
            <View style={styles.bubbleLine}>
              {showsSender && endsGroup && (
                <Avatar name={senderName} size="xs" style={styles.avatar} />
              )}
              <MessageBubble
                message={message}
                status={status}
                senderName={showsSender && startsGroup ? senderName : undefined}
                startsGroup={startsGroup}
                onOpenActions={() => handlers.onOpenActions(message)}
                onPressQuote={handlers.onPressQuote}
              />
            </View>
            {message.reactions.length > 0 && (
              <ReactionPill
                reactions={message.reactions}
                onPress={() => handlers.onOpenReactions(message)}
              />
            )}
            {status === 'failed' && <RetryButton entryId={message.id} />}
          </View>
        </SwipeToReply>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxs / 2 },
  groupStart: { marginTop: SPACING.sm },
  highlighted: { backgroundColor: colors.barIndicator },
  own: { alignItems: 'flex-end', paddingLeft: SPACING.xxxl },
  received: { alignItems: 'flex-start', paddingRight: SPACING.xl },
  indented: { paddingLeft: AVATAR_COLUMN_WIDTH },
  bubbleLine: { flexDirection: 'row', maxWidth: '100%' },
  avatar: { position: 'absolute', bottom: 0, left: -AVATAR_COLUMN_WIDTH },
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
}));
