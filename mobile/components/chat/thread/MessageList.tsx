import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { replaceEqualDeep, useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '#mobile/constants/tokens.ts';
import { useIsScreenVisible } from '#mobile/lib/hooks/useIsScreenVisible.ts';
import type { Thread } from '#mobile/lib/hooks/useThread.ts';
import type { StoredChat } from '#mobile/lib/services/chat/replica.ts';
import type { ThreadRow } from '#mobile/lib/services/chat/threadRows.ts';

import { JumpButton } from './JumpButton.tsx';
import { MessageRow, type MessageHandlers } from './MessageRow.tsx';
import { PageStatus } from './PageStatus.tsx';
import { FOLLOW_THRESHOLD, measureViewport, type Viewport } from './viewport.ts';
import { ViewTimers } from './ViewTimers.tsx';

const HIGHLIGHT_DURATION_MS = 2000;
/** Enough rows to scroll. Pages of a blocked member's messages can leave fewer. */
const MIN_ROW_COUNT = 25;

type ListRef = RefObject<FlashListRef<ThreadRow> | null>;

function findRowIndex(rows: readonly ThreadRow[], sequenceNumber: number): number {
  return rows.findIndex((row) => row.message.sequenceNumber >= sequenceNumber);
}

/** Undefined starts the list at its end. */
function getInitialIndex(
  rows: ThreadRow[],
  focusedSequenceNumber: number | undefined,
  startsAtDivider: boolean,
): number | undefined {
  if (focusedSequenceNumber !== undefined) {
    return Math.max(0, findRowIndex(rows, focusedSequenceNumber));
  }
  const dividerIndex = rows.findIndex((row) => row.unreadCount > 0);
  return startsAtDivider && dividerIndex >= 0 ? dividerIndex : undefined;
}

/**
 * A list at its end would follow a backlog to the last message, and so mark all of it as read. The
 * returned count increases in the render that adds the backlog, and remounts the list at its divider.
 */
function useBacklogCount(divider: Thread['divider'], isAtEnd: boolean): number {
  const [previous, setPrevious] = useState({ divider, count: 0 });
  if (divider !== previous.divider) {
    setPrevious({ divider, count: isAtEnd ? previous.count + 1 : previous.count });
  }
  return previous.count;
}

/** Scrolls to each newly focused message, and returns its sequence number for a moment. */
function useHighlight(listRef: ListRef, focus: Thread['focus']): number | undefined {
  const [initialFocus] = useState(focus);
  const [expiredFocus, setExpiredFocus] = useState<Thread['focus']>(null);

  useEffect(() => {
    const list = listRef.current;
    if (list && focus && focus !== initialFocus) {
      const index = findRowIndex(list.props.data ?? [], focus.sequenceNumber);
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
    const timer = setTimeout(() => setExpiredFocus(focus), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focus, initialFocus, listRef]);

  return focus === expiredFocus ? undefined : focus?.sequenceNumber;
}

interface MessageListProps {
  chat: StoredChat;
  thread: Thread;
  listRef: ListRef;
  handlers: MessageHandlers;
  onJumpToLatest: () => void;
}

/** Key it by the thread's `generation`, so that a moved window starts at its own position. */
export function MessageList({
  chat,
  thread,
  listRef,
  handlers,
  onJumpToLatest,
}: MessageListProps): ReactNode {
  const { rows, hasOlder, hasNewer, threadWindow } = thread;
  const isScreenVisible = useIsScreenVisible();
  const [viewport, setViewport] = useState<Viewport>({ visibleMessageIds: [], isAtEnd: true });
  const highlightedSequenceNumber = useHighlight(listRef, thread.focus);
  const backlogCount = useBacklogCount(thread.divider, viewport.isAtEnd);
  const startsAtDivider = thread.generation === 1 || backlogCount > 0;
  const { mutate: loadOlder, ...olderPage } = useMutation({
    mutationFn: () => threadWindow.loadOlder(),
  });
  const { mutate: loadNewer, ...newerPage } = useMutation({
    mutationFn: () => threadWindow.loadNewer(),
  });

  const needsMoreRows = hasOlder && rows.length < MIN_ROW_COUNT;
  useEffect(() => {
    if (needsMoreRows) {
      loadOlder();
    }
  }, [loadOlder, needsMoreRows, rows]);

  function updateViewport(): void {
    if (listRef.current) {
      const { visibleMessageIds, isAtEnd } = measureViewport(listRef.current);
      setViewport((previous) =>
        replaceEqualDeep(previous, {
          visibleMessageIds,
          // In the background, the scroll to a new message waits for the next frame.
          isAtEnd: isScreenVisible ? isAtEnd : previous.isAtEnd,
        }),
      );
    }
  }

  return (
    <View style={styles.container}>
      <FlashList
        key={backlogCount}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.message.kind}
        initialScrollIndex={getInitialIndex(rows, highlightedSequenceNumber, startsAtDivider)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_THRESHOLD,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? loadNewer : undefined}
        onEndReachedThreshold={1}
        onScroll={updateViewport}
        onCommitLayoutEffect={updateViewport}
        ListHeaderComponent={
          <PageStatus hasMore={hasOlder} hasFailed={olderPage.isError} onRetry={loadOlder} />
        }
        ListFooterComponent={
          hasNewer ? <PageStatus hasMore hasFailed={newerPage.isError} onRetry={loadNewer} /> : null
        }
        renderItem={({ item }) => (
          <MessageRow
            chat={chat}
            row={item}
            isHighlighted={item.message.sequenceNumber === highlightedSequenceNumber}
            handlers={handlers}
          />
        )}
      />
      {isScreenVisible && (
        <ViewTimers chatId={chat.id} visibleMessageIds={viewport.visibleMessageIds} />
      )}
      {(hasNewer || !viewport.isAtEnd) && (
        <JumpButton unreadCount={chat.unreadCount} onPress={onJumpToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: SPACING.sm },
});
