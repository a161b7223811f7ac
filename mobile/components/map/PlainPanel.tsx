import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import type { Position } from '@bunchline/core/geo/haversine.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, MAX_FONT_SCALE, SPACING } from '#mobile/constants/tokens.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';
import type { LineOverlay, MapScene } from '#mobile/lib/native/map.tsx';

import { MARKER_SIZE } from './MarkerSymbol.tsx';
import {
  createPathData,
  getMetresPerPoint,
  getViewportCenter,
  projectPosition,
  unprojectPoint,
  type Point,
  type Viewport,
} from './projection.ts';
import { getMapScale } from './scale.ts';
import { usePanelCamera, type PanelCameraOptions } from './usePanelCamera.ts';

export interface PlainPanelProps extends MapScene, Viewport, PanelCameraOptions {
  /** A fixed position near the content. The grid and the path coordinates start from it. */
  origin: Position;
}

function listGridOffsets(originOffset: number, spacing: number, length: number): number[] {
  return Array.from(
    { length: Math.ceil(length / spacing) + 1 },
    (_, index) => (originOffset % spacing) + index * spacing,
  );
}

function createGridData(origin: Point, spacing: number, { width, height }: Viewport): string {
  const columns = listGridOffsets(origin.x, spacing, width).map((x) => `M${x} 0V${height}`);
  const rows = listGridOffsets(origin.y, spacing, height).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}

/** Independent of the camera's centre, so that panning does not project the line again. */
function PanelLine({
  id,
  segments,
  color,
  width,
  origin,
  zoom,
}: LineOverlay & { origin: Position; zoom: number }): ReactNode {
  return (
    <Path
      testID={`line-${id}`}
      d={createPathData(segments, { center: origin, zoom })}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The map without tiles. A grid square is as wide as the scale bar. */
export function PlainPanel(props: PlainPanelProps): ReactNode {
  const { lines, markers, width, height, padding, origin, onPress } = props;
  const { units } = useCurrentUser();
  const { colors } = useTheme();
  const styles = useStyles();
  const { camera, gesture } = usePanelCamera(props);
  const scale = getMapScale(getMetresPerPoint(camera), units);
  const center = getViewportCenter(props);
  const tap = Gesture.Tap()
    .enabled(onPress !== undefined)
    .runOnJS(true)
    .onStart(({ x, y }) => onPress?.(unprojectPoint({ x: x - center.x, y: y - center.y }, camera)));

  function getScreenPoint(position: Position): Point {
    const offset = projectPosition(position, camera);
    return { x: center.x + offset.x, y: center.y + offset.y };
  }
  const originPoint = getScreenPoint(origin);

  return (
    <GestureDetector gesture={Gesture.Race(gesture, tap)}>
      <View testID="plain-panel" style={styles.panel}>
        <Svg width={width} height={height}>
          <Path
            d={createGridData(originPoint, scale.width, props)}
            stroke={colors.outline}
            strokeOpacity={0.5}
          />
          <G transform={`translate(${originPoint.x} ${originPoint.y})`}>
            {lines.map((line) => (
              <PanelLine key={line.id} {...line} origin={origin} zoom={camera.zoom} />
            ))}
          </G>
        </Svg>
        <View style={[styles.scale, { left: padding.left, bottom: padding.bottom }]}>
          <Text
            variant="caption"
            color="onSurfaceTertiary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {scale.label}
          </Text>
          <View style={[styles.scaleBar, { width: scale.width }]} />
        </View>
        {markers.map(({ id, position, symbol }) => {
          const { x, y } = getScreenPoint(position);
          return (
            <View
              key={id}
              style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}
            >
              {symbol}
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceContainerLow },
  marker: { position: 'absolute' },
  scale: { position: 'absolute', marginLeft: GUTTER, marginBottom: SPACING.md },
  scaleBar: {
    height: SPACING.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.onSurfaceTertiary,
  },
}));
