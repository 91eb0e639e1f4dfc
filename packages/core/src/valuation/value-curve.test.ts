import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GRADE_STEPS } from '../rules/grade';
import { DISPLAY_CURRENCIES, MAX_AMOUNT } from '../rules/money';
import { normalizeValueRange } from '../rules/value-range';
import { roundFigure } from './round-figure';
import { repriceRange } from './value-curve';

const RANGE = { low: 200, high: 600 };
const SILVER_RAW = { coverYear: 1965, isSlabbed: false, currency: 'USD' };

const amounts = fc.oneof(
  fc.nat(2000).map((cents) => cents / 100),
  fc.nat(MAX_AMOUNT),
);
const ranges = fc.record({ low: amounts, high: amounts }).map(normalizeValueRange);
const grades = fc.constantFrom(...GRADE_STEPS);
const changes = fc.record({ fromGrade: grades, toGrade: grades });
const contexts = fc.record({
  coverYear: fc.integer({ min: 1933, max: 2030 }),
  isSlabbed: fc.boolean(),
  currency: fc.constantFrom(...DISPLAY_CURRENCIES, 'INR'),
});

describe('repriceRange', () => {
  it('raises a raw Silver Age comic by a quarter per grade point', () => {
    expect(repriceRange(RANGE, { fromGrade: 4, toGrade: 5 }, SILVER_RAW)).toEqual({
      low: 250,
      high: 750,
    });
  });

  it('moves a later comic less', () => {
    const context = { ...SILVER_RAW, coverYear: 1988 };
    expect(repriceRange(RANGE, { fromGrade: 4, toGrade: 5 }, context)).toEqual({
      low: 230,
      high: 690,
    });
  });

  it.each([false, true])('rises faster in the top grades when isSlabbed is %s', (isSlabbed) => {
    const context = { ...SILVER_RAW, isSlabbed };
    const topRange = repriceRange(RANGE, { fromGrade: 9, toGrade: 9.5 }, context);
    const middleRange = repriceRange(RANGE, { fromGrade: 5, toGrade: 5.5 }, context);
    expect(topRange.high).toBeGreaterThan(middleRange.high);
  });

  it('stops at the bulk price of the currency', () => {
    const context = { ...SILVER_RAW, currency: 'JPY' };
    const range = repriceRange({ low: 300, high: 900 }, { fromGrade: 9.4, toGrade: 0.5 }, context);
    expect(range).toEqual({ low: 160, high: 160 });
  });

  it('returns the range itself for an unchanged grade', () => {
    fc.assert(
      fc.property(ranges, grades, contexts, (range, grade, context) => {
        expect(repriceRange(range, { fromGrade: grade, toGrade: grade }, context)).toBe(range);
      }),
    );
  });

  it('is monotonic in toGrade', () => {
    fc.assert(
      fc.property(ranges, grades, contexts, (range, fromGrade, context) => {
        const curve = GRADE_STEPS.map((toGrade) =>
          repriceRange(range, { fromGrade, toGrade }, context),
        );
        for (const bounds of [curve.map(({ low }) => low), curve.map(({ high }) => high)]) {
          expect(bounds).toEqual([...bounds].sort((left, right) => left - right));
        }
      }),
    );
  });

  it('returns ordered bounds of at most MAX_AMOUNT', () => {
    fc.assert(
      fc.property(ranges, changes, contexts, (range, change, context) => {
        const { low, high } = repriceRange(range, change, context);
        expect(low).toBeLessThanOrEqual(high);
        expect(high).toBeLessThanOrEqual(MAX_AMOUNT);
      }),
    );
  });

  it('rounds a bound that it moves', () => {
    fc.assert(
      fc.property(ranges, changes, contexts, (range, change, context) => {
        const { high } = repriceRange(range, change, context);
        expect([range.high, roundFigure(high)]).toContain(high);
      }),
    );
  });
});
