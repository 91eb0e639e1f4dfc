import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeValueRange } from './value-range';

test('a negative bound becomes 0 before the bounds are swapped', () => {
  expect(normalizeValueRange({ low: 20, high: -5 })).toEqual({ low: 0, high: 20 });
});

test('a normalized range is ordered and not negative', () => {
  fc.assert(
    fc.property(fc.record({ low: fc.integer(), high: fc.integer() }), (range) => {
      const { low, high } = normalizeValueRange(range);
      expect(low).toBeGreaterThanOrEqual(0);
      expect(high).toBeGreaterThanOrEqual(low);
    }),
  );
});
