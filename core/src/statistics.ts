type NumberArray = readonly number[] | Float64Array;

export function getSum(values: NumberArray): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum;
}

export function getMean(values: NumberArray): number | null {
  return values.length > 0 ? getSum(values) / values.length : null;
}

/** Unlike `Math.max(...values)`, accepts more values than fit on the call stack. */
export function getMaximum(values: NumberArray): number | null {
  let maximum = -Infinity;
  for (const value of values) {
    if (value > maximum) {
      maximum = value;
    }
  }
  return values.length > 0 ? maximum : null;
}

/** The first item wins a tie. */
export function findMaximumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}

/** The mean of the window that ends at each value. The first `windowSize - 1` are partial. */
export function getTrailingMeans(values: readonly number[], windowSize: number): Float64Array {
  const means = new Float64Array(values.length);
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) {
    sum += values[index] ?? 0;
    if (index >= windowSize) {
      sum -= values[index - windowSize] ?? 0;
    }
    means[index] = sum / Math.min(index + 1, windowSize);
  }
  return means;
}
