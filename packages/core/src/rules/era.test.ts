import { expect, test } from 'vitest';

import { getEra } from './era';

test.each([
  ['1955-12', 'golden'],
  ['1956', 'silver'],
  ['1969-12', 'silver'],
  ['1970-01', 'bronze'],
  ['1983', 'bronze'],
  ['1984', 'copper'],
  ['1991-12', 'copper'],
  ['1992-01', 'modern'],
])('%s is in the %s age', (coverDate, expectedEra) => {
  expect(getEra(coverDate)).toBe(expectedEra);
});
