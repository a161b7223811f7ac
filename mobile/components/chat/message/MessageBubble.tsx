import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PHOTO_WIDTH } from '#mobile/components/media/ImageContent.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { getIdentityTone } from '#mobile/constants/theme.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { MessageAttachment } from './MessageAttachment.tsx';
import { MessageText } from './MessageText.tsx';
import { QuoteBlock } from './QuoteBlock.tsx';
import { Timestamp, TimestampSpacer, type TimestampProps } from './Timestamp.tsx';

const LONG_PRESS_DELAY_MS = 300;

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
  const { quote, card } = message;
  const isOwn = status !== undefined;
  const contentProps = { message, isOwn, onLongPress: onOpenActions };
  const bubbleStyle = isOwn
    ? [styles.bubble, styles.own, !startsGroup && styles.ownContinued]
    : [styles.bubble, styles.received, !startsGroup && styles.receivedContinued];
  const senderLabel = senderName !== undefined && (
    <Text
      variant="label"
      numberOfLines={1}
      style={[
        styles.sender,
        message.kind === 'text' && !quote && styles.senderAboveText,
        { color: getIdentityTone(theme, senderName).content },
      ]}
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
      style={[
        bubbleStyle,
        (message.kind === 'image' || card) && styles.fixedWidth,
        card && message.body === '' && styles.timestampSpace,
      ]}
    >
      {senderLabel}
      {quote && (
        <Touchable
          accessibilityHint={t('message.showOriginal')}
          feedback="fade"
          onPress={() => onPressQuote(quote.sequenceNumber)}
          onLongPress={onOpenActions}
          style={[styles.quote, senderLabel && styles.quoteBelowSender]}
        >
          <QuoteBlock quote={quote} isOnPrimary={isOwn} />
        </Touchable>
      )}
      <MessageAttachment {...contentProps} />
      {message.body !== '' && (
        <MessageText {...contentProps} style={styles.text}>
          <TimestampSpacer message={message} status={status} />
        </MessageText>
      )}
      <Timestamp message={message} status={status} onOpenActions={onOpenActions} />
    </Touchable>
  );
}

const TEXT_PADDING = { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs };

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  bubble: {
    flexShrink: 1,
    padding: SPACING.xs,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  own: { backgroundColor: colors.primary, borderBottomRightRadius: RADII.xs },
  ownContinued: { borderTopRightRadius: RADII.xs },
  received: {
    backgroundColor: scheme === 'dark' ? colors.surfaceContainerHigh : colors.surfaceContainer,
    borderBottomLeftRadius: RADII.xs,
  },
  receivedContinued: { borderTopLeftRadius: RADII.xs },
  deleted: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.outline },
  deletedText: { ...TEXT_PADDING, fontStyle: 'italic' },
  sender: TEXT_PADDING,
  senderAboveText: { marginBottom: -SPACING.sm },
  quote: { margin: SPACING.xs, marginBottom: SPACING.xxs },
  quoteBelowSender: { marginTop: 0 },
  // A long caption wraps at the width of the photo or card.
  fixedWidth: { width: MAX_PHOTO_WIDTH + 2 * SPACING.xs },
  timestampSpace: { paddingBottom: SPACING.xl + SPACING.xs },
  text: TEXT_PADDING,
}));
