import {
  ANDROID_DARK_COLORS,
  ANDROID_LIGHT_COLORS,
  type Colors,
  DARK_COLORS,
  IDENTITY_COLORS,
  LIGHT_COLORS,
} from './palette.ts';
import { IS_ANDROID } from './tokens.ts';

type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type ColorToken = keyof Colors;
export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'warning' | 'error' | 'info';

/** A fill and the colour of the text or icon on it. */
interface ToneColors {
  container: string;
  content: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string };
}

const TONE_CONTAINER_OPACITY = { light: 0.09, dark: 0.15 };

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

function createTone(content: string, scheme: ColorScheme): ToneColors {
  return { content, container: applyOpacity(content, TONE_CONTAINER_OPACITY[scheme]) };
}

function createTheme(scheme: ColorScheme, colors: Colors): Theme {
  return {
    scheme,
    colors,
    tones: {
      neutral: createTone(colors.onSurfaceVariant, scheme),
      primary: { content: colors.primary, container: colors.primaryContainer },
      accent: { content: colors.onAccent, container: colors.accent },
      success: createTone(colors.success, scheme),
      warning: createTone(colors.warning, scheme),
      error: createTone(colors.error, scheme),
      info: createTone(colors.info, scheme),
    },
    shadows: {
      card: '0 2px 12px #1411170D',
      floating: scheme === 'light' ? '0 6px 24px #14111724' : '0 6px 24px #00000080',
    },
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light', IS_ANDROID ? ANDROID_LIGHT_COLORS : LIGHT_COLORS),
  dark: createTheme('dark', IS_ANDROID ? ANDROID_DARK_COLORS : DARK_COLORS),
};

/** The colours of a person or group. The same `name` always gets the same hue. */
export function getIdentityTone({ scheme, colors }: Theme, name: string): ToneColors {
  const candidates = IDENTITY_COLORS[scheme];
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return createTone(candidates[checksum % candidates.length] ?? colors.primary, scheme);
}
