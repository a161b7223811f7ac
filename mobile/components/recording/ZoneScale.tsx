import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import type { TileZone } from './Tile.tsx';

/** A segment for each zone, filled up to the current one, so that it reads without colour too. */
export function ZoneScale({ zone }: { zone: TileZone }): ReactNode {
  const emptyColor = useTheme().colors.surfaceContainerHigh;
  return (
    <View style={styles.scale}>
      {zone.colors.map(({ fill }, index) => (
        <View
          key={fill}
          style={[styles.segment, { backgroundColor: index <= zone.index ? fill : emptyColor }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Positioned absolutely, so that the figure stays still when a sensor drops.
  scale: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  segment: { flex: 1, height: 6, borderRadius: RADII.full },
});
