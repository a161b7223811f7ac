import { use } from 'react';
import type { StyleSheet } from 'react-native';

import { type Theme, THEMES } from '#mobile/constants/theme.ts';
import { ThemeContext } from '#mobile/providers/ThemeProvider.tsx';

export function useTheme(): Theme {
  return use(ThemeContext);
}

/**
 * Builds a style sheet once per colour scheme and returns the hook that selects the current one.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) => ({ row: { borderColor: colors.outline } }));
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(THEMES.light), dark: createStyles(THEMES.dark) };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
