import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import {
  MAX_IMPORT_BYTES,
  rideImportSchema,
  type RideImport,
} from '@bunchline/core/contract/rideImports.ts';
import { parseReply } from '#mobile/lib/api/client.ts';
import { AppError } from '#mobile/lib/errors.ts';
import type { LocalFile, StoragePath } from '#mobile/lib/native/files.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

export const RIDE_IMPORT_LIST_KEY = ['rideImports', 'list'] as const;

/** A file that the server has not yet accepted. */
export interface ImportUpload {
  /** The id of the import. */
  id: string;
  fileName: string;
  /** From 0 to 1, or null while the upload waits for its turn. */
  progress: number | null;
  /** Null unless the upload has failed. */
  error: unknown;
}

/** Uploads files one at a time, while the app runs. Unlike the outbox, it needs a connection. */
export interface RideImportService {
  uploads: StoreApi<ImportUpload[]>;
  pickFiles: () => Promise<void>;
  /** `file` is from another app and stays where it is. */
  importFile: (file: LocalFile) => void;
  retryUpload: (upload: ImportUpload) => void;
  removeUpload: (uploadId: string) => void;
}

type FileTransfer = (sourceUri: string, path: StoragePath) => Promise<void>;

export async function loadRideImportService({
  files,
  lifecycle,
  native,
  queryClient,
  reportError,
  userId,
}: AccountContext): Promise<RideImportService> {
  const uploads = createStore<ImportUpload[]>(() => []);
  const directory: StoragePath = `cache/${userId}/imports`;
  const mutex = new Mutex();

  await native.files.deleteDirectory(directory).catch(reportError);
  lifecycle.onClose(() => uploads.setState([], true));

  function updateUpload(id: string, update: Partial<ImportUpload>): void {
    uploads.setState(
      (current) => current.map((upload) => (upload.id === id ? { ...upload, ...update } : upload)),
      true,
    );
  }

  function removeUpload(id: string): void {
    uploads.setState((current) => current.filter((upload) => upload.id !== id), true);
    files.deleteFile(`${directory}/${id}`).catch(reportError);
  }

  async function sendUpload({ id, fileName }: ImportUpload): Promise<void> {
    if (!uploads.getState().some((upload) => upload.id === id)) {
      return;
    }
    updateUpload(id, { progress: 0 });
    const timeZone = encodeURIComponent(native.system.getTimeZone());
    const apiPath = `/ride-imports/${id}?timeZone=${timeZone}&fileName=${encodeURIComponent(fileName)}`;
    const body = await files.uploadFile(`${directory}/${id}`, apiPath, {
      method: 'PUT',
      onProgress: (progress) => updateUpload(id, { progress }),
    });
    const rideImport = parseReply(apiPath, rideImportSchema, body);
    queryClient.setQueryData<RideImport[]>(RIDE_IMPORT_LIST_KEY, (rideImports = []) => [
      rideImport,
      ...rideImports.filter((other) => other.id !== id),
    ]);
    removeUpload(id);
    // A small import may be done, and announced, before this reply arrives.
    void queryClient.invalidateQueries({ queryKey: RIDE_IMPORT_LIST_KEY });
  }

  function enqueueUpload(upload: ImportUpload): void {
    updateUpload(upload.id, { progress: null, error: null });
    mutex
      .runExclusive(() => sendUpload(upload))
      .catch((error: unknown) => updateUpload(upload.id, { error }));
  }

  function addUpload({ uri, name, sizeBytes }: LocalFile, transferFile: FileTransfer): void {
    const upload: ImportUpload = { id: randomUUID(), fileName: name, progress: null, error: null };
    uploads.setState((current) => [upload, ...current], true);
    if (sizeBytes > MAX_IMPORT_BYTES) {
      const error = new AppError('import_too_large', `sizeBytes exceeds ${MAX_IMPORT_BYTES}`);
      updateUpload(upload.id, { error });
      return;
    }
    transferFile(uri, `${directory}/${upload.id}`).then(
      () => enqueueUpload(upload),
      (cause: unknown) => {
        const error = new AppError('file_unreadable', `Cannot transfer ${uri}: ${String(cause)}`);
        updateUpload(upload.id, { error });
      },
    );
  }

  return {
    uploads,
    async pickFiles() {
      for (const file of await native.files.pickFiles({ allowsMultiple: true })) {
        // The picker has made a copy for this app, and an archive is too large for a second one.
        addUpload(file, (uri, path) => native.files.moveFile(uri, path));
      }
    },
    importFile: (file) => addUpload(file, (uri, path) => native.files.copyFile(uri, path)),
    retryUpload: enqueueUpload,
    removeUpload,
  };
}
