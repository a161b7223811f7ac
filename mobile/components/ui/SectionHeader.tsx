import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '#mobile/constants/tokens.ts';

import { Button, type ButtonAction } from './Button.tsx';
import { Text } from './Text.tsx';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
