import { isValuable, type Originality, type ValueRange } from '@spinetick/core';

import { type CheckResult, failCheck } from '../check-result';
import type { Evidence } from '../evidence';
import { FIRST_RECENT_YEAR, isLaterPrinting } from './later-printing';
import { findReprintSigns } from './reprint-signs';

interface Verdict {
  originality: Originality;
  checks: CheckResult[];
}

export interface OriginalityAssessment extends Verdict {
  /** Whether the cover or the model points to a reprint, whatever the user answered. */
  hasReprintEvidence: boolean;
}

/** The copy's grade and value before the reprint guard. */
interface Estimate {
  grade: number;
  range: ValueRange;
}

/** The lowest grades at which an old, unslabbed comic looks too good for its age. */
const MIN_SUSPECT_GRADES = { withDefects: 8, withoutDefects: 7.5 };

export function isReadAsReprint(evidence: Evidence): boolean {
  return evidence.reading.isReprint && !isLaterPrinting(evidence);
}

function isTooWellPreserved({ reading, coverYear }: Evidence, { grade, range }: Estimate): boolean {
  const minGrade =
    MIN_SUSPECT_GRADES[reading.defects.length > 0 ? 'withDefects' : 'withoutDefects'];
  return (
    reading.holder !== 'slab' &&
    coverYear < FIRST_RECENT_YEAR &&
    grade >= minGrade &&
    isValuable(range, reading.currency)
  );
}

function assessCover(evidence: Evidence, estimate: Estimate): Verdict {
  const signs = findReprintSigns(evidence);
  if (signs.length > 0) {
    // Signs that the model overlooked can also mean that it named the wrong issue.
    const isExpected = evidence.reading.isReprint || evidence.correction.originalityAnswer;
    const checks = signs.map((text) => failCheck(isExpected ? 'none' : 'minor', text));
    return { originality: 'reprint', checks };
  }
  if (isReadAsReprint(evidence)) {
    const text = 'The cover looks like a reprint or a reproduction';
    return { originality: 'reprint', checks: [failCheck('none', text)] };
  }
  if (isTooWellPreserved(evidence, estimate)) {
    const text = `Unusually clean for ${evidence.coverYear}, and a reprint can look the same from the front`;
    return { originality: 'unconfirmed', checks: [failCheck('none', text)] };
  }
  return { originality: 'no_reprint_signs', checks: [] };
}

/** The user's answer overrules the verdict; the checks still report what the cover shows. */
export function assessOriginality(evidence: Evidence, estimate: Estimate): OriginalityAssessment {
  const verdict = assessCover(evidence, estimate);
  const assessment = { ...verdict, hasReprintEvidence: verdict.originality === 'reprint' };
  const answer = evidence.correction.originalityAnswer;
  if (answer === undefined) return assessment;
  return { ...assessment, originality: answer === 'reprint' ? 'reprint' : 'no_reprint_signs' };
}
