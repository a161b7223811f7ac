import { z } from 'zod';

import { createListSchema, idSchema, instantSchema, timeZoneSchema } from './common.ts';
import { rideSchema } from './rides.ts';

export const MAX_IMPORT_BYTES = 1024 * 1024 * 1024;
/** After decompression. */
export const MAX_ACTIVITY_BYTES = 50 * 1024 * 1024;
export const MAX_ARCHIVE_ACTIVITY_COUNT = 10_000;
export const IMPORT_RETENTION_DAYS = 7;

export const uploadRideImportQuerySchema = z.object({
  timeZone: timeZoneSchema.describe('Fixes the localDate of each ride'),
  fileName: z.string().optional().describe('Replaces the name of the multipart file'),
});

const importOutcomeSchema = z.enum(['imported', 'duplicate', 'skipped', 'failed']);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;
export const IMPORT_OUTCOMES = importOutcomeSchema.options;

/** Why a file gave no new ride. */
export const importReasonSchema = z.enum([
  // Duplicate
  'same_file',
  'overlapping_ride',
  // Skipped
  'other_sport',
  'planned_route',
  'no_records',
  'not_an_activity',
  // Failed
  'unsupported_file',
  'file_truncated',
  'file_corrupt',
  'file_too_large',
  'too_many_records',
  'xml_too_deep',
  'xml_entity_declaration',
  'multiple_activities',
  'ride_too_long',
  'invalid_start_time',
  'empty_archive',
  'unsupported_compression',
  'archive_too_deep',
  'archive_too_large',
  'too_many_activities',
]);
export type ImportReason = z.infer<typeof importReasonSchema>;

const importResultSchema = z.object({
  fileIndex: z.int().describe('The position of the file in the upload'),
  fileName: z.string().describe('For a file in an archive, its path there'),
  outcome: importOutcomeSchema,
  reason: importReasonSchema.nullable(),
  rideId: idSchema.nullable().describe('The listed ride; null if there is none or it was deleted'),
  ride: rideSchema
    .pick({ title: true, startedAt: true, timeZone: true, distanceM: true })
    .nullable(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const rideImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  createdAt: instantSchema,
  status: z.enum(['pending', 'done']),
  fileCount: z.int().describe('0 until the job has listed the files of the upload'),
  outcomeCounts: z.record(importOutcomeSchema, z.int()),
  otherFileCount: z.int().describe('The skipped files that are not activities, such as photos'),
  onlyResult: importResultSchema.nullable().describe('Of an upload that holds one file'),
});
export type RideImport = z.infer<typeof rideImportSchema>;

export const rideImportListSchema = createListSchema(rideImportSchema);

export const rideImportReportSchema = rideImportSchema.extend({
  results: z.array(importResultSchema).describe('One for each file that has been processed'),
});

export const importResultQuerySchema = z.object({
  outcome: importOutcomeSchema.optional(),
  cursor: z.coerce.number().pipe(z.int32()).optional().describe('The cursor of the previous page'),
});
export type ImportResultQuery = z.infer<typeof importResultQuerySchema>;

export const importResultPageSchema = createListSchema(importResultSchema).extend({
  cursor: z.int().nullable().describe('Requests the next page; null on the last page'),
});
export type ImportResultPage = z.infer<typeof importResultPageSchema>;
