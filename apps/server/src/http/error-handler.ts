import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, type ApiErrorCode } from '../api-error';
import { formatStackFrames } from './logging';

const CODES_BY_CLIENT_STATUS: Record<number, ApiErrorCode> = {
  403: 'not_found',
  404: 'not_found',
  413: 'request_too_large',
  415: 'unsupported_media_type',
};

function toValidationError(issues: NonNullable<FastifyError['validation']>): ApiError {
  const fieldNames = new Set(issues.map((issue) => issue.instancePath.split('/')[1] || 'body'));
  return new ApiError('invalid_request', {
    message: `Part of this request is missing or invalid: ${[...fieldNames].join(', ')}.`,
  });
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return toValidationError(error.validation);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(CODES_BY_CLIENT_STATUS[error.statusCode] ?? 'invalid_request');
  }
  return new ApiError('internal_error', { diagnostic: formatStackFrames(error) });
}

/** Sends any error as `{ code, message }`, and logs those with a 5xx status. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, httpStatus, diagnostic, retryAfterSeconds } = toApiError(error);
  const isClientConnected = !reply.raw.destroyed;
  if (httpStatus >= 500 && isClientConnected) {
    request.log[code === 'internal_error' ? 'error' : 'warn'](
      { code, diagnostic },
      'request failed',
    );
  }
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(httpStatus).send({ code, message });
}
