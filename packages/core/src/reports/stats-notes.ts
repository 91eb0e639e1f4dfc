import { formatCount } from '../library/format-count';
import type { Stats } from '../library/stats';
import { formatMoney } from '../rules/money';
import { formatValueRange } from '../rules/value-range';

/** Returns one sentence for each kind of comic that the totals of `stats` leave out. */
export function describeOmissions(stats: Stats): string[] {
  const notes: string[] = [];

  const unpricedCounts = [];
  if (stats.queuedCount > 0) unpricedCounts.push(`${stats.queuedCount} pending`);
  if (stats.failedCount > 0) unpricedCounts.push(`${stats.failedCount} failed`);
  if (unpricedCounts.length > 0) notes.push(`Not in the total: ${unpricedCounts.join(', ')}`);

  if (stats.excludedCount > 0) {
    const subtotals = stats.excluded.map(({ total, currency }) =>
      formatValueRange(total, currency),
    );
    notes.push(`Other currencies excluded (${stats.excludedCount}): ${subtotals.join('; ')}`);
  }

  if (stats.originalGain > 0) {
    const books = formatCount(stats.unconfirmedCount, 'unconfirmed book');
    notes.push(`${books} would add ${formatMoney(stats.originalGain, stats.currency)} if original`);
  }

  return notes;
}
