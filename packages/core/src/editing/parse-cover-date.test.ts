import fc from 'fast-check';
import { expect, test } from 'vitest';

import { COVER_DATE_PATTERN, formatCoverDate } from '../rules/cover-date';
import { parseCoverDate } from './parse-cover-date';

test.each([
  'Jan 1964',
  'JANUARY 1964',
  'jan. 1964',
  'January, 1964',
  '1/1964',
  '01.1964',
  '1964-01',
  '1964/1',
  '1964-01-15',
  ' Jan1964 ',
  'January 15, 1964',
])('"%s" is January 1964', (text) => {
  expect(parseCoverDate(text)).toBe('1964-01');
});

test('"Sept" is September', () => {
  expect(parseCoverDate('Sept. 1963')).toBe('1963-09');
});

test('a year alone has no month', () => {
  expect(parseCoverDate('1964')).toBe('1964');
});

test.each(['', '13/1964', '1/64', 'Jan 64', '01/02/1964', 'J 1964', '964', 'soon'])(
  '"%s" is refused',
  (text) => {
    expect(parseCoverDate(text)).toBeNull();
  },
);

test('a formatted cover date parses back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1900, max: 2030 }),
      fc.integer({ min: 1, max: 12 }),
      (year, month) => {
        const coverDate = `${year}-${String(month).padStart(2, '0')}`;
        expect(parseCoverDate(formatCoverDate(coverDate))).toBe(coverDate);
      },
    ),
  );
});

test('any text gives a valid cover date or null', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\dJanMy /.-]{0,12}$/), (text) => {
      expect(parseCoverDate(text) ?? '1964').toMatch(COVER_DATE_PATTERN);
    }),
  );
});
