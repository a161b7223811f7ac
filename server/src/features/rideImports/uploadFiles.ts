import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function getUploadStorageKey(uploadId: string): string {
  return `ride-imports/${uploadId}`;
}

/**
 * Provides a path, in a directory of its own, for a local copy of an upload: S3 needs the size of a
 * stream in advance, and a ZIP archive is read from its end. The directory is named after the
 * upload, so that a job's retry removes what a crash left there.
 */
export async function runWithTemporaryPath<Result>(
  uploadId: string,
  processFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = path.join(tmpdir(), `bunchline-import-${uploadId}`);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  try {
    return await processFile(path.join(directory, 'upload'));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
