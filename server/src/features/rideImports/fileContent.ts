import { promisify } from 'node:util';
import { constants, gunzip } from 'node:zlib';

import { MAX_ACTIVITY_BYTES } from '@bunchline/core/contract/rideImports.ts';
import { ImportError } from '#server/formats/activities/activity.ts';
import { detectFormat, FORMAT_PREFIX_BYTES } from '#server/formats/activities/detectFormat.ts';
import { getFitFileType } from '#server/formats/activities/fitStructure.ts';

const ACTIVITY_NAME_PATTERN = /\.(fit|tcx|gpx|zip)(\.gz)*$/i;
/** A download of a gzipped file is sometimes saved with its transfer compression. */
const MAX_GZIP_DEPTH = 2;

const gunzipAsync = promisify(gunzip);

/** An uploaded file, or one in an uploaded archive. */
export interface ImportFile {
  name: string;
  openStream: () => AsyncIterable<Buffer>;
}

/** Reads until the file ends or more than `byteCount` bytes have arrived. */
async function readBytes(file: ImportFile, byteCount: number): Promise<Buffer<ArrayBuffer>> {
  const chunks: Buffer[] = [];
  let totalByteCount = 0;
  for await (const chunk of file.openStream()) {
    chunks.push(chunk);
    totalByteCount += chunk.length;
    if (totalByteCount > byteCount) {
      break;
    }
  }
  return Buffer.concat(chunks);
}

/** Enough of the file for `detectFormat`, or nothing if the file is damaged. */
async function readPrefix(file: ImportFile): Promise<Buffer> {
  try {
    return (await readBytes(file, FORMAT_PREFIX_BYTES)).subarray(0, FORMAT_PREFIX_BYTES);
  } catch (error) {
    if (error instanceof ImportError) {
      return Buffer.alloc(0);
    }
    throw error;
  }
}

export async function isArchive(file: ImportFile): Promise<boolean> {
  return detectFormat(await readPrefix(file)) === 'zip';
}

/** Decides by content. Where that says nothing, the name tells a damaged activity from a photo. */
export async function isActivityFile(file: ImportFile): Promise<boolean> {
  const prefix = await readPrefix(file);
  const content =
    detectFormat(prefix) === 'gzip'
      ? await gunzipAsync(prefix, { finishFlush: constants.Z_SYNC_FLUSH }).catch(() => prefix)
      : prefix;
  const format = detectFormat(content);
  if (format === 'fit') {
    // Garmin's archive has tens of thousands of FIT files of steps and sleep.
    return getFitFileType(content) !== 'other';
  }
  return format === 'gpx' || format === 'tcx' || ACTIVITY_NAME_PATTERN.test(file.name);
}

function createSizeError(): ImportError {
  return new ImportError('file_too_large', `The file exceeds ${MAX_ACTIVITY_BYTES} bytes`);
}

function decompressGzip(bytes: Buffer): Promise<Buffer<ArrayBuffer>> {
  return gunzipAsync(bytes, { maxOutputLength: MAX_ACTIVITY_BYTES }).catch(
    ({ code, message }: NodeJS.ErrnoException) => {
      if (code === 'ERR_BUFFER_TOO_LARGE') {
        throw createSizeError();
      }
      throw new ImportError(code === 'Z_BUF_ERROR' ? 'file_truncated' : 'file_corrupt', message);
    },
  );
}

/** Reads and decompresses a file, and stops either as soon as it exceeds the size limit. */
export async function readActivityContent(file: ImportFile): Promise<Buffer<ArrayBuffer>> {
  let bytes = await readBytes(file, MAX_ACTIVITY_BYTES);
  if (bytes.length > MAX_ACTIVITY_BYTES) {
    throw createSizeError();
  }
  for (let depth = 0; depth < MAX_GZIP_DEPTH && detectFormat(bytes) === 'gzip'; depth += 1) {
    bytes = await decompressGzip(bytes);
  }
  return bytes;
}
