/** One row of the report. */
export interface Metric {
  name: string;
  /** The figure for the bare readings; empty where it does not apply. */
  bare: string;
  /** The figure for the pipeline's responses. */
  checked: string;
  target: string;
  isMet: boolean;
}

export function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

export function formatCount(count: number, total: number): string {
  return `${count} of ${total}`;
}

export function formatShare(count: number, total: number): string {
  return `${formatCount(count, total)} (${formatPercent(total === 0 ? 0 : count / total)})`;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
