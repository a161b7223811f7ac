import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { RequestError } from '#server/errors.ts';

/** The multipart parser's errors have no status code, so they would count as the server's own. */
function rejectMalformedBody(error: Error): never {
  throw new RequestError(400, 'invalid_request', `Malformed multipart body: ${error.message}`);
}

/** Opens the multipart field `file`. Its stream ends after `maxBytes` and is then `truncated`. */
export async function openUploadedFile(
  request: Pick<FastifyRequest, 'file'>,
  maxBytes: number,
): Promise<MultipartFile> {
  const part = await request
    .file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false })
    .catch(rejectMalformedBody);
  if (!part) {
    throw new RequestError(400, 'invalid_request', 'The multipart field file is required');
  }
  return part;
}

/** Reads the multipart field `file`. One above `maxBytes` is a 413 with the code `tooLargeCode`. */
export async function readUploadedFile(
  request: Pick<FastifyRequest, 'file'>,
  maxBytes: number,
  tooLargeCode: string,
): Promise<{ bytes: Buffer; fileName: string | undefined }> {
  const part = await openUploadedFile(request, maxBytes);
  const bytes = await part.toBuffer().catch(rejectMalformedBody);
  if (part.file.truncated) {
    throw new RequestError(413, tooLargeCode, `file exceeds ${maxBytes} bytes`);
  }
  return { bytes, fileName: part.filename };
}
