import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import { Avatar, IconAvatar } from '#mobile/components/ui/Avatar.tsx';
import { MARKER_COLORS } from '#mobile/constants/mapStyle.ts';
import { applyOpacity } from '#mobile/constants/theme.ts';
import { RADII } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

/** The side of the square in which every symbol is centred. */
export const MARKER_SIZE = 40;

export type MapMarker = { id: string; position: Position } & (
  | { kind: 'start' | 'finish' | 'rider' | 'cursor' }
  | { kind: 'teammate'; name: string; hasSignal: boolean }
);

export function MarkerSymbol({ marker }: { marker: MapMarker }): ReactNode {
  const styles = useStyles();
  return (
    <View
      testID={`marker-${marker.kind}`}
      collapsable={false}
      style={[styles.frame, marker.kind === 'rider' && styles.halo]}
    >
      <View style={[styles.circle, styles[marker.kind]]}>
        {marker.kind === 'teammate' &&
          (marker.hasSignal ? (
            <Avatar name={marker.name} size="xs" />
          ) : (
            <IconAvatar icon="cloud-offline-outline" tone="neutral" size="xs" />
          ))}
        {marker.kind === 'finish' && (
          <>
            <View style={[styles.quadrant, styles.topLeft]} />
            <View style={[styles.quadrant, styles.bottomRight]} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: RADII.full, backgroundColor: applyOpacity(colors.primary, 0.2) },
  circle: {
    aspectRatio: 1,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: MARKER_COLORS.light,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
  start: { width: 20, backgroundColor: MARKER_COLORS.start },
  finish: { width: 20, backgroundColor: MARKER_COLORS.light },
  rider: { width: 22, backgroundColor: colors.primary },
  cursor: { width: 18, backgroundColor: MARKER_COLORS.dark },
  teammate: { backgroundColor: colors.surfaceContainer },
  quadrant: { width: '50%', height: '50%', backgroundColor: MARKER_COLORS.dark },
  topLeft: { borderTopLeftRadius: RADII.full },
  bottomRight: { alignSelf: 'flex-end', borderBottomRightRadius: RADII.full },
}));
