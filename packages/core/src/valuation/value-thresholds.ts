import type { DisplayCurrency } from '../rules/money';
import { getMidpoint, type ValueRange } from '../rules/value-range';
import { roundFigure } from './round-figure';

export type ValueTier = 'common' | 'notable' | 'valuable';

/** The rough price of a new comic. Thresholds are multiples of it, so none needs an exchange rate. */
// prettier-ignore
const NEW_COMIC_PRICES: Partial<Record<string, number>> = {
  USD: 5, CAD: 7, GBP: 4, EUR: 5, AUD: 9, NZD: 10, CHF: 6, SEK: 60, JPY: 800, MXN: 100, BRL: 30,
} satisfies Record<DisplayCurrency, number>;

const PRICE_MULTIPLES = { bulk: 0.2, reprintLow: 0.5, reprintHigh: 3, notable: 8, valuable: 80 };

/** Returns what a facsimile sells for, or null when `currency` is not a display currency. */
export function getReprintRange(currency: string): ValueRange | null {
  const newComicPrice = NEW_COMIC_PRICES[currency];
  if (newComicPrice === undefined) return null;
  return {
    low: roundFigure(newComicPrice * PRICE_MULTIPLES.reprintLow),
    high: roundFigure(newComicPrice * PRICE_MULTIPLES.reprintHigh),
  };
}

/**
 * Returns null when `currency` is not a display currency. `valuable` tests the upper bound, since
 * the cost of overlooking a valuable comic exceeds that of a needless second look.
 */
export function getValueTier(range: ValueRange, currency: string): ValueTier | null {
  const newComicPrice = NEW_COMIC_PRICES[currency];
  if (newComicPrice === undefined) return null;
  if (range.high >= newComicPrice * PRICE_MULTIPLES.valuable) return 'valuable';
  return getMidpoint(range) >= newComicPrice * PRICE_MULTIPLES.notable ? 'notable' : 'common';
}

export function isValuable(range: ValueRange, currency: string): boolean {
  return getValueTier(range, currency) === 'valuable';
}

/** Returns what a comic of any grade sells for in bulk, or 1 for an unlisted `currency`. */
export function getBulkPrice(currency: string): number {
  const newComicPrice = NEW_COMIC_PRICES[currency];
  return newComicPrice === undefined ? 1 : roundFigure(newComicPrice * PRICE_MULTIPLES.bulk);
}

/** Returns the range of a reprint, which is never worth more than its original at `originalRange`. */
export function priceAsReprint(originalRange: ValueRange, currency: string): ValueRange | null {
  const reprintRange = getReprintRange(currency);
  if (reprintRange === null) return null;
  return getMidpoint(originalRange) < getMidpoint(reprintRange) ? originalRange : reprintRange;
}
