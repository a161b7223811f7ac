import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '@bunchline/core/contract/messages.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { applyOpacity, getIdentityTone } from '#mobile/constants/theme.ts';
import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useMemberNames } from '#mobile/lib/hooks/useMemberNames.ts';
import { useBlockedIds } from '#mobile/lib/hooks/useModeration.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { summarizeMessage } from './summarizeMessage.ts';

const ON_PRIMARY_FILL_OPACITY = 0.14;

interface QuoteBlockProps {
  quote: Quote;
  /** Replaces the sender's name. */
  title?: string;
  isOnPrimary?: boolean;
  lineCount?: number;
}

export function QuoteBlock({
  quote,
  title,
  isOnPrimary = false,
  lineCount = 2,
}: QuoteBlockProps): ReactNode {
  const { t } = useTranslation('chat');
  const theme = useTheme();
  const { userId } = useAccount();
  const getName = useMemberNames();
  const isBlocked = useBlockedIds().includes(quote.senderId);
  const name = getName(quote.senderId);
  const isOwn = quote.senderId === userId;
  const senderTone = isOwn ? theme.tones.primary : getIdentityTone(theme, name);
  const { onPrimary } = theme.colors;
  const { container, content } = isOnPrimary
    ? { container: applyOpacity(onPrimary, ON_PRIMARY_FILL_OPACITY), content: onPrimary }
    : senderTone;

  return (
    <View style={[styles.quote, { backgroundColor: container }]}>
      <View style={[styles.bar, { backgroundColor: content }]} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1} style={{ color: content }}>
          {title ?? (isOwn ? t('you') : name)}
        </Text>
        <Text
          variant="bodySmall"
          color={isOnPrimary ? 'onPrimary' : 'onSurfaceVariant'}
          numberOfLines={lineCount}
        >
          {isBlocked ? t('message.blocked') : summarizeMessage(quote, t)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    minHeight: SIZES.touchTarget,
    overflow: 'hidden',
    borderRadius: RADII.sm,
  },
  bar: { width: SPACING.xs },
  texts: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
