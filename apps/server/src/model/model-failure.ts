import { APIError as OpenAiError } from 'openai';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '../api-error';

const MAX_RETRY_AFTER_SECONDS = 120;

/** These statuses blame one request. Any other applies to every request, so callers should wait. */
const REQUEST_SPECIFIC_STATUSES = [400, 413, 415, 422, 500];

function parseRetryAfter(headers: Headers | undefined): number | undefined {
  const seconds = Math.ceil(Number(headers?.get('retry-after')));
  return seconds > 0 ? Math.min(seconds, MAX_RETRY_AFTER_SECONDS) : undefined;
}

/**
 * Converts a rejection of the OpenAI client. The original message is dropped, because model
 * servers quote the prompt, the API key or their own address in it.
 */
export function toModelFailure(error: unknown): ApiError {
  if (error instanceof SyntaxError) {
    return new ApiError('model_error', { diagnostic: 'the model server sent invalid JSON' });
  }
  if (!(error instanceof OpenAiError) || error.status === undefined) {
    return new ApiError('model_unavailable', {
      diagnostic: 'the connection to MODEL_BASE_URL failed',
    });
  }
  const diagnostic = `the model server responded with HTTP ${error.status}`;
  if (REQUEST_SPECIFIC_STATUSES.includes(error.status)) {
    return new ApiError('model_error', { diagnostic });
  }
  return new ApiError('model_unavailable', {
    diagnostic,
    retryAfterSeconds: parseRetryAfter(error.headers),
  });
}

/** Parses `output` with `schema`, or throws `errorCode` with the paths of the invalid fields. */
export function parseModelOutput<T>(
  schema: z.ZodType<T>,
  output: unknown,
  errorCode: ApiErrorCode,
): T {
  const result = schema.safeParse(output);
  if (result.success) return result.data;
  const paths = new Set(result.error.issues.map(({ path }) => path.join('.') || '(root)'));
  throw new ApiError(errorCode, { diagnostic: `invalid model output at ${[...paths].join(', ')}` });
}
