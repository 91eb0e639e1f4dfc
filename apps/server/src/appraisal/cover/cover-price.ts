import { formatMoney } from '@spinetick/core';

export type Market = 'us' | 'canada' | 'uk' | 'australia' | 'other';

export interface CoverPrice {
  /** Dollars for a dollar or cent price, otherwise the number as printed. */
  amount: number;
  /** A dollar or cent price is `us` unless the cover says otherwise. */
  market: Market;
}

const NUMBER = String.raw`(\d{1,4}(?:[.,]\d{1,2})?|\.\d{2})`;

/** Each pattern captures the number. Where two matches overlap, the earlier pattern wins. */
const NOTATIONS: { pattern: RegExp; market: Market; divisor: number }[] = [
  {
    pattern: new RegExp(String.raw`(?:\b(?:R|NZ|MXN?) ?\$|€|¥) ?${NUMBER}`, 'gi'),
    market: 'other',
    divisor: 1,
  },
  { pattern: new RegExp(String.raw`\$ ?${NUMBER}`, 'g'), market: 'us', divisor: 1 },
  { pattern: new RegExp(String.raw`£ ?${NUMBER}`, 'g'), market: 'uk', divisor: 1 },
  { pattern: /(\d{1,3}) ?(?:¢|c\b|cents?\b)/gi, market: 'us', divisor: 100 },
  { pattern: /(\d{1,3}) ?(?:p\b|d\b|pence\b|\/-|'-)/gi, market: 'uk', divisor: 1 },
  { pattern: /(\d{1,2}\.\d{2}) ?(?:U\.?S|CAN)/gi, market: 'us', divisor: 1 },
];

const US_MARKER = /\bU\.?S/i;
const CANADA_MARKER = /\b(?:CAN|CDN|CAD|CA?\$)/i;
const AUSTRALIA_MARKER = /\b(?:AUS|AUD|AU?\$)/i;

function getSoleDollarMarket(text: string): Market {
  if (US_MARKER.test(text)) return 'us';
  if (AUSTRALIA_MARKER.test(text)) return 'australia';
  return CANADA_MARKER.test(text) ? 'canada' : 'us';
}

/** Returns every price in the printed `text`, such as "$1.25 U.K. 50p CAN. $1.50". */
export function parseCoverPrices(text: string): CoverPrice[] {
  const prices: CoverPrice[] = [];
  let remainingText = text;
  for (const { pattern, market, divisor } of NOTATIONS) {
    for (const [, digits = ''] of remainingText.matchAll(pattern)) {
      prices.push({ amount: Number(digits.replace(',', '.')) / divisor, market });
    }
    remainingText = remainingText.replace(pattern, '|');
  }

  const dollarPrices = prices.filter(({ market }) => market === 'us');
  const otherPrices = prices.filter(({ market }) => market !== 'us');
  // Country labels precede the amount on some covers and follow it on others, but the US price is
  // always the lowest of several dollar prices.
  const [lowest, ...higher] = dollarPrices.sort((left, right) => left.amount - right.amount);
  if (!lowest) return otherPrices;
  return [
    { amount: lowest.amount, market: higher.length === 0 ? getSoleDollarMarket(text) : 'us' },
    ...higher.map(({ amount }): CoverPrice => ({ amount, market: 'other' })),
    ...otherPrices,
  ];
}

export function getUsPrice(prices: CoverPrice[]): number | null {
  return prices.find(({ market }) => market === 'us')?.amount ?? null;
}

/** Formats `dollars` as a cover does: "12¢" or "$1.25". */
export function formatCoverPrice(dollars: number): string {
  return dollars < 1 ? `${Math.round(dollars * 100)}¢` : formatMoney(dollars, 'USD');
}
