import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { GlassSurface } from '#mobile/components/ui/GlassSurface.tsx';
import { SelectionIndicator } from '#mobile/components/ui/SelectionIndicator.tsx';
import { SPRINGS } from '#mobile/constants/motion.ts';
import { GUTTER, IS_ANDROID, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { TabBarItem } from './TabBarItem.tsx';
import { getTabBarOffset, setTabBarMinimized, useTabBarStore } from './tabBarLayout.ts';

const MINIMIZED_HEIGHT = 52;
const MINIMIZED_SCALE = MINIMIZED_HEIGHT / SIZES.tabBar;

interface FloatingBarProps {
  selectedIndex: number;
  bottomOffset: number;
  items: ReactNode[];
}

function FloatingBar({ selectedIndex, bottomOffset, items }: FloatingBarProps): ReactNode {
  const styles = useStyles();
  const isMinimized = useTabBarStore((state) => state.isMinimized);
  // A transform, because resizing a glass view makes it flicker.
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isMinimized ? MINIMIZED_SCALE : 1, SPRINGS.movement) }],
  }));

  useEffect(() => setTabBarMinimized(false), [selectedIndex]);

  return (
    <>
      <View style={[styles.edgeFade, { height: bottomOffset + SPACING.md }]} />
      <Animated.View style={[styles.floatingBar, { bottom: bottomOffset }, scaleStyle]}>
        <GlassSurface style={styles.capsule}>
          <View role="tablist" style={styles.items}>
            <SelectionIndicator
              selectedIndex={selectedIndex}
              itemCount={items.length}
              style={styles.indicator}
            />
            {items}
          </View>
        </GlassSurface>
      </Animated.View>
    </>
  );
}

/**
 * A floating capsule on iOS and a docked Material 3 bar on Android. Both overlay the screen, whose
 * content stays clear with `useBottomInset`.
 */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottomOffset = getTabBarOffset(insets.bottom);

  const items = state.routes.map(({ key, name, params }, index) => {
    const options = descriptors[key]?.options ?? {};
    const isFocused = index === state.index;
    return (
      <TabBarItem
        key={key}
        label={options.title ?? name}
        options={options}
        isFocused={isFocused}
        onPress={() => {
          const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isFocused && !event.defaultPrevented) {
            navigation.navigate(name, params);
          }
        }}
      />
    );
  });

  return IS_ANDROID ? (
    <View role="tablist" style={[styles.items, styles.dockedBar, { paddingBottom: bottomOffset }]}>
      {items}
    </View>
  ) : (
    <FloatingBar selectedIndex={state.index} bottomOffset={bottomOffset} items={items} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  items: { flexDirection: 'row' },
  // Its shadow fades out the content that scrolls below and beside the capsule.
  edgeFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    boxShadow: `0 0 ${SPACING.xl}px ${SPACING.xl}px ${colors.background}`,
    pointerEvents: 'none',
  },
  floatingBar: { position: 'absolute', left: GUTTER, right: GUTTER, transformOrigin: 'bottom' },
  capsule: { paddingHorizontal: SPACING.xs },
  indicator: { marginVertical: SPACING.xs, backgroundColor: colors.barIndicator },
  dockedBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surfaceContainer,
  },
}));
