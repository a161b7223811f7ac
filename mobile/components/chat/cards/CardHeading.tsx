import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

interface CardHeadingProps {
  leading: ReactNode;
  caption: string;
  title: string;
  /** Strikes the title through. */
  isDeleted?: boolean;
}

export function CardHeading({ leading, caption, title, isDeleted }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.titles}>
        <Text variant="overline" color={isDeleted ? 'error' : 'onSurfaceTertiary'}>
          {caption}
        </Text>
        <Text variant="bodyStrong" numberOfLines={3} style={isDeleted && styles.deleted}>
          {title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  deleted: { textDecorationLine: 'line-through' },
});
