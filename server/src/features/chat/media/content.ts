import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import sharp from 'sharp';

import { clampNumber } from '@bunchline/core/clampNumber.ts';
import {
  MAX_IMAGE_PIXEL_COUNT,
  MAX_IMAGE_SIDE_PX,
  VOICE_DURATION_S,
  type UploadMediaQuery,
} from '@bunchline/core/contract/media.ts';
import { RequestError } from '#server/errors.ts';

import type { MediaRow } from './queries.ts';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp', 'gif', 'avif'];
const JPEG_QUALITY = 85;

const VOICE_CONTENT_TYPES: Partial<Record<string, string>> = {
  m4a: 'audio/mp4',
  mp4: 'audio/mp4',
  '3gp': 'audio/3gpp',
  aac: 'audio/aac',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  ogg: 'audio/ogg',
  opus: 'audio/ogg',
  webm: 'audio/webm',
};
/** A recorder that stops at the limit still completes its last audio frames. */
const VOICE_DURATION_TOLERANCE_S = 1;

// Each image is processed once, so the operation cache would only hold memory.
sharp.cache(false);

interface MediaContent extends Pick<
  MediaRow,
  'contentType' | 'durationS' | 'widthPx' | 'heightPx'
> {
  bytes: Buffer;
}

function rejectImage(): never {
  const message = `file is not a readable image of type ${IMAGE_EXTENSIONS.join(', ')}`;
  throw new RequestError(415, 'unsupported_media', message);
}

function rejectVoice(): never {
  const message = `file is not readable audio of type ${Object.keys(VOICE_CONTENT_TYPES).join(', ')}`;
  throw new RequestError(415, 'unsupported_media', message);
}

/** Encodes a new JPEG from the pixels, so no EXIF or other metadata survives. */
async function prepareImage(bytes: Buffer, extension: string): Promise<MediaContent> {
  if (!IMAGE_EXTENSIONS.includes(extension)) {
    rejectImage();
  }
  // The limit is checked below from the header alone, where it gets its own error code.
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(rejectImage);
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    const message = `An image has at most ${MAX_IMAGE_PIXEL_COUNT} pixels; file is ${width} × ${height}`;
    throw new RequestError(413, 'image_too_large', message);
  }

  const { data, info } = await image
    .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectImage);
  return {
    bytes: data,
    contentType: 'image/jpeg',
    durationS: null,
    widthPx: info.width,
    heightPx: info.height,
  };
}

async function prepareVoice(
  bytes: Buffer,
  extension: string,
  declaredDurationS: number | undefined,
): Promise<MediaContent> {
  const contentType = VOICE_CONTENT_TYPES[extension] ?? rejectVoice();
  const options = { duration: true, skipCovers: true };
  const { format } = await parseBuffer(bytes, undefined, options).catch(rejectVoice);
  const durationS = format.duration || declaredDurationS;
  if (!format.hasAudio || format.hasVideo || !durationS) {
    rejectVoice();
  }

  const { min, max } = VOICE_DURATION_S;
  if (durationS >= max + VOICE_DURATION_TOLERANCE_S) {
    const message = `A voice message lasts at most ${max} s; file lasts ${Math.floor(durationS)} s`;
    throw new RequestError(413, 'voice_too_long', message);
  }
  return {
    bytes,
    contentType,
    durationS: clampNumber(Math.round(durationS), min, max),
    widthPx: null,
    heightPx: null,
  };
}

/** Checks an upload by its content and returns what to store. */
export async function prepareMedia(
  bytes: Buffer,
  { kind, durationS }: UploadMediaQuery,
): Promise<MediaContent> {
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const extension = fileType?.ext ?? '';
  return kind === 'image'
    ? prepareImage(bytes, extension)
    : prepareVoice(bytes, extension, durationS);
}
