import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatAvatar } from '#mobile/components/chat/ChatAvatar.tsx';
import { DeliveryIcon, getDeliveryStatus } from '#mobile/components/chat/message/DeliveryIcon.tsx';
import { summarizeMessage } from '#mobile/components/chat/message/summarizeMessage.ts';
import { CountBadge } from '#mobile/components/ui/CountBadge.tsx';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { GUTTER, MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import type { ChatListItem } from '#mobile/lib/hooks/useChatList.ts';
import { useChatName, useDraft, useTypingText } from '#mobile/lib/hooks/useChats.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { useTodayMs } from '#mobile/lib/hooks/useTodayMs.ts';
import { hasContent } from '#mobile/lib/services/chat/drafts.ts';

const PREVIEW_LINE_COUNT = 2;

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

function useDraftText(chatId: string): string | undefined {
  const { t } = useTranslation('chat');
  const draft = useDraft(chatId);
  if (!hasContent(draft)) {
    return undefined;
  }
  const kind = draft.photos.length > 0 ? 'image' : 'text';
  return t('list.draft', {
    text: summarizeMessage({ kind, body: draft.text.trim(), deleted: false }, t),
  });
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
  const draftText = useDraftText(chat.id);
  const activityText = useTypingText(chat) ?? draftText;
  const hasUnread = chat.unreadCount > 0;
  const hasMention = chat.unreadMentionCount > 0;
  const labelParts = [
    name,
    hasUnread && t('unreadCount', { count: chat.unreadCount }),
    hasMention && t('list.mentioned'),
    chat.muted && t('list.muted'),
    activityText ?? previewText,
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
        <View style={styles.previewLine}>
          {!activityText &&
            latestMessage?.senderId === account.userId &&
            !latestMessage.deleted && (
              <View style={styles.deliveryIcon}>
                <DeliveryIcon
                  status={getDeliveryStatus(latestMessage, chat)}
                  color="onSurfaceTertiary"
                />
              </View>
            )}
          <Text
            variant="bodySmall"
            color={activityText ? 'primary' : 'onSurfaceVariant'}
            numberOfLines={PREVIEW_LINE_COUNT}
            style={styles.fill}
          >
            {activityText ?? previewText}
          </Text>
          <View style={styles.line}>
            {chat.muted && <Icon name="notifications-off" size="xs" color="onSurfaceTertiary" />}
            {hasMention && <CountBadge count="@" />}
            <CountBadge count={chat.unreadCount} tone={chat.muted ? 'neutral' : 'accent'} />
          </View>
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
    paddingVertical: SPACING.sm,
    paddingRight: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Every row has the same height, so a typing indicator does not shift the list.
  previewLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    minHeight: PREVIEW_LINE_COUNT * TYPOGRAPHY.bodySmall.lineHeight,
  },
  deliveryIcon: { justifyContent: 'center', height: TYPOGRAPHY.bodySmall.lineHeight },
  fill: { flex: 1, minWidth: 0 },
}));
