import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '#mobile/components/layout/Screen.tsx';
import { useBottomInset } from '#mobile/components/layout/useBottomInset.ts';
import { GUTTER, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

const DEFAULT_MAP_HEIGHT_FRACTION = 0.32;

interface PanelOverMapProps {
  /** Reaches the top edge of the window. */
  map: ReactNode;
  /** The map's part of the window's height. */
  mapHeightFraction?: number;
  footer: ReactNode;
  children: ReactNode;
}

/** The parts of the map that the status bar and the panel cover. */
export function useMapPadding(): { top: number; bottom: number } {
  return { top: useSafeAreaInsets().top, bottom: RADII.sheet };
}

/** A screen whose scrolling panel overlaps the lower edge of a map. */
export function PanelOverMap({
  map,
  mapHeightFraction = DEFAULT_MAP_HEIGHT_FRACTION,
  footer,
  children,
}: PanelOverMapProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  return (
    <Screen
      header={<View style={{ height: height * mapHeightFraction }}>{map}</View>}
      footer={footer}
      isScrollable={false}
      contentStyle={styles.panel}
    >
      <ScrollView
        contentContainerStyle={[styles.content, !footer && { paddingBottom: GUTTER + bottomInset }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    gap: SPACING.lg,
    padding: GUTTER,
  },
}));
