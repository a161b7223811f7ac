import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '#mobile/constants/theme.ts';
import { SPACING } from '#mobile/constants/tokens.ts';

import { Text } from './Text.tsx';

const VALUE_VARIANTS = { small: 'figureSmall', medium: 'figure', large: 'figureLarge' } as const;

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  /** A note below the value, such as "estimated". */
  caption?: string;
  size?: keyof typeof VALUE_VARIANTS;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** A labelled figure. A measurement spreads into it: `<Stat label {...formatDistance(m)} />`. */
export function Stat({
  label,
  value,
  unit,
  caption,
  size = 'medium',
  color,
  style,
}: StatProps): ReactNode {
  const spokenValue = [value, unit, caption].filter(Boolean).join(' ');
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={[styles.stat, style]}>
      <Text variant={size === 'small' ? 'caption' : 'overline'} color="onSurfaceTertiary">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant={VALUE_VARIANTS[size]} color={color}>
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant={size === 'small' ? 'captionStrong' : 'label'} color="onSurfaceVariant">
            {unit}
          </Text>
        )}
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="onSurfaceTertiary">
          {caption}
        </Text>
      )}
    </View>
  );
}

interface StatGridProps {
  columnCount?: number;
  children: ReactNode;
}

export function StatGrid({ columnCount = 2, children }: StatGridProps): ReactNode {
  // Rounded down, because three cells of 33.33…% can exceed the row by a fraction and wrap.
  const width = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { width }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { gap: SPACING.xxs },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: { paddingRight: SPACING.xs },
});
