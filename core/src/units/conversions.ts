import type { Units } from '#core/contract/users.ts';

/** The size of each unit in its stored unit: metres, metres per second or kilograms. */
const UNIT_SIZES = {
  kilometres: 1000,
  miles: 1609.344,
  metres: 1,
  feet: 0.3048,
  kilometresPerHour: 1000 / 3600,
  milesPerHour: 1609.344 / 3600,
  kilograms: 1,
  pounds: 0.45359237,
};

export type DisplayUnit = keyof typeof UNIT_SIZES;

type Quantity = 'distance' | 'elevation' | 'speed' | 'weight';

export const DISPLAY_UNITS: Record<Units, Record<Quantity, DisplayUnit>> = {
  metric: {
    distance: 'kilometres',
    elevation: 'metres',
    speed: 'kilometresPerHour',
    weight: 'kilograms',
  },
  imperial: { distance: 'miles', elevation: 'feet', speed: 'milesPerHour', weight: 'pounds' },
};

export function convertToDisplayUnit(storedValue: number, unit: DisplayUnit): number {
  return storedValue / UNIT_SIZES[unit];
}

export function convertFromDisplayUnit(displayValue: number, unit: DisplayUnit): number {
  return displayValue * UNIT_SIZES[unit];
}
