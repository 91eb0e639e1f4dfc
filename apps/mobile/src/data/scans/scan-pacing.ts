import { BackendError, INVALID_READING_CODE } from '@spinetick/core';

import { clamp } from '@/lib/geometry';

export const MAX_CONCURRENT_SCANS = 4;

/** The longest reply time to plan for. It leaves a margin below the 30 s analysis timeout. */
const TARGET_REPLY_MS = 18_000;

const INITIAL_BACKOFF_MS = 2000;
const MAX_PAUSE_MS = 5 * 60_000;

/**
 * Returns how many scans may be in flight, after a reply that took `replyMs` and was sent as one of
 * `inFlightCount`. It assumes the worst case, a model server that answers one request at a time.
 */
export function computeConcurrency(replyMs: number, inFlightCount: number): number {
  const serviceMs = replyMs / inFlightCount;
  return clamp(Math.floor(TARGET_REPLY_MS / serviceMs), 1, MAX_CONCURRENT_SCANS);
}

/** True when `error` says that the service is unavailable, so that other scans would fail too. */
export function isServiceFailure(error: unknown): error is BackendError {
  if (!(error instanceof BackendError) || error.code === INVALID_READING_CODE) return false;
  return error.httpStatus === undefined || error.httpStatus === 429 || error.httpStatus >= 500;
}

/** Returns the longer of `Retry-After` and an exponential backoff. */
export function computePauseMs(error: BackendError, consecutivePauseCount: number): number {
  const backoffMs = INITIAL_BACKOFF_MS * 2 ** consecutivePauseCount;
  const retryAfterMs = (error.retryAfterSeconds ?? 0) * 1000;
  return Math.min(Math.max(retryAfterMs, backoffMs), MAX_PAUSE_MS);
}
