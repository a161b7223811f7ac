import { expect, test } from 'vitest';

import { buildSegment } from '@bunchline/test/builders/plans.ts';

import { createSegmentFormValues, segmentFormSchema } from './segmentForm.ts';

const segment = buildSegment(90, 120, 'Kick');
const values = createSegmentFormValues(segment);

test('unchanged fields give the same segment', () => {
  expect(segmentFormSchema.parse(values)).toEqual(segment);
});

test.each([
  ['', '40', 40],
  [' 10 ', '', 600],
  ['1,5', '0', 90],
  ['0', '90', 90],
])('"%s" minutes and "%s" seconds are %i s', (minutes, seconds, durationS) => {
  expect(segmentFormSchema.parse({ ...values, minutes, seconds }).durationS).toBe(durationS);
});

test.each([
  [{ minutes: '', seconds: '' }, 'minutes'],
  [{ minutes: '720', seconds: '1' }, 'minutes'],
  [{ seconds: '-5' }, 'seconds'],
  [{ seconds: 'ten' }, 'seconds'],
  [{ targetPctFtp: '' }, 'targetPctFtp'],
  [{ targetPctFtp: '401' }, 'targetPctFtp'],
])('%o is an error of the field %s', (overrides, fieldName) => {
  const { error } = segmentFormSchema.safeParse({ ...values, ...overrides });

  expect(error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});
