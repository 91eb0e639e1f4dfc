import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { COVER_DATE_PATTERN } from '../rules/cover-date';

// "M d yyyy" and "d M yyyy" are absent on purpose: 01/02/1964 is ambiguous.
const DATE_FORMATS = [
  'yyyy M',
  'M yyyy',
  'MMMM yyyy',
  'yyyy MMMM',
  'yyyy M d',
  'MMMM d yyyy',
  'd MMMM yyyy',
];

/** Parses "Jan 1964", "1/1964" or "1964-01" to a cover date. Returns null for any other text. */
export function parseCoverDate(text: string): string | null {
  const tokens = text.replace(/\bsept\b/i, 'Sep').match(/\p{L}+|\d+/gu) ?? [];
  // date-fns would read a single letter as a month, although "J" can be three of them.
  if (tokens.some((token) => /^\p{L}$/u.test(token))) return null;

  const spacedText = tokens.join(' ');
  const candidates = DATE_FORMATS.map((dateFormat) => parse(spacedText, dateFormat, new Date(0)))
    .filter((date) => isValid(date))
    .map((date) => format(date, 'yyyy-MM'));
  return [spacedText, ...candidates].find((date) => COVER_DATE_PATTERN.test(date)) ?? null;
}
