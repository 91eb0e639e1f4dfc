import { formatMoney } from './money';

/** Both bounds are in major units. */
export interface ValueRange {
  low: number;
  high: number;
}

export function getValueRange(record: { valueLow: number; valueHigh: number }): ValueRange {
  return { low: record.valueLow, high: record.valueHigh };
}

/** Sets negative bounds to 0, then swaps the bounds if they are reversed. */
export function normalizeValueRange(range: ValueRange): ValueRange {
  const bounds = [Math.max(0, range.low), Math.max(0, range.high)];
  return { low: Math.min(...bounds), high: Math.max(...bounds) };
}

export function getMidpoint(range: ValueRange): number {
  return (range.low + range.high) / 2;
}

export function formatValueRange(range: ValueRange, currency: string): string {
  if (range.low === range.high) return formatMoney(range.low, currency);
  return `${formatMoney(range.low, currency)} – ${formatMoney(range.high, currency)}`;
}
