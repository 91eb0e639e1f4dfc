import { getCoverYear } from '../rules/cover-date';
import { ESTIMATED_GRADE_STEPS, MAX_RAW_GRADE } from '../rules/grade';
import { getMidpoint, getValueRange, type ValueRange } from '../rules/value-range';
import type { OriginalityAnswer } from '../schemas/analysis';
import type { Originality } from '../schemas/analysis-details';
import type { DoneComic } from '../schemas/comic';
import { priceAsReprint } from '../valuation/value-thresholds';
import { repriceRange } from '../valuation/value-curve';

export interface GradeValue {
  grade: number;
  midpoint: number;
}

const CURVE_POINT_COUNT = 7;
const MAX_SLABBED_CURVE_GRADE = 9.8;

/** Returns the backend's verdict on originality, whatever the user answered. */
export function getVerdict(comic: DoneComic): Originality {
  return comic.details?.originality ?? 'no_reprint_signs';
}

/** Returns the user's answer if there is one, and otherwise the backend's verdict. */
export function getOriginality(comic: DoneComic): Originality | OriginalityAnswer {
  return comic.originalityAnswer ?? getVerdict(comic);
}

export function hasTypedValue(comic: DoneComic): boolean {
  return comic.editedFields.includes('value');
}

/**
 * Returns the range at the estimated grade that fits `originalityAnswer`, or null when the estimate
 * has no figure for that answer.
 */
export function getAnsweredRange(comic: DoneComic): ValueRange | null {
  const isPricedAsOriginal = getVerdict(comic) === 'no_reprint_signs';
  if (comic.originalityAnswer === 'original' && !isPricedAsOriginal) {
    return comic.details?.ifOriginal ?? null;
  }
  if (comic.originalityAnswer === 'reprint' && isPricedAsOriginal) {
    return priceAsReprint(getValueRange(comic.estimate), comic.estimate.currency);
  }
  return getValueRange(comic.estimate);
}

function repriceFromEstimate(comic: DoneComic, range: ValueRange, toGrade: number): ValueRange {
  const { grade: fromGrade, coverDate, currency } = comic.estimate;
  const isSlabbed = Boolean(comic.details?.slab);
  return repriceRange(
    range,
    { fromGrade, toGrade },
    { coverYear: getCoverYear(coverDate), isSlabbed, currency },
  );
}

/** Returns the estimated range at `grade`, in `estimate.currency`. It ignores a typed value. */
export function estimateRangeAtGrade(comic: DoneComic, grade: number): ValueRange {
  const range = getAnsweredRange(comic) ?? getValueRange(comic.estimate);
  return repriceFromEstimate(comic, range, grade);
}

/** Returns an unconfirmed comic's range as an original, at its current grade; otherwise null. */
export function getIfOriginalRange(comic: DoneComic): ValueRange | null {
  const range = comic.details?.ifOriginal;
  if (!range || getOriginality(comic) !== 'unconfirmed') return null;
  return repriceFromEstimate(comic, range, comic.grade);
}

/** Returns the estimated midpoints of the grades around the comic's own. */
export function getValueByGrade(comic: DoneComic): GradeValue[] {
  const maxGrade = comic.details?.slab ? MAX_SLABBED_CURVE_GRADE : MAX_RAW_GRADE;
  const lowerGrades = ESTIMATED_GRADE_STEPS.filter((step) => step < comic.grade);
  const higherGrades = ESTIMATED_GRADE_STEPS.filter(
    (step) => step > comic.grade && step <= maxGrade,
  );
  const grades = [...lowerGrades, comic.grade, ...higherGrades];

  const centeredStartIndex = lowerGrades.length - Math.floor(CURVE_POINT_COUNT / 2);
  const startIndex = Math.max(0, Math.min(centeredStartIndex, grades.length - CURVE_POINT_COUNT));
  return grades
    .slice(startIndex, startIndex + CURVE_POINT_COUNT)
    .map((grade) => ({ grade, midpoint: getMidpoint(estimateRangeAtGrade(comic, grade)) }));
}
