import { z } from 'zod';

import type { Correction } from '../schemas/analysis';
import type { ChatRequest } from '../schemas/chat';
import { noteSchema } from '../schemas/primitives';
import { UserFacingError } from './user-facing-error';

export const ANALYZE_TIMEOUT_MS = 30_000;
export const CHAT_TIMEOUT_MS = 20_000;

/** Photos are stored and uploaded at most this many pixels on the longest edge. */
export const MAX_PHOTO_EDGE = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

/** The server's error code for a model reply that failed the reading schema. */
export const INVALID_READING_CODE = 'invalid_reading';

/** The body of every error response. `message` is fit to show to a user. */
export const errorResponseSchema = z.object({ code: z.string(), message: noteSchema });

export interface PhotoUpload {
  /** A URI of the JPEG that the platform can read: `file:` on phones, `blob:` on the web. */
  uri: string;
  currency: string;
  correction?: Correction;
}

/**
 * The two jobs that cannot run on the device. Each resolves with the unvalidated response body,
 * which the caller checks against its schema, or rejects with a `BackendError`.
 */
export interface Backend {
  analyze(photo: PhotoUpload): Promise<unknown>;
  chat(payload: ChatRequest): Promise<unknown>;
}

interface BackendErrorFields {
  /** The server's error code, or `network` or `timeout` when no response arrived. */
  code: string;
  message: string;
  httpStatus?: number;
  retryAfterSeconds?: number;
}

export class BackendError extends UserFacingError {
  override readonly name = 'BackendError';
  readonly code: string;
  readonly httpStatus?: number;
  readonly retryAfterSeconds?: number;

  constructor({ code, message, httpStatus, retryAfterSeconds }: BackendErrorFields) {
    super(message);
    this.code = code;
    this.httpStatus = httpStatus;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
