import { z } from 'zod';

import { coverReadingSchema, SUBJECTS } from '../appraisal/reading';

const { coverDate, currency } = coverReadingSchema.shape;

/**
 * Strict mode needs one object at the root, so every subject gets the fields of a front cover.
 * Length limits stand in for the patterns that are removed below.
 */
const replySchema = coverReadingSchema.extend({
  subject: z.enum(SUBJECTS),
  coverDate: coverDate.min('YYYY'.length).max('YYYY-MM'.length),
  currency: currency.length(3),
});

const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(replySchema, {
  override: ({ jsonSchema: node }) => {
    // llama.cpp responds with HTTP 500 to a pattern that contains `\d`.
    delete node.pattern;
  },
});

/** The schema that constrains the model's reply. `readingSchema` still validates the result. */
export const READING_JSON_SCHEMA: Record<string, unknown> = jsonSchema;
