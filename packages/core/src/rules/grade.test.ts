import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  ESTIMATED_GRADE_STEPS,
  getConditionLabel,
  getGradeAbbreviation,
  roundDownGrade,
} from './grade';

test.each([
  [0.5, 'Poor'],
  [1, 'Fair'],
  [1.5, 'Fair'],
  [2, 'Good'],
  [3, 'Good'],
  [3.5, 'Very Good'],
  [5, 'Very Good'],
  [5.5, 'Fine'],
  [7, 'Fine'],
  [7.5, 'Very Fine'],
  [9, 'Very Fine/Near Mint'],
  [9.2, 'Near Mint'],
  [9.6, 'Near Mint'],
  [9.8, 'Near Mint/Mint'],
  [9.9, 'Mint'],
  [10, 'Mint'],
])('grade %d has the label %s', (grade, expectedLabel) => {
  expect(getConditionLabel(grade)).toBe(expectedLabel);
});

test('a grade rounds down to the nearest step', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.5, max: 10, noNaN: true }), (grade) => {
      const step = roundDownGrade(grade);
      const nextStep = ESTIMATED_GRADE_STEPS[ESTIMATED_GRADE_STEPS.indexOf(step) + 1] ?? Infinity;
      expect(step).toBeLessThanOrEqual(grade);
      expect(nextStep).toBeGreaterThan(grade);
    }),
  );
});

test('9.5 is never estimated', () => {
  expect(roundDownGrade(9.5)).toBe(9.4);
});

test('every step has its own abbreviation', () => {
  const abbreviations = new Set(ESTIMATED_GRADE_STEPS.map(getGradeAbbreviation));
  expect(abbreviations.size).toBe(ESTIMATED_GRADE_STEPS.length);
});
