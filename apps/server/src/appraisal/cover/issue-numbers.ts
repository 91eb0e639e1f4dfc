// prettier-ignore
const NUMBER_WORDS = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven',
  'twelve',
];

/** Returns every number in `text`, without its sign: "Vol. 2 No. 005" has 2 and 5. */
export function extractIssueNumbers(text: string): number[] {
  const tokens = text
    .toLowerCase()
    .replace(/½|\b1\/2\b/g, ' 0.5 ')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .match(/\d+(?:\.\d+)?|[a-z]+/g);
  return (tokens ?? [])
    .map((token) => (/^\d/.test(token) ? Number(token) : NUMBER_WORDS.indexOf(token)))
    .filter((number) => number >= 0);
}

/** Returns the number that an add-on would encode for `issueNumber`, or null if it cannot. */
export function toAddOnIssue(issueNumber: string): number | null {
  return /^\d{1,3}$/.test(issueNumber) ? Number(issueNumber) : null;
}
