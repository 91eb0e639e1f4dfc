import { computeStats, type Stats, type StatsGroup } from '@spinetick/core';

import type { LiveQuery } from '@/data/database/live-query';
import type { Sql } from '@/data/database/sql';

import { buildFilterClause, type ComicFilter } from './comic-filter';
import { getFilterTopics } from './comic-summaries';

export async function selectStats(sql: Sql, filter: ComicFilter, currency: string): Promise<Stats> {
  const { text, parameters } = buildFilterClause(filter);
  const groups = await sql.getAllAsync<StatsGroup>(
    `SELECT status, currency, count(*) AS comicCount, total(grade) AS gradeSum,
       total(valueLow) AS valueLowSum, total(valueHigh) AS valueHighSum,
       total(isUnconfirmed) AS unconfirmedCount, total(originalGain) AS originalGainSum
     ${text} GROUP BY currency, status`,
    parameters,
  );
  return computeStats(groups, currency);
}

export function queryStats(filter: ComicFilter, currency: string): LiveQuery<Stats> {
  return {
    key: `stats:${currency}:${JSON.stringify(filter)}`,
    topics: getFilterTopics(filter),
    load: (sql) => selectStats(sql, filter, currency),
  };
}
