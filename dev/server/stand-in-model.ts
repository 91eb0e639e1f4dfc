import { setTimeout as sleep } from 'node:timers/promises';

import type { Model } from '@spinetick/server/model/model';

import { buildSampleAnswer } from './sample-answer';
import { createSampleMatcher } from './sample-matcher';
import { buildSampleReading } from './sample-reading';

/** Returns a `Model` that knows only the sample covers, and takes at least `delayMs` per call. */
export async function createStandInModel({ delayMs }: { delayMs: number }): Promise<Model> {
  const matcher = await createSampleMatcher();

  async function waitForDelay(signal: AbortSignal): Promise<void> {
    // `sleep` wraps `signal.reason` in an `AbortError`, and `Model` promises the reason itself.
    await sleep(delayMs, undefined, { signal }).catch(() => signal.throwIfAborted());
  }

  return {
    async readCover(request, signal) {
      const [match] = await Promise.all([matcher.findSample(request.jpeg), waitForDelay(signal)]);
      return buildSampleReading(match, request);
    },

    async answerQuestion(request, signal) {
      await waitForDelay(signal);
      return buildSampleAnswer(request);
    },
  };
}
