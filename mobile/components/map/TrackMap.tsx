import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';
import type { MapCamera } from '#mobile/lib/native/map.tsx';

import { MapSurface } from './MapSurface.tsx';
import type { MapMarker } from './MarkerSymbol.tsx';
import { createLineOverlays, createMarkerOverlays } from './overlays.tsx';
import { fitCamera, type Segments, type Viewport } from './projection.ts';

const FOLLOW_ZOOM = 15;
const MAX_FIT_ZOOM = 16;
/** Keeps the lines clear of the edges and the scale bar. */
const FIT_MARGIN = SPACING.xxl;
const EMPTY_LIST = [] as const;

interface TrackMapProps {
  /** Names the map for screen readers. */
  label: string;
  track?: Segments;
  route?: Segments;
  /** A closed line around an area. */
  outline?: readonly Position[];
  /** The camera follows this position. Without it, the camera fits the lines and markers. */
  riderPosition?: Position | null;
  /** Marks a point on a line, without moving the camera. */
  cursorPosition?: Position | null;
  /** Drawn in addition to the start, the finish and the rider. */
  markers?: readonly MapMarker[];
  /** The edges that other views cover. */
  padding?: Partial<EdgeInsets>;
  /** Allows panning and zooming. Leave it off in a scroll view. */
  isInteractive?: boolean;
  /** Shown while there is nothing to draw. */
  emptyMessage?: string;
  /** Makes the camera fit these positions instead of everything. */
  focusPositions?: readonly Position[];
  /** Needs `isInteractive`. */
  onPress?: (position: Position) => void;
  style?: StyleProp<ViewStyle>;
}

function fitContent(
  positions: readonly Position[],
  { width, height, padding }: Viewport,
): MapCamera | null {
  const camera = fitCamera(
    positions,
    width - padding.left - padding.right - 2 * FIT_MARGIN,
    height - padding.top - padding.bottom - 2 * FIT_MARGIN,
  );
  return camera && { ...camera, zoom: Math.min(camera.zoom, MAX_FIT_ZOOM) };
}

/** The map of every screen. `style` must give it a size. */
export function TrackMap({
  label,
  track = EMPTY_LIST,
  route = EMPTY_LIST,
  outline = EMPTY_LIST,
  riderPosition = null,
  cursorPosition = null,
  markers = EMPTY_LIST,
  padding: partialPadding,
  isInteractive = false,
  emptyMessage,
  focusPositions,
  onPress,
  style,
}: TrackMapProps): ReactNode {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isCameraManual, setIsCameraManual] = useState(false);

  const { top = 0, right = 0, bottom = 0, left = 0 } = partialPadding ?? {};
  const padding = { top, right, bottom, left };
  const viewport = { width, height, padding };
  const markerPositions = markers.map(({ position }) => position);
  const camera = riderPosition
    ? { center: riderPosition, zoom: FOLLOW_ZOOM }
    : fitContent(focusPositions ?? [...route, ...track, outline, markerPositions].flat(), viewport);
  const cursorMarkers: MapMarker[] = cursorPosition
    ? [{ id: 'cursor', kind: 'cursor', position: cursorPosition }]
    : [];

  return (
    <View
      testID="map"
      style={[styles.map, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {camera && (
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.surface, !isInteractive && styles.inert]}
        >
          {width > 0 && (
            <MapSurface
              {...viewport}
              lines={createLineOverlays(route, track, outline, colors)}
              markers={createMarkerOverlays(route, track, riderPosition, [
                ...markers,
                ...cursorMarkers,
              ])}
              origin={route[0]?.[0] ?? track[0]?.[0] ?? camera.center}
              automaticCamera={camera}
              isCameraManual={isCameraManual}
              isInteractive={isInteractive}
              onPress={onPress}
              onCameraGesture={() => setIsCameraManual(true)}
            />
          )}
        </View>
      )}
      {camera && isCameraManual && (
        <IconButton
          icon={riderPosition ? 'locate' : 'scan-outline'}
          label={t('recenter')}
          variant="glass"
          onPress={() => setIsCameraManual(false)}
          style={[styles.recenter, { right, bottom }]}
        />
      )}
      {!camera && (
        <View style={[styles.empty, padding]}>
          <Icon name="map-outline" size="xl" color="onSurfaceTertiary" />
          <Text variant="bodySmall" color="onSurfaceTertiary" align="center">
            {emptyMessage ?? t('empty')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.surfaceContainerLow },
  surface: { position: 'absolute', inset: 0 },
  inert: { pointerEvents: 'none' },
  recenter: { position: 'absolute', margin: GUTTER },
  empty: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
}));
