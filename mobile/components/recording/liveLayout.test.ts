import { getLiveLayout } from './liveLayout.ts';

const GUIDED_RIDE = { isIndoor: false, workoutStripState: 'active', hasRoute: true };

function listEnabledParts(height, content) {
  const layout = getLiveLayout(height, content);
  return Object.keys(layout).filter((part) => layout[part]);
}

it.each([
  [348, []],
  [427, ['fitsRouteStrip']],
  [440, ['fitsAllTiles', 'fitsRouteStrip']],
  [565, ['fitsAllTiles', 'fitsRouteStrip', 'showsMap']],
  [650, ['fitsAllTiles', 'fitsRouteStrip', 'showsMap', 'hasLargeRouteStrip']],
])('fills a height of %i with %j', (height, expected) => {
  expect(listEnabledParts(height, GUIDED_RIDE)).toEqual(expected);
});

it("gives the map's height to the workout indoors", () => {
  const content = { isIndoor: true, workoutStripState: 'active', hasRoute: false };
  expect(listEnabledParts(510, content)).toEqual(['fitsAllTiles', 'showsWorkoutProfile']);
});
