import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getActiveSegment, type GuideState } from '@bunchline/core/recorder/rideGuide.ts';
import { Card } from '#mobile/components/ui/Card.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';

import { RouteStrip } from './guide/RouteStrip.tsx';
import { WorkoutStrip } from './guide/WorkoutStrip.tsx';
import { getLiveLayout, type WorkoutStripState } from './liveLayout.ts';
import { LiveRideMap } from './RideMaps.tsx';
import { MapTiles, ReadingTiles, TotalTiles } from './RideTiles.tsx';

/** On a shorter page, the workout strip would leave too little of the enlarged map. */
const MIN_HEIGHT_FOR_WORKOUT_WITH_MAP = 420;

interface PageProps {
  /** Between the header and the ride controls. */
  height: number;
}

function getWorkoutStripState(state: GuideState): WorkoutStripState {
  if (!state.workout) {
    return 'none';
  }
  return getActiveSegment(state) ? 'active' : 'complete';
}

export function TilesPage({ height }: PageProps): ReactNode {
  const isIndoor = useRecording((state) => state.details?.isIndoor ?? false);
  const workout = useRecording((state) => state.workout);
  const route = useRecording((state) => state.route);
  const workoutStripState = useRecording(getWorkoutStripState);
  const layout = getLiveLayout(height, { isIndoor, workoutStripState, hasRoute: route !== null });
  const hasRouteWarning = useRecording(
    ({ routeProgress }) =>
      routeProgress?.status === 'offRoute' || routeProgress?.status === 'wrongWay',
  );
  const routeStrip = route && <RouteStrip route={route} isLarge={layout.hasLargeRouteStrip} />;
  // A strip that does not fit is reached by scrolling, except while it shows a warning.
  const overflowStrip = !layout.fitsRouteStrip && routeStrip;
  return (
    <>
      <View style={[styles.column, !layout.fitsAllTiles && { minHeight: height }]}>
        {hasRouteWarning && overflowStrip}
        {workout && <WorkoutStrip workout={workout} showsProfile={layout.showsWorkoutProfile} />}
        <ReadingTiles />
        {layout.fitsAllTiles && <TotalTiles />}
        {layout.fitsRouteStrip && routeStrip}
        {layout.showsMap && (
          <Card isPadded={false} style={styles.map}>
            <LiveRideMap isInteractive={false} />
          </Card>
        )}
      </View>
      {!layout.fitsAllTiles && <TotalTiles />}
      {!hasRouteWarning && overflowStrip}
    </>
  );
}

export function MapPage({ height }: PageProps): ReactNode {
  const workout = useRecording((state) => state.workout);
  const route = useRecording((state) => state.route);
  return (
    <>
      <View style={styles.fixedColumn}>
        {workout && height >= MIN_HEIGHT_FOR_WORKOUT_WITH_MAP && (
          <WorkoutStrip workout={workout} showsProfile={false} />
        )}
        <MapTiles />
        {route && <RouteStrip route={route} isLarge={false} />}
      </View>
      <Card isPadded={false} style={styles.map}>
        <LiveRideMap isInteractive />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.sm },
  fixedColumn: { gap: SPACING.sm },
  map: { flexGrow: 4, minHeight: 112 },
});
