import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findRunGaps, formatRunGaps } from './run-gaps';

test('gaps read as single issues and ranges', () => {
  expect(formatRunGaps(findRunGaps([10, 3, 5, 6, 6]))).toBe('missing #4, #7–9');
});

test('special issue numbers open no gap', () => {
  expect(findRunGaps([-1, 0, 0.5, 20, 20.1, 21, 1_000_000])).toEqual([]);
});

test('owned and missing issues together form an unbroken run', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 99 }), { minLength: 1 }), (issues) => {
      const missingCount = findRunGaps(issues).reduce(
        (sum, gap) => sum + gap.last - gap.first + 1,
        0,
      );
      expect(issues.length + missingCount).toBe(Math.max(...issues) - Math.min(...issues) + 1);
    }),
  );
});
