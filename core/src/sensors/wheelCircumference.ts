import { z } from 'zod';

/** A 700 × 25c road tyre. */
export const DEFAULT_WHEEL_CIRCUMFERENCE_MM = 2105;

/** From a 12-inch folding bike to a 32-inch mountain bike. */
export const WHEEL_CIRCUMFERENCE_RANGE_MM = { min: 900, max: 2600 };

export const TYRE_SIZES = [
  { name: '700×23', circumferenceMm: 2096 },
  { name: '700×25', circumferenceMm: DEFAULT_WHEEL_CIRCUMFERENCE_MM },
  { name: '700×28', circumferenceMm: 2136 },
  { name: '700×30', circumferenceMm: 2146 },
  { name: '700×32', circumferenceMm: 2155 },
  { name: '700×40', circumferenceMm: 2200 },
];

const THOUSANDS_SEPARATOR = /[\s,.](?=\d{3}$)/;

/** Parses typed millimetres, such as "2105" or "2,105". */
export const wheelCircumferenceInputSchema = z
  .string()
  .trim()
  .transform((text) => Number(text.replace(THOUSANDS_SEPARATOR, '')))
  .pipe(z.int().min(WHEEL_CIRCUMFERENCE_RANGE_MM.min).max(WHEEL_CIRCUMFERENCE_RANGE_MM.max));
