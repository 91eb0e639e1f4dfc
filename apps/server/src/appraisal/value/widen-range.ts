import {
  getFigureStep,
  getMidpoint,
  MAX_AMOUNT,
  roundFigure,
  type ValueRange,
} from '@spinetick/core';

/** The ratio of high to low that holds about four in five real sales. See docs/accuracy.md. */
const SALE_SPREADS = { raw: 3.5, slabbed: 3 };

/** The fraction by which rounding may move the midpoint. */
const MAX_MIDPOINT_SHIFT = 0.05;

/** How much a shifted midpoint counts against a candidate, relative to a narrower spread. */
const MIDPOINT_WEIGHT = 2;

function listNearbyFigures(amount: number): number[] {
  const step = getFigureStep(amount);
  return [-2, -1, 0, 1, 2]
    .map((offset) => roundFigure(roundFigure(amount) + offset * step))
    .filter((figure) => figure > 0 && figure <= MAX_AMOUNT);
}

/**
 * Widens `range` around its midpoint to the spread of real sales, in round figures. Returns
 * `range` itself when it is already wider, or too small for whole figures to keep its midpoint.
 */
export function widenRange(range: ValueRange, { isSlabbed }: { isSlabbed: boolean }): ValueRange {
  const spread = isSlabbed ? SALE_SPREADS.slabbed : SALE_SPREADS.raw;
  const midpoint = getMidpoint(range);
  const exactHigh = (2 * midpoint * spread) / (1 + spread);

  const getShift = (candidate: ValueRange): number =>
    Math.abs(getMidpoint(candidate) / midpoint - 1);
  const getCost = (candidate: ValueRange): number =>
    MIDPOINT_WEIGHT * getShift(candidate) + (1 - candidate.high / candidate.low / spread);

  const [best] = listNearbyFigures(exactHigh)
    .flatMap((high) => {
      // The first amount keeps the spread exact, and the second the midpoint.
      const lows = [high / spread, 2 * midpoint - high].flatMap(listNearbyFigures);
      return lows.map((low) => ({ low, high }));
    })
    .filter(({ low, high }) => low <= range.low && high >= range.high && high <= low * spread)
    .filter((candidate) => getShift(candidate) < MAX_MIDPOINT_SHIFT)
    .sort((left, right) => getCost(left) - getCost(right));
  return best ?? range;
}
