import { getValueRange, normalizeValueRange, repriceRange, type ValueRange } from '@spinetick/core';

import type { Evidence } from '../evidence';
import type { GradeAssessment } from '../grade/assess-grade';
import { widenRange } from './widen-range';

/** Returns the reading's value at the assessed grade, widened to the spread of real sales. */
export function estimateRange(
  { reading, coverYear }: Evidence,
  { pricedGrade, grade }: GradeAssessment,
): ValueRange {
  const context = { coverYear, isSlabbed: reading.holder === 'slab', currency: reading.currency };
  const modelRange = normalizeValueRange(getValueRange(reading));
  const change = { fromGrade: pricedGrade, toGrade: grade };
  return widenRange(repriceRange(modelRange, change, context), context);
}
