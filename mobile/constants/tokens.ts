import { Platform, type TextStyle } from 'react-native';

/** For tokens and primitives only. Screens need no platform check. */
export const IS_ANDROID = Platform.OS === 'android';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

/** The horizontal margin of a screen's content. */
export const GUTTER = SPACING.lg;

export const RADII = {
  xs: 4,
  sm: 8,
  md: IS_ANDROID ? 16 : 12,
  lg: IS_ANDROID ? 20 : 16,
  card: 20,
  sheet: IS_ANDROID ? 28 : 32,
  full: 999,
} as const;

export const SIZES = {
  touchTarget: IS_ANDROID ? 48 : 44,
  field: 56,
  header: 56,
  listRow: 52,
  tabBar: 64,
  /** Controls that are pressed while riding. */
  rideControl: 64,
  /** Keeps forms and sheets readable on tablets and unfolded phones. */
  maxContentWidth: 640,
} as const;

export const ICON_SIZES = { xs: 14, sm: 18, md: 22, lg: 24, xl: 30 } as const;

const FIGURE: TextStyle = { fontWeight: '700', fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tabLabel: { fontSize: IS_ANDROID ? 12 : 11, lineHeight: IS_ANDROID ? 16 : 14, fontWeight: '600' },
  figureSmall: { ...FIGURE, fontSize: 18, lineHeight: 24 },
  figure: { ...FIGURE, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  figureLarge: { ...FIGURE, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  figureHuge: { ...FIGURE, fontSize: 72, lineHeight: 80, letterSpacing: -2 },
} satisfies Record<string, TextStyle>;

/** Limits on the system's text scale: `compact` is for text in a container of fixed size. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.3 } as const;
