import { writeFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import { openPromise, type Entry, type ZipFile } from 'yauzl';

import { MAX_IMPORT_BYTES } from '@bunchline/core/contract/rideImports.ts';
import { ImportError } from '#server/formats/activities/activity.ts';

import type { ImportFile } from './fileContent.ts';

const MAX_ENTRY_COUNT = 200_000;
/** Of all nested archives together. A ZIP of many small files itself compresses by up to half. */
const MAX_NESTED_BYTES = 2 * MAX_IMPORT_BYTES;
/** Directories, and the metadata that macOS adds. */
const IGNORED_NAME_PATTERN = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;
const ARCHIVE_NAME_PATTERN = /\.zip$/i;

/** What remains of the limits that an archive shares with those nested in it. */
interface Quota {
  entryCount: number;
  nestedByteCount: number;
}

/** An error of the operating system is not the archive's fault. */
function convertZipError(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof ImportError || 'syscall' in error) {
    return error;
  }
  const isTruncated = /end of central directory record signature not found/i.test(error.message);
  return new ImportError(isTruncated ? 'file_truncated' : 'file_corrupt', error.message);
}

async function* readEntry(zipFile: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  if (!entry.canDecodeFileData()) {
    throw new ImportError('unsupported_compression', 'The entry is encrypted or not deflated');
  }
  // yauzl checks the size of an entry, but not its CRC.
  let crc = 0;
  try {
    const chunks: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
    for await (const chunk of chunks) {
      crc = crc32(chunk, crc);
      yield chunk;
    }
  } catch (error) {
    throw convertZipError(error);
  }
  if (crc !== entry.crc32) {
    throw new ImportError('file_corrupt', 'The CRC of the entry does not match its content');
  }
}

async function* readEntries(
  zipPath: string,
  quota: Quota,
): AsyncGenerator<ImportFile & { byteCount: number }> {
  try {
    // With decodeStrings, one unusual path fails the whole archive. Names are only ever displayed.
    const zipFile = await openPromise(zipPath, { decodeStrings: false });
    for await (const entry of zipFile.eachEntry()) {
      quota.entryCount -= 1;
      const name = entry.fileNameRaw.toString().replaceAll('\\', '/');
      requireQuota(quota);
      if (!IGNORED_NAME_PATTERN.test(name)) {
        yield {
          name,
          byteCount: entry.uncompressedSize,
          openStream: () => readEntry(zipFile, entry),
        };
      }
    }
  } catch (error) {
    throw convertZipError(error);
  }
}

function requireQuota({ entryCount, nestedByteCount }: Quota): void {
  if (entryCount < 0 || nestedByteCount < 0) {
    const limits = `${MAX_ENTRY_COUNT} entries or ${MAX_NESTED_BYTES} bytes of nested archives`;
    throw new ImportError('archive_too_large', `The archive exceeds ${limits}`);
  }
}

/** A damaged archive becomes one file that fails when it is read, so that the others continue. */
async function* readNestedArchive(
  archive: ImportFile,
  zipPath: string,
  quota: Quota,
): AsyncGenerator<ImportFile> {
  try {
    await writeFile(zipPath, archive.openStream());
    for await (const file of readEntries(zipPath, quota)) {
      yield { ...file, name: `${archive.name}/${file.name}` };
    }
  } catch (error) {
    if (!(error instanceof ImportError) || error.code === 'archive_too_large') {
      throw error;
    }
    yield {
      name: archive.name,
      openStream() {
        throw error;
      },
    };
  }
}

/**
 * Yields the files of a ZIP archive and of the archives directly in it, always in the same order.
 * A file can be read only until the next one is requested.
 */
export async function* readArchive(zipPath: string): AsyncGenerator<ImportFile> {
  const quota = { entryCount: MAX_ENTRY_COUNT, nestedByteCount: MAX_NESTED_BYTES };
  for await (const file of readEntries(zipPath, quota)) {
    if (ARCHIVE_NAME_PATTERN.test(file.name)) {
      quota.nestedByteCount -= file.byteCount;
      requireQuota(quota);
      yield* readNestedArchive(file, `${zipPath}.nested`, quota);
    } else {
      yield file;
    }
  }
}
