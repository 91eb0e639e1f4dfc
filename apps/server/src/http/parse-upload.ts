import type { FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';
import { MAX_UPLOAD_BYTES } from '../photo/photo-limits';

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_UPLOAD_BYTES, fields: 8, fieldSize: 32 * 1024 };
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + MULTIPART_LIMITS.fields * MULTIPART_LIMITS.fieldSize;

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const parts: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      parts[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
    return parts;
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new ApiError(isTooLarge ? 'photo_too_large' : 'invalid_request');
  }
}

/** A `preValidation` hook that reads the multipart form into `request.body`, in memory only. */
export async function parseUpload(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) throw new ApiError('missing_photo');
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new ApiError('photo_too_large');
  }
  const parts = await readParts(request);
  if (!Buffer.isBuffer(parts.photo)) throw new ApiError('missing_photo');
  request.body = parts;
}
