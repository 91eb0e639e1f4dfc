import {
  type Analysis,
  type AnalysisDetails,
  analysisSchema,
  type Correction,
} from '@spinetick/core';
import { appraiseReading } from '@spinetick/server/appraisal/appraise-reading';
import type { CoverReading } from '@spinetick/server/appraisal/reading';

export type ReadingOverrides = Partial<Omit<CoverReading, 'printed'>> & {
  printed?: Partial<CoverReading['printed']>;
};

export interface TestAppraisal extends Analysis {
  details: AnalysisDetails;
  finding: string | null;
  passedChecks: string[];
  failedChecks: string[];
}

/** Returns the reading of a cheap, mid-grade comic on whose cover nothing is legible. */
export function buildReading({ printed, ...overrides }: ReadingOverrides = {}): CoverReading {
  return {
    subject: 'front_cover',
    holder: 'none',
    rotation: 0,
    printed: {
      issue: null,
      month: null,
      year: null,
      price: null,
      barcodeBox: 'hidden',
      editionWording: null,
      ...printed,
    },
    slab: null,
    series: 'Harbor Patrol',
    seriesYear: null,
    issueNumber: '12',
    title: null,
    publisher: 'Marvel Comics',
    coverDate: '1964-01',
    variant: null,
    isReprint: false,
    features: [],
    keyNote: null,
    characters: [],
    alternatives: [],
    confidence: 0.96,
    photoProblems: [],
    defects: [],
    grade: 5,
    gradeNotes: 'Even wear.',
    valueLow: 20,
    valueHigh: 34,
    currency: 'USD',
    valueNotes: 'Steady demand.',
    ...overrides,
  };
}

/** Appraises `buildReading(overrides)`, and lists the texts of its checks for assertions. */
export function appraiseTestReading(
  overrides: ReadingOverrides = {},
  { barcode = null, correction }: { barcode?: string | null; correction?: Correction } = {},
): TestAppraisal {
  const { response, finding } = appraiseReading({
    reading: buildReading(overrides),
    barcode,
    correction,
  });
  const analysis = analysisSchema.required().parse(response);
  const { checks } = analysis.details;
  return {
    ...analysis,
    finding,
    passedChecks: checks.filter(({ passed }) => passed).map(({ text }) => text),
    failedChecks: checks.filter(({ passed }) => !passed).map(({ text }) => text),
  };
}
