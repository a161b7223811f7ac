import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { type ThemePreference, THEMES } from '#mobile/constants/theme.ts';

export const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Can be nested, so that one screen overrides the app's scheme. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
