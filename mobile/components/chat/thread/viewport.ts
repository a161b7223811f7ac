import type { FlashListRef } from '@shopify/flash-list';

import type { ThreadRow } from '#mobile/lib/services/chat/threadRows.ts';

/** Within this fraction of the viewport from the end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.2;

export interface Viewport {
  /** The stored messages that are at least half visible, or that fill half of the viewport. */
  visibleMessageIds: string[];
  isAtEnd: boolean;
}

/**
 * FlashList's own viewability misses rows: in a list too short to scroll, it keeps the offset of
 * its initial item. So that offset is limited here to what the content allows.
 */
export function measureViewport(list: FlashListRef<ThreadRow>): Viewport {
  const { height } = list.getWindowSize();
  const maxTop = list.getChildContainerDimensions().height - height;
  const top = Math.min(list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset(), maxTop);

  const visibleRows = (list.props.data ?? []).filter((row, index) => {
    const layout = list.getLayout(index);
    if (!layout || row.message.unsent) {
      return false;
    }
    const visibleHeight =
      Math.min(layout.y + layout.height, top + height) - Math.max(layout.y, top);
    return visibleHeight > Math.min(layout.height, height) / 2;
  });
  return {
    visibleMessageIds: visibleRows.map((row) => row.message.id),
    isAtEnd: maxTop - top <= height * FOLLOW_THRESHOLD,
  };
}
