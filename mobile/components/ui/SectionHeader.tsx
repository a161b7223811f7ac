import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '#mobile/constants/tokens.ts';

import { Button, type ButtonAction } from './Button.tsx';
import { Text } from './Text.tsx';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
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
