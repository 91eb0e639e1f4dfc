import { z } from 'zod';

import { ERAS, getEra } from '../rules/era';
import { FEATURES } from '../rules/features';
import { CONDITION_LABELS, getConditionLabel } from '../rules/grade';
import { roundAmount } from '../rules/money';
import { getValueRange, normalizeValueRange } from '../rules/value-range';
import { analysisDetailsSchema } from './analysis-details';
import {
  amountSchema,
  coverDateSchema,
  currencySchema,
  gradeSchema,
  issueNumberSchema,
  MAX_LIST_LENGTH,
  nameSchema,
  noteSchema,
  optionalNameSchema,
} from './primitives';

/** The identity, grade and value of one copy. */
export const appraisalSchema = z.object({
  series: nameSchema,
  /** The story title. */
  title: optionalNameSchema,
  issueNumber: issueNumberSchema,
  publisher: nameSchema,
  coverDate: coverDateSchema,
  era: z.enum(ERAS),
  variant: optionalNameSchema,
  features: z.array(z.enum(FEATURES)).max(MAX_LIST_LENGTH),
  characters: z.array(nameSchema).max(MAX_LIST_LENGTH),
  /** Confidence in the identity alone, from 0 to 1. */
  confidence: z.number().min(0).max(1),
  conditionLabel: z.enum(CONDITION_LABELS),
  grade: gradeSchema,
  gradeNotes: noteSchema,
  valueLow: amountSchema,
  valueHigh: amountSchema,
  currency: currencySchema,
});

export const analysisSchema = appraisalSchema.extend({ details: analysisDetailsSchema.optional() });

const notComicSchema = z.object({ notComic: z.literal(true), hint: noteSchema.optional() });

/** The response body of `POST /analyze`. */
export const analyzeResponseSchema = z.union([notComicSchema, analysisSchema]);

export const originalityAnswerSchema = z.enum(['original', 'reprint']);

/** The fields that the user fixed. A re-estimate treats them as facts. */
export const correctionSchema = appraisalSchema
  .pick({
    series: true,
    title: true,
    issueNumber: true,
    publisher: true,
    coverDate: true,
    variant: true,
    features: true,
    characters: true,
    grade: true,
  })
  .extend({ originalityAnswer: originalityAnswerSchema })
  .partial();

export type Appraisal = z.infer<typeof appraisalSchema>;
export type Analysis = z.infer<typeof analysisSchema>;
export type AnalyzeResponse = z.infer<typeof analyzeResponseSchema>;
export type OriginalityAnswer = z.infer<typeof originalityAnswerSchema>;
export type Correction = z.infer<typeof correctionSchema>;

/** Derives `era` and `conditionLabel`, and normalizes the value range to whole minor units. */
export function normalizeAppraisal<T extends Omit<Appraisal, 'era' | 'conditionLabel'>>(
  appraisal: T,
): T & Appraisal {
  const { low, high } = normalizeValueRange(getValueRange(appraisal));
  return {
    ...appraisal,
    era: getEra(appraisal.coverDate),
    conditionLabel: getConditionLabel(appraisal.grade),
    valueLow: roundAmount(low, appraisal.currency),
    valueHigh: roundAmount(high, appraisal.currency),
  };
}
