import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Message } from '@bunchline/core/contract/messages.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { THEMES } from '#mobile/constants/theme.ts';
import {
  ICON_SIZES,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TYPOGRAPHY,
} from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { ThemeContext } from '#mobile/providers/ThemeProvider.tsx';

import { DeliveryIcon, type DeliveryStatus } from './DeliveryIcon.tsx';

/** The width of a tabular digit, which is wider than the average letter. */
const CHARACTER_WIDTH = 0.6 * TYPOGRAPHY.caption.fontSize;
/** Hebrew, Arabic and the scripts between them. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

export interface TimestampProps {
  message: Message;
  /** Set for the user's own messages. */
  status: DeliveryStatus | undefined;
  onOpenActions: () => void;
}

function useTimestampText({ createdAt, editedAt }: Message): string {
  const { t } = useTranslation('chat');
  const time = useFormatters().formatTime(createdAt);
  return editedAt === null ? time : t('message.editedAt', { time });
}

/**
 * Ends a message's text and keeps the bubble's corner free for `Timestamp`, which so shares the last
 * line whenever it fits. The width is estimated, because measuring it would shift the list.
 */
export function TimestampSpacer({
  message,
  status,
}: Omit<TimestampProps, 'onOpenActions'>): ReactNode {
  const text = useTimestampText(message);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.compact);
  if (RIGHT_TO_LEFT_PATTERN.test(message.body)) {
    return '\n';
  }
  const width =
    SPACING.sm + text.length * CHARACTER_WIDTH * fontScale + (status ? ICON_SIZES.xs : 0);
  return <View style={[styles.spacer, { width }]} />;
}

/** Lies in the corner of a bubble. For a screen reader it also replaces the long press. */
export function Timestamp({ message, status, onOpenActions }: TimestampProps): ReactNode {
  const { t } = useTranslation('chat');
  const theme = useTheme();
  const text = useTimestampText(message);
  const isOnPhoto = message.kind === 'image' && message.body === '';
  const bubbleColor = status ? 'onPrimary' : 'onSurfaceTertiary';
  const color = isOnPhoto ? 'onSurface' : bubbleColor;
  return (
    <View
      accessible
      role="button"
      aria-label={status ? `${text}, ${t(`message.status.${status}`)}` : text}
      accessibilityHint={t('message.options')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onOpenActions}
      onAccessibilityTap={onOpenActions}
      style={[styles.timestamp, isOnPhoto && styles.onPhoto]}
    >
      <ThemeContext value={isOnPhoto ? THEMES.dark : theme}>
        <Text
          variant="caption"
          color={color}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {text}
        </Text>
        {status && <DeliveryIcon status={status} color={color} />}
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { height: 1 },
  timestamp: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.xs + SPACING.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
  },
  onPhoto: {
    bottom: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: THEMES.dark.colors.scrim,
  },
});
