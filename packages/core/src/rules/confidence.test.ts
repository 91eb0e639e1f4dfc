import { expect, test } from 'vitest';

import { getConfidenceLevel } from './confidence';

test.each([
  [0.8, 'high'],
  [0.799, 'medium'],
  [0.5, 'medium'],
  [0.499, 'low'],
])('confidence %d is %s', (confidence, expectedLevel) => {
  expect(getConfidenceLevel(confidence)).toBe(expectedLevel);
});
