import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { CHAT_REQUEST, PHOTO, READING } from '../../../../test/server/fixtures';
import { limitModelConcurrency } from './limit-model-concurrency';

const CALL_DURATION_MS = 1000;
const COVER_REQUEST = { jpeg: PHOTO, currency: 'USD' } as const;
const { signal } = new AbortController();

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createSerialModel(modelQueueTimeoutMs = 10 * CALL_DURATION_MS) {
  const startedCalls: string[] = [];
  function runCall<T>(name: string, result: T) {
    startedCalls.push(name);
    return new Promise<T>((resolve) => setTimeout(resolve, CALL_DURATION_MS, result));
  }
  const model = limitModelConcurrency(
    {
      readCover: () => runCall('cover', READING),
      answerQuestion: () => runCall('question', 'Yes.'),
    },
    { modelConcurrency: 1, modelQueueTimeoutMs },
  );
  return { model, startedCalls };
}

async function settleCalls(calls: Promise<unknown>[]) {
  const [results] = await Promise.all([Promise.allSettled(calls), vi.runAllTimersAsync()]);
  return results;
}

it('starts a question before covers that were queued earlier', async () => {
  const { model, startedCalls } = createSerialModel();

  await settleCalls([
    model.readCover(COVER_REQUEST, signal),
    model.readCover(COVER_REQUEST, signal),
    model.answerQuestion(CHAT_REQUEST, signal),
  ]);

  expect(startedCalls).toEqual(['cover', 'question', 'cover']);
});

it('applies the queue timeout to a queued call and not to a running one', async () => {
  const { model } = createSerialModel(CALL_DURATION_MS / 2);

  const results = await settleCalls([
    model.readCover(COVER_REQUEST, signal),
    model.readCover(COVER_REQUEST, signal),
  ]);

  expect(results).toMatchObject([{ value: READING }, { reason: { code: 'server_busy' } }]);
});

it('never starts a call that is aborted while queued', async () => {
  const { model, startedCalls } = createSerialModel();
  const client = new AbortController();
  const calls = [
    model.readCover(COVER_REQUEST, signal),
    model.answerQuestion(CHAT_REQUEST, client.signal),
  ];

  client.abort();
  await settleCalls(calls);

  expect(startedCalls).toEqual(['cover']);
});
