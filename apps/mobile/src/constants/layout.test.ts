import { expect, test } from 'vitest';

import { getGridColumnCount, getNavigationKind } from './layout';

test.each([
  [320, 'bar', 3],
  [767, 'bar', 3],
  [834, 'rail', 4],
  [1040, 'sidebar', 4],
  [1280, 'sidebar', 5],
])('a window %i wide has a %s and %i columns', (width, expectedKind, expectedColumnCount) => {
  expect([getNavigationKind(width), getGridColumnCount(width, 1)]).toEqual([
    expectedKind,
    expectedColumnCount,
  ]);
});

test('large text on a phone gets two columns', () => {
  expect(getGridColumnCount(390, 2)).toBe(2);
});
