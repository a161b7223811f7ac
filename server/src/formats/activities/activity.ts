import type { ImportReason } from '@bunchline/core/contract/rideImports.ts';
import type { RawSample } from '@bunchline/core/contract/rides.ts';
import { MAX_RECORD_STEP_S, sortRecords } from '@bunchline/core/rides/resampleRecords.ts';
import { getTimerIntervals, type TimerInterval } from '@bunchline/core/rides/timerIntervals.ts';
import { RequestError } from '#server/errors.ts';

/** Bounds the memory for decoding. The longest ride stays below it with 5 records a second. */
export const MAX_RECORD_COUNT = 1_000_000;

/** The cycling part of a FIT, TCX or GPX file. Times are Unix seconds. */
export interface Activity {
  name?: string;
  /** The result of `sortRecords`. */
  records: RawSample[];
  /** By ascending start. */
  timerIntervals: TimerInterval[];
  distanceM?: number;
  ascentM?: number;
}

/** The reason why one file gives no ride. */
export class ImportError extends RequestError {
  constructor(reason: ImportReason, message: string) {
    super(422, reason, message);
  }
}

/** For formats without timer events: a segment boundary or a long gap is a pause. */
export function joinSegments(
  segments: RawSample[][],
): Pick<Activity, 'records' | 'timerIntervals'> {
  const sortedSegments = segments.map(sortRecords);
  const timerIntervals = sortedSegments
    .flatMap((records) => getTimerIntervals(records, MAX_RECORD_STEP_S))
    .sort((a, b) => a.startS - b.startS);
  if (timerIntervals.length === 0 && segments.some((records) => records.length > 0)) {
    throw new ImportError('file_corrupt', 'No record has a valid xsd:dateTime');
  }
  return { records: sortRecords(sortedSegments.flat()), timerIntervals };
}
