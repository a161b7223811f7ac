import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '#mobile/components/layout/Screen.tsx';
import { GUTTER, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

const MAP_HEIGHT_SHARE = 0.32;

interface PanelOverMapProps {
  /** Reaches the top edge of the window. */
  map: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The parts of the map that the status bar and the panel cover. */
export function useMapPadding(): { top: number; bottom: number } {
  return { top: useSafeAreaInsets().top, bottom: RADII.sheet };
}

/** A screen whose scrolling panel overlaps the lower edge of a map. */
export function PanelOverMap({ map, footer, children }: PanelOverMapProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <Screen
      header={<View style={{ height: height * MAP_HEIGHT_SHARE }}>{map}</View>}
      footer={footer}
      isScrollable={false}
      contentStyle={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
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
