import { getMidpoint, getValueRange, type ValueRange } from '@spinetick/core';

import type { Estimate } from './datasets';
import { formatPercent, formatShare, type Metric, sumValues } from './metric';
import type { PriceOutcome } from './run-cases';

interface PricedBook extends Estimate {
  bare: ValueRange;
  checked: ValueRange;
}

type RangeName = 'bare' | 'checked';

export function countSalesOutside(sales: number[], { low, high }: ValueRange): number {
  return sales.filter((price) => price < low || price > high).length;
}

function measureCoverage(books: PricedBook[]): Metric {
  const saleCount = sumValues(books.map(({ sales }) => sales.length));
  const countOutside = (name: RangeName): number =>
    sumValues(books.map((book) => countSalesOutside(book.sales, book[name])));
  return {
    name: 'Real sales outside the value range',
    bare: formatShare(countOutside('bare'), saleCount),
    checked: formatShare(countOutside('checked'), saleCount),
    target: 'at most 20%',
    isMet: countOutside('checked') <= saleCount * 0.2,
  };
}

function measureSpread(books: PricedBook[], holder: 'raw' | 'slabbed', maxSpread: number): Metric {
  const group = books.filter(({ slabbed }) => slabbed === (holder === 'slabbed'));
  const getMaxSpread = (name: RangeName): number =>
    Math.max(1, ...group.map((book) => book[name].high / book[name].low));
  return {
    name: `Largest high ÷ low, ${holder}`,
    bare: getMaxSpread('bare').toFixed(2),
    checked: getMaxSpread('checked').toFixed(2),
    target: `at most ${maxSpread}`,
    isMet: getMaxSpread('checked') <= maxSpread,
  };
}

function measureMidpointShift(books: PricedBook[]): Metric {
  const shifts = books.map(({ bare, checked }) => getMidpoint(checked) / getMidpoint(bare) - 1);
  const maxShift = Math.max(0, ...shifts.map(Math.abs));
  const meanShift = sumValues(shifts) / Math.max(shifts.length, 1);
  return {
    name: 'Largest shift of a midpoint',
    bare: '',
    checked: `${formatPercent(maxShift)} (signed mean ${formatPercent(meanShift)})`,
    target: 'at most 5%',
    isMet: maxShift <= 0.05,
  };
}

/** The sales are of originals, so an unconfirmed book is measured by its `ifOriginal` range. */
export function measurePrices(outcomes: PriceOutcome[]): Metric[] {
  const books = outcomes.flatMap(({ estimate, reading, analysis }) => {
    if (!reading || !analysis) return [];
    const checked = analysis.details.ifOriginal ?? getValueRange(analysis);
    return { ...estimate, bare: getValueRange(reading), checked };
  });
  return [
    measureCoverage(books),
    measureSpread(books, 'raw', 3.5),
    measureSpread(books, 'slabbed', 3),
    measureMidpointShift(books),
  ];
}
