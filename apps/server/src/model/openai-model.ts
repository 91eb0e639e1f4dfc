import { chatResponseSchema, INVALID_READING_CODE } from '@spinetick/core';
import OpenAI from 'openai';
import { z } from 'zod';

import { ApiError } from '../api-error';
import { readingSchema } from '../appraisal/reading';
import type { ModelConfig } from '../config';
import { jsonTextSchema } from '../json-text-schema';
import { buildChatMessages } from './chat-prompt';
import { buildCoverMessages } from './cover-messages';
import type { Model } from './model';
import { parseModelOutput, toModelFailure } from './model-failure';
import { READING_JSON_SCHEMA } from './reading-json-schema';

const MAX_READING_TOKENS = 2000;
const MAX_ANSWER_TOKENS = 1000;

type CompletionBody = OpenAI.ChatCompletionCreateParamsNonStreaming;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function applyRequestOptions(
  body: CompletionBody,
  requestOptions: ModelConfig['requestOptions'],
): CompletionBody {
  // JSON serialization omits a field whose value is undefined.
  const overrides = Object.entries(requestOptions).map(([key, value]) => [key, value ?? undefined]);
  return { ...body, ...Object.fromEntries(overrides) };
}

/** Returns a `Model` backed by the chat completions endpoint of an OpenAI-compatible server. */
export function createOpenAiModel(config: ModelConfig): Model {
  const client = new OpenAI({
    baseURL: config.baseUrl,
    // The constructor requires a key. Without one, the null header keeps the placeholder unsent.
    apiKey: config.apiKey ?? 'unused',
    defaultHeaders: config.apiKey ? {} : { Authorization: null },
    // These would otherwise be read from OPENAI_* environment variables.
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  async function requestCompletion(
    fields: Omit<CompletionBody, 'model'>,
    signal: AbortSignal,
  ): Promise<string> {
    const body = applyRequestOptions({ model: config.name, ...fields }, config.requestOptions);
    const response = await client.chat.completions
      .create(body, { signal })
      .catch((error: unknown) => {
        signal.throwIfAborted();
        throw toModelFailure(error);
      });
    const [choice] = parseModelOutput(completionSchema, response, 'model_error').choices;
    if (choice.finish_reason === 'length') {
      throw new ApiError('incomplete_reply', {
        diagnostic: 'finish_reason is "length": raise max_tokens or the context length',
      });
    }
    return choice.message.content?.trim() ?? '';
  }

  return {
    async readCover(request, signal) {
      const content = await requestCompletion(
        {
          messages: buildCoverMessages(request),
          temperature: 0,
          max_tokens: MAX_READING_TOKENS,
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'reading', strict: true, schema: READING_JSON_SCHEMA },
          },
        },
        signal,
      );
      return parseModelOutput(jsonTextSchema.pipe(readingSchema), content, INVALID_READING_CODE);
    },

    async answerQuestion(request, signal) {
      const text = await requestCompletion(
        { messages: buildChatMessages(request), temperature: 0.3, max_tokens: MAX_ANSWER_TOKENS },
        signal,
      );
      return parseModelOutput(chatResponseSchema, { text }, 'incomplete_reply').text;
    },
  };
}
