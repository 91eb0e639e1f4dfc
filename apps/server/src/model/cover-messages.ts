import type OpenAI from 'openai';

import { COVER_PROMPT } from './cover-prompt';
import { escapeControlTokens } from './escape-control-tokens';
import type { CoverRequest } from './model';

type Message = OpenAI.ChatCompletionMessageParam;

function formatRequestText({ currency, correction }: CoverRequest): string {
  const lines = [`Read this photo. Give the value in ${currency}.`];
  if (correction) lines.push(`The owner's corrections: ${JSON.stringify(correction)}`);
  return escapeControlTokens(lines.join('\n'));
}

function buildReviewMessages({ review }: CoverRequest): Message[] {
  if (!review) return [];
  const reviewText = [
    `A check of your reply found this problem: ${JSON.stringify(review.finding)}`,
    'Look at the photo again and reply with the whole JSON object, corrected.',
    'The value must fit the corrected identity and features.',
  ].join('\n');
  return [
    { role: 'assistant', content: escapeControlTokens(JSON.stringify(review.reading)) },
    { role: 'user', content: escapeControlTokens(reviewText) },
  ];
}

/** Constant text comes first and a review only appends, so a model server can cache the prefix. */
export function buildCoverMessages(request: CoverRequest): Message[] {
  const imageUrl = `data:image/jpeg;base64,${request.jpeg.toString('base64')}`;
  return [
    { role: 'system', content: COVER_PROMPT },
    {
      role: 'user',
      content: [
        { type: 'image_url', image_url: { url: imageUrl } },
        { type: 'text', text: formatRequestText(request) },
      ],
    },
    ...buildReviewMessages(request),
  ];
}
