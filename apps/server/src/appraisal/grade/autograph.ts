import type { Defect } from '@spinetick/core';

import type { CoverReading } from '../reading';

const AUTOGRAPH_WORDING = /\b(autograph(s|ed)?|signatures?|signed)\b/i;
const NON_CREATOR_WORDING = /\b(no|not|without|owner|child)\b/i;

function mentionsAutograph(reading: CoverReading): boolean {
  const clauses = `${reading.variant ?? ''}. ${reading.gradeNotes}`.split(/[.,;]/);
  return clauses.some(
    (clause) => AUTOGRAPH_WORDING.test(clause) && !NON_CREATOR_WORDING.test(clause),
  );
}

/** A creator's autograph is no defect, but the model may list it as `writing`. */
export function excludeAutograph(reading: CoverReading): Defect[] {
  if (!mentionsAutograph(reading)) return reading.defects;
  return reading.defects.filter(({ kind }) => kind !== 'writing');
}
