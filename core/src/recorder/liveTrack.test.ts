import { expect, it } from 'vitest';

import { buildFix } from '@bunchline/test/builders/recording.ts';

import { LiveTrack } from './liveTrack.ts';

function getLiveTrack(positions) {
  const track = new LiveTrack();
  positions.forEach((position) => track.addPosition(position));
  return track.getSegments();
}

function buildPositions(count, startM = 0) {
  return Array.from({ length: count }, (_, index) => buildFix(0, startM + index * 10));
}

it.each([1, 300, 2000, 2001, 3701, 36_000, 172_800])(
  'draws %i positions as one line of at most 2,000 points from the first to the last',
  (count) => {
    const positions = buildPositions(count);
    const [segment, ...otherSegments] = getLiveTrack(positions);

    expect(otherSegments).toEqual([]);
    expect(segment.length).toBeLessThanOrEqual(2000);
    expect([segment[0], segment.at(-1)]).toEqual([positions[0], positions.at(-1)]);
  },
);

it('keeps every position of the last five minutes', () => {
  const positions = buildPositions(36_000);

  expect(getLiveTrack(positions)[0].slice(-300)).toEqual(positions.slice(-300));
});

it('draws no line where the rider was carried during a pause', () => {
  const positions = [...buildPositions(10), ...buildPositions(10, 5000)];

  expect(getLiveTrack(positions).map((segment) => segment.length)).toEqual([10, 10]);
});

it('stays within 2,000 points while it grows', () => {
  const track = new LiveTrack();
  const pointCounts = buildPositions(8000).map((position) => {
    track.addPosition(position);
    return track.getSegments()[0].length;
  });

  expect(Math.max(...pointCounts)).toBeLessThanOrEqual(2000);
});

it('forgets the positions that are truncated', () => {
  const positions = buildPositions(1000);
  const track = new LiveTrack();
  positions.forEach((position) => track.addPosition(position));
  track.getSegments();

  track.truncateTo(100);
  track.addPosition(positions[101]);

  expect(track.getSegments()).toEqual([[...positions.slice(0, 100), positions[101]]]);
});
