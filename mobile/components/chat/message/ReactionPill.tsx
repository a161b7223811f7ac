import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reaction } from '@bunchline/core/contract/messages.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

const MAX_EMOJI_COUNT = 4;

/** The most used emojis, then the total when there are several reactions. */
function summarizeReactions(reactions: Reaction[]): string {
  const emojis = reactions.map((reaction) => reaction.emoji);
  const countUses = (emoji: string): number => emojis.filter((other) => other === emoji).length;
  const topEmojis = [...new Set(emojis)]
    .sort((first, second) => countUses(second) - countUses(first))
    .slice(0, MAX_EMOJI_COUNT)
    .join(' ');
  return emojis.length > 1 ? `${topEmojis} ${emojis.length}` : topEmojis;
}

interface ReactionPillProps {
  reactions: Reaction[];
  onPress: () => void;
}

/** Overlaps the bottom edge of a bubble. */
export function ReactionPill({ reactions, onPress }: ReactionPillProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { userId } = useAccount();
  const summary = summarizeReactions(reactions);
  const hasOwnReaction = reactions.some((reaction) => reaction.userId === userId);
  return (
    <Touchable
      aria-label={t('message.showReactions', { summary })}
      feedback="fade"
      hitSlop={SPACING.md}
      onPress={onPress}
      style={[styles.pill, hasOwnReaction && styles.selected]}
    >
      <Text variant="label" color="onSurfaceVariant">
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    marginTop: -SPACING.xs,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.surfaceContainerLow,
    backgroundColor: colors.surfaceContainer,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
