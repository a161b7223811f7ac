import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildSegment } from '@bunchline/test/builders/plans.ts';

import { expandBlocks, groupSegments, type Block } from './blocks.ts';
import {
  createEditableBlocks,
  duplicateSegment,
  moveSegmentDown,
  moveSegmentUp,
  repeatSegment,
  replaceSegment,
  setRepeatCount,
} from './editBlocks.ts';

/** One segment for each letter, with that letter as its label. */
function buildSegments(labels: string) {
  return [...labels].map((label) => buildSegment(60, 100, label));
}

/** "a 3×bc d". */
function formatBlocks(blocks: Block[]) {
  return blocks
    .map(({ repeatCount, segments }) => {
      const labels = segments.map(({ label }) => label).join('');
      return repeatCount > 1 ? `${repeatCount}×${labels}` : labels;
    })
    .join(' ');
}

/** Applies `edit` to the segment labelled x. */
function applyEdit(labels: string, edit: typeof moveSegmentUp) {
  const blocks = createEditableBlocks(buildSegments(labels));
  const segment = blocks.flatMap(({ segments }) => segments).find(({ label }) => label === 'x');
  return formatBlocks(edit(blocks, segment));
}

describe('groupSegments', () => {
  test.each([
    ['abc', 'a b c'],
    ['abcbcbcd', 'a 3×bc d'],
    ['abababab', '4×ab'],
    ['ababa', '2×ab a'],
    ['abababcabababc', '3×ab c 3×ab c'],
  ])('groups %s as %s', (labels, expected) => {
    expect(formatBlocks(groupSegments(buildSegments(labels)))).toBe(expected);
  });

  test('is reversed by expandBlocks', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[abc]{0,40}$/).map(buildSegments), (segments) => {
        expect(expandBlocks(groupSegments(segments))).toEqual(segments);
      }),
    );
  });
});

test.each([
  ['past a single segment', 'xa', 'a x'],
  ['into a repeat', 'xabab', '2×xab'],
  ['within a repeat', 'xaxa', '2×ax'],
  ['out of a repeat', 'axax', '2×a x'],
  ['nowhere from the end', 'ax', 'a x'],
])('a segment moves down %s', (_name, labels, expected) => {
  expect(applyEdit(labels, moveSegmentDown)).toBe(expected);
});

test.each([
  ['past a single segment', 'ax', 'x a'],
  ['into a repeat', 'ababx', '2×abx'],
  ['out of a repeat', 'xabxab', 'x 2×ab'],
])('a segment moves up %s', (_name, labels, expected) => {
  expect(applyEdit(labels, moveSegmentUp)).toBe(expected);
});

test.each([
  ['with the next segment', 'axbc', 'a 2×xb c'],
  ['alone before a repeat', 'xabab', '2×x 2×ab'],
])('a segment is repeated %s', (_name, labels, expected) => {
  expect(applyEdit(labels, repeatSegment)).toBe(expected);
});

test.each([
  ['outside a repeat', 'xa', 'x x a'],
  ['inside a repeat', 'xaxa', '2×xxa'],
])('a duplicate follows its original %s', (_name, labels, expected) => {
  expect(applyEdit(labels, duplicateSegment)).toBe(expected);
});

test('removing the only segment of a repeat removes the repeat', () => {
  expect(applyEdit('axxx', (blocks, { key }) => replaceSegment(blocks, key, []))).toBe('a');
});

test('a repeat count of 1 leaves single segments', () => {
  const blocks = createEditableBlocks(buildSegments('abab'));

  expect(formatBlocks(setRepeatCount(blocks, blocks[0], 1))).toBe('a b');
});
