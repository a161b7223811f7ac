import type { Segment } from '#core/contract/plans.ts';

/** A longer pattern is easier to read as its inner repeats. */
const MAX_PATTERN_LENGTH = 6;

/** A repeated run of segments, or a single segment with a `repeatCount` of 1. */
export interface Block<Item extends Segment = Segment> {
  repeatCount: number;
  segments: Item[];
}

function isSameSegment(a: Segment, b: Segment | undefined): boolean {
  return a.label === b?.label && a.durationS === b.durationS && a.targetPctFtp === b.targetPctFtp;
}

function countLeadingRepeats(segments: Segment[], pattern: Segment[]): number {
  const hasPatternAt = (offset: number): boolean =>
    pattern.every((segment, index) => isSameSegment(segment, segments[offset + index]));
  let repeatCount = 1;
  while (hasPatternAt(repeatCount * pattern.length)) {
    repeatCount += 1;
  }
  return repeatCount;
}

function countSegments({ repeatCount, segments }: Block): number {
  return repeatCount * segments.length;
}

/** The block that covers the most of the leading segments, with the shortest pattern. */
function findLeadingBlock(segments: Segment[]): Block {
  let bestBlock = { repeatCount: 1, segments: segments.slice(0, 1) };
  for (let length = 1; length <= MAX_PATTERN_LENGTH; length += 1) {
    const pattern = segments.slice(0, length);
    const block = { repeatCount: countLeadingRepeats(segments, pattern), segments: pattern };
    if (block.repeatCount > 1 && countSegments(block) > countSegments(bestBlock)) {
      bestBlock = block;
    }
  }
  return bestBlock;
}

/** Finds the repeats in a workout's segments. `expandBlocks` reverses it. */
export function groupSegments(segments: Segment[]): Block[] {
  if (segments.length === 0) {
    return [];
  }
  const block = findLeadingBlock(segments);
  return [block, ...groupSegments(segments.slice(countSegments(block)))];
}

export function expandBlocks(blocks: Block[]): Segment[] {
  return blocks
    .flatMap(({ repeatCount, segments }) => new Array<Segment[]>(repeatCount).fill(segments).flat())
    .map(({ label, durationS, targetPctFtp }) => ({ label, durationS, targetPctFtp }));
}
