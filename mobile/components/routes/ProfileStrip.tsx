import { Canvas, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ProfilePoint } from '@bunchline/core/contract/routes.ts';
import { getProfilePointAt } from '@bunchline/core/geo/course.ts';
import type { Point } from '#mobile/components/map/projection.ts';
import { applyOpacity } from '#mobile/constants/theme.ts';
import { RADII } from '#mobile/constants/tokens.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { createGradeStops, getElevationRange } from './profileDrawing.ts';

const MARKER_SIZE = 14;

interface ProfileShapeProps {
  profile: readonly ProfilePoint[];
  width: number;
  height: number;
}

/** Leaves half a marker of space above and below the line. */
function createProjection({
  profile,
  width,
  height,
}: ProfileShapeProps): (point: ProfilePoint) => Point {
  const { lowestM, topM } = getElevationRange(profile);
  const totalDistanceM = profile.at(-1)?.distanceM ?? 0;
  return ({ distanceM, elevationM }) => ({
    x: (width * distanceM) / totalDistanceM,
    y: MARKER_SIZE / 2 + ((height - MARKER_SIZE) * (topM - elevationM)) / (topM - lowestM),
  });
}

function ProfileShape({ profile, width, height }: ProfileShapeProps): ReactNode {
  const { colors } = useTheme();
  const points = profile.map(createProjection({ profile, width, height }));
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <Canvas style={{ width, height }}>
      <Path path={`${line}V${height}H0Z`}>
        <LinearGradient start={vec(0, 0)} end={vec(width, 0)} {...createGradeStops(profile)} />
      </Path>
      <Path
        path={line}
        style="stroke"
        strokeWidth={2}
        strokeJoin="round"
        color={colors.onSurface}
      />
    </Canvas>
  );
}

interface ProfileStripProps extends Omit<ProfileShapeProps, 'width'> {
  /** Marks this distance from the start, and dims the part before it. */
  positionM?: number | null;
}

/** A decorative profile without axes or gestures. Moving the marker does not redraw the canvas. */
export function ProfileStrip({ profile, height, positionM = null }: ProfileStripProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const projectPoint = createProjection({ profile, width, height });
  const marker = positionM === null ? null : projectPoint(getProfilePointAt(profile, positionM));
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <ProfileShape profile={profile} width={width} height={height} />}
      {marker && (
        <>
          <View style={[styles.completed, { width: marker.x, height }]} />
          <View
            testID="profile-marker"
            style={[
              styles.marker,
              { left: marker.x - MARKER_SIZE / 2, top: marker.y - MARKER_SIZE / 2 },
            ]}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  completed: { position: 'absolute', backgroundColor: applyOpacity(colors.surfaceContainer, 0.6) },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.surfaceContainer,
    backgroundColor: colors.primary,
  },
}));
