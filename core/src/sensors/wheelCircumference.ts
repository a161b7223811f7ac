import { z } from 'zod';

/** A 700 × 25c road tyre. */
export const DEFAULT_WHEEL_CIRCUMFERENCE_MM = 2105;

/** From a 12-inch folding bike to a 32-inch mountain bike. */
export const wheelCircumferenceMmSchema = z.int().min(900).max(2600);
