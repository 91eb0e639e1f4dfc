import { formatCoverDate, getCoverMonth } from '@spinetick/core';

import { type CheckResult, failCheck, passCheck } from '../check-result';
import type { Evidence } from '../evidence';

function getMonthDistance(left: number, right: number): number {
  const difference = Math.abs(left - right);
  return Math.min(difference, 12 - difference);
}

/** A bimonthly issue prints one of its two months, so an adjacent month is no conflict. */
export function checkPrintedMonth({ reading, coverYear }: Evidence): CheckResult | null {
  const printedMonth = reading.printed.month;
  const coverMonth = getCoverMonth(reading.coverDate);
  if (printedMonth === null || coverMonth === null) return null;

  const distance = getMonthDistance(printedMonth, coverMonth);
  const coverDate = formatCoverDate(reading.coverDate);
  if (distance === 0) return passCheck(`Month on the cover fits ${coverDate}`);
  if (distance === 1) return null;
  const printedDate = formatCoverDate(`${coverYear}-${String(printedMonth).padStart(2, '0')}`);
  return failCheck('moderate', `The month on the cover points to ${printedDate}, not ${coverDate}`);
}

/** The printed year is often the copyright year, which may differ from the cover date's by one. */
export function checkPrintedYear({ reading, coverYear }: Evidence): CheckResult | null {
  const printedYear = reading.printed.year;
  if (printedYear === null) return null;
  // Covers abbreviate the year too, as in "Jan 93".
  const matchingYears = [coverYear - 1, coverYear, coverYear + 1];
  if (matchingYears.some((year) => printedYear === year || printedYear === year % 100)) return null;
  return failCheck('moderate', `The cover shows the year ${printedYear}, not ${coverYear}`);
}
