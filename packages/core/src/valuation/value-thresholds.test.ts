import { describe, expect, it } from 'vitest';

import { DISPLAY_CURRENCIES } from '../rules/money';
import { getReprintRange, getValueTier, isValuable } from './value-thresholds';

describe('getReprintRange', () => {
  it.each([
    ['USD', { low: 3, high: 15 }],
    ['JPY', { low: 400, high: 2400 }],
  ])('scales with the price of a new comic in %s', (currency, expected) => {
    expect(getReprintRange(currency)).toEqual(expected);
  });

  it.each(DISPLAY_CURRENCIES)('lies in the common tier in %s', (currency) => {
    expect(getValueTier(getReprintRange(currency)!, currency)).toBe('common');
  });

  it('returns null for an unlisted currency', () => {
    expect(getReprintRange('INR')).toBeNull();
  });
});

describe('getValueTier', () => {
  it.each([
    [2, 7, 'USD', 'common'],
    [20, 60, 'USD', 'notable'],
    [120, 399, 'USD', 'notable'],
    [120, 400, 'USD', 'valuable'],
    [1200, 4000, 'JPY', 'common'],
    [20_000, 64_000, 'JPY', 'valuable'],
    [120, 400, 'INR', null],
  ])('places %d to %d %s in the tier %s', (low, high, currency, expected) => {
    expect(getValueTier({ low, high }, currency)).toBe(expected);
  });
});

describe('isValuable', () => {
  it.each([
    ['GBP', true],
    ['USD', false],
    ['INR', false],
  ])('for 100 to 320 %s is %s', (currency, expected) => {
    expect(isValuable({ low: 100, high: 320 }, currency)).toBe(expected);
  });
});
