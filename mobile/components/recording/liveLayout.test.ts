import { getLiveLayout } from './liveLayout.ts';

const GUIDED_RIDE = { isIndoor: false, workoutStatus: 'active', hasRoute: true };

function listEnabledParts(height, content) {
  const layout = getLiveLayout(height, content);
  return Object.keys(layout).filter((part) => layout[part]);
}

it.each([
  [348, []],
  [440, ['fitsAllTiles']],
  [565, ['fitsAllTiles', 'showsMap']],
  [650, ['fitsAllTiles', 'showsMap', 'hasLargeRouteStrip']],
])('fills a height of %i with %j', (height, expected) => {
  expect(listEnabledParts(height, GUIDED_RIDE)).toEqual(expected);
});

it("gives the map's height to the workout indoors", () => {
  const content = { isIndoor: true, workoutStatus: 'active', hasRoute: false };
  expect(listEnabledParts(510, content)).toEqual(['fitsAllTiles', 'showsWorkoutProfile']);
});
