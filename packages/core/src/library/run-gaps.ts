/** An inclusive range of issue numbers. */
export interface IssueGap {
  first: number;
  last: number;
}

/** Numbers above this are outliers, such as #1,000,000, and belong to no run. */
const MAX_RUN_ISSUE_NUMBER = 5000;

/** Returns the whole issue numbers missing between the lowest and highest of `issueRanks`. */
export function findRunGaps(issueRanks: number[]): IssueGap[] {
  const ownedNumbers = issueRanks
    .filter((rank) => Number.isInteger(rank) && rank >= 1 && rank <= MAX_RUN_ISSUE_NUMBER)
    .sort((first, second) => first - second);

  return ownedNumbers.flatMap((issueNumber, index) => {
    const nextNumber = ownedNumbers[index + 1] ?? issueNumber;
    return nextNumber - issueNumber > 1 ? [{ first: issueNumber + 1, last: nextNumber - 1 }] : [];
  });
}

/** Formats gaps as "missing #4, #7–9". */
export function formatRunGaps(gaps: IssueGap[]): string {
  const ranges = gaps.map(({ first, last }) =>
    first === last ? `#${first}` : `#${first}–${last}`,
  );
  return `missing ${ranges.join(', ')}`;
}
