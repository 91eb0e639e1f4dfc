import { getMidpoint, roundFigure } from '@spinetick/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { widenRange } from './widen-range';

const narrowRanges = fc
  .tuple(fc.integer({ min: 10, max: 999 }), fc.nat(5), fc.integer({ min: 100, max: 250 }))
  .map(([digits, exponent, percent]) => ({
    low: digits * 10 ** exponent,
    high: (digits * 10 ** exponent * percent) / 100,
  }));
const widenings = fc
  .record({ range: narrowRanges, isSlabbed: fc.boolean() })
  .map((input) => ({ ...input, widened: widenRange(input.range, input) }));

describe('widenRange', () => {
  it.each([
    [false, { low: 80, high: 280 }],
    [true, { low: 90, high: 270 }],
  ])('widens 140 to 220 when isSlabbed is %s', (isSlabbed, expected) => {
    expect(widenRange({ low: 140, high: 220 }, { isSlabbed })).toEqual(expected);
  });

  it.each([
    { low: 5, high: 30 },
    { low: 0, high: 5 },
    { low: 0, high: 0 },
    { low: 0.25, high: 0.5 },
  ])('leaves %j unchanged', (range) => {
    expect(widenRange(range, { isSlabbed: false })).toEqual(range);
  });

  it('keeps the midpoint within 5%', () => {
    fc.assert(
      fc.property(widenings, ({ range, widened }) => {
        expect(Math.abs(getMidpoint(widened) / getMidpoint(range) - 1)).toBeLessThanOrEqual(0.05);
      }),
    );
  });

  it('approaches the spread of real sales without exceeding it', () => {
    fc.assert(
      fc.property(widenings, ({ isSlabbed, widened }) => {
        const spread = isSlabbed ? 3 : 3.5;
        expect(widened.high / widened.low).toBeLessThanOrEqual(spread);
        expect(widened.high / widened.low).toBeGreaterThan(spread * 0.8);
      }),
      { numRuns: 2000 },
    );
  });

  it('returns round figures', () => {
    fc.assert(
      fc.property(widenings, ({ widened }) => {
        expect(widened).toEqual({ low: roundFigure(widened.low), high: roundFigure(widened.high) });
      }),
      { numRuns: 2000 },
    );
  });
});
