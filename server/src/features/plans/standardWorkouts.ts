import type { Segment, Workout } from '@bunchline/core/contract/plans.ts';

function createSegment(label: string, minutes: number, targetPctFtp: number): Segment {
  return { label, durationS: minutes * 60, targetPctFtp };
}

function repeatSegments(count: number, ...segments: Segment[]): Segment[] {
  return Array.from({ length: count }, () => segments).flat();
}

const WARM_UP = [createSegment('Warm-up', 10, 55), createSegment('Build', 5, 72)];
const COOL_DOWN = createSegment('Cool-down', 10, 50);
const FORTY_TWENTY_SET = repeatSegments(
  10,
  { label: 'On', durationS: 40, targetPctFtp: 120 },
  { label: 'Off', durationS: 20, targetPctFtp: 50 },
);

/** The library that a new team starts with. */
export const STANDARD_WORKOUTS: Omit<Workout, 'id'>[] = [
  {
    title: 'Recovery spin',
    note: 'Small ring and flat roads. Finish fresher than you started.',
    segments: [createSegment('Easy', 45, 50)],
  },
  {
    title: 'Endurance',
    note: 'Steady, at a pace where you can talk.',
    segments: [createSegment('Warm-up', 10, 55), createSegment('Endurance', 70, 68), COOL_DOWN],
  },
  {
    title: 'Long ride',
    note: 'Eat from the first hour, and keep the climbs under control.',
    segments: [createSegment('Warm-up', 15, 55), createSegment('Endurance', 155, 67), COOL_DOWN],
  },
  {
    title: 'Tempo 2 × 20',
    note: 'Firm but comfortable, at your usual cadence.',
    segments: [
      ...WARM_UP,
      ...repeatSegments(2, createSegment('Tempo', 20, 82), createSegment('Recover', 5, 55)),
      COOL_DOWN,
    ],
  },
  {
    title: 'Sweet spot 3 × 12',
    note: 'Just below threshold. The last block should feel hard, but never a struggle.',
    segments: [
      ...WARM_UP,
      ...repeatSegments(3, createSegment('Sweet spot', 12, 90), createSegment('Recover', 3, 55)),
      COOL_DOWN,
    ],
  },
  {
    title: 'Threshold 2 × 20',
    note: 'Start each effort a little under target and settle in.',
    segments: [
      ...WARM_UP,
      ...repeatSegments(2, createSegment('Threshold', 20, 98), createSegment('Recover', 5, 55)),
      COOL_DOWN,
    ],
  },
  {
    title: 'Over-unders 3 × 9',
    note: 'Stay seated, and keep pushing through the unders.',
    segments: [
      ...WARM_UP,
      ...repeatSegments(
        3,
        ...repeatSegments(3, createSegment('Under', 2, 92), createSegment('Over', 1, 108)),
        createSegment('Recover', 6, 55),
      ),
      COOL_DOWN,
    ],
  },
  {
    title: 'VO2 max 5 × 4',
    note: 'Best on a steady climb. Stop the set if your power drops by a tenth.',
    segments: [
      ...WARM_UP,
      ...repeatSegments(5, createSegment('VO2 max', 4, 114), createSegment('Recover', 4, 50)),
      COOL_DOWN,
    ],
  },
  {
    title: '40/20s',
    note: 'Hard but not a sprint. Keep the pedals turning between efforts.',
    segments: [
      ...WARM_UP,
      ...FORTY_TWENTY_SET,
      createSegment('Recover', 10, 55),
      ...FORTY_TWENTY_SET,
      COOL_DOWN,
    ],
  },
  {
    title: 'Sprints 6 × 15 s',
    note: 'Flat out from a rolling start, on a quiet road. The target is only a floor.',
    segments: [
      ...WARM_UP,
      ...repeatSegments(
        6,
        { label: 'Sprint', durationS: 15, targetPctFtp: 200 },
        { label: 'Recover', durationS: 285, targetPctFtp: 58 },
      ),
      COOL_DOWN,
    ],
  },
  {
    title: 'Race openers',
    note: 'For the day before a race: wake the legs up without tiring them.',
    segments: [
      ...WARM_UP,
      ...repeatSegments(4, createSegment('Opener', 1, 115), createSegment('Recover', 4, 55)),
      COOL_DOWN,
    ],
  },
];
