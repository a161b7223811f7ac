import { access, constants, mkdir } from 'node:fs/promises';

import { Disk, errors } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

import type { Config } from '#server/config.ts';

/** A limit on inactivity, so a large transfer can take longer. The AWS SDK's default is none. */
const S3_TIMEOUT_MS = 5000;

async function createDirectoryStorage(directory: string): Promise<Disk> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY ${directory} is not a writable directory`, { cause: error });
  }
  return new Disk(new FSDriver({ location: directory, visibility: 'private' }));
}

async function createS3Storage(config: Config): Promise<Disk> {
  if (!config.S3_BUCKET || !config.S3_ACCESS_KEY_ID || !config.S3_SECRET_ACCESS_KEY) {
    throw new Error('Neither MEDIA_DIRECTORY nor the S3_* variables are set');
  }

  // The AWS SDK takes tens of megabytes of memory, so it is loaded only when it is configured.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: config.S3_BUCKET,
      region: config.S3_REGION,
      endpoint: config.S3_ENDPOINT,
      forcePathStyle: config.S3_ENDPOINT !== undefined,
      credentials: {
        accessKeyId: config.S3_ACCESS_KEY_ID,
        secretAccessKey: config.S3_SECRET_ACCESS_KEY,
      },
      requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
      // Not every S3-compatible server reads the checksum trailer that the SDK sends by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      visibility: 'private',
      supportsACL: false,
    }),
  );
}

export function createStorage(config: Config): Promise<Disk> {
  return config.MEDIA_DIRECTORY
    ? createDirectoryStorage(config.MEDIA_DIRECTORY)
    : createS3Storage(config);
}

export function isStorageError(error: unknown): boolean {
  return (
    error instanceof errors.E_CANNOT_READ_FILE ||
    error instanceof errors.E_CANNOT_WRITE_FILE ||
    error instanceof errors.E_CANNOT_CHECK_FILE_EXISTENCE
  );
}

/** Whether a read reached the storage, and the storage has no file under the key. */
export function isMissingFileError(error: unknown): boolean {
  if (!(error instanceof errors.E_CANNOT_READ_FILE && error.cause instanceof Error)) {
    return false;
  }
  const cause: NodeJS.ErrnoException = error.cause;
  return cause.code === 'ENOENT' || cause.name === 'NoSuchKey';
}
