import { create } from 'zustand';

import { IS_ANDROID, SPACING } from '#mobile/constants/tokens.ts';

/** How far the floating bar reaches into the home indicator's safe area. */
const SAFE_AREA_OVERLAP = 10;

/** The distance between the tabs and the bottom edge of the window. */
export function getTabBarOffset(safeAreaBottom: number): number {
  return IS_ANDROID ? safeAreaBottom : Math.max(safeAreaBottom - SAFE_AREA_OVERLAP, SPACING.md);
}

/** The floating bar is minimized while the user scrolls down a tab's content. */
export const useTabBarStore = create(() => ({ isMinimized: false }));

export function setTabBarMinimized(isMinimized: boolean): void {
  useTabBarStore.setState({ isMinimized });
}
