import { expect, test } from 'vitest';

import { normalizeIssueNumber } from './issue-number';

test.each([
  [' #007 ', '7'],
  ['No. 12', '12'],
  ['0', '0'],
  ['−1', '-1'],
  ['1/2', '½'],
  ['1.MU', '1.MU'],
  ['nn', 'nn'],
])('"%s" is normalized to "%s"', (text, expectedText) => {
  expect(normalizeIssueNumber(text)).toBe(expectedText);
});
