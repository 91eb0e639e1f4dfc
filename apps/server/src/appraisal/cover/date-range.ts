/** Inclusive bounds, each "YYYY-MM". */
export type DateRange = [first: string, last: string];

function expandCoverDate(coverDate: string): DateRange {
  return coverDate.includes('-') ? [coverDate, coverDate] : [`${coverDate}-01`, `${coverDate}-12`];
}

/** True when every month that `coverDate` can denote lies in `range`. */
export function isWithinRange(coverDate: string, range: DateRange): boolean {
  const [first, last] = expandCoverDate(coverDate);
  return first >= range[0] && last <= range[1];
}

/** True when any month that `coverDate` can denote lies in `range`. */
export function overlapsRange(coverDate: string, range: DateRange): boolean {
  const [first, last] = expandCoverDate(coverDate);
  return last >= range[0] && first <= range[1];
}
