import { roundAmount, toMajorUnits } from '../rules/money';
import type { ValueRange } from '../rules/value-range';
import type { Comic } from '../schemas/comic';

/** The sums over all comics that share a status and a currency. Amounts are in minor units. */
export interface StatsGroup {
  status: Comic['status'];
  currency: string | null;
  comicCount: number;
  gradeSum: number;
  valueLowSum: number;
  valueHighSum: number;
  unconfirmedCount: number;
  /** What the midpoints would gain if every unconfirmed comic were an original. */
  originalGainSum: number;
}

export interface CurrencySubtotal {
  currency: string;
  comicCount: number;
  total: ValueRange;
}

/** Amounts are in major units of `currency`. */
export interface Stats {
  currency: string;
  comicCount: number;
  doneCount: number;
  /** Pending and analyzing comics. */
  queuedCount: number;
  failedCount: number;
  total: ValueRange;
  totalMidpoint: number;
  averageValue: number | null;
  averageGrade: number | null;
  /** Done comics in other currencies, which `total` leaves out. */
  excluded: CurrencySubtotal[];
  excludedCount: number;
  unconfirmedCount: number;
  originalGain: number;
}

type NumericField = Exclude<keyof StatsGroup, 'status' | 'currency'>;

function sumField(groups: StatsGroup[], field: NumericField): number {
  return groups.reduce((sum, group) => sum + group[field], 0);
}

function computeSubtotal(groups: StatsGroup[], currency: string): CurrencySubtotal {
  return {
    currency,
    comicCount: sumField(groups, 'comicCount'),
    total: {
      low: toMajorUnits(sumField(groups, 'valueLowSum'), currency),
      high: toMajorUnits(sumField(groups, 'valueHighSum'), currency),
    },
  };
}

/** Computes the stats of any set of comics, with totals in the display `currency`. */
export function computeStats(groups: StatsGroup[], currency: string): Stats {
  const doneGroups = groups.filter((group) => group.status === 'done');
  const failedGroups = groups.filter((group) => group.status === 'failed');
  const includedGroups = doneGroups.filter((group) => group.currency === currency);
  const excludedGroups = doneGroups.filter((group) => group.currency !== currency);

  const comicCount = sumField(groups, 'comicCount');
  const doneCount = sumField(doneGroups, 'comicCount');
  const failedCount = sumField(failedGroups, 'comicCount');
  const { total, comicCount: includedCount } = computeSubtotal(includedGroups, currency);
  const boundSum =
    sumField(includedGroups, 'valueLowSum') + sumField(includedGroups, 'valueHighSum');
  const totalMidpoint = toMajorUnits(Math.round(boundSum / 2), currency);

  return {
    currency,
    comicCount,
    doneCount,
    queuedCount: comicCount - doneCount - failedCount,
    failedCount,
    total,
    totalMidpoint,
    averageValue: includedCount > 0 ? roundAmount(totalMidpoint / includedCount, currency) : null,
    averageGrade: doneCount > 0 ? sumField(doneGroups, 'gradeSum') / doneCount : null,
    excluded: excludedGroups.map((group) => computeSubtotal([group], group.currency ?? currency)),
    excludedCount: doneCount - includedCount,
    unconfirmedCount: sumField(includedGroups, 'unconfirmedCount'),
    originalGain: toMajorUnits(sumField(includedGroups, 'originalGainSum'), currency),
  };
}

/** Returns a dealer's offer: `offerPercent` of the total midpoint. */
export function computeOffer(stats: Stats, offerPercent: number): number {
  return roundAmount((stats.totalMidpoint * offerPercent) / 100, stats.currency);
}

export function formatAverageGrade(stats: Stats): string {
  return stats.averageGrade === null ? '–' : (Math.round(stats.averageGrade * 10) / 10).toFixed(1);
}
