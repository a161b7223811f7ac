/** The stops of a horizontal gradient. Positions run from 0 at the first value to 1 at the last. */
export interface ColorStops {
  colors: string[];
  positions: number[];
}

export interface ChartSeries {
  label: string;
  color: string;
  /** One value per x value, in the unit that is shown. Null is a gap. */
  values: readonly (number | null)[];
  variant?: 'line' | 'area' | 'dashed';
  /** Fills an area in place of a fade of `color`. */
  fill?: ColorStops;
  /** Marks each value with a dot. */
  hasPoints?: boolean;
}

/** Returns null for an empty list. */
export function findNearestIndex(values: readonly number[], target: number): number | null {
  let nearestIndex = null;
  let nearestDistance = Infinity;
  for (const [index, value] of values.entries()) {
    const distance = Math.abs(value - target);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}
