import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '#mobile/constants/theme.ts';
import { MAX_FONT_SCALE, RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { Text } from './Text.tsx';

const MAX_DISPLAYED_COUNT = 99;
const MIN_DIAMETER = 20;

interface CountBadgeProps {
  /** Zero renders nothing. Text, such as "@", is shown as it is. */
  count: number | string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, tone = 'accent', style }: CountBadgeProps): ReactNode {
  const { container, content } = useTheme().tones[tone];
  if (count === 0) {
    return null;
  }
  const isCapped = typeof count === 'number' && count > MAX_DISPLAYED_COUNT;
  return (
    <View style={[styles.badge, { backgroundColor: container }, style]}>
      <Text
        variant="captionStrong"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={{ color: content }}
      >
        {isCapped ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_DIAMETER,
    minHeight: MIN_DIAMETER,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
});
