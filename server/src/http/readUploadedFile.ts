import type { FastifyRequest } from 'fastify';

import { RequestError } from '#server/errors.ts';

/** Reads the multipart field `file`. One above `maxBytes` is a 413 with the code `tooLargeCode`. */
export async function readUploadedFile(
  request: Pick<FastifyRequest, 'file'>,
  maxBytes: number,
  tooLargeCode: string,
): Promise<{ bytes: Buffer; fileName: string | undefined }> {
  const part = await request.file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false });
  if (!part) {
    throw new RequestError(400, 'invalid_request', 'The multipart field file is required');
  }
  const bytes = await part.toBuffer();
  if (part.file.truncated) {
    throw new RequestError(413, tooLargeCode, `file exceeds ${maxBytes} bytes`);
  }
  return { bytes, fileName: part.filename };
}
