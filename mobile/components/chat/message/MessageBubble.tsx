import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { getIdentityTone } from '#mobile/constants/theme.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';
import type { ThreadMessage } from '#mobile/lib/services/chat/pendingChanges.ts';

import { DeliveryIcon, type DeliveryStatus } from './DeliveryIcon.tsx';
import { MessageAttachment } from './MessageAttachment.tsx';
import { MessageText } from './MessageText.tsx';
import { QuoteBlock } from './QuoteBlock.tsx';

const LONG_PRESS_DELAY_MS = 300;

interface TimestampProps {
  message: ThreadMessage;
  /** Set for the user's own messages. */
  status: DeliveryStatus | undefined;
  onOpenActions: () => void;
}

/** For a screen reader it is also the button that replaces the long press. */
function Timestamp({ message, status, onOpenActions }: TimestampProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const time = useFormatters().formatTime(message.createdAt);
  const text = message.editedAt === null ? time : t('message.editedAt', { time });
  return (
    <View
      accessible
      role="button"
      aria-label={status ? `${text}, ${t(`message.status.${status}`)}` : text}
      accessibilityHint={t('message.options')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onOpenActions}
      onAccessibilityTap={onOpenActions}
      style={styles.timestamp}
    >
      <Text variant="caption" color={status ? 'onPrimary' : 'onSurfaceTertiary'} isTabular>
        {text}
      </Text>
      {status && <DeliveryIcon status={status} color="onPrimary" />}
    </View>
  );
}

interface MessageBubbleProps extends TimestampProps {
  senderName: string | undefined;
  startsGroup: boolean;
  onPressQuote: (sequenceNumber: number) => void;
}

export function MessageBubble({
  message,
  status,
  senderName,
  startsGroup,
  onOpenActions,
  onPressQuote,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('chat');
  const theme = useTheme();
  const styles = useStyles();
  const { quote } = message;
  const isOwn = status !== undefined;
  const contentProps = { message, isOwn, onLongPress: onOpenActions };
  const bubbleStyle = isOwn
    ? [styles.bubble, styles.own, !startsGroup && styles.ownContinued]
    : [styles.bubble, styles.received, !startsGroup && styles.receivedContinued];
  const senderLabel = senderName !== undefined && (
    <Text
      variant="label"
      numberOfLines={1}
      style={[styles.sender, { color: getIdentityTone(theme, senderName).content }]}
    >
      {senderName}
    </Text>
  );

  if (message.deleted) {
    return (
      <View style={[bubbleStyle, styles.deleted]}>
        {senderLabel}
        <Text color="onSurfaceTertiary" style={styles.deletedText}>
          {t('message.deleted')}
        </Text>
      </View>
    );
  }
  return (
    // Not one accessibility element, which would hide its links and buttons from screen readers.
    <Touchable
      accessible={false}
      role="none"
      feedback="fade"
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onOpenActions}
      style={bubbleStyle}
    >
      {senderLabel}
      {quote && (
        <Touchable
          accessibilityHint={t('message.showOriginal')}
          feedback="fade"
          onPress={() => onPressQuote(quote.sequenceNumber)}
          onLongPress={onOpenActions}
          style={styles.quote}
        >
          <QuoteBlock quote={quote} isOnPrimary={isOwn} />
        </Touchable>
      )}
      <MessageAttachment {...contentProps} />
      <View style={styles.textLine}>
        {message.body !== '' && <MessageText {...contentProps} />}
        <Timestamp message={message} status={status} onOpenActions={onOpenActions} />
      </View>
    </Touchable>
  );
}

const TEXT_PADDING = { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs };

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  own: { backgroundColor: colors.primary, borderBottomRightRadius: RADII.xs },
  ownContinued: { borderTopRightRadius: RADII.xs },
  received: { backgroundColor: colors.surfaceContainer, borderBottomLeftRadius: RADII.xs },
  receivedContinued: { borderTopLeftRadius: RADII.xs },
  deleted: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.outline },
  deletedText: { ...TEXT_PADDING, fontStyle: 'italic' },
  sender: { ...TEXT_PADDING, marginBottom: -SPACING.xs, paddingBottom: 0 },
  quote: { margin: SPACING.xs, marginBottom: 0, paddingTop: SPACING.xxs },
  // The timestamp shares the line of a short text and wraps below a long one.
  textLine: {
    ...TEXT_PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  timestamp: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, marginLeft: 'auto' },
}));
