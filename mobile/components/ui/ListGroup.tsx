import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '#mobile/constants/tokens.ts';

import { Card } from './Card.tsx';
import { Text } from './Text.tsx';

interface ListGroupProps {
  title?: string;
  /** An explanation below the rows. */
  footer?: string;
  children: ReactNode;
}

/** A card of `ListRow`s. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color="onSurfaceTertiary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card isPadded={false}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="onSurfaceTertiary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  // The card clips the last row's separator.
  rows: { marginBottom: -1 },
  footer: { paddingHorizontal: SPACING.lg },
});
