import { formatMoney, MAX_AMOUNT } from '../rules/money';

/** `error` is written for the user. */
export type ParsedAmount = { amount: number } | { error: string };

const CURRENCY_SYMBOLS: Record<string, string[]> = {
  USD: ['$', 'US$'],
  CAD: ['$', 'CA$', 'C$'],
  GBP: ['£'],
  EUR: ['€'],
  AUD: ['$', 'A$', 'AU$'],
  NZD: ['$', 'NZ$'],
  CHF: ['FR'],
  SEK: ['KR'],
  JPY: ['¥', '円'],
  MXN: ['$', 'MX$'],
  BRL: ['R$'],
};

const CURRENCY_TOKEN = /[\p{L}\p{Sc}]+/gu;
const OUTER_CURRENCY_TOKENS = /^[\p{L}\p{Sc}\s]+|[\p{L}\p{Sc}\s]+$/gu;
const GROUPING_SPACES = /[\s'’](?=\d{3}(?!\d))/g;
const DECIMAL_POINT_NUMBER = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d{0,2})?$/;
const DECIMAL_COMMA_NUMBER = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d{0,2})?$/;
const AMBIGUOUS_NUMBER = /^\d{1,3}\.\d{3}$/;

function parseNumber(digits: string): number {
  if (DECIMAL_POINT_NUMBER.test(digits)) return Number.parseFloat(digits.replaceAll(',', ''));
  if (DECIMAL_COMMA_NUMBER.test(digits)) {
    return Number.parseFloat(digits.replaceAll('.', '').replace(',', '.'));
  }
  return Number.NaN;
}

/** Parses "$1,200.50", "1.200,50 €" or "12,50" to major units of `currency`. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const digits = upperCaseText.replace(OUTER_CURRENCY_TOKENS, '').replace(GROUPING_SPACES, '');

  if (/^[-−]/.test(digits)) return { error: 'A value can’t be negative.' };
  if (AMBIGUOUS_NUMBER.test(digits)) {
    return { error: `“${digits}” can be read two ways. Leave out the dot, or use two decimals.` };
  }

  const amount = parseNumber(digits);
  if (Number.isNaN(amount)) return { error: 'Enter an amount, like 45 or 1,200.50.' };
  if (amount > MAX_AMOUNT) return { error: `Enter at most ${formatMoney(MAX_AMOUNT, currency)}.` };

  const allowedTokens = [currency, ...(CURRENCY_SYMBOLS[currency] ?? [])];
  const foreignToken = upperCaseText
    .match(CURRENCY_TOKEN)
    ?.find((token) => !allowedTokens.includes(token));
  if (foreignToken) return { error: `Enter the amount in ${currency}, without “${foreignToken}”.` };

  return { amount };
}
