import type { DoneComic, UnfinishedComic } from '@spinetick/core';

import { deserializeAmounts } from '@/data/comics/comic-rows';
import type { Topic } from '@/data/database/database';
import type { LiveQuery } from '@/data/database/live-query';
import { selectValues, type Sql } from '@/data/database/sql';

import {
  buildFilterClause,
  buildSelectionClause,
  type ComicFilter,
  type ComicSelection,
} from './comic-filter';

// prettier-ignore
const SUMMARY_FIELDS = [
  'id', 'photoPath', 'status', 'series', 'issueNumber', 'publisher', 'grade', 'valueLow',
  'valueHigh', 'currency',
] as const;

export type DoneSummary = Pick<DoneComic, (typeof SUMMARY_FIELDS)[number]> &
  Record<'isKey' | 'isUnconfirmed' | 'needsReview', 0 | 1>;

export type UnfinishedSummary = Pick<UnfinishedComic, 'id' | 'photoPath' | 'status'>;

/** What a card or a list row displays. */
export type ComicSummary = DoneSummary | UnfinishedSummary;

export const PAGE_SIZE = 60;

export function getFilterTopics(filter: ComicFilter): Topic[] {
  const dependsOnMemberships = filter.collectionId ?? filter.excludedCollectionId;
  return dependsOnMemberships ? ['comics', 'memberships'] : ['comics'];
}

export async function selectSummaries(
  sql: Sql,
  selection: ComicSelection,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<ComicSummary[]> {
  const { text, parameters } = buildSelectionClause(selection);
  const rows = await sql.getAllAsync<ComicSummary>(
    `SELECT ${SUMMARY_FIELDS.join()}, isKey, isUnconfirmed, needsReview ${text} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map((row) => (row.status === 'done' ? deserializeAmounts(row) : row));
}

export function querySummaryPage(
  selection: ComicSelection,
  pageIndex: number,
): LiveQuery<ComicSummary[]> {
  return {
    key: `summaryPage:${pageIndex}:${JSON.stringify(selection)}`,
    topics: getFilterTopics(selection.filter),
    load: (sql) =>
      selectSummaries(sql, selection, { limit: PAGE_SIZE, offset: pageIndex * PAGE_SIZE }),
  };
}

export function queryComicIds(filter: ComicFilter): LiveQuery<string[]> {
  const { text, parameters } = buildFilterClause(filter);
  return {
    key: `comicIds:${JSON.stringify(filter)}`,
    topics: getFilterTopics(filter),
    load: (sql) => selectValues(sql, `SELECT id AS value ${text}`, parameters),
  };
}
