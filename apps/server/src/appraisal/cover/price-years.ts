export type YearRange = [first: number, last: number];

export interface PriceYears {
  /** The years in which most comics of this price appeared. */
  usual: YearRange;
  /** The years outside which the price contradicts the date, allowing for giants and promotions. */
  possible: YearRange;
}

/** Keyed by US cover price in dollars. */
const CENT_PRICE_YEARS: Partial<Record<number, PriceYears>> = {
  0.1: { usual: [1933, 1962], possible: [0, 1964] },
  0.12: { usual: [1962, 1969], possible: [1961, 1971] },
  0.15: { usual: [1969, 1971], possible: [0, 1974] },
  0.2: { usual: [1971, 1974], possible: [1969, 1977] },
  0.25: { usual: [1971, 1976], possible: [0, Infinity] },
  0.3: { usual: [1976, 1977], possible: [1974, 1980] },
  0.35: { usual: [1977, 1979], possible: [1972, 1982] },
  0.4: { usual: [1979, 1980], possible: [1977, 1983] },
  0.5: { usual: [1980, 1981], possible: [1971, Infinity] },
  0.6: { usual: [1982, 1985], possible: [1973, 1998] },
  0.65: { usual: [1985, 1986], possible: [1982, 1991] },
  0.75: { usual: [1983, 1989], possible: [1973, 1997] },
};

/**
 * The 5th and 95th percentile of the cover years of each price in public collection exports.
 * Prices still in use have no last year; $6.99 and $8.99 take the years of the next lower price.
 */
// prettier-ignore
const DOLLAR_PRICE_YEARS: Partial<Record<number, YearRange>> = {
  1: [1985, 1993], 1.25: [1986, 1994], 1.5: [1985, 1995], 1.75: [1988, 1994], 1.95: [1992, 1997],
  1.99: [1997, 2000], 2: [1983, 1994], 2.25: [1992, 2004], 2.5: [1990, 2004], 2.75: [1992, 2013],
  2.95: [1992, 2004], 2.99: [1998, 2014], 3: [1995, 2000], 3.25: [1987, 2002], 3.5: [1988, 2014],
  3.95: [1989, 1996], 3.99: [2009, Infinity], 4.95: [1990, 2000], 4.99: [2012, Infinity],
  5.95: [1988, 1998], 5.99: [2011, Infinity], 6.99: [2011, Infinity], 7.99: [2011, Infinity],
  8.99: [2011, Infinity], 9.99: [2014, Infinity],
};

/** The first usual year of any price of $1 or more. */
const FIRST_DOLLAR_YEAR = 1983;

/** How many years before its usual years a price of $1 or more can appear on an original. */
const MAX_EARLY_YEARS = 15;

/** Returns the first year in which an original can carry `dollars`, a price of $1 or more. */
export function getFirstPossibleYear(dollars: number): number {
  return (DOLLAR_PRICE_YEARS[dollars]?.[0] ?? FIRST_DOLLAR_YEAR) - MAX_EARLY_YEARS;
}

/** Returns null for a US price that the tables do not list. */
export function getPriceYears(dollars: number): PriceYears | null {
  const usual = DOLLAR_PRICE_YEARS[dollars];
  if (usual) return { usual, possible: [getFirstPossibleYear(dollars), Infinity] };
  return CENT_PRICE_YEARS[dollars] ?? null;
}
