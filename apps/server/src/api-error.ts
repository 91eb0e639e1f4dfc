import { INVALID_READING_CODE } from '@spinetick/core';

import { MAX_UPLOAD_MEGABYTES, MAX_UPLOAD_MEGAPIXELS } from './photo/photo-limits';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

/** Every error code of the API, with its HTTP status and the message that the app displays. */
export const API_ERRORS = {
  invalid_request: [400, "The server couldn't understand this request."],
  missing_photo: [400, 'No photo was sent. Choose a photo and try again.'],
  empty_photo: [400, 'This photo is empty. Take it again.'],
  damaged_photo: [400, 'This photo is damaged or incomplete. Take it again.'],
  not_found: [404, 'There is nothing at this address.'],
  upload_timeout: [408, 'Sending took too long. Check your connection and try again.'],
  request_too_large: [413, 'This request is too large.'],
  photo_too_large: [413, `This photo is over ${MAX_UPLOAD_MEGABYTES} MB. Use a smaller one.`],
  too_many_pixels: [
    413,
    `This photo is over ${MAX_UPLOAD_MEGAPIXELS} megapixels. Use a smaller one.`,
  ],
  unsupported_photo: [415, "This file isn't a JPEG, PNG or WebP photo."],
  unsupported_media_type: [415, "This request isn't in a format that the server accepts."],
  rate_limited: [429, 'Too many requests in a short time. Try again in a minute.'],
  internal_error: [500, 'Something went wrong on the server. Try again.'],
  model_error: [502, "The AI service couldn't handle this request. Try again."],
  incomplete_reply: [502, "The AI service didn't finish its answer. Try again."],
  [INVALID_READING_CODE]: [502, "The AI service's answer couldn't be read. Try again."],
  model_unavailable: [503, "The AI service isn't available right now. Try again shortly."],
  server_busy: [503, 'The server is busy. Try again in a moment.'],
  shutting_down: [503, 'The server is restarting. Try again in a moment.'],
  model_timeout: [504, 'The AI service took too long to answer. Try again.'],
} satisfies Record<string, [httpStatus: number, message: string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

interface ApiErrorOptions {
  /** Replaces the message of `API_ERRORS`. */
  message?: string;
  /** Logged and never sent. It must not contain text from a request or from a model reply. */
  diagnostic?: string;
  retryAfterSeconds?: number;
}

/** A failure that the server reports as `{ code, message }`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly httpStatus: number;
  readonly diagnostic?: string;
  /** Always set when `httpStatus` is 503. */
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, options: ApiErrorOptions = {}) {
    const [httpStatus, message] = API_ERRORS[code];
    super(options.message ?? message);
    this.code = code;
    this.httpStatus = httpStatus;
    this.diagnostic = options.diagnostic;
    this.retryAfterSeconds =
      options.retryAfterSeconds ?? (httpStatus === 503 ? DEFAULT_RETRY_AFTER_SECONDS : undefined);
  }
}
