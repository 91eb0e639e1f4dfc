import { z } from 'zod';

import { DEFECT_KINDS, DEFECT_SEVERITIES, DEFECT_ZONES } from '../rules/defects';
import {
  amountSchema,
  gradeSchema,
  issueNumberSchema,
  MAX_LIST_LENGTH,
  nameSchema,
  noteSchema,
  optionalNameSchema,
} from './primitives';

export const defectSchema = z.object({
  kind: z.enum(DEFECT_KINDS),
  severity: z.enum(DEFECT_SEVERITIES),
  zone: z.enum(DEFECT_ZONES),
});

/** The label of a grading company's sealed holder. An illegible field is null. */
export const slabSchema = z.object({
  company: optionalNameSchema,
  grade: z.number().nullable(),
  certificate: optionalNameSchema,
});

/** A runner-up identification. */
export const alternativeSchema = z.object({
  series: nameSchema,
  issueNumber: issueNumberSchema,
  year: z.int().nullable(),
});

export const photoProblemSchema = z.enum(['blur', 'glare', 'dark', 'cut_off']);

/** Clockwise degrees that turn the uploaded photo upright. */
export const rotationSchema = z.literal([0, 90, 180, 270]);

const checkSchema = z.object({ passed: z.boolean(), text: noteSchema });

/** The evidence behind an analysis. */
export const analysisDetailsSchema = z.object({
  originality: z.enum(['no_reprint_signs', 'unconfirmed', 'reprint']),
  /** Set while `originality` is `unconfirmed`; `valueLow` and `valueHigh` are then a reprint's. */
  ifOriginal: z.object({ low: amountSchema.min(0), high: amountSchema.min(0) }).nullable(),
  gradeLow: gradeSchema,
  gradeHigh: gradeSchema,
  /** Twelve UPC digits, followed by the add-on's two or five if it was decoded. */
  barcode: z
    .string()
    .regex(/^\d{12}(\d{2}|\d{5})?$/)
    .nullable(),
  checks: z.array(checkSchema).max(MAX_LIST_LENGTH),
  defects: z.array(defectSchema).max(MAX_LIST_LENGTH),
  slab: slabSchema.nullable(),
  keyNote: noteSchema.nullable(),
  valueNotes: noteSchema,
  alternatives: z.array(alternativeSchema).max(MAX_LIST_LENGTH),
  photoProblems: z.array(photoProblemSchema).max(MAX_LIST_LENGTH),
  rotation: rotationSchema,
  seriesYear: z.int().nullable(),
});

export type AnalysisDetails = z.infer<typeof analysisDetailsSchema>;
export type Originality = AnalysisDetails['originality'];
export type Slab = z.infer<typeof slabSchema>;
export type Alternative = z.infer<typeof alternativeSchema>;
export type PhotoProblem = z.infer<typeof photoProblemSchema>;
export type Rotation = z.infer<typeof rotationSchema>;
export type Check = z.infer<typeof checkSchema>;
