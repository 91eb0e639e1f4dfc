import { addCloseWords, getPublisherKey, parseSearchQuery, type Stats } from '@spinetick/core';

import type { LiveQuery } from '@/data/database/live-query';
import { selectNumber, selectValues, type Sql } from '@/data/database/sql';

import { buildFilterClause, type ComicFilter, type ComicSelection } from './comic-filter';
import { selectStats } from './comic-stats';
import { type ComicSummary, getFilterTopics, PAGE_SIZE, selectSummaries } from './comic-summaries';
import { selectVocabulary } from './search-vocabulary';

export interface ComicListRequest extends ComicSelection {
  query?: string;
  /** Lists every match of `query`, even when it is a publisher's name. */
  includesOtherMatches?: boolean;
}

export type SearchOutcome =
  | { kind: 'exact' }
  | { kind: 'close' }
  | { kind: 'publisher'; publisher: string; otherMatchCount: number };

export interface ComicList {
  /** The request with its query resolved to a filter. Later pages are loaded with it. */
  selection: ComicSelection;
  outcome: SearchOutcome;
  stats: Stats;
  firstPage: ComicSummary[];
}

async function selectList(
  sql: Sql,
  { filter, sortKey, displayCurrency }: ComicSelection,
  searchFilter: ComicFilter,
  outcome: SearchOutcome,
): Promise<ComicList> {
  const selection = { filter: { ...filter, ...searchFilter }, sortKey, displayCurrency };
  const stats = await selectStats(sql, selection.filter, displayCurrency);
  const firstPage = await selectSummaries(sql, selection, {
    limit: Math.min(PAGE_SIZE, stats.comicCount),
  });
  return { selection, outcome, stats, firstPage };
}

/** Resolves with null when the query is not the name of a publisher in the library. */
async function selectPublisherList(
  sql: Sql,
  request: ComicListRequest,
  query: string,
): Promise<ComicList | null> {
  const publisherKey = getPublisherKey(query);
  const [publisher] = await selectValues<string>(
    sql,
    'SELECT publisher AS value FROM comics WHERE publisherKey = ? LIMIT 1',
    [publisherKey],
  );
  if (publisher === undefined) return null;

  const matches = buildFilterClause({ ...request.filter, searchTerms: parseSearchQuery(query) });
  const otherMatchCount = await selectNumber(
    sql,
    `SELECT count(*) AS value ${matches.text} AND publisherKey != ?`,
    [...matches.parameters, publisherKey],
  );
  return selectList(
    sql,
    request,
    { publisherKey },
    { kind: 'publisher', publisher, otherMatchCount },
  );
}

export async function selectComicList(sql: Sql, request: ComicListRequest): Promise<ComicList> {
  const { query = '', includesOtherMatches } = request;
  const searchTerms = parseSearchQuery(query);
  if (searchTerms.length === 0) return selectList(sql, request, {}, { kind: 'exact' });

  const publisherList = includesOtherMatches
    ? null
    : await selectPublisherList(sql, request, query);
  if (publisherList) return publisherList;

  const exactList = await selectList(sql, request, { searchTerms }, { kind: 'exact' });
  if (exactList.stats.comicCount > 0) return exactList;

  const closeTerms = addCloseWords(searchTerms, await selectVocabulary(sql));
  return selectList(sql, request, { searchTerms: closeTerms }, { kind: 'close' });
}

export function queryComicList(request: ComicListRequest): LiveQuery<ComicList> {
  return {
    key: `comicList:${JSON.stringify(request)}`,
    topics: getFilterTopics(request.filter),
    load: (sql) => selectComicList(sql, request),
  };
}
