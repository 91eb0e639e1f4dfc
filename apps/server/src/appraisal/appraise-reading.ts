import { type AnalyzeResponse, type Correction, normalizeAppraisal } from '@spinetick/core';

import { adjustConfidence } from './check-result';
import { collectEvidence } from './evidence';
import { resolveFeatures } from './features/resolve-features';
import { assessGrade } from './grade/assess-grade';
import { checkIdentity } from './identity/check-identity';
import type { CoverReading, NonCoverReading, Reading } from './reading';
import { assessOriginality } from './reprint/assess-originality';
import { getReprintDate } from './reprint/reprint-date';
import { checkValuedIdentity } from './value/check-valued-identity';
import { estimateRange } from './value/estimate-range';
import { resolveValue } from './value/resolve-value';

export interface AppraisalInput {
  reading: Reading;
  /** The decoder's digits. Never pass digits that the model reported. */
  barcode: string | null;
  correction?: Correction;
}

export interface AppraisalResult {
  response: AnalyzeResponse;
  /** Set when a check removed what the value rested on: a message with which to ask again. */
  finding: string | null;
}

const RETAKE_HINTS: Record<NonCoverReading['subject'], string | null> = {
  other_comic_page: 'That looks like a back cover or an inside page. Photograph the front cover.',
  several_comics: 'That looks like several comics. Photograph one front cover at a time.',
  not_comic: null,
};

function appraiseCover(
  modelReading: CoverReading,
  barcode: string | null,
  correction: Correction,
): AppraisalResult {
  const evidence = collectEvidence(modelReading, barcode, correction);
  const { reading } = evidence;

  const grading = assessGrade(evidence);
  const range = estimateRange(evidence, grading);
  const verdict = assessOriginality(evidence, { grade: grading.grade, range });
  const isReprint = verdict.originality === 'reprint';
  const flags = resolveFeatures(evidence, { isReprint });
  const value = resolveValue(evidence, range, verdict.originality);

  const checks = [
    ...checkIdentity(evidence, { isReprint: verdict.hasReprintEvidence || isReprint }),
    ...flags.checks,
    ...verdict.checks,
    ...grading.checks,
    ...value.checks,
    ...checkValuedIdentity(modelReading, reading),
  ];
  const findings = checks.flatMap((check) => check.finding ?? []);

  const response = normalizeAppraisal({
    series: reading.series,
    title: reading.title,
    issueNumber: reading.issueNumber,
    publisher: reading.publisher,
    coverDate: isReprint ? getReprintDate(evidence) : reading.coverDate,
    variant: flags.variant,
    features: flags.features,
    characters: [...new Set(reading.characters)],
    confidence: adjustConfidence(reading.confidence, checks),
    grade: grading.grade,
    gradeNotes: reading.gradeNotes,
    valueLow: value.range.low,
    valueHigh: value.range.high,
    currency: reading.currency,
    details: {
      originality: verdict.originality,
      ifOriginal: value.ifOriginal,
      gradeLow: grading.gradeLow,
      gradeHigh: grading.gradeHigh,
      barcode: evidence.upc?.digits ?? null,
      checks: checks.map(({ passed, text }) => ({ passed, text })),
      defects: grading.defects,
      slab: grading.slab,
      keyNote: isReprint ? null : reading.keyNote,
      valueNotes: value.valueNotes,
      alternatives: reading.alternatives,
      photoProblems: [...new Set(reading.photoProblems)],
      rotation: reading.rotation,
      seriesYear: reading.seriesYear,
    },
  });
  return { response, finding: findings.length > 0 ? findings.join(' ') : null };
}

/** Decides what the user is told from what the model reported. Pure, and free of Node imports. */
export function appraiseReading({
  reading,
  barcode,
  correction = {},
}: AppraisalInput): AppraisalResult {
  if (reading.subject === 'front_cover') return appraiseCover(reading, barcode, correction);
  const hint = RETAKE_HINTS[reading.subject];
  return { response: hint ? { notComic: true, hint } : { notComic: true }, finding: null };
}
