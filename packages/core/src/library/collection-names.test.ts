import { expect, test } from 'vitest';

import { createUniqueName } from './collection-names';

test('a taken name gets the lowest free number', () => {
  expect(createUniqueName('Keys', new Set(['keys', 'keys 2']))).toBe('Keys 3');
});

test('a numbered name stays within 60 characters', () => {
  const name = 'x'.repeat(60);
  expect(createUniqueName(name, new Set([name]))).toBe(`${'x'.repeat(58)} 2`);
});
