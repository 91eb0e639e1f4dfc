import {
  analysisDetailsSchema,
  appraisalSchema,
  MAX_GRADE,
  optionalNameSchema,
} from '@spinetick/core';
import { z } from 'zod';

const appraisalFields = appraisalSchema.shape;
const detailFields = analysisDetailsSchema.shape;

/** What is legible on the cover itself. An illegible or absent field is null. */
const printedSchema = z.object({
  issue: optionalNameSchema,
  month: z.int().min(1).max(12).nullable(),
  year: z.int().nullable(),
  price: optionalNameSchema,
  barcodeBox: z.enum(['none', 'barcode', 'struck_barcode', 'art_or_slogan', 'hidden']),
  editionWording: optionalNameSchema,
});

/**
 * The model's unchecked report on a front cover. The model generates fields in this order, so
 * observations precede the conclusions that depend on them.
 */
export const coverReadingSchema = z.object({
  subject: z.literal('front_cover'),
  holder: z.enum(['none', 'bag', 'slab']),
  rotation: detailFields.rotation,
  printed: printedSchema,
  slab: detailFields.slab,
  series: appraisalFields.series,
  seriesYear: detailFields.seriesYear,
  issueNumber: appraisalFields.issueNumber,
  title: appraisalFields.title,
  publisher: appraisalFields.publisher,
  coverDate: appraisalFields.coverDate,
  variant: appraisalFields.variant,
  isReprint: z.boolean(),
  features: appraisalFields.features,
  keyNote: detailFields.keyNote,
  characters: appraisalFields.characters,
  alternatives: detailFields.alternatives,
  confidence: appraisalFields.confidence,
  photoProblems: detailFields.photoProblems,
  defects: detailFields.defects,
  /** May lie between grade steps; the appraisal rounds it down. */
  grade: z.number().min(0).max(MAX_GRADE),
  gradeNotes: appraisalFields.gradeNotes,
  valueLow: appraisalFields.valueLow,
  valueHigh: appraisalFields.valueHigh,
  currency: appraisalFields.currency,
  valueNotes: detailFields.valueNotes,
});

const nonCoverReadingSchema = z.object({
  subject: z.enum(['other_comic_page', 'several_comics', 'not_comic']),
});

/** Every value of `subject`. `coverReadingSchema` alone accepts only `front_cover`. */
export const SUBJECTS = ['front_cover', ...nonCoverReadingSchema.shape.subject.options] as const;

/** Validates a model reply. For a subject other than `front_cover`, other fields are dropped. */
export const readingSchema = z.discriminatedUnion('subject', [
  coverReadingSchema,
  nonCoverReadingSchema,
]);

export type CoverReading = z.infer<typeof coverReadingSchema>;
export type NonCoverReading = z.infer<typeof nonCoverReadingSchema>;
export type Reading = z.infer<typeof readingSchema>;
