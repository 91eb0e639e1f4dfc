import { COVER_DATE_PATTERN } from '@spinetick/core';

import type { Evidence } from '../evidence';

/** A reprint belongs to the year in which it was printed, where the cover shows that year. */
export function getReprintDate({ reading, correction, coverYear }: Evidence): string {
  const printedYear = reading.printed.year ?? coverYear;
  const isPrintingYear = printedYear > coverYear + 1 && COVER_DATE_PATTERN.test(`${printedYear}`);
  return isPrintingYear && correction.coverDate === undefined
    ? `${printedYear}`
    : reading.coverDate;
}
