import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DISPLAY_CURRENCIES, formatMoney, toMajorUnits } from '../rules/money';
import { parseAmount } from './parse-amount';

test.each([
  ['$1,200.50', 'USD', 1200.5],
  ['12,50', 'USD', 12.5],
  ['1,200', 'USD', 1200],
  ['.5', 'USD', 0.5],
  ['45 usd', 'USD', 45],
  ['1.200,50 €', 'EUR', 1200.5],
  ['1 200 kr', 'SEK', 1200],
  ['1’200.50', 'CHF', 1200.5],
  ['￥１２００', 'JPY', 1200],
])('"%s" is a valid amount in %s', (text, currency, amount) => {
  expect(parseAmount(text, currency)).toEqual({ amount });
});

test.each([
  ['', /Enter an amount/],
  ['ten', /Enter an amount/],
  ['1,2,3', /Enter an amount/],
  ['10-20', /Enter an amount/],
  ['1e5', /Enter an amount/],
  ['10 20', /Enter an amount/],
  ['-5', /negative/],
  ['-$5', /negative/],
  ['1.200', /two ways/],
  ['£20', /in USD, without “£”/],
  ['5k', /without “K”/],
  ['99999999999', /at most/],
])('"%s" is refused with its cause', (text, expectedError) => {
  expect(parseAmount(text, 'USD')).toEqual({ error: expect.stringMatching(expectedError) });
});

test('an amount that the app displays parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom(...DISPLAY_CURRENCIES), (minorUnits, currency) => {
      const amount = toMajorUnits(minorUnits, currency);
      expect(parseAmount(formatMoney(amount, currency), currency)).toEqual({ amount });
    }),
  );
});
