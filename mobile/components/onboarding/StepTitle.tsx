import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

export function StepTitle({ title, intro }: { title: string; intro: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="onSurfaceVariant">{intro}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
