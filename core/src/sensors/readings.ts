export const READING_NAMES = ['powerW', 'hr', 'cad', 'speedMs'] as const;
export type ReadingName = (typeof READING_NAMES)[number];

/** A reading that is absent is unknown, never zero. */
export type SensorReadings = Partial<Record<ReadingName, number>>;

/** The readings that one packet carried. The others keep their values until they expire. */
export interface ReadingEvent extends SensorReadings {
  timeMs: number;
}

const READING_TIMEOUT_MS = 3000;

/** Whether a reading received at `receivedAtMs` counts as missing at `timeMs`. */
export function isReadingExpired(receivedAtMs: number, timeMs: number): boolean {
  // The age is negative after the phone's clock is set back.
  return Math.abs(timeMs - receivedAtMs) >= READING_TIMEOUT_MS;
}
