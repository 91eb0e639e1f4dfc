// prettier-ignore
export const DISPLAY_CURRENCIES = [
  'USD', 'CAD', 'GBP', 'EUR', 'AUD', 'NZD', 'CHF', 'SEK', 'JPY', 'MXN', 'BRL',
] as const;

export type DisplayCurrency = (typeof DISPLAY_CURRENCIES)[number];

export const DEFAULT_CURRENCY: DisplayCurrency = 'USD';

/** Upper bound of one amount in major units. It keeps a library's total a safe integer. */
export const MAX_AMOUNT = 2_000_000_000;

function getMinorUnitsPerMajorUnit(currency: string): number {
  return currency === 'JPY' ? 1 : 100;
}

/** Converts major units (dollars) to whole minor units (cents). */
export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * getMinorUnitsPerMajorUnit(currency));
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / getMinorUnitsPerMajorUnit(currency);
}

/** Rounds `amount` to a whole number of minor units. */
export function roundAmount(amount: number, currency: string): number {
  return toMajorUnits(toMinorUnits(amount, currency), currency);
}

// Constructing an Intl.NumberFormat is slow on Hermes, and a grid formats an amount per cell.
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${currency}:${fractionDigits}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats `amount` (major units) as "$1,200", or as "$12.50" when it has a fraction. */
export function formatMoney(amount: number, currency: string): string {
  const roundedAmount = roundAmount(amount, currency);
  return getFormatter(currency, Number.isInteger(roundedAmount) ? 0 : 2).format(roundedAmount);
}

/** Formats `amount` for a narrow chart label: "$330", "$4.2K", "$1.5M". A long symbol is omitted. */
export function formatCompactMoney(amount: number, currency: string): string {
  const symbol = formatMoney(0, currency).replace('0', '');
  const prefix = symbol.length === 1 ? symbol : '';
  const roundedAmount = Number(amount.toPrecision(3));
  if (roundedAmount >= 1e6) return `${prefix}${roundedAmount / 1e6}M`;
  if (roundedAmount >= 1e3) return `${prefix}${roundedAmount / 1e3}K`;
  return prefix + amount.toFixed(amount < 10 && !Number.isInteger(amount) ? 2 : 0);
}
