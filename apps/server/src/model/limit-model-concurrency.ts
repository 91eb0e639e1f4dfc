import PQueue from 'p-queue';

import { ApiError } from '../api-error';
import type { ServerConfig } from '../config';
import type { Model } from './model';

// A user always waits for an answer, while most queued covers are scanned in the background.
const COVER_PRIORITY = 0;
const QUESTION_PRIORITY = 1;

/**
 * Wraps `model` so that at most `modelConcurrency` calls run at once. A call that is still queued
 * after `modelQueueTimeoutMs` rejects with `server_busy` instead of starting with too little time.
 */
export function limitModelConcurrency(
  model: Model,
  config: Pick<ServerConfig, 'modelConcurrency' | 'modelQueueTimeoutMs'>,
): Model {
  const queue = new PQueue({ concurrency: config.modelConcurrency });

  function enqueueCall<T>(
    call: () => Promise<T>,
    priority: number,
    signal: AbortSignal,
  ): Promise<T> {
    const queueTimeout = new AbortController();
    const timer = setTimeout(
      () => queueTimeout.abort(new ApiError('server_busy', { diagnostic: 'model queue timeout' })),
      config.modelQueueTimeoutMs,
    );
    const startCall = (): Promise<T> => {
      clearTimeout(timer);
      return call();
    };
    return queue
      .add(startCall, { priority, signal: AbortSignal.any([signal, queueTimeout.signal]) })
      .finally(() => clearTimeout(timer));
  }

  return {
    readCover: (request, signal) =>
      enqueueCall(() => model.readCover(request, signal), COVER_PRIORITY, signal),
    answerQuestion: (request, signal) =>
      enqueueCall(() => model.answerQuestion(request, signal), QUESTION_PRIORITY, signal),
  };
}
