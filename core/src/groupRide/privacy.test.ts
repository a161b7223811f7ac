import { expect, test } from 'vitest';

import { buildFix } from '@bunchline/test/builders/recording.ts';
import { getDistanceM } from '#core/geo/haversine.ts';

import { getZoneOutline, isPrivatePosition } from './privacy.ts';

const getPosition = (offsetM) => buildFix(0, offsetM);
const soloRide = { zoneCenter: null, rideStart: getPosition(0), eventStart: null };

test.each([
  [499, true],
  [501, false],
])('a position %i m from the start of the ride is private: %s', (offsetM, expected) => {
  expect(isPrivatePosition(getPosition(offsetM), soloRide)).toBe(expected);
});

test.each([
  [499, true],
  [501, false],
])('a position %i m from the centre of the zone is private: %s', (offsetM, expected) => {
  const context = { ...soloRide, zoneCenter: getPosition(5000) };

  expect(isPrivatePosition(getPosition(5000 + offsetM), context)).toBe(expected);
});

test("the start of a ride is shared when it is the event's start", () => {
  const context = { ...soloRide, eventStart: getPosition(80) };

  expect(isPrivatePosition(getPosition(0), context)).toBe(false);
});

test("a start a few streets from the event's start stays private", () => {
  const context = { ...soloRide, eventStart: getPosition(400) };

  expect(isPrivatePosition(getPosition(0), context)).toBe(true);
});

test("the zone also applies at the event's start", () => {
  const context = { ...soloRide, zoneCenter: getPosition(300), eventStart: getPosition(0) };

  expect(isPrivatePosition(getPosition(0), context)).toBe(true);
});

test('the outline of a zone is 500 m from its centre', () => {
  const center = getPosition(0);

  const radiiM = getZoneOutline(center).map((point) => Math.round(getDistanceM(center, point)));

  expect(new Set(radiiM)).toEqual(new Set([500]));
});
