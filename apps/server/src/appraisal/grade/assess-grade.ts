import {
  type Defect,
  DEFECT_NAMES,
  formatGrade,
  getDefectGradeCap,
  MAX_GRADE,
  MAX_RAW_GRADE,
  MIN_GRADE,
  roundDownGrade,
  type Slab,
} from '@spinetick/core';

import { type CheckResult, failCheck, passCheck } from '../check-result';
import type { Evidence } from '../evidence';
import type { CoverReading } from '../reading';
import { excludeAutograph } from './autograph';
import { getLikelyRange, type GradeRange } from './likely-range';

interface GradeVerdict extends GradeRange {
  grade: number;
  /** The grade that the reading's value range refers to. */
  pricedGrade: number;
  checks: CheckResult[];
}

export interface GradeAssessment extends GradeVerdict {
  defects: Defect[];
  slab: Slab | null;
}

/** Returns null outside a slab. A label grade that is off the scale counts as illegible. */
function getSlab({ holder, slab }: CoverReading): Slab | null {
  if (holder !== 'slab') return null;
  if (slab === null) return { company: null, grade: null, certificate: null };
  const isOnScale = slab.grade !== null && slab.grade >= MIN_GRADE && slab.grade <= MAX_GRADE;
  return isOnScale ? slab : { ...slab, grade: null };
}

function explainCap(grade: number, defects: Defect[]): CheckResult {
  const defect = defects.find((candidate) => getDefectGradeCap(candidate) === grade);
  if (!defect || grade === MAX_RAW_GRADE) {
    return passCheck(`Grade held at ${formatGrade(grade)}, the most that one photo can show`);
  }
  const defectName = `${defect.severity} ${DEFECT_NAMES[defect.kind].toLowerCase()}`;
  return failCheck('none', `Grade lowered to ${formatGrade(grade)} for the ${defectName}`);
}

function estimateGrade(reading: CoverReading, defects: Defect[]): GradeVerdict {
  const pricedGrade = roundDownGrade(reading.grade);
  const grade = Math.min(pricedGrade, MAX_RAW_GRADE, ...defects.map(getDefectGradeCap));
  return {
    grade,
    pricedGrade,
    ...getLikelyRange(grade, { isPoorPhoto: reading.photoProblems.length > 0 }),
    checks: grade < pricedGrade ? [explainCap(grade, defects)] : [],
  };
}

function acceptLabelGrade(reading: CoverReading, labelGrade: number): GradeVerdict {
  const grade = roundDownGrade(labelGrade);
  return {
    grade,
    // A model that read a higher label has priced it already, so the value only ever follows down.
    pricedGrade: Math.max(grade, roundDownGrade(reading.grade)),
    gradeLow: grade,
    gradeHigh: grade,
    checks: [passCheck('Grade read from the slab’s label')],
  };
}

function acceptCorrectedGrade(reading: CoverReading, grade: number): GradeVerdict {
  return { grade, pricedGrade: reading.grade, gradeLow: grade, gradeHigh: grade, checks: [] };
}

/** The user's grade outranks a slab's label, which outranks the model's capped estimate. */
export function assessGrade({ reading, correction }: Evidence): GradeAssessment {
  const slab = getSlab(reading);
  const defects = excludeAutograph(reading);
  if (correction.grade)
    return { slab, defects, ...acceptCorrectedGrade(reading, correction.grade) };
  if (slab?.grade) return { slab, defects, ...acceptLabelGrade(reading, slab.grade) };
  return { slab, defects, ...estimateGrade(reading, defects) };
}
