import { useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  RefreshControl,
  type ScrollViewProps,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { setTabBarMinimized } from '#mobile/components/navigation/tabBarLayout.ts';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { useBottomInset, useIsTabScreen } from './useBottomInset.ts';

const SCROLL_EVENT_INTERVAL_MS = 16;
/** The scroll distance in one direction that minimizes or restores the tab bar. */
const DIRECTION_THRESHOLD = 24;

export interface ScrollOptions {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** False for content that reaches the edges, such as `ListRow`s or a map. */
  isPadded?: boolean;
}

interface ScrollProps extends Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'onScroll' | 'refreshControl' | 'scrollEventThrottle'
> {
  style: ViewStyle;
  contentContainerStyle: { paddingTop: number; paddingHorizontal: number; paddingBottom: number };
}

/**
 * The props of a screen's main list: gutters, the bottom inset, pull to refresh, a top border
 * while it is scrolled, and the handler that minimizes the tab bar.
 */
export function useScrollProps({ onRefresh, isPadded = true }: ScrollOptions = {}): ScrollProps {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isTabScreen = useIsTabScreen();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const previousOffsetRef = useRef(0);

  function updateTabBar({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // Clamped, so that the bounce at either end does not count as a change of direction.
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const offset = Math.max(0, Math.min(contentOffset.y, maxOffset));
    const distance = offset - previousOffsetRef.current;
    if (offset === 0 || Math.abs(distance) >= DIRECTION_THRESHOLD) {
      previousOffsetRef.current = offset;
      setTabBarMinimized(distance > 0);
    }
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.sm);
    if (isTabScreen) {
      updateTabBar(event);
    }
  }

  function refreshContent(): void {
    const hideSpinner = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh?.().then(hideSpinner, hideSpinner);
  }

  return {
    style: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: isScrolled ? colors.outline : 'transparent',
    },
    contentContainerStyle: {
      paddingTop: isPadded ? SPACING.sm : 0,
      paddingHorizontal: isPadded ? GUTTER : 0,
      paddingBottom: bottomInset + SPACING.xl,
    },
    keyboardShouldPersistTaps: 'handled',
    onScroll: handleScroll,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surfaceContainer}
      />
    ),
  };
}
