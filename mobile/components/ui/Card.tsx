import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity } from '#mobile/constants/theme.ts';
import { IS_ANDROID, RADII, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { Touchable } from './Touchable.tsx';

const BORDER_OPACITY = 0.7;

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the text of a pressable card for screen readers. */
  accessibilityLabel?: string;
  /** False for content that reaches the edges, such as a map or rows. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, isPadded = true, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    !IS_ANDROID && styles.raised,
    isPadded ? styles.padded : styles.clipped,
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceContainer,
  },
  raised: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: applyOpacity(colors.outline, BORDER_OPACITY),
    boxShadow: shadows.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clipped: { overflow: 'hidden' },
}));
