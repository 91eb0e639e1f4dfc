import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatCoverPrice, getUsPrice, parseCoverPrices } from './cover-price';

describe('parseCoverPrices', () => {
  it.each([
    ['12¢', 0.12],
    ['10c', 0.1],
    ['Still 10 cents', 0.1],
    ['$.75', 0.75],
    ['$1', 1],
    ['3.99 US', 3.99],
    ['95¢ $1.25 CAN', 0.95],
    ['$1.50 CAN. $1.75', 1.5],
    ['CAN $2.25 US $1.75 UK 70p', 1.75],
    ['$1.25 U.K. 50p CAN. $1.50', 1.25],
    ['10¢ 15c in Canada', 0.1],
    ['$2.95 US, higher in Canada', 2.95],
  ])('finds the US price in "%s"', (text, expected) => {
    expect(getUsPrice(parseCoverPrices(text))).toBe(expected);
  });

  it.each([
    ['9d', 'uk'],
    ['12p', 'uk'],
    ['1/-', 'uk'],
    ['£1.20', 'uk'],
    ['75¢ CAN', 'canada'],
    ['$1.80 AUS', 'australia'],
    ['A$2.25', 'australia'],
    ['R$ 4,90', 'other'],
  ])('assigns "%s" to the market %s', (text, market) => {
    expect(parseCoverPrices(text)).toMatchObject([{ market }]);
  });

  it.each(['', 'FREE', '52 pages'])('finds no price in "%s"', (text) => {
    expect(parseCoverPrices(text)).toEqual([]);
  });

  it('parses what formatCoverPrice prints', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9999 }), (cents) => {
        expect(getUsPrice(parseCoverPrices(formatCoverPrice(cents / 100)))).toBe(cents / 100);
      }),
    );
  });

  it('returns only finite amounts for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0159.,$¢£ cpd', 'US', 'CAN') });
    fc.assert(
      fc.property(texts, (text) => {
        expect(parseCoverPrices(text).filter(({ amount }) => !Number.isFinite(amount))).toEqual([]);
      }),
    );
  });
});
