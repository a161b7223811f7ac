import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { type ButtonAction, getButtonColors } from './Button.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const CHIP_HEIGHT = 36;

interface ChipProps extends ButtonAction {
  isSelected?: boolean;
  accessibilityLabel?: string;
}

/** A compact filter or choice. For a label that cannot be pressed, use `StatusPill`. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { container, content } = getButtonColors(useTheme(), isSelected ? 'primary' : 'neutral');
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      haptic="selection"
      hitSlop={(SIZES.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: container }]}
    >
      <Text variant="label" numberOfLines={1} style={[styles.label, { color: content }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
