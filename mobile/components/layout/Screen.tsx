import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { useBottomInset } from './useBottomInset.ts';
import { type ScrollOptions, useScrollProps } from './useScrollProps.tsx';

/** Keeps the rest of the focused field and its error visible below the cursor. */
const CURSOR_CLEARANCE = SIZES.field + SPACING.lg;

interface ScreenProps extends ScrollOptions {
  /** A header covers the top safe area. Without one, the screen pads it. */
  header?: ReactNode;
  /** Pinned to the bottom, and moved above the keyboard while it is open. */
  footer?: ReactNode;
  /**
   * False for a list, map or chat. The children then fill the screen without padding, and stay
   * clear of the bottom with `useScrollProps` or `useBottomInset`.
   */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The root of every screen. By default it scrolls, with gutters and a gap between children. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isPadded = true,
  onRefresh,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollProps = useScrollProps({ onRefresh, isPadded });
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  return (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={CURSOR_CLEARANCE + (hasFooter ? footerHeight : 0)}
          style={[styles.fill, scrollProps.style]}
          contentContainerStyle={[
            styles.scrollContent,
            scrollProps.contentContainerStyle,
            isPadded && styles.spacedContent,
            hasFooter && styles.contentAboveFooter,
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const CENTERED_COLUMN: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { ...CENTERED_COLUMN, flexGrow: 1 },
  spacedContent: { gap: SPACING.lg },
  contentAboveFooter: { paddingBottom: SPACING.lg },
  footer: {
    ...CENTERED_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
