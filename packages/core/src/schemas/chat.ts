import { z } from 'zod';

import { analysisSchema } from './analysis';
import { idSchema, timestampSchema } from './primitives';

export const MAX_QUESTION_LENGTH = 1000;
export const MAX_ANSWER_LENGTH = 8000;

/** How many earlier messages a chat request carries. */
export const CHAT_HISTORY_LIMIT = 20;

const chatTurnSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().min(1).max(MAX_ANSWER_LENGTH),
});

export const chatMessageSchema = chatTurnSchema.extend({
  id: idSchema,
  comicId: idSchema,
  createdAt: timestampSchema,
  state: z.enum(['sending', 'sent', 'failed']),
});

/** The request body of `POST /chat`. */
export const chatRequestSchema = z.object({
  comic: analysisSchema,
  messages: z.array(chatTurnSchema).max(CHAT_HISTORY_LIMIT),
  text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
});

export const chatResponseSchema = chatTurnSchema.pick({ text: true });

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatRequest = z.infer<typeof chatRequestSchema>;
