import { MAX_AMOUNT } from '../rules/money';
import type { ValueRange } from '../rules/value-range';
import { roundFigure } from './round-figure';
import { getBulkPrice } from './value-thresholds';

export interface ValuationContext {
  coverYear: number;
  isSlabbed: boolean;
  currency: string;
}

/** The grade above which value rises at the `upper` rate. */
export const CURVE_BREAKPOINT_GRADE = 9;

/** Value multipliers per grade point. docs/accuracy.md says which are fitted and which guessed. */
const GROWTH_RATES = {
  vintageRaw: { lower: 1.27, upper: 3 },
  vintageSlabbed: { lower: 1.36, upper: 3 },
  later: { lower: 1.15, upper: 2 },
};

const LAST_VINTAGE_YEAR = 1969;

function getRelativeValue(grade: number, context: ValuationContext): number {
  const vintageRates = context.isSlabbed ? GROWTH_RATES.vintageSlabbed : GROWTH_RATES.vintageRaw;
  const rates = context.coverYear <= LAST_VINTAGE_YEAR ? vintageRates : GROWTH_RATES.later;
  const rate = grade <= CURVE_BREAKPOINT_GRADE ? rates.lower : rates.upper;
  return rate ** (grade - CURVE_BREAKPOINT_GRADE);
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
