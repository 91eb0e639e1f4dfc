import type { ChatRequest, Correction, DisplayCurrency } from '@spinetick/core';

import type { Reading } from '../appraisal/reading';

export interface CoverRequest {
  /** The output of `preparePhoto`. */
  jpeg: Buffer;
  currency: DisplayCurrency;
  correction?: Correction;
  /** Set on a second call: the first reading, and the rules' finding against it. */
  review?: { reading: Reading; finding: string };
}

/**
 * A vision language model. Each method rejects with an `ApiError` when the model fails, and with
 * `signal.reason` when `signal` aborts.
 */
export interface Model {
  readCover(request: CoverRequest, signal: AbortSignal): Promise<Reading>;
  /** Resolves with non-empty text of at most `MAX_ANSWER_LENGTH` characters. */
  answerQuestion(request: ChatRequest, signal: AbortSignal): Promise<string>;
}
