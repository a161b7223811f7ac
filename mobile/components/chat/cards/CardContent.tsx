import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageCard } from '@bunchline/core/contract/messageCards.ts';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { EventCardContent } from './EventCardContent.tsx';
import { RideCardContent } from './RideCardContent.tsx';
import { RouteCardContent } from './RouteCardContent.tsx';

interface CardContentProps {
  card: MessageCard;
  onLongPress?: () => void;
}

/** The card of a message. It has its own surface, and so looks the same in every bubble. */
export function CardContent({ card, onLongPress }: CardContentProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  switch (card.kind) {
    case 'event':
      return (
        <View style={styles.card}>
          <EventCardContent card={card} onLongPress={onLongPress} />
        </View>
      );
    case 'ride':
      return (
        <View style={styles.card}>
          <RideCardContent card={card} />
        </View>
      );
    case 'route':
      return (
        <Touchable
          onPress={() => navigation.navigate('RouteDetail', { routeId: card.id })}
          onLongPress={onLongPress}
          style={styles.card}
        >
          <RouteCardContent card={card} />
        </Touchable>
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    borderRadius: RADII.card - SPACING.xs,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceContainer,
  },
}));
