import { ImportError, type Activity } from './activity.ts';
import { detectFormat } from './detectFormat.ts';
import { readFitActivity } from './readFitActivity.ts';
import { readGpxActivity } from './readGpxActivity.ts';
import { readTcxActivity } from './readTcxActivity.ts';

/** Reads a decompressed file, whose format is recognised by content. */
export async function readActivity(content: Uint8Array<ArrayBuffer>): Promise<Activity> {
  if (content.length === 0) {
    throw new ImportError('file_truncated', 'The file has 0 bytes');
  }
  const bytes = Buffer.from(content.buffer, content.byteOffset, content.byteLength);
  const format = detectFormat(bytes);
  if (format === 'fit') {
    return readFitActivity(bytes);
  }
  if (format === 'tcx') {
    return readTcxActivity(bytes);
  }
  if (format === 'gpx') {
    return readGpxActivity(bytes);
  }
  if (format === 'zip') {
    throw new ImportError('archive_too_deep', 'Archives may be nested by one level only');
  }
  throw new ImportError('unsupported_file', 'The file is not FIT, TCX or GPX');
}
