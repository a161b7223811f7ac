/** The source of the current time. Entry points pass the system clock and tests pass their own. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs: () => number;
}
