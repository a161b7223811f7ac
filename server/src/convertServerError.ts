import { isDatabaseOutage } from './database/isDatabaseOutage.ts';
import { RequestError } from './errors.ts';
import { isStorageError } from './integrations/storage.ts';

/** Returns the reply for an error that the client did not cause. It discloses no detail. */
export function convertServerError(error: unknown): RequestError {
  if (isDatabaseOutage(error)) {
    return new RequestError(503, 'database_unavailable', 'The database does not respond');
  }
  if (isStorageError(error)) {
    return new RequestError(503, 'storage_unavailable', 'The file storage is not available');
  }
  return new RequestError(500, 'internal_error', 'Internal server error');
}
