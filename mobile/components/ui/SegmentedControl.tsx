import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { SelectionIndicator } from './SelectionIndicator.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export interface SegmentedControlProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <View style={styles.segments}>
        {selectedIndex >= 0 && (
          <SelectionIndicator
            selectedIndex={selectedIndex}
            itemCount={options.length}
            style={styles.indicator}
          />
        )}
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            feedback="fade"
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text
              variant="label"
              color={option.value === value ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme, colors, tones, shadows }) => ({
  track: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: tones.neutral.container,
  },
  segments: { flexDirection: 'row' },
  indicator: {
    marginVertical: SPACING.xs,
    backgroundColor: scheme === 'light' ? colors.surfaceContainer : colors.barIndicator,
    boxShadow: shadows.card,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADII.full,
  },
}));
