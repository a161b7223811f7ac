import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '#mobile/components/ui/CountBadge.tsx';
import { Icon, type IconName } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import {
  ICON_SIZES,
  IS_ANDROID,
  MAX_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from '#mobile/constants/tokens.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface TabBarItemProps {
  label: string;
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress: () => void;
}

/** Builds a `tabBarIcon` option. */
export function createTabBarIcon(
  idleIcon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return function renderTabBarIcon({ focused, color }) {
    return <Icon name={focused ? focusedIcon : idleIcon} size="lg" style={{ color }} />;
  };
}

export function TabBarItem({ label, options, isFocused, onPress }: TabBarItemProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } = options;
  const color = isFocused ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={tabBarAccessibilityLabel ?? label}
      aria-selected={isFocused}
      aria-valuetext={tabBarBadge ? String(tabBarBadge) : undefined}
      feedback="fade"
      haptic="selection"
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.icon}>
        {IS_ANDROID && isFocused && <View style={styles.materialIndicator} />}
        {tabBarIcon?.({ focused: isFocused, color: colors[color], size: ICON_SIZES.lg })}
        {tabBarBadge !== undefined && <CountBadge count={tabBarBadge} style={styles.badge} />}
      </View>
      <Text
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: IS_ANDROID ? SPACING.xs : 0,
    height: SIZES.tabBar,
    borderRadius: RADII.lg,
  },
  icon: { alignItems: 'center', justifyContent: 'center', width: 56, height: IS_ANDROID ? 32 : 28 },
  materialIndicator: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.full,
    backgroundColor: colors.barIndicator,
  },
  badge: { position: 'absolute', top: -SPACING.xs, right: SPACING.xxs },
}));
