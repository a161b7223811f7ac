// Approximate heights, each with the gap that follows it. The screen scrolls if they fall short.
const TILES_HEIGHT = 276;
const TOTAL_TILES_HEIGHT = 80;
const WORKOUT_STRIP_HEIGHTS = { none: 0, active: 104, complete: 54 };
const COMPACT_ROUTE_STRIP_HEIGHT = 52;
const MAP_HEIGHT = 120;
const LARGE_ROUTE_STRIP_EXTRA_HEIGHT = 88;
const WORKOUT_PROFILE_HEIGHT = 56;

export type WorkoutStripState = keyof typeof WORKOUT_STRIP_HEIGHTS;

interface LiveContent {
  isIndoor: boolean;
  workoutStripState: WorkoutStripState;
  hasRoute: boolean;
}

interface LiveLayout {
  /** Otherwise time and distance are reached by scrolling. */
  fitsAllTiles: boolean;
  /** False if the route strip is too high even in place of time and distance. */
  fitsRouteStrip: boolean;
  showsMap: boolean;
  hasLargeRouteStrip: boolean;
  showsWorkoutProfile: boolean;
}

/** Gives the height that the tiles and strips leave to the map, the route and the workout in turn. */
export function getLiveLayout(
  availableHeight: number,
  { isIndoor, workoutStripState, hasRoute }: LiveContent,
): LiveLayout {
  let remainingHeight =
    availableHeight -
    TILES_HEIGHT -
    WORKOUT_STRIP_HEIGHTS[workoutStripState] -
    (hasRoute ? COMPACT_ROUTE_STRIP_HEIGHT : 0);

  function reserveHeight(height: number): boolean {
    const fits = remainingHeight >= height;
    remainingHeight -= fits ? height : 0;
    return fits;
  }

  const fitsAllTiles = remainingHeight >= 0;
  const fitsRouteStrip = hasRoute && remainingHeight + TOTAL_TILES_HEIGHT >= 0;
  const showsMap = !isIndoor && reserveHeight(MAP_HEIGHT);
  const hasLargeRouteStrip = hasRoute && reserveHeight(LARGE_ROUTE_STRIP_EXTRA_HEIGHT);
  const showsWorkoutProfile =
    workoutStripState === 'active' && reserveHeight(WORKOUT_PROFILE_HEIGHT);
  return { fitsAllTiles, fitsRouteStrip, showsMap, hasLargeRouteStrip, showsWorkoutProfile };
}
