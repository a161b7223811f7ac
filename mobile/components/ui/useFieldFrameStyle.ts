import type { StyleProp, ViewStyle } from 'react-native';

import { RADII } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

interface FieldState {
  isFocused: boolean;
  isInvalid: boolean;
}

/** The fill and border of a form field. */
export function useFieldFrameStyle({ isFocused, isInvalid }: FieldState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.frame, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.md,
    borderCurve: 'continuous',
    backgroundColor: colors.fieldContainer,
  },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
