import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ChatAvatar } from '#mobile/components/chat/ChatAvatar.tsx';
import { DeliveryIcon, getDeliveryStatus } from '#mobile/components/chat/message/DeliveryIcon.tsx';
import { summarizeMessage } from '#mobile/components/chat/message/summarizeMessage.ts';
import { CountBadge } from '#mobile/components/ui/CountBadge.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { GUTTER, MAX_FONT_SCALE, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import type { ChatListItem } from '#mobile/lib/hooks/useChatList.ts';
import { useChatName, useTypingText } from '#mobile/lib/hooks/useChats.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';

function usePreviewText({ chat, latestMessage }: ChatListItem): string {
  const { t } = useTranslation('chat');
  const { userId } = useAccount();
  const getName = useMemberNames();
  if (!latestMessage) {
    return t('list.noMessages');
  }
  const text = summarizeMessage(latestMessage, t);
  const name = latestMessage.senderId === userId ? t('you') : getName(latestMessage.senderId);
  return chat.peerId === null ? t('list.preview', { name, text }) : text;
}

function useActivityTime(instant: string | undefined): string | undefined {
  const { formatTime, formatRelativeDay } = useFormatters();
  const todayMs = useTodayMs();
  if (instant === undefined) {
    return undefined;
  }
  return isSameDay(instant, todayMs) ? formatTime(instant) : formatRelativeDay(instant, todayMs);
}

interface ChatRowProps extends ChatListItem {
  onPress: () => void;
  onLongPress: () => void;
}

export function ChatRow({ chat, latestMessage, onPress, onLongPress }: ChatRowProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const account = useAccount();
  const name = useChatName(chat);
  const time = useActivityTime(latestMessage?.createdAt);
  const previewText = usePreviewText({ chat, latestMessage });
  const draftText = useStore(account.chat.drafts, (drafts) => drafts[chat.id]?.text.trim());
  const activityText = useTypingText(chat) ?? (draftText && t('list.draft', { text: draftText }));
  const hasUnread = chat.unreadCount > 0;
  const hasMention = chat.unreadMentionCount > 0;
  const labelParts = [
    name,
    hasUnread && t('unreadCount', { count: chat.unreadCount }),
    hasMention && t('list.mentioned'),
    chat.muted && t('list.muted'),
    activityText || previewText,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <ChatAvatar chat={chat} size="md" />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text
            variant={hasUnread ? 'captionStrong' : 'caption'}
            color={hasUnread ? 'primary' : 'onSurfaceTertiary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {!activityText &&
            latestMessage?.senderId === account.userId &&
            !latestMessage.deleted && (
              <DeliveryIcon
                status={getDeliveryStatus(latestMessage, chat)}
                color="onSurfaceTertiary"
              />
            )}
          <Text
            variant="bodySmall"
            color={activityText ? 'primary' : 'onSurfaceVariant'}
            numberOfLines={1}
            style={styles.fill}
          >
            {activityText || previewText}
          </Text>
          {chat.muted && <Icon name="notifications-off" size="xs" color="onSurfaceTertiary" />}
          {hasMention && <CountBadge count="@" />}
          <CountBadge count={chat.unreadCount} tone={chat.muted ? 'neutral' : 'accent'} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: GUTTER },
  body: {
    flex: 1,
    gap: SPACING.xxs,
    paddingVertical: SPACING.lg,
    paddingRight: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
}));
