/** Formats `count` with a regular noun: "1 comic", "1,200 comics". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}
