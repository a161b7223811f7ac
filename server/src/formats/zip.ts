import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: string | Buffer | AsyncIterable<string>;
}

async function addEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, content } of entries) {
    const stream = Readable.from(content, { objectMode: false });
    zipFile.addReadStream(stream, path);
    await finished(stream, { signal });
  }
  zipFile.end();
}

/**
 * Requests each entry only as the reader consumes the one before, and none after the reader has
 * closed the stream. An entry that fails destroys the stream, so no partial archive looks complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const controller = new AbortController();
  output.once('close', () => controller.abort());
  addEntries(zipFile, entries, controller.signal).catch((error: Error) => output.destroy(error));
  return output;
}
