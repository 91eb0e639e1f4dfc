import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_AMOUNT } from '../rules/money';
import { roundFigure } from './round-figure';

const amounts = fc.integer({ min: 0, max: MAX_AMOUNT }).map((cents) => cents / 100);

describe('roundFigure', () => {
  it.each([
    [0, 0],
    [2.5, 3],
    [37.4, 37],
    [99.6, 100],
    [284, 280],
    [1000, 1000],
    [1_249_000, 1_200_000],
  ])('rounds %d to %d', (amount, expected) => {
    expect(roundFigure(amount)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(roundFigure(roundFigure(amount))).toBe(roundFigure(amount));
      }),
    );
  });
});
