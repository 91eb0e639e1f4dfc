import { parseModelConfig } from '@spinetick/server/config';
import { createOpenAiModel } from '@spinetick/server/model/openai-model';
import { describe, expect, it } from 'vitest';

import { FALSE_VARIANT_READING, PHOTO } from './fixtures';
import { postPhoto, postQuestion, startTestServer } from './harness';

const TIMEOUT_MS = 300_000;

/** Each outcome requires a completion from the model server. The test does not judge its content. */
const ACCEPTED_OUTCOMES = ['ok', 'invalid_reading', 'incomplete_reply'];

function createModel() {
  return createOpenAiModel(parseModelConfig(process.env));
}

function startServerWithModel() {
  const config = { analyzeTimeoutMs: TIMEOUT_MS, chatTimeoutMs: TIMEOUT_MS };
  return startTestServer({ config, model: createModel() });
}

describe.runIf(process.env.MODEL_BASE_URL)(
  'the server at MODEL_BASE_URL',
  { timeout: TIMEOUT_MS },
  () => {
    it('accepts the request of /analyze', async ({ annotate }) => {
      const { body } = await postPhoto(await startServerWithModel());

      const outcome = String(body.code ?? 'ok');
      await annotate(outcome);
      expect(ACCEPTED_OUTCOMES).toContain(outcome);
    });

    it('accepts a second request with a correction and a finding', async ({ annotate, signal }) => {
      const review = { reading: FALSE_VARIANT_READING, finding: 'No such price variant exists.' };

      const outcome = await createModel()
        .readCover({ jpeg: PHOTO, currency: 'EUR', correction: { grade: 8 }, review }, signal)
        .then(
          () => 'ok',
          (error) => String(error.code),
        );

      await annotate(outcome);
      expect(ACCEPTED_OUTCOMES).toContain(outcome);
    });

    it('accepts the request of /chat', async ({ annotate }) => {
      const { body } = await postQuestion(await startServerWithModel());

      const outcome = String(body.code ?? 'ok');
      await annotate(outcome);
      expect(ACCEPTED_OUTCOMES).toContain(outcome);
    });
  },
);
