import { type CheckResult, failCheck, passCheck } from '../check-result';
import { extractIssueNumbers } from '../cover/issue-numbers';
import type { Evidence } from '../evidence';

export function checkPrintedIssue({ reading }: Evidence): CheckResult | null {
  const printedNumbers = extractIssueNumbers(reading.printed.issue ?? '');
  const claimedNumbers = extractIssueNumbers(reading.issueNumber);
  if (printedNumbers.length === 0 || claimedNumbers.length === 0) return null;

  // A cover may print a volume or legacy number beside the issue number.
  return claimedNumbers.some((number) => printedNumbers.includes(number))
    ? passCheck('Issue number read from the cover')
    : failCheck('major', `The cover shows #${printedNumbers.at(-1)}, not #${reading.issueNumber}`);
}
