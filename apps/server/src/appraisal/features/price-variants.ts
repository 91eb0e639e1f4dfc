import type { CoverPrice } from '../cover/cover-price';
import type { DateRange } from '../cover/date-range';

export interface PriceVariant {
  /** Completes the phrase "the … price variant". */
  name: string;
  /** Undefined when any publisher qualifies. */
  publisher?: string;
  dates: DateRange;
  /** Copies of the same price without a barcode are multipack copies or reprints. */
  requiresBarcode: boolean;
  matchesPrice: (price: CoverPrice) => boolean;
}

function defineTestMarketVariant(cents: number, dates: DateRange): PriceVariant {
  return {
    name: `${cents}¢`,
    publisher: 'Marvel',
    dates,
    // Barcodes arrived partway through the 30¢ test.
    requiresBarcode: cents > 30,
    matchesPrice: ({ market, amount }) => market === 'us' && amount === cents / 100,
  };
}

/** A Canadian variant rarely names its country: it shows one price above `usPrice`. */
function defineCanadianVariant(publisher: string, dates: DateRange, usPrice: number): PriceVariant {
  return {
    name: 'Canadian',
    publisher,
    dates,
    requiresBarcode: true,
    matchesPrice: ({ market, amount }) =>
      market === 'canada' || (market === 'us' && amount > usPrice),
  };
}

function defineAustralianVariant(dates: DateRange): PriceVariant {
  return {
    name: 'Australian',
    publisher: 'Marvel',
    dates,
    requiresBarcode: false,
    matchesPrice: ({ market }) => market === 'australia',
  };
}

/** Marvel's trials of a higher US price, which sell for a multiple of the regular copy. */
export const TEST_MARKET_VARIANTS: PriceVariant[] = [
  defineTestMarketVariant(30, ['1976-04', '1976-08']),
  defineTestMarketVariant(35, ['1977-06', '1977-10']),
];

export const PRICE_VARIANTS: PriceVariant[] = [
  ...TEST_MARKET_VARIANTS,
  defineCanadianVariant('Marvel', ['1982-10', '1985-03'], 0.6),
  defineCanadianVariant('Marvel', ['1985-04', '1986-01'], 0.65),
  defineCanadianVariant('Marvel', ['1986-02', '1986-12'], 0.75),
  defineCanadianVariant('DC', ['1982-10', '1983-11'], 0.6),
  defineCanadianVariant('DC', ['1983-12', '1988-12'], 0.75),
  {
    name: 'UK',
    dates: ['1960-01', '1982-12'],
    requiresBarcode: false,
    matchesPrice: ({ market }) => market === 'uk',
  },
  defineAustralianVariant(['1990-01', '1994-12']),
  defineAustralianVariant(['1996-01', '1996-12']),
];
