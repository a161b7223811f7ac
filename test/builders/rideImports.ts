import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { requireSuccess, type HttpClient } from '#test/support/httpClient.ts';

const POLL_INTERVAL_MS = 25;

interface UploadOptions {
  id?: string;
  fileName?: string;
  timeZone?: string;
}

export function uploadImport(
  client: HttpClient,
  content: string | Uint8Array | Blob,
  { id = randomUUID(), fileName = 'file', timeZone = 'UTC' }: UploadOptions = {},
) {
  const form = new FormData();
  form.set('file', new Blob([content]), fileName);
  return client.put(`/ride-imports/${id}?timeZone=${timeZone}`, form);
}

/** Returns the report of the import once it is done. */
export async function waitForImport(client: HttpClient, id: string) {
  const isDone = (rideImport) => rideImport.id === id && rideImport.status === 'done';
  while (!(await requireSuccess(client.get('/ride-imports'))).items.some(isDone)) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  return requireSuccess(client.get(`/ride-imports/${id}`));
}

/** Imports a file through the API and returns its results. */
export async function runImport(...[client, ...upload]: Parameters<typeof uploadImport>) {
  const { id } = await requireSuccess(uploadImport(client, ...upload));
  return (await waitForImport(client, id)).results;
}

/** Imports one activity and returns the ride that is listed for it. */
export async function importRide(...[client, ...upload]: Parameters<typeof uploadImport>) {
  const [{ rideId, reason }] = await runImport(client, ...upload);
  if (!rideId) {
    throw new Error(`The import gave no ride: ${reason}`);
  }
  return requireSuccess(client.get(`/rides/${rideId}`));
}
