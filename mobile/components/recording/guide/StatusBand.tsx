import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { MAX_FONT_SCALE, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface StatusBandProps {
  label: string;
  icon: IconName;
  /** A warning is a solid fill, which a rider notices without looking at it. */
  isWarning?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusBand({ label, icon, isWarning = false, style }: StatusBandProps): ReactNode {
  const { colors } = useTheme();
  const color = isWarning ? 'onPrimary' : 'success';
  return (
    <View
      accessible
      role={isWarning ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.band, isWarning && { backgroundColor: colors.error }, style]}
    >
      <Icon name={icon} size="lg" color={color} />
      <Text
        variant={isWarning ? 'title' : 'headline'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
