import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  DISPLAY_CURRENCIES,
  formatCompactMoney,
  formatMoney,
  toMajorUnits,
  toMinorUnits,
} from './money';

test('minor units survive a round trip in every currency', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...DISPLAY_CURRENCIES), (minorUnits, currency) => {
      expect(toMinorUnits(toMajorUnits(minorUnits, currency), currency)).toBe(minorUnits);
    }),
  );
});

test.each([
  [1200, 'USD', '$1,200'],
  [12.5, 'GBP', '£12.50'],
  [800.5, 'JPY', '¥801'],
  [7, 'CAD', 'CA$7'],
])('%d %s is formatted as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

test.each([
  [8.5, 'USD', '$8.50'],
  [330, 'USD', '$330'],
  [4250, 'EUR', '€4.25K'],
  [999_900, 'USD', '$1M'],
  [1500, 'CHF', '1.5K'],
])('%d %s has the chart label %s', (amount, currency, expectedText) => {
  expect(formatCompactMoney(amount, currency)).toBe(expectedText);
});
