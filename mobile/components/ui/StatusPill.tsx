import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '#mobile/constants/theme.ts';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = 'neutral', icon, style }: StatusPillProps): ReactNode {
  const { container, content } = useTheme().tones[tone];
  // The outer row keeps the pill at its content's width in both rows and columns.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: container }]}>
        {icon && <Icon name={icon} size="xs" style={{ color: content }} />}
        <Text variant="captionStrong" numberOfLines={1} style={[styles.label, { color: content }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
