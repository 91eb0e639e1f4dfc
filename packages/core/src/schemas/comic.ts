import { z } from 'zod';

import { appraisalSchema, originalityAnswerSchema } from './analysis';
import { analysisDetailsSchema } from './analysis-details';
import { idSchema, noteSchema, timestampSchema } from './primitives';

/** `value` stands for `valueLow` and `valueHigh` together. */
const editableFieldSchema = z.enum([
  'series',
  'title',
  'issueNumber',
  'publisher',
  'coverDate',
  'variant',
  'features',
  'characters',
  'grade',
  'value',
]);

const comicBaseSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  photoPath: z.string(),
  userCorrected: z.boolean(),
  errorMessage: noteSchema.nullable(),
});

/** A scan without a result: it has a photo and no identification. */
export const unfinishedComicSchema = comicBaseSchema.extend({
  status: z.enum(['pending', 'analyzing', 'failed']),
});

export const doneComicSchema = comicBaseSchema.extend({
  status: z.literal('done'),
  ...appraisalSchema.shape,
  details: analysisDetailsSchema.nullable(),
  /** The appraisal as the backend returned it. Re-pricing starts from it, so values never drift. */
  estimate: appraisalSchema,
  estimatedAt: timestampSchema,
  /** The fields that the user typed. A re-estimate never overwrites them. */
  editedFields: z.array(editableFieldSchema),
  /** Overrules `details.originality` when set. */
  originalityAnswer: originalityAnswerSchema.nullable(),
});

export type EditableField = z.infer<typeof editableFieldSchema>;
export type UnfinishedComic = z.infer<typeof unfinishedComicSchema>;
export type DoneComic = z.infer<typeof doneComicSchema>;
export type Comic = UnfinishedComic | DoneComic;
