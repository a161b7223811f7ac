import {
  importReasonSchema,
  type ImportOutcome,
  type ImportReason,
} from '@bunchline/core/contract/rideImports.ts';
import { RequestError } from '#server/errors.ts';

export interface FileResult {
  outcome: ImportOutcome;
  reason?: ImportReason;
  rideId?: string;
}

const SKIP_REASONS: ImportReason[] = [
  'other_sport',
  'planned_route',
  'no_records',
  'not_an_activity',
];

/** The XML and GPX readers, which routes use too, have error codes of their own. */
const REASONS_BY_XML_ERROR: Partial<Record<string, ImportReason>> = {
  not_xml: 'file_corrupt',
  not_gpx: 'unsupported_file',
  xml_truncated: 'file_truncated',
  xml_malformed: 'file_corrupt',
  too_many_points: 'too_many_records',
};

/** Rethrows an error that is not the file's fault, so that the job is retried. */
export function convertErrorToResult(error: unknown): FileResult {
  if (!(error instanceof RequestError)) {
    throw error;
  }
  const reason = REASONS_BY_XML_ERROR[error.code] ?? importReasonSchema.parse(error.code);
  return { outcome: SKIP_REASONS.includes(reason) ? 'skipped' : 'failed', reason };
}
