import {
  type Era,
  findRunGaps,
  type IssueGap,
  roundAmount,
  type Stats,
  toMajorUnits,
} from '@spinetick/core';

import type { LiveQuery } from '@/data/database/live-query';
import type { Sql } from '@/data/database/sql';

import { buildFilterClause, type ComicFilter, VOLUME_YEAR } from './comic-filter';
import { selectStats } from './comic-stats';
import { type ComicSummary, getFilterTopics, selectSummaries } from './comic-summaries';

export interface ValueGroup<Name extends string = string> {
  name: Name;
  comicCount: number;
  /** In major units of the display currency. */
  totalMidpoint: number;
}

export interface GradeCount {
  /** The integer part of the grade. */
  gradePoint: number;
  comicCount: number;
}

export interface Run {
  series: string;
  volumeYear: number | null;
  issueCount: number;
  gaps: IssueGap[];
}

export interface Breakdown {
  stats: Stats;
  byEra: ValueGroup<Era>[];
  byPublisher: ValueGroup[];
  gradeCounts: GradeCount[];
  mostValuable: ComicSummary[];
  /** Longest first. */
  incompleteRuns: Run[];
}

const MOST_VALUABLE_COUNT = 5;

async function selectValueGroups<Name extends string>(
  sql: Sql,
  filter: ComicFilter & { currency: string },
  columns: { name: 'era' | 'publisher'; key: 'era' | 'publisherKey' },
): Promise<ValueGroup<Name>[]> {
  const { text, parameters } = buildFilterClause(filter);
  const groups = await sql.getAllAsync<ValueGroup<Name>>(
    `SELECT min(${columns.name}) AS name, count(*) AS comicCount,
       total(valueLow + valueHigh) / 2 AS totalMidpoint
     ${text} GROUP BY ${columns.key} ORDER BY totalMidpoint DESC`,
    parameters,
  );
  return groups.map((group) => ({
    ...group,
    totalMidpoint: roundAmount(toMajorUnits(group.totalMidpoint, filter.currency), filter.currency),
  }));
}

function selectGradeCounts(sql: Sql, filter: ComicFilter): Promise<GradeCount[]> {
  const { text, parameters } = buildFilterClause(filter);
  return sql.getAllAsync(
    `SELECT CAST(grade AS INTEGER) AS gradePoint, count(*) AS comicCount
     ${text} AND grade IS NOT NULL GROUP BY gradePoint`,
    parameters,
  );
}

async function selectIncompleteRuns(sql: Sql, filter: ComicFilter): Promise<Run[]> {
  const { text, parameters } = buildFilterClause(filter);
  const rows = await sql.getAllAsync<Omit<Run, 'gaps'> & { issueRanks: string }>(
    `SELECT min(series) AS series, ${VOLUME_YEAR} AS volumeYear,
       count(DISTINCT issueKey) AS issueCount, json_group_array(issueRank) AS issueRanks
     ${text} GROUP BY seriesKey, volumeYear HAVING issueCount > 1
     ORDER BY issueCount DESC, seriesKey`,
    parameters,
  );
  return rows
    .map(({ issueRanks, ...run }) => ({ ...run, gaps: findRunGaps(JSON.parse(issueRanks)) }))
    .filter((run) => run.gaps.length > 0);
}

export function queryBreakdown(filter: ComicFilter, currency: string): LiveQuery<Breakdown> {
  const valuedFilter = { ...filter, currency };
  return {
    key: `breakdown:${JSON.stringify(valuedFilter)}`,
    topics: getFilterTopics(filter),
    load: async (sql) => ({
      stats: await selectStats(sql, filter, currency),
      byEra: await selectValueGroups(sql, valuedFilter, { name: 'era', key: 'era' }),
      byPublisher: await selectValueGroups(sql, valuedFilter, {
        name: 'publisher',
        key: 'publisherKey',
      }),
      gradeCounts: await selectGradeCounts(sql, filter),
      mostValuable: await selectSummaries(
        sql,
        { filter: valuedFilter, sortKey: 'value', displayCurrency: currency },
        { limit: MOST_VALUABLE_COUNT },
      ),
      incompleteRuns: await selectIncompleteRuns(sql, filter),
    }),
  };
}
