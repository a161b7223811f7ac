import { decodeBuffer } from 'encoding-sniffer';

import { isFit } from './fitStructure.ts';

/** `detectFormat` reads this many bytes, which leaves room for comments before an XML root. */
export const FORMAT_PREFIX_BYTES = 8192;

const XML_ROOT_PATTERN = /<(?:[\w.-]+:)?(gpx|TrainingCenterDatabase)[\s/>]/;

export function detectFormat(bytes: Buffer): 'fit' | 'tcx' | 'gpx' | 'gzip' | 'zip' | undefined {
  if (isFit(bytes)) {
    return 'fit';
  }
  const signature = bytes.toString('hex', 0, 4);
  if (signature.startsWith('1f8b')) {
    return 'gzip';
  }
  // A local file header or, in an empty archive, the end of the central directory.
  if (signature === '504b0304' || signature === '504b0506') {
    return 'zip';
  }
  const text = decodeBuffer(bytes.subarray(0, FORMAT_PREFIX_BYTES), { defaultEncoding: 'utf-8' });
  const rootName = XML_ROOT_PATTERN.exec(text)?.[1];
  if (rootName === undefined) {
    return undefined;
  }
  return rootName === 'gpx' ? 'gpx' : 'tcx';
}
