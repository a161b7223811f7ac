export const LIGHT_COLORS = {
  primary: '#8A0C69',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FBE1F3',
  secondary: '#2A2630',
  /** A fill only, never text: the recording state and unread counts. */
  accent: '#D9F83B',
  onAccent: '#0B090D',
  success: '#0A6130',
  warning: '#794500',
  error: '#A8200D',
  info: '#0B4DB8',
  onSurface: '#141117',
  onSurfaceVariant: '#47414D',
  onSurfaceTertiary: '#5E5765',
  background: '#FFFFFF',
  surfaceContainerLow: '#F4F2F5',
  surfaceContainer: '#FFFFFF',
  surfaceContainerHigh: '#EEEBF0',
  outline: '#D8D3DC',
  fieldContainer: '#F4F2F5',
  fieldOutline: '#7B7382',
  barSurface: '#FBFAFC',
  barIndicator: '#F6D9EC',
  scrim: '#0B090D66',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  primary: '#FF9BDD',
  onPrimary: '#2B0020',
  primaryContainer: '#45153A',
  secondary: '#E6E1EA',
  accent: '#D9F83B',
  onAccent: '#0B090D',
  success: '#62DD92',
  warning: '#FFBE6B',
  error: '#FF9785',
  info: '#8FBDFF',
  onSurface: '#FAF8FB',
  onSurfaceVariant: '#CEC8D4',
  onSurfaceTertiary: '#B0A9B7',
  background: '#0B090D',
  surfaceContainerLow: '#151218',
  surfaceContainer: '#201C24',
  surfaceContainerHigh: '#2C2731',
  outline: '#3E3845',
  fieldContainer: '#2C2731',
  fieldOutline: '#8F8797',
  barSurface: '#27222C',
  barIndicator: '#521C44',
  scrim: '#000000A3',
};

export const ANDROID_LIGHT_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#F5EFF4',
  surfaceContainerLow: '#EDE5EC',
  surfaceContainer: '#FFFBFE',
  surfaceContainerHigh: '#F1E9F0',
  outline: '#D0C5CF',
  fieldContainer: '#EDE5EC',
  barSurface: '#E8DEE7',
};

export const ANDROID_DARK_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#141015',
  surfaceContainerLow: '#1C171D',
  surfaceContainer: '#241E26',
  surfaceContainerHigh: '#2F2831',
  outline: '#4A414C',
  fieldContainer: '#2F2831',
  barSurface: '#352D37',
};

/** Text colours that tell teammates apart, in avatars and sender names. */
export const IDENTITY_COLORS = {
  light: ['#8A0C69', '#0B4DB8', '#0A6130', '#794500', '#6230C4', '#00606B'],
  dark: ['#FF9BDD', '#8FBDFF', '#62DD92', '#FFBE6B', '#C9ABFF', '#6FDCE8'],
};
