import { expect, test } from 'vitest';

import { buildFlatCourse, buildLine } from '@bunchline/test/builders/routeRides.ts';

import { getGroupLapDistanceM } from './groupLap.ts';
import { RouteIndex } from './routeIndex.ts';

const buildIndex = (path) => new RouteIndex(buildFlatCourse(buildLine(path)));
/** Three laps of 4 km. */
const circuit = buildIndex(`${'0,0 0,1000 1000,1000 1000,0 '.repeat(3)}0,0`);

test('a late joiner takes the lap of the group next to them', () => {
  expect(getGroupLapDistanceM(circuit, 300, [8280, 8330])).toBeCloseTo(8300, -1);
});

test('two late joiners take the lap of a larger group', () => {
  expect(getGroupLapDistanceM(circuit, 300, [305, 4280, 4330])).toBeCloseTo(4300, -1);
});

test('a group elsewhere on the circuit changes nothing', () => {
  expect(getGroupLapDistanceM(circuit, 300, [9000])).toBe(300);
});

test('a rider who is lapped on their second lap keeps it', () => {
  expect(getGroupLapDistanceM(circuit, 4300, [8300])).toBe(4300);
});

test('a group on the opposite leg changes nothing', () => {
  expect(getGroupLapDistanceM(buildIndex('0,0 0,3000 0,0'), 1000, [5000])).toBe(1000);
});
