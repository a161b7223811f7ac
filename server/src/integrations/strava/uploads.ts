import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { z } from 'zod';

import {
  isStravaError,
  parseStravaBody,
  StravaError,
  stravaIdSchema,
  type AthleteRequester,
} from './http.ts';

/** Matches "duplicate of activity 123" and "duplicate of <a href='/activities/123'>". */
const DUPLICATE_PATTERN = /duplicate of(?:.*?(?:activity |activities\/)(\d+))?/i;
const DELETED_STATUS = 'The created activity has been deleted.';

interface ActivityUpload {
  format: 'gpx' | 'fit';
  content: Uint8Array;
  externalId: string;
  /** With null, Strava names the activity. */
  name: string | null;
}

/** `activityId` is null for a duplicate that Strava does not identify. */
export type UploadProgress =
  { state: 'processing'; uploadId: string } | { state: 'done'; activityId: string | null };

const uploadSchema = z.object({
  id: stravaIdSchema,
  status: z.string().nullish(),
  error: z.string().nullish(),
  activity_id: stravaIdSchema.nullish(),
});

function findDuplicate(errorText: string): UploadProgress | undefined {
  const match = DUPLICATE_PATTERN.exec(errorText);
  return match ? { state: 'done', activityId: match[1] ?? null } : undefined;
}

/** Throws if Strava could not process the file. */
function parseProgress(body: unknown): UploadProgress {
  const { id, status, error, activity_id: activityId } = parseStravaBody(uploadSchema, body);
  if (status === DELETED_STATUS) {
    throw new StravaError('strava_activity_deleted', `The activity of upload ${id} was deleted`);
  }
  if (activityId) {
    return { state: 'done', activityId };
  }
  if (!error) {
    return { state: 'processing', uploadId: id };
  }
  const duplicate = findDuplicate(error);
  if (!duplicate) {
    throw new StravaError('strava_rejected', `Strava could not process upload ${id}: ${error}`);
  }
  return duplicate;
}

export async function createUpload(
  sendRequest: AthleteRequester,
  { format, content, externalId, name }: ActivityUpload,
): Promise<UploadProgress> {
  // Uncompressed, the GPX of a very long ride would exceed Strava's size limit.
  const dataType = `${format}.gz`;
  const body = new FormData();
  body.set('data_type', dataType);
  body.set('external_id', externalId);
  body.set('sport_type', 'Ride');
  if (name !== null) {
    body.set('name', name);
  }
  body.set('file', new Blob([await promisify(gzip)(content)]), `${externalId}.${dataType}`);

  try {
    return parseProgress(await sendRequest('/uploads', { method: 'POST', body }));
  } catch (error) {
    // Strava can also report a duplicate at once, with status 400.
    const duplicate = isStravaError(error, 'strava_rejected') && findDuplicate(error.message);
    if (!duplicate) {
      throw error;
    }
    return duplicate;
  }
}

export async function fetchUploadProgress(
  sendRequest: AthleteRequester,
  uploadId: string,
): Promise<UploadProgress> {
  return parseProgress(await sendRequest(`/uploads/${uploadId}`));
}
