import { z } from 'zod';

/** Parses a string as JSON. The `SyntaxError` is discarded because it quotes the input. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.issues.push({ code: 'custom', message: 'must be valid JSON', input: text });
    return z.NEVER;
  }
});
