import type { Segment } from '#core/contract/plans.ts';

import { groupSegments, type Block } from './blocks.ts';

/** `key` identifies a segment while it is edited and moved. */
export type KeyedSegment = Segment & { key: number };
export type EditableBlock = Block<KeyedSegment>;

/** Like `Array.prototype.splice`, but returns the changed copy. */
function spliceCopy<Item>(
  items: Item[],
  index: number,
  deleteCount: number,
  ...insertedItems: Item[]
): Item[] {
  return [...items.slice(0, index), ...insertedItems, ...items.slice(index + deleteCount)];
}

function createSingleBlock(segment: KeyedSegment): EditableBlock {
  return { repeatCount: 1, segments: [segment] };
}

/** Drops empty blocks and splits those that are no longer repeated. */
function normalizeBlocks(blocks: EditableBlock[]): EditableBlock[] {
  return blocks
    .filter(({ segments }) => segments.length > 0)
    .flatMap((block) => (block.repeatCount > 1 ? block : block.segments.map(createSingleBlock)));
}

function getUnusedKey(blocks: EditableBlock[]): number {
  return Math.max(0, ...blocks.flatMap(({ segments }) => segments.map(({ key }) => key))) + 1;
}

function findBlockIndex(blocks: EditableBlock[], { key }: KeyedSegment): number {
  return blocks.findIndex(({ segments }) => segments.some((segment) => segment.key === key));
}

export function appendBlock(blocks: EditableBlock[], block: Block): EditableBlock[] {
  const firstKey = getUnusedKey(blocks);
  const segments = block.segments.map((segment, index) => ({ ...segment, key: firstKey + index }));
  return [...blocks, { ...block, segments }];
}

export function createEditableBlocks(segments: Segment[]): EditableBlock[] {
  return groupSegments(segments).reduce(appendBlock, []);
}

/** Puts `replacements` where the segment with `key` is. An empty array removes it. */
export function replaceSegment(
  blocks: EditableBlock[],
  key: number,
  replacements: KeyedSegment[],
): EditableBlock[] {
  return normalizeBlocks(
    blocks.map((block) => ({
      ...block,
      segments: block.segments.flatMap((segment) => (segment.key === key ? replacements : segment)),
    })),
  );
}

export function duplicateSegment(blocks: EditableBlock[], segment: KeyedSegment): EditableBlock[] {
  return replaceSegment(blocks, segment.key, [segment, { ...segment, key: getUnusedKey(blocks) }]);
}

export function setRepeatCount(
  blocks: EditableBlock[],
  changedBlock: EditableBlock,
  repeatCount: number,
): EditableBlock[] {
  return normalizeBlocks(
    blocks.map((block) => (block === changedBlock ? { ...block, repeatCount } : block)),
  );
}

/** Repeats a single segment twice, together with the next one unless that is in a repeat. */
export function repeatSegment(blocks: EditableBlock[], segment: KeyedSegment): EditableBlock[] {
  const blockIndex = findBlockIndex(blocks, segment);
  const nextBlock = blocks[blockIndex + 1];
  const segments = nextBlock?.repeatCount === 1 ? [segment, ...nextBlock.segments] : [segment];
  return spliceCopy(blocks, blockIndex, segments.length, { repeatCount: 2, segments });
}

/** Moves a segment by one step. Entering or leaving a repeat is a step of its own. */
export function moveSegmentDown(blocks: EditableBlock[], segment: KeyedSegment): EditableBlock[] {
  const blockIndex = findBlockIndex(blocks, segment);
  const [block, nextBlock] = blocks.slice(blockIndex);

  if (block && block.repeatCount > 1) {
    const index = block.segments.findIndex(({ key }) => key === segment.key);
    const otherSegments = spliceCopy(block.segments, index, 1);
    const isLast = index === otherSegments.length;
    const replacements = isLast
      ? [{ ...block, segments: otherSegments }, createSingleBlock(segment)]
      : [{ ...block, segments: spliceCopy(otherSegments, index + 1, 0, segment) }];
    return normalizeBlocks(spliceCopy(blocks, blockIndex, 1, ...replacements));
  }
  if (!nextBlock) {
    return blocks;
  }
  const replacements =
    nextBlock.repeatCount > 1
      ? [{ ...nextBlock, segments: [segment, ...nextBlock.segments] }]
      : [nextBlock, createSingleBlock(segment)];
  return spliceCopy(blocks, blockIndex, 2, ...replacements);
}

function reverseBlocks(blocks: EditableBlock[]): EditableBlock[] {
  return blocks.map((block) => ({ ...block, segments: [...block.segments].reverse() })).reverse();
}

export function moveSegmentUp(blocks: EditableBlock[], segment: KeyedSegment): EditableBlock[] {
  return reverseBlocks(moveSegmentDown(reverseBlocks(blocks), segment));
}
