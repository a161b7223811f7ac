import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { rideImportTasks } from '@bunchline/server/features/rideImports/tasks.ts';
import { detectFormat } from '@bunchline/server/formats/activities/detectFormat.ts';

import { createActivity } from './activities.ts';
import { createFault, createJsonReply } from './replies.ts';
import {
  generateId,
  type FakeActivity,
  type FakeAthlete,
  type FakeState,
  type FakeUpload,
} from './state.ts';

const DATA_TYPE_PATTERN = /^(fit|tcx|gpx)(\.gz)?$/;

const DUPLICATE_ERROR_FORMATS = {
  text: ({ id }: FakeActivity) => `activity ${id}`,
  link: ({ id, name }: FakeActivity) => `<a href='/activities/${id}' target='_blank'>${name}</a>`,
  withoutId: () => 'an uploading activity',
};

function getTextField(form: FormData, name: string): string | null {
  const value = form.get(name);
  return typeof value === 'string' ? value : null;
}

/** Returns null unless the file is a timed activity in the declared format. */
async function parseActivity(
  { clock }: FakeState,
  { content, dataType }: FakeUpload,
  name: string | null,
): Promise<FakeActivity | null> {
  if (detectFormat(content) !== dataType.replace('.gz', '')) {
    return null;
  }
  try {
    const { ride } = await rideImportTasks.processActivityFile({
      id: randomUUID(),
      userId: randomUUID(),
      timeZone: 'UTC',
      content: new Uint8Array(content),
      settings: { ftpW: null, maxHr: null, restHr: null },
      accountCreatedAtMs: 0,
      nowMs: clock.getTimeMs(),
    });
    return createActivity(generateId(), { ...ride, title: name ?? ride.title });
  } catch {
    return null;
  }
}

function getStatus(athlete: FakeAthlete, { error, activityId }: FakeUpload): string {
  if (error) {
    return 'There was an error processing your activity.';
  }
  if (activityId === null) {
    return 'Your activity is still being processed.';
  }
  return athlete.activities.some(({ id }) => id === activityId)
    ? 'Your activity is ready.'
    : 'The created activity has been deleted.';
}

function describeUpload(athlete: FakeAthlete, upload: FakeUpload): object {
  return {
    id: upload.id,
    id_str: String(upload.id),
    external_id: upload.externalId,
    error: upload.error,
    status: getStatus(athlete, upload),
    activity_id: upload.activityId,
  };
}

function hideResult(upload: FakeUpload): FakeUpload {
  return { ...upload, error: null, activityId: null };
}

/** Processes the file at once, but reveals the result only to a poll. */
export async function handleUpload(
  state: FakeState,
  athlete: FakeAthlete,
  form: FormData,
): Promise<Response> {
  const file = form.get('file');
  const dataType = getTextField(form, 'data_type') ?? '';
  if (!(file instanceof File) || file.size === 0) {
    return createFault(400, 'Upload', 'data', 'empty');
  }
  if (!DATA_TYPE_PATTERN.test(dataType)) {
    return createFault(400, 'Upload', 'data_type');
  }

  const bytes = Buffer.from(await file.arrayBuffer());
  const upload: FakeUpload = {
    id: generateId(),
    externalId: getTextField(form, 'external_id') ?? file.name,
    dataType,
    content: dataType.endsWith('.gz') ? gunzipSync(bytes) : bytes,
    error: null,
    activityId: null,
  };
  const { processingError, duplicateErrorFormat, rejectsDuplicatesAtOnce } = state.behaviour;
  const activity = await parseActivity(state, upload, getTextField(form, 'name'));
  const original = athlete.activities.find((other) => other.start_date === activity?.start_date);
  if (!activity || processingError) {
    upload.error = processingError ?? 'Improperly formatted data.';
  } else if (original) {
    upload.error = `${file.name} duplicate of ${DUPLICATE_ERROR_FORMATS[duplicateErrorFormat](original)}`;
  } else {
    athlete.activities.push(activity);
    upload.activityId = activity.id;
  }
  athlete.uploads.push(upload);

  return original && rejectsDuplicatesAtOnce
    ? createJsonReply(describeUpload(athlete, upload), 400)
    : createJsonReply(describeUpload(athlete, hideResult(upload)), 201);
}

export function handleUploadPoll(
  { behaviour }: FakeState,
  athlete: FakeAthlete,
  uploadId: string,
): Response {
  const upload = athlete.uploads.find(({ id }) => String(id) === uploadId);
  if (!upload) {
    return createFault(404, 'Upload', 'id');
  }
  return createJsonReply(
    describeUpload(athlete, behaviour.isProcessingPaused ? hideResult(upload) : upload),
  );
}
