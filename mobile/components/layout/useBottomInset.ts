import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTabBarOffset } from '#mobile/components/navigation/tabBarLayout.ts';
import { SIZES } from '#mobile/constants/tokens.ts';

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The height at the bottom of this screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? getTabBarOffset(bottom) + SIZES.tabBar : bottom;
}
