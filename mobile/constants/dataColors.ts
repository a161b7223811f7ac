/** `fill` serves both schemes and carries `onAccent` text. `stroke` is for text on light cards. */
const ZONE_HUES = {
  grey: { fill: '#CDD1D6', stroke: '#525A64' },
  blue: { fill: '#5AA9FF', stroke: '#0A56B5' },
  green: { fill: '#35C48B', stroke: '#066642' },
  yellow: { fill: '#FFEB4D', stroke: '#675A00' },
  orange: { fill: '#FFA726', stroke: '#8A4800' },
  red: { fill: '#FF5C63', stroke: '#B0121F' },
  violet: { fill: '#B388FF', stroke: '#6230C4' },
};

const { grey, blue, green, yellow, orange, red, violet } = ZONE_HUES;

/** Z1 to Z7. */
export const POWER_ZONE_COLORS = [grey, blue, green, yellow, orange, red, violet] as const;

/** Z1 to Z5. */
export const HEART_RATE_ZONE_COLORS = [grey, blue, green, orange, red] as const;

/** The medal of each badge metric. */
export const BADGE_COLORS = {
  rideCount: violet,
  weekStreak: orange,
  maxDistanceM: blue,
  maxAscentM: green,
  maxTss: red,
  totalDistanceM: yellow,
  totalAscentM: green,
};

/** Gold, silver and bronze. They carry `onAccent` text. */
export const PODIUM_COLORS = ['#FFD23F', '#CDD1D6', '#E5A56E'];

/** The button that Strava's brand guidelines prescribe, in both schemes. */
export const STRAVA_COLORS = { container: '#FC5200', content: '#FFFFFF' };

/** Climb gradient bands in ascending order. Lower bounds are inclusive. They carry no text. */
export const GRADIENT_BANDS = [
  { minGradePct: -Infinity, color: '#DCEEFF' },
  { minGradePct: 0, color: '#B4E87A' },
  { minGradePct: 3, color: '#F2B705' },
  { minGradePct: 6, color: '#F0731A' },
  { minGradePct: 9, color: '#D0202F' },
  { minGradePct: 12, color: '#751046' },
] as const;
