import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

interface FileHeadingProps {
  fileName: string;
  caption: string;
  action?: ReactNode;
}

export function FileHeading({ fileName, caption, action }: FileHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconAvatar icon="document-outline" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {fileName}
        </Text>
        <Text aria-live="polite" variant="bodySmall" color="onSurfaceTertiary">
          {caption}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
