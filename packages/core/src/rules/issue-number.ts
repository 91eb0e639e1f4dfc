const NUMBER_PREFIX = /^(#|no\.?(?=\s*\d)|issue\b)\s*#?\s*/i;

/** The rank of an issue without a leading number, such as "nn" or "C-61": after all others. */
export const UNNUMBERED_ISSUE_RANK = 1e9;

/** Returns the canonical spelling: "#007" becomes "7", "1/2" becomes "½" and "−1" becomes "-1". */
export function normalizeIssueNumber(text: string): string {
  return text
    .trim()
    .replace(NUMBER_PREFIX, '')
    .replace(/^[−–]/, '-')
    .replace(/^1[/⁄]2$/, '½')
    .replace(/^0+(?=\d)/, '');
}

/** Returns a key that is equal for all spellings of one issue number. */
export function getIssueKey(issueNumber: string): string {
  return normalizeIssueNumber(issueNumber).toLowerCase();
}

/** Returns the numeric position in a run. Equal ranks, as of "1" and "1.MU", sort by issue key. */
export function getIssueRank(issueNumber: string): number {
  const rank = Number.parseFloat(normalizeIssueNumber(issueNumber).replace('½', '.5'));
  return Number.isFinite(rank) ? rank : UNNUMBERED_ISSUE_RANK;
}
