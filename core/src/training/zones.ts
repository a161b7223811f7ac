/** Inclusive upper bounds of Z1 to Z6, in percent of FTP. Z7 has none. */
const POWER_ZONE_UPPER_BOUNDS_PCT = [55, 75, 90, 105, 120, 150];

/** Inclusive lower bounds of Z1 to Z5, in percent of heart rate reserve. */
const HR_ZONE_LOWER_BOUNDS_PCT = [50, 60, 70, 80, 90];

/** Returns 0 for Z1 to 6 for Z7. */
export function getPowerZoneIndex(powerW: number, ftpW: number): number {
  let zoneIndex = 0;
  // Multiplying instead of dividing keeps a power that lies on a bound exact.
  while (powerW * 100 > ftpW * (POWER_ZONE_UPPER_BOUNDS_PCT[zoneIndex] ?? Infinity)) {
    zoneIndex += 1;
  }
  return zoneIndex;
}

/** The heart rates at which Z1 to Z5 start, by Karvonen's formula, unrounded. */
export function getHrZoneLowerBounds(restHr: number, maxHr: number): number[] {
  return HR_ZONE_LOWER_BOUNDS_PCT.map((boundPct) => restHr + (boundPct * (maxHr - restHr)) / 100);
}

/** Returns 0 for Z1 to 4 for Z5. A heart rate below Z1 counts as Z1. */
export function getHrZoneIndex(hr: number, lowerBounds: readonly number[]): number {
  let zoneIndex = 0;
  while (hr >= (lowerBounds[zoneIndex + 1] ?? Infinity)) {
    zoneIndex += 1;
  }
  return zoneIndex;
}

/** The whole readings that fall in a zone. The highest power zone has no `max`. */
export interface ZoneRange {
  min: number;
  max: number | null;
}

export function getPowerZoneRanges(ftpW: number): ZoneRange[] {
  const maximaW = POWER_ZONE_UPPER_BOUNDS_PCT.map((boundPct) =>
    Math.floor((ftpW * boundPct) / 100),
  );
  const minimaW = [0, ...maximaW.map((maxW) => maxW + 1)];
  return minimaW.map((min, zoneIndex) => ({ min, max: maximaW[zoneIndex] ?? null }));
}

export function getHrZoneRanges(restHr: number, maxHr: number): ZoneRange[] {
  const minima = getHrZoneLowerBounds(restHr, maxHr).map(Math.ceil);
  const maxima = minima.slice(1).map((min) => min - 1);
  return minima.map((min, zoneIndex) => ({ min, max: maxima[zoneIndex] ?? maxHr }));
}

function countByZone(
  readings: readonly number[],
  zoneCount: number,
  getZoneIndex: (reading: number) => number,
): number[] {
  const counts = new Array<number>(zoneCount).fill(0);
  for (const reading of readings) {
    const zoneIndex = getZoneIndex(reading);
    counts[zoneIndex] = (counts[zoneIndex] ?? 0) + 1;
  }
  return counts;
}

/** Seconds in Z1 to Z7, from one reading per second. */
export function getPowerZoneTimesS(powersW: readonly number[], ftpW: number): number[] {
  return countByZone(powersW, POWER_ZONE_UPPER_BOUNDS_PCT.length + 1, (powerW) =>
    getPowerZoneIndex(powerW, ftpW),
  );
}

/** Seconds in Z1 to Z5, from one reading per second. */
export function getHrZoneTimesS(
  heartRates: readonly number[],
  restHr: number,
  maxHr: number,
): number[] {
  const lowerBounds = getHrZoneLowerBounds(restHr, maxHr);
  return countByZone(heartRates, lowerBounds.length, (hr) => getHrZoneIndex(hr, lowerBounds));
}
