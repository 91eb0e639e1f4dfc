import { format } from 'date-fns/format';

/** A cover date is "YYYY-MM", or "YYYY" when the month is unknown. */
export const COVER_DATE_PATTERN = /^(18|19|20)\d{2}(-(0[1-9]|1[0-2]))?$/;

export function getCoverYear(coverDate: string): number {
  return Number(coverDate.slice(0, 4));
}

/** Returns 1 to 12, or null when `coverDate` has only a year. */
export function getCoverMonth(coverDate: string): number | null {
  return coverDate.length > 4 ? Number(coverDate.slice(5)) : null;
}

/** Formats "1964-01" as "January 1964". */
export function formatCoverDate(coverDate: string): string {
  const month = getCoverMonth(coverDate);
  if (month === null) return coverDate;
  return format(new Date(getCoverYear(coverDate), month - 1), 'MMMM yyyy');
}
