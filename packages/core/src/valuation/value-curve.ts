import { LAST_SILVER_AGE_YEAR } from '../rules/era';
import { MAX_AMOUNT } from '../rules/money';
import type { ValueRange } from '../rules/value-range';
import { roundFigure } from './round-figure';
import { getBulkPrice } from './value-thresholds';

export interface ValuationContext {
  coverYear: number;
  isSlabbed: boolean;
  currency: string;
}

const BREAKPOINT_GRADE = 8.5;

/** Value multipliers per grade point on each side of the breakpoint, fitted on Silver Age sales. */
const GROWTH_RATES = {
  raw: { lower: 1.25, upper: 1.46 },
  slabbed: { lower: 1.28, upper: 2.79 },
};

/** Replaces the `lower` rate after the Silver Age. It is an estimate; see docs/accuracy.md. */
const LATER_ERA_LOWER_RATE = 1.15;

function getGrowthRate(grade: number, { coverYear, isSlabbed }: ValuationContext): number {
  const rates = isSlabbed ? GROWTH_RATES.slabbed : GROWTH_RATES.raw;
  if (grade > BREAKPOINT_GRADE) return rates.upper;
  return coverYear > LAST_SILVER_AGE_YEAR ? LATER_ERA_LOWER_RATE : rates.lower;
}

/** Returns the value at `grade` as a multiple of the value at the breakpoint. */
function getRelativeValue(grade: number, context: ValuationContext): number {
  return getGrowthRate(grade, context) ** (grade - BREAKPOINT_GRADE);
}

/**
 * Moves `range` along the value-by-grade curve, in round figures. Both bounds are monotonic in
 * `toGrade`, and an unchanged grade returns `range` itself.
 */
export function repriceRange(
  range: ValueRange,
  change: { fromGrade: number; toGrade: number },
  context: ValuationContext,
): ValueRange {
  if (change.toGrade === change.fromGrade) return range;
  const factor =
    getRelativeValue(change.toGrade, context) / getRelativeValue(change.fromGrade, context);

  function repriceAmount(amount: number): number {
    const figure = roundFigure(amount * factor);
    // Rounding must not move an amount against the direction of the grade change.
    return factor > 1
      ? Math.max(amount, Math.min(figure, MAX_AMOUNT))
      : Math.min(amount, Math.max(figure, getBulkPrice(context.currency)));
  }

  return { low: repriceAmount(range.low), high: repriceAmount(range.high) };
}
