import type { Position } from '#core/geo/haversine.ts';

const MAX_ACCURACY_M = 30;

/** A position as the phone reports it, unfiltered. */
export interface Fix extends Position {
  /** When the position was measured. It can be delivered minutes later. */
  timeMs: number;
  accuracyM: number | null;
  altM: number | null;
  /** iOS reports an unknown speed as negative, and Android as 0. */
  speedMs: number | null;
}

export interface AccurateFix extends Fix {
  accuracyM: number;
}

/** An accuracy of 0 or less means that the phone has no estimate. */
export function isAccurateFix(fix: Fix): fix is AccurateFix {
  return fix.accuracyM !== null && fix.accuracyM > 0 && fix.accuracyM <= MAX_ACCURACY_M;
}
